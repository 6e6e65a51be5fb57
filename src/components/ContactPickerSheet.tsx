// SCAFFOLD: the owner replaces this file.
export function ContactPickerSheet(_props: {
    isOpen: boolean;
    isMultiple: boolean;
    onClose(): void;
    onPick(contacts: {name: string; email: string}[]): void;
}): null {
    return null;
}

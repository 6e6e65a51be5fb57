// SCAFFOLD: the owner replaces this file.
export function KitchenEditorScreen(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function InboxButton(): null {
    return null;
}

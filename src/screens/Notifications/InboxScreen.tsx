// SCAFFOLD: the owner replaces this file.
export function InboxScreen(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function SavedScreen(): null {
    return null;
}

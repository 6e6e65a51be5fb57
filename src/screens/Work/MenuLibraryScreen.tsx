// SCAFFOLD: the owner replaces this file.
export function MenuLibraryScreen(): null {
    return null;
}

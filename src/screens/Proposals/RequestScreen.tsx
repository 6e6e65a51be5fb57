// SCAFFOLD: the owner replaces this file.
export function RequestScreen(): null {
    return null;
}

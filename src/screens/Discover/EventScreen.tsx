// SCAFFOLD: the owner replaces this file.
export function EventScreen(): null {
    return null;
}

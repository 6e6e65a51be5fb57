// SCAFFOLD: the owner replaces this file.
export function EventMenuScreen(): null {
    return null;
}

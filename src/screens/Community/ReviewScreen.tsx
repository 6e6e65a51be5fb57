// SCAFFOLD: the owner replaces this file.
export function ReviewScreen(): null {
    return null;
}

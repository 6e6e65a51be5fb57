// SCAFFOLD: the owner replaces this file.
export function ChangeIdentifierScreen(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function EnterCodeScreen(): null {
    return null;
}

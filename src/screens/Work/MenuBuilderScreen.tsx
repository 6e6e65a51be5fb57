// SCAFFOLD: the owner replaces this file.
export function MenuBuilderScreen(): null {
    return null;
}

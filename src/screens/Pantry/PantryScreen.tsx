// SCAFFOLD: the owner replaces this file.
export function PantryScreen(): null {
    return null;
}

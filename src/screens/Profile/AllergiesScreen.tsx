// SCAFFOLD: the owner replaces this file.
export function AllergiesScreen(): null {
    return null;
}

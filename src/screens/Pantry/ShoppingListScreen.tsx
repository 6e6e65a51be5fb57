// SCAFFOLD: the owner replaces this file.
export function ShoppingListScreen(): null {
    return null;
}

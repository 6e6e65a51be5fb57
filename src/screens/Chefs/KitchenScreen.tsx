// SCAFFOLD: the owner replaces this file.
export function KitchenScreen(): null {
    return null;
}

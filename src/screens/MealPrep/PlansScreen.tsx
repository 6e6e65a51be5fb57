// SCAFFOLD: the owner replaces this file.
export function PlansScreen(): null {
    return null;
}

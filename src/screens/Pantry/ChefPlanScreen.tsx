// SCAFFOLD: the owner replaces this file.
export function ChefPlanScreen(): null {
    return null;
}

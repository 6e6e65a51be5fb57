// SCAFFOLD: the owner replaces this file.
export function ChefPlanRow(): null {
    return null;
}

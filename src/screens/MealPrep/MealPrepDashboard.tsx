// SCAFFOLD: the owner replaces this file.
export function MealPrepDashboard(): null {
    return null;
}

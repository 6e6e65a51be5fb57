// SCAFFOLD: the owner replaces this file.
export function EarningsScreen(): null {
    return null;
}

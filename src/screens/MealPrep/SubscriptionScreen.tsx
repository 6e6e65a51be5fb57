// SCAFFOLD: the owner replaces this file.
export function SubscriptionScreen(): null {
    return null;
}

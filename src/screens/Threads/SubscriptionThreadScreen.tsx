// SCAFFOLD: the owner replaces this file.
export function SubscriptionThreadScreen(): null {
    return null;
}

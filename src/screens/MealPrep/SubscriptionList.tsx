// SCAFFOLD: the owner replaces this file.
export function SubscriptionList(): null {
    return null;
}

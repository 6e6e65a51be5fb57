// SCAFFOLD: the owner replaces this file.
export function SubscriberScreen(): null {
    return null;
}

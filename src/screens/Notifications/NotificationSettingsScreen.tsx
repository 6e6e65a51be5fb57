// SCAFFOLD: the owner replaces this file.
export function NotificationSettingsScreen(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function InviteFriendScreen(): null {
    return null;
}

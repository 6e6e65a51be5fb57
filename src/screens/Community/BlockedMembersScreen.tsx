// SCAFFOLD: the owner replaces this file.
export function BlockedMembersScreen(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function RosterScreen(): null {
    return null;
}

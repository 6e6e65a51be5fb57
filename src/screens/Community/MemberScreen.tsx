// SCAFFOLD: the owner replaces this file.
export function MemberScreen(): null {
    return null;
}

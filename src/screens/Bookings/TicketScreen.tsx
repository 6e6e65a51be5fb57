// SCAFFOLD: the owner replaces this file.
export function TicketScreen(): null {
    return null;
}

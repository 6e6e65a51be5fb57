// SCAFFOLD: the owner replaces this file.
export function BookingDetailScreen(): null {
    return null;
}

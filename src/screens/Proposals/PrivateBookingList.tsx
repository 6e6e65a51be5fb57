// SCAFFOLD: the owner replaces this file.
export function PrivateBookingList(): null {
    return null;
}

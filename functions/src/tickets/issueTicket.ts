import type {Ticket} from '../../../src/entities/ticket';
import {formatDisplayName, getFirstInitial} from '../../../src/utils/formatText';
import {getAttendees, getTickets, getUsers} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {addRefund} from '../payments/refunds';
import {changeSeats} from './changeSeats';
import {getWaitlistMembers} from './collections';
import {scheduleNextReminder} from './reminders';

/** Stores `ticket` as paid, sells its seats and lists its buyer as attending. Throws if the seats are not available. */
export async function issueTicket(transaction: Transaction, ticket: Ticket): Promise<Ticket> {
    const attendeeReference = getAttendees(transaction, ticket.eventId).doc(ticket.buyerId);
    const [attendee, buyer] = await Promise.all([
        transaction.get(attendeeReference),
        transaction.get(getUsers(transaction).doc(ticket.buyerId)),
    ]);
    await changeSeats(transaction, ticket.eventId, ({seatsSold, ticketSalesCents, attendeeInitials}) => ({
        seatsSold: seatsSold + ticket.seats,
        ticketSalesCents: ticketSalesCents + ticket.amountCents,
        attendeeInitials: attendee ? attendeeInitials : [...attendeeInitials, getFirstInitial(ticket.buyerName)],
    }));
    transaction.set(attendeeReference, {
        id: ticket.buyerId,
        displayName: formatDisplayName(ticket.buyerName),
        photoId: buyer?.photoId ?? null,
        seatCount: (attendee?.seatCount ?? 0) + ticket.seats,
        joinedAt: attendee?.joinedAt ?? transaction.now,
    });
    if (!attendee) {
        scheduleNextReminder(transaction, {id: ticket.eventId, startsAt: ticket.startsAt}, ticket.buyerId);
        transaction.delete(getWaitlistMembers(transaction, ticket.eventId).doc(ticket.buyerId));
    }
    const paidTicket: Ticket = {...ticket, status: 'paid'};
    transaction.set(getTickets(transaction).doc(ticket.id), paidTicket);
    return paidTicket;
}

/** Refunds a paid ticket and frees its seats. Returns the refunded cents; a ticket that is not paid gives 0. */
export async function revokeTicket(transaction: Transaction, ticketId: string): Promise<number> {
    const ticketReference = getTickets(transaction).doc(ticketId);
    const ticket = await transaction.require(ticketReference);
    if (ticket.status !== 'paid') {
        return 0;
    }
    const attendeeReference = getAttendees(transaction, ticket.eventId).doc(ticket.buyerId);
    const attendee = await transaction.require(attendeeReference);
    const seatCount = attendee.seatCount - ticket.seats;
    await changeSeats(transaction, ticket.eventId, ({seatsSold, ticketSalesCents, attendeeInitials}) => {
        const removedIndex = seatCount > 0 ? -1 : attendeeInitials.indexOf(getFirstInitial(attendee.displayName));
        return {
            seatsSold: seatsSold - ticket.seats,
            ticketSalesCents: ticketSalesCents - ticket.amountCents,
            attendeeInitials: attendeeInitials.filter((_, index) => index !== removedIndex),
        };
    });
    if (seatCount > 0) {
        transaction.set(attendeeReference, {...attendee, seatCount});
    } else {
        transaction.delete(attendeeReference);
    }
    transaction.set(ticketReference, {...ticket, status: 'refunded'});
    return ticket.paymentId ? addRefund(transaction, ticket.paymentId) : 0;
}

/** Refunds up to `maxCents` of a paid ticket, which keeps its seats. Returns the refunded cents. */
export async function discountTicket(transaction: Transaction, ticket: Ticket, maxCents: number): Promise<number> {
    const refundCents = ticket.paymentId ? await addRefund(transaction, ticket.paymentId, maxCents) : 0;
    await transaction.update(getTickets(transaction).doc(ticket.id), {amountCents: ticket.amountCents - refundCents});
    await changeSeats(transaction, ticket.eventId, ({ticketSalesCents}) => ({
        ticketSalesCents: ticketSalesCents - refundCents,
    }));
    return refundCents;
}

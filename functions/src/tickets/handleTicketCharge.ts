import {getAvailableSeatCount, type DinnerEvent} from '../../../src/entities/event';
import type {Payment} from '../../../src/entities/payment';
import {HOLD_DURATION_MS, isOpenForTickets, type Ticket} from '../../../src/entities/ticket';
import {formatCents} from '../../../src/utils/formatMoney';
import {getAttendees, getEvents, getTickets} from '../core/collections';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {addRefund} from '../payments/refunds';
import {handleProposalTicketSale} from '../proposals/eventHooks';
import {getActiveHold, releaseHold} from './holds';
import {issueTicket} from './issueTicket';
import {notifyOfPurchase} from './ticketNotifications';

/** Returns why a ticket that was just paid for cannot be issued, in the buyer's words, or null if it can. */
function getRefusalReason(ticket: Ticket, event: DinnerEvent, isBuyerAttending: boolean, now: number): string | null {
    if (!isOpenForTickets(event, now) || event.startsAt !== ticket.startsAt) {
        return 'Sales closed or the dinner changed before your payment went through';
    }
    if (ticket.friendName !== null && !isBuyerAttending) {
        return 'Your own ticket was refunded before this payment went through';
    }
    return getAvailableSeatCount(event, now) < ticket.seats
        ? 'The seats were taken before your payment went through'
        : null;
}

async function completePurchase(transaction: Transaction, ticket: Ticket, charge: Payment): Promise<void> {
    const [event, attendee] = await Promise.all([
        releaseHold(transaction, ticket.eventId, ticket.buyerId),
        transaction.get(getAttendees(transaction, ticket.eventId).doc(ticket.buyerId)),
    ]);
    const refusalReason = getRefusalReason(ticket, event, attendee !== null, transaction.now);
    if (refusalReason === null) {
        const paidTicket = await issueTicket(transaction, ticket);
        if (event.proposalId) {
            await handleProposalTicketSale(transaction, event, paidTicket);
        }
        return notifyOfPurchase(transaction, paidTicket, event);
    }
    transaction.set(getTickets(transaction).doc(ticket.id), {...ticket, status: 'refunded'});
    const refundCents = await addRefund(transaction, charge.id);
    addNotification(transaction, {
        userId: ticket.buyerId,
        topic: 'tickets',
        title: `We couldn’t seat you at ${event.title}`,
        body: `${refusalReason}, so we’ve refunded ${formatCents(refundCents)}. We’re sorry.`,
        route: `ticket/${ticket.id}`,
    });
}

async function abandonPurchase(transaction: Transaction, ticket: Ticket, charge: Payment): Promise<void> {
    transaction.delete(getTickets(transaction).doc(ticket.id));
    // A buyer who only closed the payment sheet is still in checkout, and keeps the hold.
    if (charge.failure === 'cancelled') {
        return;
    }
    const event = await transaction.require(getEvents(transaction).doc(ticket.eventId));
    const hold = getActiveHold(transaction, event, ticket.buyerId);
    // A hold that was taken after this payment started belongs to a later checkout.
    if (hold && hold.expiresAt - HOLD_DURATION_MS <= ticket.createdAt) {
        await releaseHold(transaction, event.id, ticket.buyerId);
    }
    addNotification(transaction, {
        userId: ticket.buyerId,
        topic: 'tickets',
        title: `Your payment for ${event.title} didn’t go through`,
        body: 'Your card was declined, so we released the seats. You haven’t been charged.',
        route: `event/${event.id}`,
        actionLabel: 'Try again',
    });
}

/** Issues the ticket of a charge that succeeded, or refunds it if its seats are gone. Discards that of a failed one. */
export async function handleTicketCharge(transaction: Transaction, charge: Payment): Promise<void> {
    const ticket = await transaction.require(getTickets(transaction).doc(charge.subjectId));
    if (charge.status === 'succeeded') {
        await completePurchase(transaction, ticket, charge);
    } else if (charge.status === 'failed') {
        await abandonPurchase(transaction, ticket, charge);
    }
}

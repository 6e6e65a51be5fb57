import {AppError} from '../../../src/entities/errors';
import type {DinnerEvent} from '../../../src/entities/event';
import {listBuyerIds, sumAmountCents} from '../../../src/entities/roster';
import type {Ticket} from '../../../src/entities/ticket';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {getAttendees, getEvents, getPayments} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {revokeTicket} from '../tickets/issueTicket';
import {assertLive, assertNotHosted, assertNoVenueAddress, requireOwnEvent} from './guards';
import {listPaidTickets, notifyGuests} from './ticketHolders';

async function revokeTickets(transaction: Transaction, eventId: string, tickets: Ticket[]): Promise<void> {
    // Each revocation changes the event, so they run in turn, on documents that are first read in parallel.
    await Promise.all([
        transaction.list(getAttendees(transaction, eventId)),
        ...tickets.map(({paymentId}) => paymentId && transaction.get(getPayments(transaction).doc(paymentId))),
    ]);
    for (const ticket of tickets) {
        await revokeTicket(transaction, ticket.id);
    }
}

async function notifyOfCancellation(
    transaction: Transaction,
    event: DinnerEvent,
    tickets: Ticket[],
    reason: string,
): Promise<void> {
    const chefName = getFirstName(event.chefName);
    for (const buyerId of listBuyerIds(tickets)) {
        const refund = formatCents(sumAmountCents(tickets.filter(ticket => ticket.buyerId === buyerId)));
        const apology = `We’re sorry: ${chefName} had to cancel. Your ${refund} is on its way back to your card.`;
        notifyGuests(transaction, event, [buyerId], {
            topic: 'tickets',
            title: `${event.title} is cancelled`,
            body: reason ? `${apology} From ${chefName}: “${reason}”` : apology,
        });
    }
}

/** Cancels a chef's own dinner and refunds every ticket. A payment that completes later is refunded by its handler. */
export const cancelDinner: CallableHandler<'cancelDinner'> = (context, {eventId, reason, expectedRefundCents}) =>
    runTransaction(context, eventId, async transaction => {
        const event = await requireOwnEvent(transaction, context, eventId);
        assertNotHosted(event);
        if (event.status === 'cancelled') {
            return {};
        }
        assertLive(event, transaction.now);
        await assertNoVenueAddress(transaction, event, [reason]);
        const tickets = await listPaidTickets(transaction, eventId);
        const refundCents = sumAmountCents(tickets);
        if (refundCents !== expectedRefundCents) {
            throw new AppError(
                'dinner-refund-changed',
                `refundCents=${refundCents} differs from expectedRefundCents=${expectedRefundCents}`,
            );
        }
        const cancelled = await transaction.update(getEvents(transaction).doc(eventId), {status: 'cancelled'});
        await changeSeats(transaction, eventId, () => ({holds: {}}));
        await revokeTickets(transaction, eventId, tickets);
        await notifyOfCancellation(transaction, cancelled, tickets, reason);
        return {};
    });

import type {CallableOutput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import {MAX_CAPACITY, type DinnerEvent} from '../../../src/entities/event';
import {getNetCents} from '../../../src/entities/payment';
import {getHostTicketId} from '../../../src/entities/proposal';
import {isTicketRefundable, type Ticket} from '../../../src/entities/ticket';
import type {User} from '../../../src/entities/user';
import {formatCents} from '../../../src/utils/formatMoney';
import {formatCount} from '../../../src/utils/formatText';
import {assertParty} from '../core/access';
import {getEvents, getPayments, getTickets} from '../core/collections';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {handleProposalTicketRefund} from '../proposals/eventHooks';
import {revokeTicket} from './issueTicket';
import {notifyChef} from './ticketNotifications';

type RefundSummary = CallableOutput<'refundTicket'>;

function assertRefundable(ticket: Ticket, event: DinnerEvent, now: number): void {
    if (event.proposalId && ticket.id === getHostTicketId(event.proposalId)) {
        throw new AppError('host-ticket', `ticketId=${ticket.id} belongs to the host of eventId=${event.id}`);
    }
    if (!isTicketRefundable(ticket, event, now)) {
        throw new AppError('refund-closed', `ticketId=${ticket.id} with status=${ticket.status} is not refundable`);
    }
}

/** Returns `ticket` and, if it is the member's own, their friends' tickets. Read the event first. */
export async function listTicketAndFriendTickets(transaction: Transaction, ticket: Ticket): Promise<Ticket[]> {
    if (ticket.friendName !== null) {
        return [ticket];
    }
    const paidTickets = await transaction.list(
        getTickets(transaction)
            .where('eventId', '==', ticket.eventId)
            .where('buyerId', '==', ticket.buyerId)
            .where('status', '==', 'paid')
            .limit(MAX_CAPACITY),
    );
    return [ticket, ...paidTickets.filter(({friendName}) => friendName !== null)];
}

/** Revokes `tickets`, updates the booking if `event` is a host's dinner, and returns the refunded cents. */
export async function refundTickets(transaction: Transaction, event: DinnerEvent, tickets: Ticket[]): Promise<number> {
    let refundCents = 0;
    for (const ticket of tickets) {
        refundCents += await revokeTicket(transaction, ticket.id);
        if (event.proposalId) {
            await handleProposalTicketRefund(transaction, event, ticket);
        }
    }
    return refundCents;
}

async function planRefund(
    transaction: Transaction,
    buyer: User,
    ticketId: string,
): Promise<{event: DinnerEvent; tickets: Ticket[]; summary: RefundSummary}> {
    const ticket = await transaction.require(getTickets(transaction).doc(ticketId));
    assertParty(buyer, ticket.buyerId);
    const event = await transaction.require(getEvents(transaction).doc(ticket.eventId));
    if (ticket.status === 'refunded') {
        return {event, tickets: [], summary: {refundCents: 0, seatCount: 0, friendNames: []}};
    }
    assertRefundable(ticket, event, transaction.now);
    const tickets = await listTicketAndFriendTickets(transaction, ticket);
    const charges = await Promise.all(
        tickets.flatMap(({paymentId}) =>
            paymentId ? [transaction.require(getPayments(transaction).doc(paymentId))] : [],
        ),
    );
    const summary = {
        refundCents: charges.reduce((sum, charge) => sum + getNetCents(charge), 0),
        seatCount: tickets.reduce((sum, {seats}) => sum + seats, 0),
        friendNames: tickets.slice(1).flatMap(({friendName}) => friendName ?? []),
    };
    return {event, tickets, summary};
}

export async function previewRefund(transaction: Transaction, buyer: User, ticketId: string): Promise<RefundSummary> {
    return (await planRefund(transaction, buyer, ticketId)).summary;
}

/** Refunds what `previewRefund` reports. Repeating it refunds nothing more. */
export async function applyRefund(transaction: Transaction, buyer: User, ticketId: string): Promise<RefundSummary> {
    const {event, tickets, summary} = await planRefund(transaction, buyer, ticketId);
    if (tickets.length === 0) {
        return summary;
    }
    await refundTickets(transaction, event, tickets);
    const seats = formatCount(summary.seatCount, 'seat');
    const amount = formatCents(summary.refundCents);
    addNotification(transaction, {
        userId: buyer.id,
        topic: 'tickets',
        title: summary.refundCents > 0 ? `${amount} is on its way back to you` : 'Your ticket is cancelled',
        body: `You gave up ${seats} at ${event.title}.`,
        route: `ticket/${ticketId}`,
    });
    notifyChef(transaction, event, {
        title: `${buyer.name} gave up ${seats}`,
        body: summary.refundCents > 0 ? `${amount} was refunded for ${event.title}.` : `For ${event.title}.`,
    });
    return summary;
}

import type {Allergies} from '../../../src/entities/allergies';
import {AppError} from '../../../src/entities/errors';
import {getAvailableSeatCount} from '../../../src/entities/event';
import type {Invitation} from '../../../src/entities/invitation';
import type {Payment} from '../../../src/entities/payment';
import {getPriceDropCents, getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import type {Ticket} from '../../../src/entities/ticket';
import {formatCents, formatPrice} from '../../../src/utils/formatMoney';
import {getEvents, getTickets} from '../core/collections';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {discountTicket, issueTicket} from '../tickets/issueTicket';
import {getInvitations} from './collections';

export async function assertSeatsAvailable(
    transaction: Transaction,
    proposal: Proposal,
    seatCount: number,
): Promise<void> {
    const event = await transaction.require(getEvents(transaction).doc(getProposalEventId(proposal.id)));
    const availableSeatCount = getAvailableSeatCount(event, transaction.now);
    if (seatCount > availableSeatCount) {
        throw new AppError(
            'booking-seats-unavailable',
            `seatCount=${seatCount} exceeds availableSeatCount=${availableSeatCount}`,
            {availableSeatCount},
        );
    }
}

export async function changeReservedSeats(transaction: Transaction, proposal: Proposal, delta: number): Promise<void> {
    await changeSeats(transaction, getProposalEventId(proposal.id), ({seatsReserved}) => ({
        seatsReserved: seatsReserved + delta,
    }));
}

interface BookingTicket {
    id: string;
    holder: {id: string; name: string};
    allergies: Allergies;
    seats?: number;
    charge?: Payment;
}

/** Issues a ticket to the host's dinner: a $0 one, unless `charge` paid for it. */
export function issueBookingTicket(
    transaction: Transaction,
    proposal: Proposal,
    {id, holder, allergies, seats = 1, charge}: BookingTicket,
): Promise<Ticket> {
    return issueTicket(transaction, {
        id,
        eventId: getProposalEventId(proposal.id),
        chefId: proposal.chefId,
        buyerId: holder.id,
        buyerName: holder.name,
        friendName: null,
        seats,
        isGroup: seats > 1,
        amountCents: charge?.amountCents ?? 0,
        paymentId: charge?.id ?? null,
        status: 'paid',
        allergies,
        startsAt: proposal.startsAt,
        checkedInAt: null,
        createdAt: transaction.now,
    });
}

export function listPaidTickets(transaction: Transaction, proposal: Proposal): Promise<Ticket[]> {
    return transaction.list(
        getTickets(transaction).where('eventId', '==', getProposalEventId(proposal.id)).where('status', '==', 'paid'),
    );
}

/** Returns the invitations that occupy a seat; there are fewer than `guestCount`. */
export function listActiveInvitations(transaction: Transaction, proposal: Proposal): Promise<Invitation[]> {
    return transaction.list(
        getInvitations(transaction)
            .where('proposalId', '==', proposal.id)
            .where('status', 'in', ['sent', 'joined', 'paid']),
    );
}

/** Refunds what `ticket` cost above the booking's current price. */
export async function refundPriceDrop(transaction: Transaction, proposal: Proposal, ticket: Ticket): Promise<void> {
    const amountCents = ticket.seats * proposal.pricePerSeatCents;
    const dropCents = getPriceDropCents(ticket.amountCents, amountCents);
    if (dropCents === 0) {
        return;
    }
    const refundCents = await discountTicket(transaction, ticket, dropCents);
    const invitationReference = getInvitations(transaction).doc(ticket.id);
    if (await transaction.get(invitationReference)) {
        await transaction.update(invitationReference, {paidCents: amountCents});
    }
    addNotification(transaction, {
        userId: ticket.buyerId,
        topic: 'tickets',
        title: `We refunded ${formatCents(refundCents)}`,
        body: `A seat at ${proposal.title} now costs ${formatPrice(proposal.pricePerSeatCents)}.`,
        route: `ticket/${ticket.id}`,
    });
}

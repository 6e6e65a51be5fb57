import {AppError} from '../../../src/entities/errors';
import {isInvitationOpen} from '../../../src/entities/invitation';
import {
    calculateBookingCancellation,
    canCancelBooking,
    getParty,
    getPartyName,
    getProposalEventId,
    type Party,
    type Proposal,
} from '../../../src/entities/proposal';
import {formatShortDate} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {getEvents, getVenues} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {revokeTicket} from '../tickets/issueTicket';
import {settleHostBalance} from './balance';
import {notifyInvitee} from './invitationDelivery';
import {closeInvitation} from './invitationStore';
import {assertStatus, notifyParty, runProposalTransaction} from './proposalStore';
import {listActiveInvitations, listPaidTickets} from './seats';

/** Members read a cancellation by the club as the chef's, with this note. */
export const CLUB_CANCELLATION_NOTE = 'Cancelled by Tableleaf.';

export function appendReason(text: string, reason: string): string {
    return reason ? `${text} “${reason}”` : text;
}

function describeRefund(refundCents: number): string {
    return refundCents > 0 ? `We’re refunding ${formatCents(refundCents)} to your card.` : 'You won’t be charged.';
}

async function cancelGuestList(transaction: Transaction, proposal: Proposal): Promise<void> {
    const title = `${proposal.title} is cancelled`;
    const summary = `The dinner on ${formatShortDate(proposal.startsAt)} won’t go ahead.`;
    for (const invitation of await listActiveInvitations(transaction, proposal)) {
        await closeInvitation(transaction, proposal, invitation, 'cancelled');
        if (isInvitationOpen(invitation)) {
            await notifyInvitee(transaction, invitation, {topic: 'bookings', title, body: summary});
        }
    }
    const refundCentsByGuestId = new Map<string, number>();
    for (const {id, buyerId} of await listPaidTickets(transaction, proposal)) {
        const refundCents = await revokeTicket(transaction, id);
        refundCentsByGuestId.set(buyerId, (refundCentsByGuestId.get(buyerId) ?? 0) + refundCents);
    }
    refundCentsByGuestId.delete(proposal.hostId);
    for (const [userId, refundCents] of refundCentsByGuestId) {
        addNotification(transaction, {
            userId,
            topic: 'tickets',
            title,
            body: `${summary} ${describeRefund(refundCents)}`,
            route: `event/${getProposalEventId(proposal.id)}`,
        });
    }
}

async function cancelEvent(transaction: Transaction, proposal: Proposal, eventId: string): Promise<void> {
    await transaction.update(getEvents(transaction).doc(eventId), {status: 'cancelled'});
    await cancelGuestList(transaction, proposal);
    await changeSeats(transaction, eventId, () => ({seatsReserved: 0, holds: {}}));
    await transaction.update(getVenues(transaction).doc(eventId), {readerIds: [proposal.hostId]});
}

interface Closure {
    /** Null if the booking was still unconfirmed at `startsAt`. */
    closedBy: Party | null;
    closeReason: string;
    retainedCents: number;
}

/** Cancels `proposal`, refunds every guest, and leaves the chef with exactly `retainedCents` of the host's money. */
export async function closeBooking(transaction: Transaction, proposal: Proposal, closure: Closure): Promise<void> {
    const {closedBy, closeReason, retainedCents} = closure;
    if (proposal.eventId) {
        await cancelEvent(transaction, proposal, proposal.eventId);
    }
    const {refundCents, chargeCents} = await settleHostBalance(transaction, {
        ...proposal,
        ...closure,
        ...(proposal.depositPaid && retainedCents === 0 && {depositPaid: false, depositStatus: 'refunded'}),
        status: 'cancelled',
        closedAt: transaction.now,
        pendingRevision: null,
    });

    const title = `${proposal.title} is cancelled`;
    const describeCause = (reader: Party): string => {
        if (closedBy === null) {
            return 'It wasn’t confirmed in time.';
        }
        return closedBy === reader
            ? 'You cancelled it.'
            : appendReason(`${getFirstName(getPartyName(proposal, closedBy))} cancelled it.`, closeReason);
    };
    const hostOutcome =
        chargeCents > 0
            ? `We’re charging ${formatCents(chargeCents)} to restore the deposit.`
            : describeRefund(refundCents);
    const chefOutcome =
        retainedCents > 0 ? `You keep the ${formatCents(retainedCents)} deposit.` : 'The date is free again.';
    notifyParty(transaction, proposal, 'host', {title, body: `${describeCause('host')} ${hostOutcome}`});
    notifyParty(transaction, proposal, 'chef', {title, body: `${describeCause('chef')} ${chefOutcome}`});
}

export const cancelBooking: CallableHandler<'cancelBooking'> = (context, {proposalId, reason, expectedRetainedCents}) =>
    runProposalTransaction(context, {proposalId, parties: ['host', 'chef']}, async (transaction, proposal) => {
        const party = getParty(proposal, context.user.id);
        assertStatus(proposal, 'accepted');
        if (!canCancelBooking(proposal, party, transaction.now)) {
            throw new AppError('booking-started', `proposalId=${proposalId} is too late for party=${party} to cancel`);
        }
        const {retainedCents} = calculateBookingCancellation(proposal, party, transaction.now);
        if (retainedCents !== expectedRetainedCents) {
            throw new AppError(
                'booking-refund-changed',
                `expectedRetainedCents=${expectedRetainedCents} differs from retainedCents=${retainedCents}`,
            );
        }
        await closeBooking(transaction, proposal, {closedBy: party, closeReason: reason, retainedCents});
        return {};
    });

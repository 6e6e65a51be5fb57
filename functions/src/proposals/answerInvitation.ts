import {NO_ALLERGIES, type Allergies} from '../../../src/entities/allergies';
import {AppError} from '../../../src/entities/errors';
import {getInviteeLabel, isInvitationOpen, occupiesSeat, type Invitation} from '../../../src/entities/invitation';
import type {Payment} from '../../../src/entities/payment';
import type {Proposal} from '../../../src/entities/proposal';
import {formatCents} from '../../../src/utils/formatMoney';
import {hasActiveMembership} from '../core/access';
import {getEvents} from '../core/collections';
import type {CallableHandler, ChargeHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {addCharge, openPaymentSession} from '../payments/charges';
import {addRefund} from '../payments/refunds';
import {getEventMessageDetails} from '../tickets/eventMessageDetails';
import {assertRecipient, bindInvitation} from './claimInvitation';
import {getInvitationAllergies, getInvitations} from './collections';
import {notifyInvitee} from './invitationDelivery';
import {assertInvitationOpen, releaseSeat, runInvitationTransaction, saveInvitation} from './invitationStore';
import {getChargeFields, refreshGuestPayments} from './ledger';
import {assertChefActive, assertStatus, notifyParty, requireProposal, saveProposal} from './proposalStore';
import {changeReservedSeats, issueBookingTicket, refundPriceDrop} from './seats';

/** Turns the seat that `invitation` reserves into a ticket for `guestId`. */
async function seatGuest(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    {guestId, allergies, charge}: {guestId: string; allergies: Allergies; charge?: Payment},
): Promise<void> {
    const holder = {id: guestId, name: getInviteeLabel(invitation)};
    await changeReservedSeats(transaction, proposal, -1);
    const ticket = await issueBookingTicket(transaction, proposal, {id: invitation.id, holder, allergies, charge});
    saveInvitation(transaction, {
        ...invitation,
        status: charge ? 'paid' : 'joined',
        paidCents: ticket.amountCents,
        isPaymentProcessing: false,
    });
    await refundPriceDrop(transaction, proposal, ticket);
    const event = await transaction.require(getEvents(transaction).doc(invitation.eventId));
    addNotification(transaction, {
        ...getEventMessageDetails(transaction, event),
        userId: guestId,
        topic: 'tickets',
        title: `You’re going to ${proposal.title}`,
        body: charge ? `We received your ${formatCents(charge.amountCents)} share.` : 'Your seat is confirmed.',
        route: `ticket/${ticket.id}`,
        actionLabel: 'View ticket',
    });
    notifyParty(transaction, proposal, 'host', {
        title: `${holder.name} is coming`,
        body: charge
            ? `They paid their share of ${proposal.title}.`
            : `They accepted your invitation to ${proposal.title}.`,
    });
}

async function addShareCharge(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    {guestId, allergies, expectedShareCents}: {guestId: string; allergies: Allergies; expectedShareCents: number},
): Promise<Payment> {
    if (invitation.isPaymentProcessing) {
        throw new AppError('booking-payment-processing', `invitationId=${invitation.id} has a processing charge`);
    }
    const {pricePerSeatCents} = proposal;
    if (expectedShareCents !== pricePerSeatCents) {
        throw new AppError(
            'booking-terms-changed',
            `expectedShareCents=${expectedShareCents} differs from pricePerSeatCents=${pricePerSeatCents}`,
        );
    }
    saveInvitation(transaction, {...invitation, status: 'joined'});
    transaction.set(getInvitationAllergies(transaction).doc(invitation.id), {id: invitation.id, allergies});
    return addCharge(transaction, `share-${invitation.id}`, {
        ...getChargeFields(proposal),
        purpose: 'share',
        subjectId: invitation.id,
        payerId: guestId,
        amountCents: pricePerSeatCents,
        method: 'sheet',
    });
}

export const acceptInvitation: CallableHandler<'acceptInvitation'> = async (context, {invitationId, ...input}) => {
    const {user} = context;
    const charge = await runInvitationTransaction(context, invitationId, async (transaction, stored, proposal) => {
        assertRecipient(user, stored);
        assertStatus(proposal, 'accepted');
        assertInvitationOpen(stored, transaction.now);
        await assertChefActive(transaction, proposal);
        const invitation = await bindInvitation(transaction, proposal, stored, user);
        const answer = {...input, guestId: user.id};
        if (invitation.isHostPaid) {
            await seatGuest(transaction, proposal, invitation, answer);
            return null;
        }
        return addShareCharge(transaction, proposal, invitation, answer);
    });
    return {session: charge && (await openPaymentSession(context, charge))};
};

export function notifyGuestDeclined(transaction: Transaction, proposal: Proposal, guestName: string): void {
    notifyParty(transaction, proposal, 'host', {
        title: `${guestName} can’t make it`,
        body: `Their seat at ${proposal.title} is free for someone else.`,
    });
}

export const declineInvitation: CallableHandler<'declineInvitation'> = (context, {invitationId}) =>
    runInvitationTransaction(context, invitationId, async (transaction, invitation, proposal) => {
        assertRecipient(context.user, invitation);
        if (!occupiesSeat(invitation)) {
            throw new AppError('invitation-closed', `invitationId=${invitationId} has status=${invitation.status}`);
        }
        const refundCents = await releaseSeat(transaction, proposal, invitation, 'declined');
        notifyGuestDeclined(transaction, proposal, context.user.name);
        if (refundCents > 0) {
            await notifyInvitee(transaction, invitation, {
                topic: 'tickets',
                title: `We refunded ${formatCents(refundCents)}`,
                body: `You gave up your seat at ${proposal.title}.`,
            });
        }
        return {};
    });

async function recordUncapturedShare(transaction: Transaction, invitation: Invitation, charge: Payment): Promise<void> {
    const isPaymentProcessing = isInvitationOpen(invitation) && charge.status === 'processing';
    saveInvitation(transaction, {...invitation, isPaymentProcessing});
    if (charge.status === 'failed' && invitation.isPaymentProcessing) {
        await notifyInvitee(transaction, invitation, {
            topic: 'tickets',
            title: 'Your payment didn’t go through',
            body: `The bank declined your share of ${charge.description}. Try another card to keep your seat.`,
        });
    }
}

async function seatPayingGuest(transaction: Transaction, invitation: Invitation, charge: Payment): Promise<void> {
    const proposal = await requireProposal(transaction, invitation.proposalId);
    const allergiesReference = getInvitationAllergies(transaction).doc(invitation.id);
    const allergies = (await transaction.get(allergiesReference))?.allergies ?? NO_ALLERGIES;
    transaction.delete(allergiesReference);
    await seatGuest(transaction, proposal, invitation, {guestId: charge.payerId, allergies, charge});
    saveProposal(transaction, await refreshGuestPayments(transaction, proposal, charge.id));
}

async function refundShare(transaction: Transaction, invitation: Invitation | null, charge: Payment): Promise<void> {
    await addRefund(transaction, charge.id);
    if (invitation) {
        saveInvitation(transaction, {...invitation, isPaymentProcessing: false});
    }
    addNotification(transaction, {
        userId: charge.payerId,
        topic: 'tickets',
        title: `We refunded ${formatCents(charge.amountCents)}`,
        body: `Your seat at ${charge.description} was no longer available when your payment cleared.`,
        route: invitation ? `invitation/${invitation.id}` : `payments/${charge.payerId}`,
    });
}

/** Settlement expires open invitations in its own commit, so a share is either counted by it or refunded here. */
export const handleShareCharge: ChargeHandler = async (transaction, charge) => {
    // The invitation is missing if the host has deleted their account since the charge started.
    const invitation = await transaction.get(getInvitations(transaction).doc(charge.subjectId));
    if (charge.status !== 'succeeded') {
        if (invitation) {
            await recordUncapturedShare(transaction, invitation, charge);
        }
    } else if (invitation && isInvitationOpen(invitation) && (await hasActiveMembership(transaction, charge.chefId))) {
        await seatPayingGuest(transaction, invitation, charge);
    } else {
        await refundShare(transaction, invitation, charge);
    }
};

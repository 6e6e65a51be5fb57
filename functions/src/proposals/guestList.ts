import {AppError} from '../../../src/entities/errors';
import {getEventCutoff} from '../../../src/entities/event';
import {removeDuplicateGuests, type Guest} from '../../../src/entities/guestEmails';
import {occupiesSeat, type Invitation} from '../../../src/entities/invitation';
import {getHostTicketId, getProposalEventId, isPastCutoff, type Proposal} from '../../../src/entities/proposal';
import {DAY_MS} from '../../../src/entities/time';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {assertParty} from '../core/access';
import {getTickets} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {enforceRateLimit, type RateLimit} from '../core/rateLimit';
import type {Transaction} from '../core/Transaction';
import {issueTicket, revokeTicket} from '../tickets/issueTicket';
import {getInvitations} from './collections';
import {deriveInvitationCode, hashInvitationCode} from './invitationCode';
import {deliverInvitation, notifyInvitee} from './invitationDelivery';
import {assertInvitationOpen, releaseSeat, runInvitationTransaction, saveInvitation} from './invitationStore';
import {assertNotStarted, assertStatus, runProposalTransaction, saveProposal} from './proposalStore';
import {assertSeatsAvailable, changeReservedSeats} from './seats';

const MAX_DAILY_INVITATION_COUNT = 200;
const MAX_DAILY_RESEND_COUNT = 3;

function assertGuestListOpen(proposal: Proposal, now: number): void {
    assertStatus(proposal, 'accepted');
    if (!proposal.depositPaid) {
        throw new AppError('booking-unconfirmed', `proposalId=${proposal.id} has depositPaid=false`);
    }
    assertNotStarted(proposal, now);
}

async function enforceDailyLimit(transaction: Transaction, limit: Omit<RateLimit, 'windowMs'>): Promise<void> {
    await enforceRateLimit(transaction, {...limit, windowMs: DAY_MS});
}

function startGuestList(proposal: Proposal, now: number): Proposal {
    return {...proposal, guestListStartedAt: proposal.guestListStartedAt ?? now};
}

function createInvitation(transaction: Transaction, proposal: Proposal, {name, email}: Guest): Invitation {
    const {hostId, hostName, chefName, title, cover, startsAt, city, state} = proposal;
    const {config} = transaction.context;
    const id = `invite-${getInvitations(transaction).doc().id}`;
    const isLate = isPastCutoff(proposal, transaction.now);
    return {
        hostId,
        hostName,
        chefName,
        title,
        cover,
        startsAt,
        city,
        state,
        name,
        email,
        id,
        proposalId: proposal.id,
        eventId: getProposalEventId(proposal.id),
        recipient: email,
        guestId: null,
        guestName: null,
        codeHash: hashInvitationCode(config, deriveInvitationCode(config, id)),
        status: 'sent',
        // From the cutoff the host has paid for every empty seat.
        isHostPaid: isLate || proposal.fundingPlan === 'hostPays',
        paidCents: 0,
        isPaymentProcessing: false,
        expiresAt: isLate ? startsAt : getEventCutoff(startsAt),
        createdAt: transaction.now,
    };
}

/** Skips the host's own email and guests who already have a seat, so a repeated request invites nobody twice. */
export const inviteGuests: CallableHandler<'inviteGuests'> = (context, {proposalId, guests}) =>
    runProposalTransaction(context, {proposalId, parties: ['host']}, async (transaction, proposal) => {
        assertGuestListOpen(proposal, transaction.now);
        // Reading the event first makes a concurrent invitation, which the query below could miss, a conflict.
        await assertSeatsAvailable(transaction, proposal, 0);
        const listed = await transaction.list(
            getInvitations(transaction)
                .where('proposalId', '==', proposalId)
                .where('status', 'in', ['sent', 'joined', 'paid', 'declined', 'expired']),
        );
        const skippedEmails = [context.user.email, ...listed.filter(occupiesSeat).map(({email}) => email)];
        const newGuests = removeDuplicateGuests(guests).filter(({email}) => !skippedEmails.includes(email));
        if (newGuests.length === 0) {
            return {invitedCount: 0};
        }
        await assertSeatsAvailable(transaction, proposal, newGuests.length);
        await changeReservedSeats(transaction, proposal, newGuests.length);
        for (const guest of newGuests) {
            await enforceDailyLimit(transaction, {
                key: `invitations-${proposal.hostId}`,
                maxCount: MAX_DAILY_INVITATION_COUNT,
            });
            listed
                .filter(({email}) => email === guest.email)
                .forEach(superseded => saveInvitation(transaction, {...superseded, status: 'removed'}));
            const invitation = saveInvitation(transaction, createInvitation(transaction, proposal, guest));
            await deliverInvitation(transaction, proposal, invitation);
        }
        saveProposal(transaction, startGuestList(proposal, transaction.now));
        return {invitedCount: newGuests.length};
    });

export const resendInvitation: CallableHandler<'resendInvitation'> = (context, {invitationId}) =>
    runInvitationTransaction(context, invitationId, async (transaction, invitation, proposal) => {
        assertParty(context.user, proposal.hostId);
        assertGuestListOpen(proposal, transaction.now);
        assertInvitationOpen(invitation, transaction.now);
        await enforceDailyLimit(transaction, {key: `resends-${invitationId}`, maxCount: MAX_DAILY_RESEND_COUNT});
        await deliverInvitation(transaction, proposal, invitation, {isReminder: true});
        return {};
    });

export const removeInvitation: CallableHandler<'removeInvitation'> = (context, {invitationId}) =>
    runInvitationTransaction(context, invitationId, async (transaction, invitation, proposal) => {
        assertParty(context.user, proposal.hostId);
        const refundCents = await releaseSeat(transaction, proposal, invitation, 'removed');
        if (occupiesSeat(invitation) && invitation.guestId) {
            const refund = refundCents > 0 ? ` We’re refunding ${formatCents(refundCents)} to your card.` : '';
            await notifyInvitee(transaction, invitation, {
                topic: 'tickets',
                title: `Your seat at ${proposal.title} was released`,
                body: `${getFirstName(proposal.hostName)} changed the guest list.${refund}`,
            });
        }
        return {};
    });

/** Companions are seats on the host's own $0 ticket. */
export const setCompanionCount: CallableHandler<'setCompanionCount'> = (context, {proposalId, companionCount}) =>
    runProposalTransaction(context, {proposalId, parties: ['host']}, async (transaction, proposal) => {
        assertGuestListOpen(proposal, transaction.now);
        await assertSeatsAvailable(transaction, proposal, companionCount - proposal.companionCount);
        const ticket = await transaction.require(getTickets(transaction).doc(getHostTicketId(proposalId)));
        await revokeTicket(transaction, ticket.id);
        await issueTicket(transaction, {...ticket, seats: 1 + companionCount, isGroup: companionCount > 0});
        saveProposal(transaction, {...startGuestList(proposal, transaction.now), companionCount});
        return {};
    });

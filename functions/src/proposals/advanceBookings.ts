import {getProposalEventId, isPastCutoff, type Proposal} from '../../../src/entities/proposal';
import {formatPrice} from '../../../src/utils/formatMoney';
import {hasActiveMembership} from '../core/access';
import {getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {closeBooking, CLUB_CANCELLATION_NOTE} from './cancellation';
import {getProposals} from './collections';
import {expireInvitations} from './invitationStore';
import {notifyParty, requireProposal, saveProposal} from './proposalStore';
import {sendCutoffReminders} from './reminders';
import {settleBooking} from './settlement';
import {applyLateTerms} from './terms';

async function storeLateTerms(transaction: Transaction, proposal: Proposal): Promise<void> {
    const late = saveProposal(transaction, applyLateTerms(proposal, transaction.now));
    if (late.eventId) {
        await transaction.update(getEvents(transaction).doc(late.eventId), {visibility: late.visibility});
    }
    const title = `${late.title} is under 72 hours away`;
    const total = late.status === 'requested' ? 'total' : formatPrice(late.depositCents);
    notifyParty(transaction, late, 'host', {
        title,
        body: `It’s now a private dinner, confirmed when you pay the whole ${total}. Nothing has been charged.`,
    });
    notifyParty(transaction, late, 'chef', {
        title,
        body: `It has no deposit, so it’s now a private dinner, confirmed when the host pays the whole ${total}.`,
    });
}

async function advanceConfirmedBooking(transaction: Transaction, proposal: Proposal): Promise<void> {
    if (proposal.settledAt !== null) {
        await expireInvitations(transaction, proposal);
        saveProposal(transaction, {...proposal, guestListClosedAt: transaction.now});
    } else if (await hasActiveMembership(transaction, proposal.chefId)) {
        await settleBooking(transaction, proposal);
    } else {
        // A suspended chef cannot see the booking or its address, so the host is refunded and not charged.
        await closeBooking(transaction, proposal, {
            closedBy: 'chef',
            closeReason: CLUB_CANCELLATION_NOTE,
            retainedCents: 0,
        });
    }
}

/** Takes the one step that is due. It moves `nextActionAt` in the same commit, so a second worker finds nothing. */
async function advanceBooking(transaction: Transaction, proposalId: string): Promise<void> {
    const {now} = transaction;
    const proposal = await requireProposal(transaction, proposalId);
    if (proposal.nextActionAt === null || now < proposal.nextActionAt) {
        return;
    }
    if (!isPastCutoff(proposal, now)) {
        await sendCutoffReminders(transaction, proposal);
    } else if (proposal.depositPaid) {
        await advanceConfirmedBooking(transaction, proposal);
    } else if (now < proposal.startsAt) {
        await storeLateTerms(transaction, proposal);
    } else {
        await closeBooking(transaction, proposal, {closedBy: null, closeReason: '', retainedCents: 0});
    }
}

/** Sends reminders, applies late terms, settles, expires invitations and cancels what was never confirmed. */
export function advanceBookings(context: ServerContext): Promise<void> {
    return processDocuments(
        getProposals(context).where('nextActionAt', '<=', context.clock.now()).orderBy('nextActionAt'),
        ({id}) => runTransaction(context, getProposalEventId(id), transaction => advanceBooking(transaction, id)),
    );
}

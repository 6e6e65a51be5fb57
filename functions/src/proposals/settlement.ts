import {getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {settleHostBalance} from './balance';
import {notifyInvitee} from './invitationDelivery';
import {expireInvitations} from './invitationStore';
import {notifyParty} from './proposalStore';
import {describeTerms} from './terms';

/** Closes sales, expires unpaid invitations and settles with the host. A charge reports its own outcome. */
export async function settleBooking(transaction: Transaction, proposal: Proposal): Promise<void> {
    await changeSeats(transaction, getProposalEventId(proposal.id), () => ({holds: {}}));
    for (const invitation of await expireInvitations(transaction, proposal)) {
        if (invitation.status === 'joined') {
            await notifyInvitee(transaction, invitation, {
                topic: 'bookings',
                title: `Your invitation to ${proposal.title} expired`,
                body: `Your share wasn’t paid in time. Ask ${getFirstName(proposal.hostName)} if you’d still like to come.`,
            });
        }
    }
    const {refundCents, chargeCents} = await settleHostBalance(transaction, {
        ...proposal,
        settledAt: transaction.now,
        pendingRevision: null,
    });
    if (proposal.pendingRevision) {
        notifyParty(transaction, proposal, 'chef', {
            title: 'Your new terms expired',
            body: `${proposal.title} stays at ${describeTerms(proposal)}.`,
        });
    }
    if (chargeCents === 0) {
        const title = `${proposal.title} is paid in full`;
        const refund = `Your guests covered part of your deposit, so we’re refunding ${formatCents(refundCents)}.`;
        notifyParty(transaction, proposal, 'host', {
            title,
            body: refundCents > 0 ? refund : 'There’s nothing more to pay.',
        });
        notifyParty(transaction, proposal, 'chef', {title, body: `That’s ${describeTerms(proposal)}.`});
    }
}

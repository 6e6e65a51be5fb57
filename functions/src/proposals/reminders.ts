import {getEventCutoff} from '../../../src/entities/event';
import {getInviteeLabel, isInvitationOpen} from '../../../src/entities/invitation';
import {calculateHostBalanceCents, getTotalCents, type Proposal} from '../../../src/entities/proposal';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatCents, formatPrice} from '../../../src/utils/formatMoney';
import {formatList} from '../../../src/utils/formatText';
import type {Transaction} from '../core/Transaction';
import {deliverInvitation} from './invitationDelivery';
import {refreshGuestPayments} from './ledger';
import {notifyParty, saveProposal} from './proposalStore';
import {listActiveInvitations} from './seats';

function describeBalance(balanceCents: number): string {
    if (balanceCents === 0) {
        return 'you have nothing more to pay';
    }
    return balanceCents > 0
        ? `we’ll charge your card ${formatCents(balanceCents)}`
        : `we’ll refund you ${formatCents(-balanceCents)}`;
}

async function remindOfBalance(transaction: Transaction, proposal: Proposal, deadline: string): Promise<void> {
    const openInvitations = (await listActiveInvitations(transaction, proposal)).filter(isInvitationOpen);
    for (const invitation of openInvitations) {
        await deliverInvitation(transaction, proposal, invitation, {isReminder: true});
    }
    const balance = describeBalance(calculateHostBalanceCents(await refreshGuestPayments(transaction, proposal)));
    const names = formatList(openInvitations.map(getInviteeLabel));
    notifyParty(transaction, proposal, 'host', {
        topic: 'reminders',
        title: `${proposal.title} settles soon`,
        body: `As things stand, on ${deadline} ${balance}.${names ? ` We’re still waiting for ${names}.` : ''}`,
    });
}

/** Warns the host, and the guests who have not paid or answered, of what happens at the cutoff. */
export async function sendCutoffReminders(transaction: Transaction, proposal: Proposal): Promise<void> {
    const deadline = formatDeadline(getEventCutoff(proposal.startsAt));
    if (proposal.depositPaid) {
        await remindOfBalance(transaction, proposal, deadline);
    } else {
        notifyParty(transaction, proposal, 'host', {
            topic: 'reminders',
            title: `${proposal.title} isn’t confirmed yet`,
            body:
                `Pay the ${formatPrice(proposal.depositCents)} deposit by ${deadline}. ` +
                `After that, the whole ${formatPrice(getTotalCents(proposal))} is due up front.`,
        });
    }
    saveProposal(transaction, {...proposal, remindedAt: transaction.now});
}

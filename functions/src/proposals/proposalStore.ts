import {AppError} from '../../../src/entities/errors';
import {getEventCutoff} from '../../../src/entities/event';
import type {NotificationTopic} from '../../../src/entities/notification';
import {getProposalEventId, isProposalClosed, type Party, type Proposal} from '../../../src/entities/proposal';
import {DAY_MS} from '../../../src/entities/time';
import {assertParty, hasActiveMembership} from '../core/access';
import type {CallerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getProposals} from './collections';

const REMINDER_LEAD_MS = DAY_MS;

function getReminderTime({startsAt}: Proposal): number {
    return getEventCutoff(startsAt) - REMINDER_LEAD_MS;
}

function getNextActionAt(proposal: Proposal): number | null {
    if (isProposalClosed(proposal) || proposal.guestListClosedAt !== null) {
        return null;
    }
    if (proposal.settledAt !== null || proposal.hasLateTerms) {
        return proposal.startsAt;
    }
    const needsReminder = proposal.status === 'accepted' && proposal.remindedAt === null;
    return needsReminder ? getReminderTime(proposal) : getEventCutoff(proposal.startsAt);
}

/** Stores `proposal` with its `nextActionAt`. Every write to a proposal goes through here. */
export function saveProposal(transaction: Transaction, proposal: Proposal): Proposal {
    const saved = {...proposal, nextActionAt: getNextActionAt(proposal)};
    transaction.set(getProposals(transaction).doc(proposal.id), saved);
    return saved;
}

export function requireProposal(transaction: Transaction, proposalId: string): Promise<Proposal> {
    return transaction.require(getProposals(transaction).doc(proposalId));
}

function getPartyId(proposal: Proposal, party: Party): string {
    return party === 'host' ? proposal.hostId : proposal.chefId;
}

/** Runs `operation` on the proposal in a transaction. Throws unless the caller is one of its `parties`. */
export function runProposalTransaction<Result>(
    context: CallerContext,
    {proposalId, parties}: {proposalId: string; parties: Party[]},
    operation: (transaction: Transaction, proposal: Proposal) => Promise<Result>,
): Promise<Result> {
    return runTransaction(context, getProposalEventId(proposalId), async transaction => {
        const proposal = await requireProposal(transaction, proposalId);
        assertParty(context.user, ...parties.map(party => getPartyId(proposal, party)));
        return operation(transaction, proposal);
    });
}

export function assertStatus({id, status}: Proposal, ...allowedStatuses: Proposal['status'][]): void {
    if (!allowedStatuses.includes(status)) {
        throw new AppError('proposal-status', `proposalId=${id} has status=${status}, not ${allowedStatuses}`, {
            status,
        });
    }
}

export function assertNotStarted({id, startsAt}: Proposal, now: number): void {
    if (now >= startsAt) {
        throw new AppError('booking-started', `proposalId=${id} started at startsAt=${startsAt}`);
    }
}

/** Keeps a host or a guest from committing to, or paying, a chef who was suspended after making the offer. */
export async function assertChefActive(transaction: Transaction, {chefId}: Proposal): Promise<void> {
    if (!(await hasActiveMembership(transaction, chefId))) {
        throw new AppError('proposal-chef-unavailable', `chefId=${chefId} is not an active chef`);
    }
}

export function notifyParty(
    transaction: Transaction,
    proposal: Proposal,
    party: Party,
    {topic = 'bookings', ...content}: {title: string; body: string; topic?: NotificationTopic},
): void {
    addNotification(transaction, {
        ...content,
        userId: getPartyId(proposal, party),
        topic,
        route: `proposal/${proposal.id}`,
        actionLabel: 'View booking',
    });
}

import {AppError} from '../../../src/entities/errors';
import {
    canReleaseSeat,
    hasTicket,
    isInvitationOpen,
    occupiesSeat,
    type Invitation,
} from '../../../src/entities/invitation';
import type {Proposal} from '../../../src/entities/proposal';
import {requireDocument} from '../core/collection';
import type {ServerContext} from '../core/context';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {revokeTicket} from '../tickets/issueTicket';
import {getInvitationAllergies, getInvitations} from './collections';
import {refreshGuestPayments} from './ledger';
import {assertStatus, requireProposal, saveProposal} from './proposalStore';
import {changeReservedSeats, listActiveInvitations, listPaidTickets} from './seats';

/** Runs `operation` on the invitation and its proposal in a transaction. The caller checks who may do so. */
export async function runInvitationTransaction<Result>(
    context: ServerContext,
    invitationId: string,
    operation: (transaction: Transaction, invitation: Invitation, proposal: Proposal) => Promise<Result>,
): Promise<Result> {
    const reference = getInvitations(context).doc(invitationId);
    const {eventId, proposalId} = await requireDocument(reference);
    return runTransaction(context, eventId, async transaction => {
        const proposal = await requireProposal(transaction, proposalId);
        return operation(transaction, await transaction.require(reference), proposal);
    });
}

export function saveInvitation(transaction: Transaction, invitation: Invitation): Invitation {
    transaction.set(getInvitations(transaction).doc(invitation.id), invitation);
    return invitation;
}

export function assertInvitationOpen(invitation: Invitation, now: number): void {
    if (!isInvitationOpen(invitation) || now >= invitation.expiresAt) {
        const code = hasTicket(invitation) ? 'invitation-answered' : 'invitation-closed';
        throw new AppError(code, `invitationId=${invitation.id} is not open: status=${invitation.status}, now=${now}`);
    }
}

/** Ends `invitation` with `status` and frees the seat that it reserved, if any. Its ticket is the caller's to revoke. */
export async function closeInvitation(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    status: 'declined' | 'expired' | 'removed' | 'cancelled',
): Promise<void> {
    if (isInvitationOpen(invitation)) {
        await changeReservedSeats(transaction, proposal, -1);
        transaction.delete(getInvitationAllergies(transaction).doc(invitation.id));
    }
    saveInvitation(transaction, {...invitation, status, isPaymentProcessing: false});
}

/** Takes the guest off the list, with any friends whom they brought. Returns the cents refunded to them. */
export async function releaseSeat(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    status: 'declined' | 'removed',
): Promise<number> {
    assertStatus(proposal, 'accepted');
    if (occupiesSeat(invitation) && !canReleaseSeat(invitation, transaction.now)) {
        throw new AppError('invitation-seat-locked', `invitationId=${invitation.id} is past its release deadline`);
    }
    await closeInvitation(transaction, proposal, invitation, status);
    if (!hasTicket(invitation)) {
        return 0;
    }
    let refundCents = 0;
    for (const ticket of await listPaidTickets(transaction, proposal)) {
        refundCents += ticket.buyerId === invitation.guestId ? await revokeTicket(transaction, ticket.id) : 0;
    }
    saveProposal(transaction, await refreshGuestPayments(transaction, proposal));
    return refundCents;
}

/** Expires the open invitations that are past their deadline, and returns them. */
export async function expireInvitations(transaction: Transaction, proposal: Proposal): Promise<Invitation[]> {
    const overdue = (await listActiveInvitations(transaction, proposal)).filter(
        invitation => isInvitationOpen(invitation) && transaction.now >= invitation.expiresAt,
    );
    for (const invitation of overdue) {
        await closeInvitation(transaction, proposal, invitation, 'expired');
    }
    return overdue;
}

import type {DinnerEvent} from '../../../src/entities/event';
import type {Proposal} from '../../../src/entities/proposal';
import type {Ticket} from '../../../src/entities/ticket';
import type {Transaction} from '../core/Transaction';
import {notifyGuestDeclined} from './answerInvitation';
import {getInvitations} from './collections';
import {closeInvitation} from './invitationStore';
import {refreshGuestPayments} from './ledger';
import {notifyMenuChange} from './offer';
import {requireProposal, saveProposal} from './proposalStore';
import {refundPriceDrop} from './seats';

function requireEventProposal(transaction: Transaction, {id, proposalId}: DinnerEvent): Promise<Proposal> {
    if (!proposalId) {
        throw new Error(`eventId=${id} has no proposalId`);
    }
    return requireProposal(transaction, proposalId);
}

/** Called after the menu of a host's dinner (`event.proposalId` is set) changed. */
export async function handleProposalMenuChange(transaction: Transaction, event: DinnerEvent): Promise<void> {
    const proposal = await requireEventProposal(transaction, event);
    const changed = saveProposal(transaction, {...proposal, menuId: event.menuId, menu: event.menu});
    notifyMenuChange(transaction, proposal, changed);
}

/** Called after a ticket to a host's public dinner was sold. */
export async function handleProposalTicketSale(
    transaction: Transaction,
    event: DinnerEvent,
    ticket: Ticket,
): Promise<void> {
    const proposal = await requireEventProposal(transaction, event);
    await refundPriceDrop(transaction, proposal, ticket);
    saveProposal(transaction, await refreshGuestPayments(transaction, proposal, ticket.paymentId));
}

/** Called after a guest refunded their own ticket to a host's dinner. */
export async function handleProposalTicketRefund(
    transaction: Transaction,
    event: DinnerEvent,
    ticket: Ticket,
): Promise<void> {
    const proposal = await requireEventProposal(transaction, event);
    const invitation = await transaction.get(getInvitations(transaction).doc(ticket.id));
    if (invitation) {
        await closeInvitation(transaction, proposal, invitation, 'declined');
        notifyGuestDeclined(transaction, proposal, ticket.buyerName);
    }
    saveProposal(transaction, await refreshGuestPayments(transaction, proposal));
}

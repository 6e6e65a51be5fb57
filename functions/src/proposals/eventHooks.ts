// SCAFFOLD: the owner replaces this file.
import type {DinnerEvent} from '../../../src/entities/event';
import type {Ticket} from '../../../src/entities/ticket';
import type {Transaction} from '../core/Transaction';

/** Called after the menu of a host's dinner (`event.proposalId` is set) changed. */
export async function handleProposalMenuChange(_transaction: Transaction, _event: DinnerEvent): Promise<void> {}

/** Called after a guest refunded their own ticket to a host's dinner. */
export async function handleProposalTicketRefund(
    _transaction: Transaction,
    _event: DinnerEvent,
    _ticket: Ticket,
): Promise<void> {}

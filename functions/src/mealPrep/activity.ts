// SCAFFOLD: the owner replaces this file.
import type {Transaction} from '../core/Transaction';

/** Adds a subscriber's message to the chef's activity feed. */
export async function addMessageActivity(
    _transaction: Transaction,
    _subscriptionId: string,
    _body: string,
): Promise<void> {}

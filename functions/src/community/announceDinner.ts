// SCAFFOLD: the owner replaces this file.
import type {DinnerEvent} from '../../../src/entities/event';
import type {Transaction} from '../core/Transaction';

/** Tells the chef's followers about a newly published public dinner, once. */
export async function announceDinner(_transaction: Transaction, _event: DinnerEvent): Promise<void> {}

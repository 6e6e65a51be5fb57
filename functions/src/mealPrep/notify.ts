import type {MessageContent} from '../../../src/entities/notification';
import type {Subscription} from '../../../src/entities/subscription';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';

type Content = Pick<MessageContent, 'title' | 'body'> & Partial<Pick<MessageContent, 'details' | 'actionLabel'>>;

export function notifyGuest(transaction: Transaction, {id, guestId}: Subscription, content: Content): void {
    addNotification(transaction, {...content, userId: guestId, topic: 'mealPrep', route: `subscription/${id}`});
}

export function notifyChef(transaction: Transaction, {id, chefId}: Subscription, content: Content): void {
    addNotification(transaction, {...content, userId: chefId, topic: 'mealPrep', route: `subscriber/${id}`});
}

import {getThreadLink, type ThreadKey} from '../../../src/entities/thread';
import {getNotifications} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {getMealPrepActivities} from '../mealPrep/collections';
import {getMessages, getThreadStates} from './collections';
import {createPreview} from './createPreview';

const MAX_COPY_COUNT = 100;

async function removeActivityCopy(transaction: Transaction, subscriptionId: string, preview: string): Promise<void> {
    const [activity] = await transaction.list(
        getMealPrepActivities(transaction).where('refId', '==', subscriptionId).where('kind', '==', 'message').limit(1),
    );
    if (activity?.detail.includes(preview)) {
        transaction.delete(getMealPrepActivities(transaction).doc(activity.id));
    }
}

/** Empties a message, and removes its copies from the thread previews, the inbox and the chef's activity feed. */
export async function removeMessage(transaction: Transaction, thread: ThreadKey, messageId: string): Promise<void> {
    const reference = getMessages(transaction, thread).doc(messageId);
    const message = await transaction.get(reference);
    if (!message || message.isRemoved) {
        return;
    }
    const removal = {body: '', isRemoved: true};
    transaction.set(reference, {...message, ...removal, isDelivered: true});

    for (const state of await transaction.list(getThreadStates(transaction, thread).limit(2))) {
        if (state.lastMessage?.id === messageId) {
            const lastMessage = {...state.lastMessage, ...removal};
            transaction.set(getThreadStates(transaction, thread).doc(state.id), {...state, lastMessage});
        }
    }
    const preview = createPreview(message.body);
    if (thread.kind === 'subscription') {
        await removeActivityCopy(transaction, thread.id, preview);
    }
    const notifications = await transaction.list(
        getNotifications(transaction)
            .where('route', '==', getThreadLink(thread))
            .where('body', '==', preview)
            .limit(MAX_COPY_COUNT),
    );
    notifications.forEach(({id}) => transaction.delete(getNotifications(transaction).doc(id)));
}

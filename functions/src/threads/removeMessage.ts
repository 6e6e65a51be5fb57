import {getThreadLink, type ThreadKey} from '../../../src/entities/thread';
import {getNotifications} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {createPreview} from './createPreview';
import {getMessages, getThreadStates} from './collections';

const MAX_COPY_COUNT = 100;

/** Empties a message, and removes its copies from the thread previews and the inbox. */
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
    const notifications = await transaction.list(
        getNotifications(transaction)
            .where('route', '==', getThreadLink(thread))
            .where('body', '==', createPreview(message.body))
            .limit(MAX_COPY_COUNT),
    );
    notifications.forEach(({id}) => transaction.delete(getNotifications(transaction).doc(id)));
}

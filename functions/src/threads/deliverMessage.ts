import {
    getOtherParty,
    getThreadLink,
    getThreadParties,
    getThreadTitle,
    type Message,
    type ThreadKey,
    type ThreadParent,
    type ThreadState,
} from '../../../src/entities/thread';
import {MINUTE_MS} from '../../../src/entities/time';
import {getFirstName} from '../../../src/utils/formatText';
import {getDocument} from '../core/collection';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {addMessageActivity} from '../mealPrep/activity';
import {getMessages, getThreadParent, getThreadStates} from './collections';
import {createPreview} from './createPreview';

/** While a notified message is unread, later ones within this interval raise the count and send no notification. */
const NOTIFICATION_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the state of `userId` with `message` as its last message, unless a later one was delivered first. */
async function getNextState(
    transaction: Transaction,
    {thread, parent, userId}: {thread: ThreadKey; parent: ThreadParent; userId: string},
    message: Message,
): Promise<ThreadState> {
    const state = (await transaction.get(getThreadStates(transaction, thread).doc(userId))) ?? {
        id: userId,
        thread,
        partyIds: [userId, getOtherParty(parent, userId).id],
        unreadCount: 0,
        lastMessage: null,
        notifiedAt: null,
    };
    return state.lastMessage && state.lastMessage.sentAt > message.sentAt ? state : {...state, lastMessage: message};
}

function isNotificationDue({unreadCount, notifiedAt}: ThreadState, now: number): boolean {
    return unreadCount === 0 || notifiedAt === null || now - notifiedAt >= NOTIFICATION_INTERVAL_MS;
}

/** Counts a new message as unread and tells its recipient. Does nothing for a message that was already delivered. */
export async function deliverMessage(context: ServerContext, thread: ThreadKey, messageId: string): Promise<void> {
    // The parties never change, so the parent is read outside the transaction and cannot make it conflict.
    const parent = await getDocument(getThreadParent(context, thread));
    if (!parent) {
        return;
    }
    await runTransaction(context, thread.id, async transaction => {
        const messageReference = getMessages(transaction, thread).doc(messageId);
        const stored = await transaction.get(messageReference);
        if (!stored || stored.isDelivered) {
            return;
        }
        const {senderId, isRemoved} = stored;
        const body = createPreview(stored.body);
        const message: Message = {
            id: messageId,
            senderId,
            body,
            sentAt: Math.floor(stored.sentAt.toMillis()),
            isRemoved,
        };
        const recipientId = getOtherParty(parent, senderId).id;
        const [senderState, recipientState] = await Promise.all([
            getNextState(transaction, {thread, parent, userId: senderId}, message),
            getNextState(transaction, {thread, parent, userId: recipientId}, message),
        ]);
        const shouldNotify = isNotificationDue(recipientState, transaction.now);

        transaction.set(messageReference, {...stored, isDelivered: true});
        transaction.set(getThreadStates(transaction, thread).doc(senderId), senderState);
        transaction.set(getThreadStates(transaction, thread).doc(recipientId), {
            ...recipientState,
            unreadCount: recipientState.unreadCount + 1,
            notifiedAt: shouldNotify ? transaction.now : recipientState.notifiedAt,
        });
        if (shouldNotify) {
            addNotification(transaction, {
                userId: recipientId,
                topic: 'messages',
                title: `${getFirstName(getOtherParty(parent, recipientId).name)} sent a message`,
                body,
                details: [{label: 'About', value: getThreadTitle(parent)}],
                route: getThreadLink(thread),
                actionLabel: 'Reply in Tableleaf',
            });
        }
        if (thread.kind === 'subscription' && senderId === getThreadParties(parent).member.id) {
            await addMessageActivity(transaction, thread.id, body);
        }
    });
}

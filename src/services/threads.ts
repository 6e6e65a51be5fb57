import {
    collection,
    doc,
    getDocs,
    limit,
    query,
    runTransaction,
    serverTimestamp,
    where,
    type FirestoreError,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import {AppError} from '../entities/errors';
import {getThreadLink, getThreadParentPath, type Message, type ThreadKey} from '../entities/thread';
import {REQUEST_TIMEOUT_MS} from './callFunction';
import {assertOnline, requireUserId, type Client} from './client';
import {commitWrites} from './commitWrites';

const SEND_ATTEMPT_COUNT = 2;
const MAX_NOTIFICATION_COUNT = 20;

/**
 * Creates the message unless its `id` exists, so a retry sends nothing twice. It is a transaction because Firestore
 * would queue a plain write and deliver it later, after the member was told that it failed.
 */
export async function sendMessage(
    client: Client,
    thread: ThreadKey,
    {id, body}: Pick<Message, 'id' | 'body'>,
): Promise<void> {
    assertOnline(client);
    const {firestore} = client.platform.backend;
    const senderId = requireUserId(client);
    const reference = doc(firestore, getThreadParentPath(thread), 'messages', id);
    const commit = runTransaction(
        firestore,
        async transaction => {
            if (!(await transaction.get(reference)).exists()) {
                transaction.set(reference, {senderId, body, sentAt: serverTimestamp()});
            }
        },
        {maxAttempts: SEND_ATTEMPT_COUNT},
    ).catch((error: FirestoreError) => {
        const code = error.code === 'permission-denied' ? 'not-allowed' : 'unreachable';
        throw new AppError(code, `messageId=${id} failed with code=${error.code}`);
    });
    await pTimeout(commit, {
        milliseconds: REQUEST_TIMEOUT_MS,
        message: new AppError('unreachable', `messageId=${id} exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`),
    });
}

/** Resets the member's unread count, and marks the thread's notifications in the inbox as read. */
export async function markThreadRead(client: Client, thread: ThreadKey): Promise<void> {
    const {firestore} = client.platform.backend;
    const userId = requireUserId(client);
    const notifications = await getDocs(
        query(
            collection(firestore, 'notifications'),
            where('userId', '==', userId),
            where('route', '==', getThreadLink(thread)),
            where('isRead', '==', false),
            limit(MAX_NOTIFICATION_COUNT),
        ),
    );
    await commitWrites(client, batch => {
        batch.update(doc(firestore, getThreadParentPath(thread), 'threadStates', userId), {unreadCount: 0});
        notifications.forEach(({ref}) => batch.update(ref, {isRead: true}));
    });
}

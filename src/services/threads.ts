import {doc, runTransaction, serverTimestamp, type FirestoreError} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import {AppError} from '../entities/errors';
import {getThreadParentPath, type Message, type ThreadKey} from '../entities/thread';
import {REQUEST_TIMEOUT_MS} from './callFunction';
import {assertOnline, requireUserId, type Client} from './client';
import {commitWrites} from './commitWrites';

const SEND_ATTEMPT_COUNT = 2;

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

export function markThreadRead(client: Client, thread: ThreadKey): Promise<void> {
    return commitWrites(client, (batch, firestore) =>
        batch.update(doc(firestore, getThreadParentPath(thread), 'threadStates', requireUserId(client)), {
            unreadCount: 0,
        }),
    );
}

import {Timestamp, type CollectionReference, type DocumentReference} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
    getThreadParentPath,
    messageSchema,
    threadParentSchema,
    threadStateSchema,
    type ThreadKey,
    type ThreadParent,
    type ThreadState,
} from '../../../src/entities/thread';
import {defineCollection, type FirestoreSource} from '../core/collection';

/** `sentAt` stays a `Timestamp`, because a transaction rewrites every field and the thread is ordered by it. */
const storedMessageSchema = messageSchema.extend({
    sentAt: z.custom<Timestamp>(value => value instanceof Timestamp),
    /** Set in the commit that counts the message as unread, so that a repeated trigger does nothing. */
    isDelivered: z.boolean().default(false),
});
export type StoredMessage = z.infer<typeof storedMessageSchema>;

export function getThreadParent(source: FirestoreSource, {kind, id}: ThreadKey): DocumentReference<ThreadParent> {
    return defineCollection(`${kind}s`, threadParentSchema)(source).doc(id);
}

export function getMessages(source: FirestoreSource, thread: ThreadKey): CollectionReference<StoredMessage> {
    return defineCollection(`${getThreadParentPath(thread)}/messages`, storedMessageSchema)(source);
}

export function getThreadStates(source: FirestoreSource, thread: ThreadKey): CollectionReference<ThreadState> {
    return defineCollection(`${getThreadParentPath(thread)}/threadStates`, threadStateSchema)(source);
}

import type {Firestore} from 'firebase-admin/firestore';
import type {InboxMessage} from '../devCommands';

const COLLECTION = 'devInbox';
const LISTED_MESSAGE_COUNT = 30;

export async function addToInbox(
    firestore: Firestore,
    message: Omit<InboxMessage, 'id' | 'receivedAt'>,
): Promise<void> {
    await firestore.collection(COLLECTION).add({...message, receivedAt: Date.now()});
}

/** Returns the latest SMS and email messages, newest first. */
export async function listInbox(firestore: Firestore): Promise<InboxMessage[]> {
    const {docs} = await firestore
        .collection(COLLECTION)
        .orderBy('receivedAt', 'desc')
        .limit(LISTED_MESSAGE_COUNT)
        .get();
    return docs.map(snapshot => ({...snapshot.data(), id: snapshot.id}) as InboxMessage);
}

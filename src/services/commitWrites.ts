import {writeBatch, type Firestore, type FirestoreError, type WriteBatch} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import {AppError} from '../entities/errors';
import {REQUEST_TIMEOUT_MS} from './callFunction';
import {assertOnline, type Client} from './client';

/** Commits the writes that `addWrites` adds, to documents that the member owns, and waits for the server. */
export async function commitWrites(
    client: Client,
    addWrites: (batch: WriteBatch, firestore: Firestore) => unknown,
): Promise<void> {
    assertOnline(client);
    const {firestore} = client.platform.backend;
    const batch = writeBatch(firestore);
    addWrites(batch, firestore);
    const commit = batch.commit().catch((error: FirestoreError) => {
        throw new AppError(
            error.code === 'permission-denied' ? 'not-allowed' : 'internal',
            `The write failed with code=${error.code}`,
        );
    });
    await pTimeout(commit, {
        milliseconds: REQUEST_TIMEOUT_MS,
        message: new AppError('unreachable', `The write was not acknowledged in timeoutMs=${REQUEST_TIMEOUT_MS}`),
    });
}

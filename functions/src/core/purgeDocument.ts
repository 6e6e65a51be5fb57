import type {DocumentReference} from 'firebase-admin/firestore';
import type {Entity} from './collection';
import type {ServerContext} from './context';
import {runTransaction} from './runTransaction';

/** Deletes the document at `reference`, unless a write since the job's query has moved its `purgeAt` ahead. */
export function purgeDocument<T extends Entity & {purgeAt: number}>(
    context: ServerContext,
    reference: DocumentReference<T>,
): Promise<void> {
    return runTransaction(context, reference.id, async transaction => {
        const entity = await transaction.get(reference);
        if (entity && entity.purgeAt <= transaction.now) {
            transaction.delete(reference);
        }
    });
}

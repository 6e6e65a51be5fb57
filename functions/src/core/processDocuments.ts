import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import pLimit from 'p-limit';

const PAGE_SIZE = 200;
const CONCURRENCY = 16;

/**
 * Calls `processEntity` for every match of `query`, a page at a time. A failure does not stop the other documents;
 * all failures are thrown together at the end.
 */
export async function processDocuments<T>(
    query: Query<T>,
    processEntity: (entity: T) => Promise<unknown>,
): Promise<void> {
    const limit = pLimit(CONCURRENCY);
    const errors: unknown[] = [];
    let cursor: QueryDocumentSnapshot<T> | undefined;
    do {
        const {docs} = await (cursor ? query.startAfter(cursor) : query).limit(PAGE_SIZE).get();
        await Promise.all(
            docs.map(snapshot => limit(() => processEntity(snapshot.data())).catch(error => errors.push(error))),
        );
        cursor = docs[PAGE_SIZE - 1];
    } while (cursor);
    if (errors.length > 0) {
        throw new AggregateError(errors, `failedCount=${errors.length} documents failed; the first with ${errors[0]}`);
    }
}

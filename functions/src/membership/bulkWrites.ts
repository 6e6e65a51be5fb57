import type {DocumentData, Query, QueryDocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Commits one batch for each page of `query`. */
async function writeMatches<T>(
    query: Query<T>,
    addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<T>) => unknown,
): Promise<void> {
    let cursor: QueryDocumentSnapshot<T> | undefined;
    do {
        const {docs} = await (cursor ? query.startAfter(cursor) : query).limit(PAGE_SIZE).get();
        if (docs.length > 0) {
            const batch = query.firestore.batch();
            docs.forEach(snapshot => addWrite(batch, snapshot));
            await batch.commit();
        }
        cursor = docs[PAGE_SIZE - 1];
    } while (cursor);
}

/** Deletes the matches of `query` without downloading their fields. */
export function deleteAll<T>(query: Query<T>): Promise<void> {
    return writeMatches(query.select(), (batch, {ref}) => batch.delete(ref));
}

export function deleteWhere<T>(query: Query<T>, isSelected: (entity: T) => boolean): Promise<void> {
    return writeMatches(query, (batch, snapshot) => isSelected(snapshot.data()) && batch.delete(snapshot.ref));
}

export function updateAll<T extends object>(query: Query<T>, getChanges: (entity: T) => Partial<T>): Promise<void> {
    return writeMatches(query, (batch, snapshot) =>
        batch.update(snapshot.ref.withConverter(null), getChanges(snapshot.data()) as DocumentData),
    );
}

import {doc, onSnapshot} from 'firebase/firestore';
import type {z} from 'zod';
import {parseDocument} from '../../factories/parseDocument';
import type {QuerySource} from './querySource';

/** A live document. The result is null if the document does not exist. */
export function defineDocumentQuery<T>(
    path: string,
    schema: z.ZodType<T>,
    {isCached = true}: {isCached?: boolean} = {},
): QuerySource<T | null> {
    return {
        key: path,
        schema: schema.nullable(),
        isCached,
        subscribe({firestore}, observer) {
            const unsubscribe = onSnapshot(
                doc(firestore, path),
                {includeMetadataChanges: true},
                snapshot => {
                    if (snapshot.metadata.fromCache) {
                        return;
                    }
                    try {
                        observer.onData(snapshot.exists() ? parseDocument(schema, snapshot) : null, false);
                    } catch (error) {
                        observer.onError(error);
                    }
                },
                observer.onError,
            );
            return {unsubscribe, loadMore: () => undefined};
        },
    };
}

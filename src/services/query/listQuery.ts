import {
    limit,
    onSnapshot,
    query,
    startAfter,
    type Query,
    type QueryDocumentSnapshot,
    type QuerySnapshot,
} from 'firebase/firestore';
import {z} from 'zod';
import {parseDocument} from '../../factories/parseDocument';
import type {QueryObserver, QueryScope, QuerySource, QuerySubscription} from './querySource';

export const DEFAULT_PAGE_SIZE = 20;

interface ListDefinition<T> {
    key: string;
    schema: z.ZodType<T>;
    /** Returns the filtered and ordered query, without a limit. */
    build(scope: QueryScope): Query;
    pageSize?: number;
    isCached?: boolean;
}

interface Page<T> {
    /** Null until the server has answered. */
    items: T[] | null;
    /** The last document, if the page is full. */
    cursor: QueryDocumentSnapshot | null;
    unsubscribe(): void;
}

/** Returns a parser that reuses the entity of an unchanged document, so that its row does not re-render. */
function createSnapshotParser<T>(schema: z.ZodType<T>): (snapshot: QuerySnapshot) => T[] {
    const entities = new Map<string, T>();
    return snapshot => {
        snapshot.docChanges().forEach(change => entities.delete(change.doc.id));
        return snapshot.docs.map(document => {
            const entity = entities.get(document.id) ?? parseDocument(schema, document);
            entities.set(document.id, entity);
            return entity;
        });
    };
}

/** Keeps one listener per page, so a new page reads only its own documents. */
function subscribeToPages<T>(
    baseQuery: Query,
    schema: z.ZodType<T>,
    pageSize: number,
    observer: QueryObserver<T[]>,
): QuerySubscription {
    const pages: Page<T>[] = [];
    let requestedPageCount = 1;

    function closePages(firstIndex: number): void {
        pages.splice(firstIndex).forEach(page => page.unsubscribe());
    }

    function openNextPageOrEmit(): void {
        const lastPage = pages[pages.length - 1];
        if (lastPage?.cursor && pages.length < requestedPageCount) {
            openPage(query(baseQuery, startAfter(lastPage.cursor)));
        } else if (pages.every(page => page.items)) {
            observer.onData(
                pages.flatMap(page => page.items ?? []),
                Boolean(lastPage?.cursor),
            );
        }
    }

    function openPage(pageQuery: Query): void {
        const parseSnapshot = createSnapshotParser(schema);
        const index = pages.length;
        const handleSnapshot = (snapshot: QuerySnapshot): void => {
            const items = parseSnapshot(snapshot);
            if (snapshot.metadata.fromCache) {
                return;
            }
            const cursor = snapshot.docs[pageSize - 1] ?? null;
            if (cursor?.id !== page.cursor?.id) {
                // Later pages start after the old cursor; left open, they would skip or repeat a document.
                closePages(index + 1);
            }
            Object.assign(page, {items, cursor});
            openNextPageOrEmit();
        };
        const page: Page<T> = {
            items: null,
            cursor: null,
            unsubscribe: onSnapshot(
                query(pageQuery, limit(pageSize)),
                {includeMetadataChanges: true},
                snapshot => {
                    try {
                        handleSnapshot(snapshot);
                    } catch (error) {
                        observer.onError(error);
                    }
                },
                observer.onError,
            ),
        };
        pages.push(page);
    }

    openPage(baseQuery);
    return {
        loadMore() {
            if (pages[pages.length - 1]?.cursor) {
                requestedPageCount = pages.length + 1;
                openNextPageOrEmit();
            }
        },
        unsubscribe: () => closePages(0),
    };
}

/** A live, paged list. */
export function defineListQuery<T>({
    key,
    schema,
    build,
    pageSize = DEFAULT_PAGE_SIZE,
    isCached = true,
}: ListDefinition<T>): QuerySource<T[]> {
    return {
        key,
        schema: z.array(schema),
        isCached,
        subscribe: (scope, observer) => subscribeToPages(build(scope), schema, pageSize, observer),
    };
}

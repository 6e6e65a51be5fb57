import type {Firestore} from 'firebase/firestore';
import type {z} from 'zod';

export interface QueryScope {
    firestore: Firestore;
    userId: string;
    /** The server's time when the listener starts. */
    now: number;
}

export interface QueryObserver<T> {
    /** Receives results from the server only, never a snapshot that Firestore answered from its own cache. */
    onData(data: T, hasMore: boolean): void;
    onError(error: unknown): void;
}

export interface QuerySubscription {
    loadMore(): void;
    unsubscribe(): void;
}

/** A live result and how to cache it. Make one with `defineDocumentQuery` or `defineListQuery`. */
export interface QuerySource<T> {
    /** Identifies the result in the offline cache, so it includes every parameter of the query. */
    key: string;
    schema: z.ZodType<T>;
    isCached: boolean;
    subscribe(scope: QueryScope, observer: QueryObserver<T>): QuerySubscription;
}

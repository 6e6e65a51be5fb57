import type {FirestoreError} from 'firebase/firestore';
import {AppError} from '../../entities/errors';
import {SECOND_MS} from '../../entities/time';
import {getNow, getUserStorage, type Client} from '../client';
import type {QuerySource, QuerySubscription} from './querySource';

const FIRST_RESULT_TIMEOUT_MS = 15 * SECOND_MS;

export interface QueryState<T> {
    /** Undefined until the cache or the server has answered. */
    data: T | undefined;
    /** True until the server answers, fails or times out. */
    isFetching: boolean;
    /** When `data` was last received from the server. */
    updatedAt: number | null;
    hasMore: boolean;
    error: AppError | null;
}

export const INITIAL_QUERY_STATE: QueryState<never> = {
    data: undefined,
    isFetching: true,
    updatedAt: null,
    hasMore: false,
    error: null,
};

export interface QueryHandle extends QuerySubscription {
    refresh(): void;
}

/** Emits the cached result of `source`, then each server result. Restarts when the app returns to the foreground. */
export function observeQuery<T>(
    client: Client,
    userId: string,
    source: QuerySource<T>,
    listener: (state: QueryState<T>) => void,
): QueryHandle {
    const {backend, crashReporter} = client.platform;
    const storage = getUserStorage(client, userId);
    let state: QueryState<T> = INITIAL_QUERY_STATE;
    let subscription: QuerySubscription | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;

    function emit(changes: Partial<QueryState<T>>): void {
        state = {...state, ...changes};
        if (isActive) {
            listener(state);
        }
    }

    function onData(data: T, hasMore: boolean): void {
        clearTimeout(timeout);
        emit({data, hasMore, isFetching: false, updatedAt: Date.now(), error: null});
        if (source.isCached) {
            storage.write(source.key, data).catch(crashReporter.captureError);
        }
    }

    function onError(error: unknown): void {
        clearTimeout(timeout);
        if ((error as FirestoreError).code === 'permission-denied') {
            storage.remove(source.key).catch(crashReporter.captureError);
            emit({data: undefined, isFetching: false, error: new AppError('not-allowed', `Denied: key=${source.key}`)});
            return;
        }
        if (error instanceof AppError) {
            emit({isFetching: false, error});
            return;
        }
        crashReporter.captureError(error);
        emit({isFetching: false, error: new AppError('internal', `Query key=${source.key} failed`)});
    }

    function onTimeout(): void {
        emit({isFetching: false, error: new AppError('unreachable', `Query key=${source.key} timed out`)});
    }

    function stopListener(): void {
        clearTimeout(timeout);
        subscription?.unsubscribe();
    }

    function refresh(): void {
        stopListener();
        emit({isFetching: true, error: null});
        timeout = setTimeout(onTimeout, FIRST_RESULT_TIMEOUT_MS);
        subscription = source.subscribe({firestore: backend.firestore, userId, now: getNow(client)}, {onData, onError});
    }

    if (source.isCached) {
        void storage.read(source.key, source.schema).then(cached => {
            if (cached && state.updatedAt === null && state.error?.code !== 'not-allowed') {
                emit({data: cached.value, updatedAt: cached.savedAt});
            }
        });
    }
    const unsubscribeFromConnectivity = client.connectivity.subscribe((current, previous) => {
        if (current.foregroundCount !== previous.foregroundCount || (current.isOnline && !previous.isOnline)) {
            refresh();
        }
    });
    refresh();

    return {
        refresh,
        loadMore: () => subscription?.loadMore(),
        unsubscribe() {
            isActive = false;
            unsubscribeFromConnectivity();
            stopListener();
        },
    };
}

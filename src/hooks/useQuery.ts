import {useCallback, useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {getErrorMessage} from '../entities/errors';
import {INITIAL_QUERY_STATE, observeQuery, type QueryHandle, type QueryState} from '../services/query/observeQuery';
import type {QuerySource} from '../services/query/querySource';
import {getSessionUserId} from '../stores/sessionStore';
import {useScreenContext} from './useClient';

export interface QueryResult<T> extends QueryState<T> {
    refresh(): void;
    loadMore(): void;
}

interface QueryOptions {
    /** For data that the screen works without: a denied read then leaves the screen open. */
    isOptional?: boolean;
}

/**
 * Listens to `source` until its `key` changes; null listens to nothing. Shows the offline cache first and refreshes on
 * foreground. A denied read closes the screen with a message.
 */
export function useQuery<T>(source: QuerySource<T> | null, {isOptional = false}: QueryOptions = {}): QueryResult<T> {
    const {client, router, screenId} = useScreenContext();
    const userId = useStore(client.session, getSessionUserId);
    const key = source?.key;
    const handle = useRef<QueryHandle | null>(null);
    const [latest, setLatest] = useState<{key: string; state: QueryState<T>} | null>(null);

    const startObserver = useEffectEvent((): QueryHandle | null =>
        source && userId ? observeQuery(client, userId, source, state => setLatest({key: source.key, state})) : null,
    );
    useEffect(() => {
        handle.current = startObserver();
        return handle.current?.unsubscribe;
    }, [key, userId]);

    const state = latest && latest.key === key ? latest.state : INITIAL_QUERY_STATE;
    const denial = state.error?.code === 'not-allowed' && !isOptional ? getErrorMessage(state.error) : null;
    useEffect(() => {
        if (denial && userId) {
            router.close(screenId);
            router.showToast(denial, 'error');
        }
    }, [denial, router, screenId, userId]);

    const refresh = useCallback(() => handle.current?.refresh(), []);
    const loadMore = useCallback(() => handle.current?.loadMore(), []);
    return useMemo(() => ({...state, refresh, loadMore}), [state, refresh, loadMore]);
}

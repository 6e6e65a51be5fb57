import {useEffect} from 'react';
import type {QueryResult} from './useQuery';

/** Loads the remaining pages of `query` one after another, while `isEnabled`. */
export function useAllPages({data, hasMore, loadMore}: QueryResult<unknown>, isEnabled = true): void {
    useEffect(() => {
        if (isEnabled && hasMore) {
            loadMore();
        }
    }, [data, hasMore, isEnabled, loadMore]);
}

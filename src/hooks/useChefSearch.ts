import {useDeferredValue, useMemo} from 'react';
import {CHEF_SEARCH_KEYS, type Chef} from '../entities/chef';
import {createChefDirectoryQuery} from '../services/chefQueries';
import {createSearch} from '../utils/createSearch';
import {useAllPages} from './useAllPages';
import {useBlockedIds} from './useBlockedIds';
import {useQuery, type QueryResult} from './useQuery';
import {useUser} from './useSession';

/** Returns the listed chefs who match `searchText`, without the member and those whom the member has blocked. */
export function useChefSearch(searchText: string): {query: QueryResult<Chef[]>; chefs: Chef[]} {
    const userId = useUser().id;
    const blockedIds = useBlockedIds();
    const query = useQuery(createChefDirectoryQuery());
    const deferredText = useDeferredValue(searchText);
    useAllPages(query, deferredText.trim() !== '');

    const searchChefs = useMemo(() => {
        const chefs = (query.data ?? []).filter(({id}) => id !== userId && !blockedIds.has(id));
        return createSearch(chefs, CHEF_SEARCH_KEYS);
    }, [query.data, userId, blockedIds]);
    return {query, chefs: useMemo(() => searchChefs(deferredText), [searchChefs, deferredText])};
}

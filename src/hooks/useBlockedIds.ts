import {useMemo} from 'react';
import {isActiveMember} from '../entities/user';
import {createBlocksQuery} from '../services/communityQueries';
import {useAllPages} from './useAllPages';
import {useQuery} from './useQuery';
import {useUser} from './useSession';

/** Returns the ids of everyone whom the member has blocked. */
export function useBlockedIds(): Set<string> {
    const query = useQuery(isActiveMember(useUser()) ? createBlocksQuery() : null, {isOptional: true});
    useAllPages(query);
    return useMemo(() => new Set(query.data?.map(block => block.blockedId)), [query.data]);
}

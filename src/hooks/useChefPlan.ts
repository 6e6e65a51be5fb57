import {useMemo} from 'react';
import {createFreePlan, type ChefPlan} from '../entities/chefPlan';
import {createChefPlanQuery} from '../services/chefPlan';
import {useQuery, type QueryResult} from './useQuery';
import {useUser} from './useSession';

/** The signed-in chef's plan. A chef without a document gets the free plan, so `data` is never null. */
export function useChefPlan(): QueryResult<ChefPlan> {
    const chefId = useUser().id;
    const query = useQuery(createChefPlanQuery(chefId), {isOptional: true});
    return useMemo(
        () => ({...query, data: query.data === null ? createFreePlan(chefId) : query.data}),
        [query, chefId],
    );
}

import type {ReactElement, ReactNode} from 'react';
import {QueryScreen} from '../../../components/QueryView';
import {CardsSkeleton} from '../../../components/Skeleton';
import type {RecipeLines} from '../../../entities/recipe';
import {useQuery} from '../../../hooks/useQuery';
import {createRecipeQuery} from '../../../services/coreQueries';

interface RecipeLoaderProps {
    recipeId: string;
    children(lines: RecipeLines): ReactNode;
}

/** Renders an editor only once its lines are known, since saving without them would erase them. */
export function RecipeLoader({recipeId, children}: RecipeLoaderProps): ReactElement {
    const query = useQuery(createRecipeQuery(recipeId));
    const lines = query.data === undefined ? undefined : (query.data?.lines ?? {});
    return (
        <QueryScreen query={{...query, data: lines}} skeleton={<CardsSkeleton />}>
            {children}
        </QueryScreen>
    );
}

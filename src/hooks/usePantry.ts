import {useDeferredValue, useMemo} from 'react';
import {sortByName, type Ingredient} from '../entities/ingredient';
import {createPantryQuery} from '../services/pantryQueries';
import {createSearch} from '../utils/createSearch';
import {useQuery, type QueryResult} from './useQuery';

/** The chef's ingredients, in name order. */
export function usePantry(): QueryResult<Ingredient[]> {
    const query = useQuery(createPantryQuery());
    const data = useMemo(() => query.data && sortByName(query.data), [query.data]);
    return useMemo(() => ({...query, data}), [query, data]);
}

/** Returns the ingredients that match `searchText`, best first; all of them for a blank text. */
export function useIngredientSearch(ingredients: Ingredient[] | undefined, searchText: string): Ingredient[] {
    const deferredText = useDeferredValue(searchText);
    const search = useMemo(() => createSearch(ingredients ?? [], ['name']), [ingredients]);
    return useMemo(() => search(deferredText), [search, deferredText]);
}

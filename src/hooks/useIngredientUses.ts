import {useEffect, useEffectEvent, useState} from 'react';
import type {DishUse} from '../entities/ingredient';
import {useCallable} from './useAction';
import {useIsOnline} from './useSession';

export interface IngredientUses {
    /** Null until the server has answered. */
    dishes: DishUse[] | null;
    errorMessage: string | null;
    load(): void;
}

/** Loads the dishes that use `ingredientIds` when the component mounts and when the device reconnects. */
export function useIngredientUses(ingredientIds: string[]): IngredientUses {
    const isOnline = useIsOnline();
    const [dishes, setDishes] = useState<DishUse[] | null>(null);
    const {run, errorMessage} = useCallable('listIngredientUses');
    const load = (): void => void run({ingredientIds}).then(result => result && setDishes(result.value.dishes));
    const loadInEffect = useEffectEvent(load);
    useEffect(() => loadInEffect(), [isOnline]);
    return {dishes, errorMessage, load};
}

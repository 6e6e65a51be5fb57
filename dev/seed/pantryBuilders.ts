import {runTransaction} from '../../functions/src/core/runTransaction';
import {getChefPlans, getIngredients} from '../../functions/src/pantry/collections';
import {setRecipe} from '../../functions/src/pantry/recipes';
import {addFreeScan, createFreePlan, type ChefPlan} from '../../src/entities/chefPlan';
import type {Ingredient} from '../../src/entities/ingredient';
import type {RecipeLines} from '../../src/entities/recipe';
import type {PurchaseUnit} from '../../src/entities/unit';
import {createFakePurchaseToken, type FakePurchase} from '../fakes/fakePurchaseToken';
import {createRandomId} from './builders';
import type {SeedContext} from './seedContext';

export type IngredientRow = [id: string, name: string, unitCostCents: number | null, unit: PurchaseUnit];

export function toIngredient([id, name, unitCostCents, unit]: IngredientRow, updatedAt = 0): Ingredient {
    return {id, name, unit, unitCostCents, updatedAt};
}

export async function createIngredients(context: SeedContext, chefId: string, rows: IngredientRow[]): Promise<void> {
    const batch = context.firestore.batch();
    rows.forEach(row => batch.set(getIngredients(context, chefId).doc(row[0]), toIngredient(row, context.clock.now())));
    await batch.commit();
}

/** `id` is the id of a menu or an event. */
export function createRecipe(context: SeedContext, id: string, chefId: string, lines: RecipeLines): Promise<void> {
    return runTransaction(context, id, transaction => setRecipe(transaction, {id, chefId, lines}));
}

/** Puts the chef on the free plan, with `scanCount` scans used this month. */
export async function setUsedScanCount(context: SeedContext, chefId: string, scanCount: number): Promise<void> {
    const plan = {...addFreeScan(createFreePlan(chefId), context.clock.now()), scansThisMonth: scanCount};
    await getChefPlans(context).doc(chefId).set(plan);
}

/** Buys a plan in the fake store, by default the monthly one with its trial, and has the server verify it. */
export function subscribeChef(
    context: SeedContext,
    chefId: string,
    purchase: Partial<FakePurchase> = {},
): Promise<ChefPlan> {
    const purchaseToken = createFakePurchaseToken({
        purchaseId: createRandomId(),
        planId: 'chef-pro-monthly-trial',
        willRenew: true,
        ...purchase,
    });
    return context.call(chefId, 'verifyChefPurchase', {purchaseToken});
}

import {recipeSchema, type Recipe} from '../../../src/entities/recipe';
import {defineCollection} from '../core/collection';
import type {Transaction} from '../core/Transaction';

export const getRecipes = defineCollection('recipes', recipeSchema);

export async function setRecipe(
    transaction: Transaction,
    {id, chefId, lines}: Omit<Recipe, 'ingredientIds'>,
): Promise<void> {
    const ingredientIds = [
        ...new Set(Object.values(lines).flatMap(dishLines => dishLines.map(line => line.ingredientId))),
    ];
    transaction.set(getRecipes(transaction).doc(id), {id, chefId, lines, ingredientIds});
}

/** Gives the menu or event `targetId` its own copy of the lines of `sourceId`. */
export async function copyRecipe(transaction: Transaction, sourceId: string, targetId: string): Promise<void> {
    const source = await transaction.get(getRecipes(transaction).doc(sourceId));
    if (source) {
        transaction.set(getRecipes(transaction).doc(targetId), {...source, id: targetId});
    } else {
        transaction.delete(getRecipes(transaction).doc(targetId));
    }
}

import {indexById, sortByName, type DishUse, type Ingredient} from '../../../src/entities/ingredient';
import {MAX_LOGGED_DISH_COUNT, type PantryChange} from '../../../src/entities/pantryChange';
import type {RecipeLines} from '../../../src/entities/recipe';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import {getIngredients, getPantryChanges, listById} from './collections';
import {describeUses, listRecipesUsing} from './ingredientUses';
import {getRecipes, setRecipe} from './recipes';

function removeLines(lines: RecipeLines, ingredientIds: Set<string>): RecipeLines {
    return Object.fromEntries(
        Object.entries(lines).map(([dishId, dishLines]) => [
            dishId,
            dishLines.filter(line => !ingredientIds.has(line.ingredientId)),
        ]),
    );
}

function createLogEntry(id: string, createdAt: number, ingredients: Ingredient[], uses: DishUse[]): PantryChange {
    const ingredientsById = indexById(ingredients);
    return {
        id,
        kind: 'deletion',
        createdAt,
        ingredientNames: sortByName(ingredients).map(ingredient => ingredient.name),
        dishCount: uses.length,
        dishes: uses.slice(0, MAX_LOGGED_DISH_COUNT).map(({dishName, menuTitle, ingredientIds}) => ({
            dishName,
            menuTitle,
            ingredientNames: ingredientIds.flatMap(ingredientId => ingredientsById.get(ingredientId)?.name ?? []),
        })),
    };
}

/** Deletes the ingredients, removes their lines and logs it, in one commit. Dishes and their allergens are untouched. */
export const deleteIngredients: CallableHandler<'deleteIngredients'> = async (context, {changeId, ingredientIds}) => {
    const chefId = context.user.id;
    const affectedRecipes = await listRecipesUsing(context, chefId, ingredientIds);
    const uses = await describeUses(context, affectedRecipes, ingredientIds);
    const affectedRecipeIds = affectedRecipes.map(recipe => recipe.id);
    const deletedIds = new Set(ingredientIds);

    return runTransaction(context, chefId, async transaction => {
        const changeReference = getPantryChanges(transaction, chefId).doc(changeId);
        const [earlierChange, ingredients, recipes] = await Promise.all([
            transaction.get(changeReference),
            listById(getIngredients(transaction, chefId), ingredientIds, query => transaction.list(query)),
            listById(getRecipes(transaction), affectedRecipeIds, query => transaction.list(query)),
        ]);
        if (ingredients.length === 0) {
            return {deletedCount: earlierChange?.kind === 'deletion' ? earlierChange.ingredientNames.length : 0};
        }
        ingredients.forEach(({id}) => transaction.delete(getIngredients(transaction, chefId).doc(id)));
        for (const recipe of recipes) {
            await setRecipe(transaction, {...recipe, lines: removeLines(recipe.lines, deletedIds)});
        }
        // A request that reuses `changeId` for other ingredients must not overwrite the earlier entry.
        const logReference = earlierChange ? getPantryChanges(transaction, chefId).doc() : changeReference;
        transaction.set(logReference, createLogEntry(logReference.id, transaction.now, ingredients, uses));
        return {deletedCount: ingredients.length};
    });
};

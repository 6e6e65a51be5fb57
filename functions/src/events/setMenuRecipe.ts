import {getDishes, type MenuContent} from '../../../src/entities/menu';
import type {IngredientLine, Recipe} from '../../../src/entities/recipe';
import type {Transaction} from '../core/Transaction';
import {getIngredients, listById} from '../pantry/collections';
import {setRecipe} from '../pantry/recipes';

/**
 * Stores the lines of the dishes in `menu`. It drops the lines of any other dish, and those whose ingredient was
 * deleted while the edits waited on the chef's device.
 */
export async function setMenuRecipe(
    transaction: Transaction,
    menu: MenuContent,
    recipe: Omit<Recipe, 'ingredientIds'>,
): Promise<void> {
    const dishIds = getDishes(menu).map(dish => dish.id);
    const dishEntries = Object.entries(recipe.lines).filter(([dishId]) => dishIds.includes(dishId));
    const usedIds = new Set(dishEntries.flatMap(([, lines]) => lines.map(line => line.ingredientId)));
    const ingredients = await listById(getIngredients(transaction, recipe.chefId), [...usedIds], query =>
        transaction.list(query),
    );
    const existingIds = new Set(ingredients.map(ingredient => ingredient.id));
    const isInPantry = (line: IngredientLine): boolean => existingIds.has(line.ingredientId);
    const storedEntries = dishEntries
        .map(([dishId, lines]) => [dishId, lines.filter(isInPantry)] as const)
        .filter(([, lines]) => lines.length > 0);
    await setRecipe(transaction, {...recipe, lines: Object.fromEntries(storedEntries)});
}

import {getDishes, type MenuContent} from '../../../src/entities/menu';
import type {Recipe} from '../../../src/entities/recipe';
import type {Transaction} from '../core/Transaction';
import {setRecipe} from '../pantry/recipes';

/** Stores the lines of the dishes in `menu` and drops those of any other dish. */
export function setMenuRecipe(
    transaction: Transaction,
    menu: MenuContent,
    recipe: Omit<Recipe, 'ingredientIds'>,
): Promise<void> {
    const dishIds = getDishes(menu).map(dish => dish.id);
    const entries = Object.entries(recipe.lines).filter(([id, lines]) => dishIds.includes(id) && lines.length > 0);
    return setRecipe(transaction, {...recipe, lines: Object.fromEntries(entries)});
}

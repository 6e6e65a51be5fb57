import {indexById, type DishUse} from '../../../src/entities/ingredient';
import {getDishes, type MenuContent} from '../../../src/entities/menu';
import {getDishLines, type Recipe} from '../../../src/entities/recipe';
import {splitQueryValues} from '../../../src/utils/splitQueryValues';
import {getEvents, getMenus} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {listById} from './collections';
import {getRecipes} from './recipes';

export async function listRecipesUsing(
    context: ServerContext,
    chefId: string,
    ingredientIds: string[],
): Promise<Recipe[]> {
    const recipes = new Map<string, Recipe>();
    await Promise.all(
        splitQueryValues(ingredientIds).map(batch =>
            processDocuments(
                getRecipes(context).where('chefId', '==', chefId).where('ingredientIds', 'array-contains-any', batch),
                async recipe => recipes.set(recipe.id, recipe),
            ),
        ),
    );
    return [...recipes.values()];
}

/** Returns the library menu or event menu of each recipe, by recipe id. */
async function loadMenus(context: ServerContext, recipes: Recipe[]): Promise<Map<string, MenuContent | null>> {
    const ids = recipes.map(recipe => recipe.id);
    const [menus, events] = await Promise.all([listById(getMenus(context), ids), listById(getEvents(context), ids)]);
    return new Map<string, MenuContent | null>([
        ...indexById(menus),
        ...events.map(event => [event.id, event.menu] as const),
    ]);
}

/** Names the dishes of `recipes` that use `ingredientIds`. A menu's dish and its copies in events count as one. */
export async function describeUses(
    context: ServerContext,
    recipes: Recipe[],
    ingredientIds: string[],
): Promise<DishUse[]> {
    const menus = await loadMenus(context, recipes);
    const selectedIds = new Set(ingredientIds);
    const uses = new Map<string, DishUse>();
    for (const recipe of recipes) {
        const menu = menus.get(recipe.id);
        if (!menu) {
            continue;
        }
        for (const dish of getDishes(menu)) {
            const key = `${menu.title}\n${dish.name}`;
            const lineIds = getDishLines(recipe.lines, dish.id).map(line => line.ingredientId);
            const usedIds = [...(uses.get(key)?.ingredientIds ?? []), ...lineIds.filter(id => selectedIds.has(id))];
            uses.set(key, {dishName: dish.name, menuTitle: menu.title, ingredientIds: [...new Set(usedIds)]});
        }
    }
    return [...uses.values()]
        .filter(use => use.ingredientIds.length > 0)
        .sort((left, right) => left.menuTitle.localeCompare(right.menuTitle));
}

export const listIngredientUses: CallableHandler<'listIngredientUses'> = async (context, {ingredientIds}) => {
    const recipes = await listRecipesUsing(context, context.user.id, ingredientIds);
    return {dishes: await describeUses(context, recipes, ingredientIds)};
};

import {isDeepStrictEqual} from 'node:util';
import type {DishSuggestion} from '../../../src/entities/aiShoppingList';
import {isSubscribed} from '../../../src/entities/chefPlan';
import {AppError} from '../../../src/entities/errors';
import {indexById} from '../../../src/entities/ingredient';
import {getDishes, type Dish, type MenuContent} from '../../../src/entities/menu';
import {MAX_QUANTITY} from '../../../src/entities/quantity';
import {getDishLines, type IngredientLine} from '../../../src/entities/recipe';
import {buildShoppingList} from '../../../src/entities/shoppingList';
import {assertParty} from '../core/access';
import {getDocument, listDocuments, requireDocument} from '../core/collection';
import {getEvents, getMenus} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import {classifyAisle} from './aisles/aisleClassifier';
import {getCurrentChefPlan} from './chefPlans';
import {getIngredients, listById} from './collections';
import {findSimilarDish} from './findSimilarDish';
import {getRecipes, setRecipe} from './recipes';

/** Suggestions come from this many of the chef's most recently edited menus. */
const MAX_SOURCE_MENU_COUNT = 50;

type SourceDish = Dish & {menu: MenuContent; lines: IngredientLine[]};

async function requireOwnMenu(context: CallerContext, eventId: string): Promise<MenuContent> {
    const {chefId, menu} = await requireDocument(getEvents(context).doc(eventId));
    assertParty(context.user, chefId);
    if (!menu) {
        throw new AppError('not-found', `eventId=${eventId} has no menu`);
    }
    return menu;
}

async function listSourceDishes(context: CallerContext): Promise<SourceDish[]> {
    const menus = await listDocuments(
        getMenus(context)
            .where('chefId', '==', context.user.id)
            .orderBy('updatedAt', 'desc')
            .limit(MAX_SOURCE_MENU_COUNT),
    );
    const menuIds = menus.map(menu => menu.id);
    const recipes = indexById(await listById(getRecipes(context), menuIds));
    return menus
        .flatMap(menu =>
            getDishes(menu).map(dish => ({
                ...dish,
                menu,
                lines: getDishLines(recipes.get(menu.id)?.lines ?? {}, dish.id),
            })),
        )
        .filter(dish => dish.lines.length > 0);
}

async function suggestLines(context: CallerContext, dishes: Dish[], baseServings: number): Promise<DishSuggestion[]> {
    const sourceDishes = dishes.length > 0 ? await listSourceDishes(context) : [];
    const pairs = dishes.flatMap(dish => {
        const source = findSimilarDish(dish, sourceDishes);
        return source ? [{dish, source}] : [];
    });
    const ingredientIds = pairs.flatMap(({source}) => source.lines.map(line => line.ingredientId));
    const ingredients = indexById(await listById(getIngredients(context, context.user.id), ingredientIds));
    return pairs
        .map(({dish, source}) => ({
            dishId: dish.id,
            sourceDishName: source.name,
            sourceMenuTitle: source.menu.title,
            lines: source.lines.flatMap(line => {
                const name = ingredients.get(line.ingredientId)?.name;
                const qty = Math.min(MAX_QUANTITY, (line.qty * baseServings) / source.menu.baseServings);
                return name ? [{...line, name, qty}] : [];
            }),
        }))
        .filter(suggestion => suggestion.lines.length > 0);
}

export const createAiShoppingList: CallableHandler<'createAiShoppingList'> = async (context, {eventId}) => {
    const chefId = context.user.id;
    const plan = await getCurrentChefPlan(context, chefId);
    if (!isSubscribed(plan)) {
        throw new AppError('chef-plan-required', `chefId=${chefId} has status=${plan.status}`);
    }
    const menu = await requireOwnMenu(context, eventId);
    const {lines = {}, ingredientIds = []} = (await getDocument(getRecipes(context).doc(eventId))) ?? {};
    const ingredients = await listById(getIngredients(context, chefId), ingredientIds);
    const {items, dishesWithoutLines} = buildShoppingList({menu, lines, ingredients, guestCount: menu.baseServings});
    const aisles = items.flatMap(({id, name}) => {
        const aisle = classifyAisle(name);
        return aisle ? [[id, aisle] as const] : [];
    });
    return {
        aisles: Object.fromEntries(aisles),
        suggestions: await suggestLines(context, dishesWithoutLines, menu.baseServings),
    };
};

/** Gives a dish of the event's own menu its first lines. Repeating the request changes nothing. */
export const addSuggestedLines: CallableHandler<'addSuggestedLines'> = async (context, {eventId, dishId, lines}) => {
    const chefId = context.user.id;
    const menu = await requireOwnMenu(context, eventId);
    if (!getDishes(menu).some(dish => dish.id === dishId)) {
        throw new AppError('not-found', `eventId=${eventId} has no dishId=${dishId}`);
    }
    await runTransaction(context, eventId, async transaction => {
        const recipeLines = (await transaction.get(getRecipes(transaction).doc(eventId)))?.lines ?? {};
        const storedLines = getDishLines(recipeLines, dishId);
        if (isDeepStrictEqual(storedLines, lines)) {
            return;
        }
        const storedIds = storedLines.map(line => line.ingredientId);
        if ((await listById(getIngredients(context, chefId), storedIds)).length > 0) {
            throw new AppError('dish-has-lines', `dishId=${dishId} already has lineCount=${storedLines.length}`);
        }
        await setRecipe(transaction, {id: eventId, chefId, lines: {...recipeLines, [dishId]: lines}});
    });
    return {};
};

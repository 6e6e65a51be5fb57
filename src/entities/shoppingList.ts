import {convertAmount, roundCents, sumAmounts} from './convertAmount';
import type {DinnerEvent} from './event';
import {indexById, sortByName, type Ingredient} from './ingredient';
import {getDishes, type Dish, type MenuContent} from './menu';
import {getDishLines, type RecipeLines} from './recipe';
import type {Amount} from './unit';

export const MAX_SHOPPING_GUEST_COUNT = 200;

export interface ShoppingItem {
    /** The ingredient's id. */
    id: string;
    name: string;
    ingredient: Ingredient;
    /** More than one if the dishes use units that do not convert to one another. */
    amounts: Amount[];
    /** The cost of the amount that converts to the purchase unit; null if none does or the price is unknown. */
    costCents: number | null;
    isCostComplete: boolean;
    dishNames: string[];
}

export interface ShoppingList {
    items: ShoppingItem[];
    totalCents: number;
    /** True if some amount has no cost, so that `totalCents` is a lower bound. */
    isIncomplete: boolean;
    dishesWithoutLines: Dish[];
}

export interface ShoppingListTerms {
    menu: MenuContent;
    lines: RecipeLines;
    ingredients: Ingredient[];
    guestCount: number;
}

export function scaleAmount({qty, unit}: Amount, scale: {guestCount: number; baseServings: number}): Amount {
    return {qty: (qty * scale.guestCount) / scale.baseServings, unit};
}

/** Returns the cost of `amount`, rounded once; null if the price is unknown or the units do not convert. */
export function calculateCostCents(amount: Amount, {unit, unitCostCents}: Ingredient): number | null {
    const purchaseQty = convertAmount(amount, unit);
    return purchaseQty === null || unitCostCents === null ? null : roundCents(purchaseQty * unitCostCents);
}

/** Restates `amount` in the purchase unit if that needs no fraction below 1: 24 oz is 1.5 lb, but 2 tbsp is not 0.03 l. */
function preferPurchaseUnit(amount: Amount, {unit}: Ingredient): Amount {
    const qty = convertAmount(amount, unit);
    const isWholePackages = unit !== 'dozen' || Number.isInteger(qty);
    return qty !== null && qty >= 1 && isWholePackages ? {qty, unit} : amount;
}

function createItem(ingredient: Ingredient, uses: (Amount & {dishName: string})[]): ShoppingItem {
    const sums = sumAmounts(uses);
    const costs = sums.map(amount => calculateCostCents(amount, ingredient));
    return {
        id: ingredient.id,
        name: ingredient.name,
        ingredient,
        amounts: sums.map(amount => preferPurchaseUnit(amount, ingredient)),
        costCents: costs.find(cost => cost !== null) ?? null,
        isCostComplete: !costs.includes(null),
        dishNames: [...new Set(uses.map(use => use.dishName))],
    };
}

/** Scales the lines of `menu` to `guestCount` and merges them into one item per ingredient, in name order. */
export function buildShoppingList({menu, lines, ingredients, guestCount}: ShoppingListTerms): ShoppingList {
    const ingredientsById = indexById(ingredients);
    const dishes = getDishes(menu);
    const uses = dishes.flatMap(dish =>
        getDishLines(lines, dish.id).flatMap(line => {
            const ingredient = ingredientsById.get(line.ingredientId);
            const amount = scaleAmount(line, {guestCount, baseServings: menu.baseServings});
            return ingredient ? [{ingredient, dishId: dish.id, dishName: dish.name, ...amount}] : [];
        }),
    );
    const items = sortByName([...new Set(uses.map(use => use.ingredient))]).map(ingredient =>
        createItem(
            ingredient,
            uses.filter(use => use.ingredient === ingredient),
        ),
    );
    return {
        items,
        totalCents: items.reduce((sum, item) => sum + (item.costCents ?? 0), 0),
        isIncomplete: items.some(item => !item.isCostComplete),
        dishesWithoutLines: dishes.filter(dish => !uses.some(use => use.dishId === dish.id)),
    };
}

/** A booking's guest count, or the seats sold. A dinner that has sold none is shopped for as a full table. */
export function getDefaultGuestCount(event: DinnerEvent, bookedGuestCount: number | null): number {
    return bookedGuestCount ?? (event.proposalId || event.seatsSold === 0 ? event.capacity : event.seatsSold);
}

export interface FoodCost {
    list: ShoppingList;
    perSeatCents: number;
    /** The food cost as a whole percentage of the seat price; null without a price. */
    percentOfPrice: number | null;
}

export function calculateFoodCost(terms: Omit<ShoppingListTerms, 'guestCount'>, pricePerSeatCents: number): FoodCost {
    const {baseServings} = terms.menu;
    const list = buildShoppingList({...terms, guestCount: baseServings});
    const perSeatCents = roundCents(list.totalCents / baseServings);
    const percentOfPrice = pricePerSeatCents > 0 ? Math.round((perSeatCents / pricePerSeatCents) * 100) : null;
    return {list, perSeatCents, percentOfPrice};
}

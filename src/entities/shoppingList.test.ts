import {formatAmounts} from '../utils/formatAmount';
import type {DinnerEvent} from './event';
import type {Ingredient} from './ingredient';
import type {MenuContent} from './menu';
import {buildShoppingList, calculateFoodCost, getDefaultGuestCount} from './shoppingList';
import type {PurchaseUnit} from './unit';

type AmountRow = [qty: number, unit: string];

const createDish = (id: string) => ({id, name: id, notes: '', allergens: []});
const MENU: MenuContent = {
    title: 'Supper',
    diningStyles: [],
    baseServings: 4,
    courses: [{id: 'main', name: 'Main', dishes: [createDish('first'), createDish('second')]}],
};

/** Gives the first dish the first amount of one ingredient, and the second dish the others. */
function createTerms(amounts: AmountRow[], unitCostCents: number | null, unit: PurchaseUnit) {
    const ingredient: Ingredient = {id: 'item', name: 'Item', unit, unitCostCents, updatedAt: 0};
    const lines = amounts.map(([qty, lineUnit]) => ({ingredientId: 'item', qty, unit: lineUnit}));
    return {menu: MENU, lines: {first: lines.slice(0, 1), second: lines.slice(1)}, ingredients: [ingredient]};
}

// prettier-ignore
it.each<[string, AmountRow[], number, PurchaseUnit, number, string, number]>([
    ['merges dishes', [[2, 'each'], [4, 'each']], 50, 'each', 4, '6 each', 300],
    ['converts weights', [[1, 'lb'], [8, 'oz']], 400, 'lb', 4, '1.5 lb', 600],
    ['scales to the guests', [[1.5, 'lb'], [8, 'oz']], 799, 'lb', 12, '6 lb', 4794],
    ['scales a third exactly', [[1 / 3, 'cup']], 400, 'qt', 12, '1 cup', 100],
    ['converts volumes', [[2, 'tbsp'], [3 / 8, 'cup']], 25, 'fl oz', 4, '4 fl oz', 100],
    ['converts metric weights', [[500, 'g'], [1, 'kg']], 1000, 'kg', 4, '1.5 kg', 1500],
    ['prices pieces by the dozen', [[3, 'each'], [1, 'dozen']], 480, 'dozen', 4, '1¼ dozen', 600],
    ['counts loose pieces of a dozen', [[14, 'each']], 600, 'dozen', 4, '14 each', 700],
    ['rounds once, after summing', [[1, 'oz'], [1, 'oz'], [1, 'oz']], 24, 'lb', 4, '3 oz', 5],
])('%s', (_, amounts, unitCostCents, unit, guestCount, expectedAmount, expectedCents) => {
    const list = buildShoppingList({...createTerms(amounts, unitCostCents, unit), guestCount});

    expect(list.items.map(item => formatAmounts(item.amounts))).toEqual([expectedAmount]);
    expect(list).toMatchObject({totalCents: expectedCents, isIncomplete: false});
});

// prettier-ignore
it.each<[AmountRow[], string, number]>([
    [[[1, 'cup'], [200, 'g']], '1 cup + 200 g', 40],
    [[[1, 'each'], [300, 'g']], '1 each + 300 g', 60],
    [[[1, 'oz'], [1, 'fl oz']], '1 oz + 1 fl oz', 6],
    [[[2, 'sprig'], [1, 'sprig'], [1, 'bunch']], '3 sprig + 1 bunch', 0],
])('lists %j side by side and marks the total incomplete', (amounts, expectedAmount, expectedCents) => {
    const list = buildShoppingList({...createTerms(amounts, 200, 'kg'), guestCount: 4});

    expect(list.items.map(item => formatAmounts(item.amounts))).toEqual([expectedAmount]);
    expect(list).toMatchObject({totalCents: expectedCents, isIncomplete: true});
});

it('marks the total incomplete when an ingredient has no price', () => {
    expect(buildShoppingList({...createTerms([[1, 'lb']], null, 'lb'), guestCount: 4}).isIncomplete).toBe(true);
});

it('skips a line whose ingredient was deleted', () => {
    const list = buildShoppingList({...createTerms([[1, 'lb']], 400, 'lb'), ingredients: [], guestCount: 4});

    expect(list).toMatchObject({items: [], dishesWithoutLines: [{id: 'first'}, {id: 'second'}]});
});

it('skips the lines of a dish that left the menu', () => {
    const terms = createTerms([[1, 'lb']], 400, 'lb');

    expect(buildShoppingList({...terms, lines: {removed: terms.lines.first}, guestCount: 4}).items).toEqual([]);
});

it('gives the food cost of one seat and its share of the price', () => {
    const foodCost = calculateFoodCost(createTerms([[5, 'lb']], 1600, 'lb'), 8000);

    expect(foodCost).toMatchObject({perSeatCents: 2000, percentOfPrice: 25});
});

it.each([
    ['the seats sold', {proposalId: null, seatsSold: 7}, null, 7],
    ['a full table before the first sale', {proposalId: null, seatsSold: 0}, null, 12],
    ['the guest count of a booking', {proposalId: 'booking', seatsSold: 3}, 9, 9],
])('shops for %s', (_, event, bookedGuestCount, expected) => {
    expect(getDefaultGuestCount({...event, capacity: 12} as DinnerEvent, bookedGuestCount)).toBe(expected);
});

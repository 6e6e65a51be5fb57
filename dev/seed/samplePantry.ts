import type {IngredientRow} from './pantryBuilders';

// prettier-ignore
export const SAMPLE_INGREDIENTS: IngredientRow[] = [
    ['allspice', 'Allspice berries', 185, 'oz'], ['almond-flour', 'Almond flour', 899, 'lb'],
    ['flour', 'All-purpose flour', 98, 'lb'], ['bay', 'Bay leaves', 450, 'oz'], ['beef', 'Beef chuck', 799, 'lb'],
    ['butter', 'Unsalted butter', 479, 'lb'], ['chourico', 'Chouriço', 749, 'lb'], ['cilantro', 'Cilantro', 129, 'bunch'],
    ['cinnamon', 'Ground cinnamon', 165, 'oz'], ['cornmeal', 'Stone-ground cornmeal', 325, 'lb'],
    ['cream', 'Heavy cream', 599, 'qt'], ['eggs', 'Large eggs', 449, 'dozen'], ['fennel', 'Fennel', 249, 'each'],
    ['garlic', 'Garlic', 75, 'each'], ['apples', 'Granny Smith apples', 219, 'lb'], ['kale', 'Lacinato kale', 279, 'bunch'],
    ['lemons', 'Lemons', 79, 'each'], ['clams', 'Littleneck clams', 850, 'dozen'], ['milk', 'Whole milk', 429, 'gal'],
    ['octopus', 'Octopus', 1299, 'lb'], ['oil', 'Extra-virgin olive oil', 1699, 'l'], ['olives', 'Black olives', 55, 'oz'],
    ['onions', 'Yellow onions', 129, 'lb'], ['oysters', 'Matunuck oysters', 1500, 'dozen'],
    ['padron', 'Padrón peppers', 999, 'lb'], ['parsley', 'Flat-leaf parsley', 149, 'bunch'],
    ['pastry', 'Puff pastry', 1099, 'lb'], ['pimenta', 'Pimenta moída', null, 'fl oz'], ['port', 'Tawny port', 2400, 'l'],
    ['potatoes', 'Yukon Gold potatoes', 159, 'lb'], ['red-wine', 'Dry red wine', 1450, 'l'],
    ['rice', 'Carolino rice', 249, 'lb'], ['salt', 'Flaky sea salt', 95, 'oz'], ['salt-cod', 'Salt cod', 1399, 'lb'],
    ['sardines', 'Fresh sardines', 899, 'lb'], ['shallots', 'Shallots', 399, 'lb'], ['sherry', 'Dry sherry', 1900, 'l'],
    ['sugar', 'Sugar', 105, 'lb'], ['sweet-bread', 'Portuguese sweet bread', 650, 'each'],
    ['white-wine', 'Vinho Verde wine', 1200, 'l'], ['margarine', 'Margarine', 349, 'lb'], ['quince', 'Quince paste', 89, 'oz'],
];

export type SampleLine = [ingredientId: string, qty: number, unit: string];

/** For each of Inês's dinners, the lines of its dishes in menu order, for four servings. */
// prettier-ignore
export const SAMPLE_RECIPES: Record<string, SampleLine[][]> = {
    littlenecks: [
        [['padron', 12, 'oz'], ['oil', 2, 'tbsp'], ['salt', 0.2, 'oz'], ['cornmeal', 8, 'oz']],
        [['clams', 3, 'dozen'], ['garlic', 2, 'each'], ['cilantro', 1, 'bunch'], ['white-wine', 1, 'cup'], ['oil', 0.25, 'cup']],
        [['sardines', 1.5, 'lb'], ['lemons', 2, 'each'], ['potatoes', 1.5, 'lb'], ['oil', 2, 'tbsp']],
        [['almond-flour', 6, 'oz'], ['eggs', 3, 'each'], ['sugar', 5, 'oz'], ['lemons', 2, 'each'], ['cream', 0.5, 'cup'], ['quince', 2, 'oz']],
    ],
    oysters: [
        [['oysters', 2, 'dozen'], ['apples', 6, 'oz'], ['shallots', 2, 'oz']],
        [['oysters', 1, 'dozen'], ['chourico', 4, 'oz'], ['butter', 4, 'oz'], ['cornmeal', 2, 'oz']],
        [['oysters', 1, 'dozen'], ['fennel', 1, 'each'], ['cream', 2, 'cup'], ['sherry', 0.25, 'cup']],
        [['pastry', 8, 'oz'], ['eggs', 6, 'each'], ['milk', 1.5, 'cup'], ['sugar', 6, 'oz'], ['cinnamon', 0.1, 'oz']],
    ],
    azores: [
        [['octopus', 2, 'lb'], ['red-wine', 2, 'cup'], ['potatoes', 1, 'lb'], ['pimenta', 2, 'tbsp'], ['onions', 8, 'oz']],
        [['beef', 2, 'lb'], ['onions', 1, 'lb'], ['allspice', 0.2, 'oz'], ['bay', 3, 'each'], ['sweet-bread', 1, 'each'], ['butter', 2, 'oz']],
        [['rice', 6, 'oz'], ['milk', 1, 'qt'], ['sugar', 4, 'oz'], ['eggs', 3, 'each'], ['lemons', 1, 'each'], ['butter', 2, 'tbsp']],
    ],
    harvest: [
        [['kale', 1, 'bunch'], ['potatoes', 1.5, 'lb'], ['chourico', 6, 'oz'], ['onions', 8, 'oz']],
        [['salt-cod', 1, 'lb'], ['eggs', 6, 'each'], ['potatoes', 1, 'lb'], ['olives', 2, 'oz'], ['parsley', 0.5, 'bunch']],
        [['apples', 2, 'lb'], ['port', 0.5, 'cup'], ['cinnamon', 0.1, 'oz'], ['margarine', 2, 'oz']],
    ],
};

import type {Ingredient} from '../../../../src/entities/ingredient';
import type {ReceiptLineItem} from '../../../../src/entities/receipt';
import type {PurchaseUnit} from '../../../../src/entities/unit';
import {proposeLines} from './proposeLines';

// prettier-ignore
const PANTRY_UNITS: Record<string, PurchaseUnit> = {
    'Unsalted butter': 'lb', Buttermilk: 'qt', 'Chicken thighs': 'lb', 'Chicken stock': 'qt', Cilantro: 'bunch',
    'Extra-virgin olive oil': 'l', Garlic: 'each', 'Heavy cream': 'qt', Jalapeños: 'lb', 'Large eggs': 'dozen',
    Lemons: 'each', Peaches: 'lb', Shallots: 'lb', Strawberries: 'lb', 'Whole milk': 'gal', 'Yellow onions': 'lb',
    Baguette: 'each',
};
const PANTRY: Ingredient[] = Object.entries(PANTRY_UNITS).map(([name, unit], index) => ({
    id: `ingredient-${index}`,
    name,
    unit,
    unitCostCents: null,
    updatedAt: 0,
}));

function proposeLine(name: string, overrides: Partial<ReceiptLineItem> = {}, unitCostCents: number | null = null) {
    const item: ReceiptLineItem = {name, totalCents: 500, quantity: 1, unit: 'each', isDoubtful: false, ...overrides};
    const pantry = PANTRY.map(ingredient => ({...ingredient, unitCostCents}));
    return proposeLines([item], pantry, [])[0];
}

it.each([
    ['LEMON', 'Lemons'],
    ['JALAPENO', 'Jalapeños'],
    ['ORG BNLS SKLS CHKN THIGH', 'Chicken thighs'],
    ['CABOT UNSLTD BTR 16OZ', 'Unsalted butter'],
    ['BUTTER', 'Unsalted butter'],
    ['EVOO 750ML', 'Extra-virgin olive oil'],
    ['ONIONS YLW', 'Yellow onions'],
    ['STRAWBER', 'Strawberries'],
    ['SHLLTS', 'Shallots'],
    ['CILANTR0', 'Cilantro'],
    ['EGGS 18CT', 'Large eggs'],
    ['ORGCHKNTHIGHS', 'Chicken thighs'],
    ['HEAVYCREAM', 'Heavy cream'],
])('matches %j to %s', (printedText, expectedName) => {
    expect(proposeLine(printedText)).toMatchObject({
        name: expectedName,
        ingredientId: expect.any(String),
        isIncluded: true,
    });
});

it.each([
    ['GARLIC POWDER', 'Garlic powder'],
    ['PEANUT BTR', 'Peanut butter'],
    ['RED ONIONS', 'Red onions'],
    ['SOUR CREAM 16OZ', 'Sour cream'],
    ['SAFFRONTHREADS', 'Saffron threads'],
    ['EGGPLANTS', 'Eggplants'],
    ['PEAS', 'Peas'],
    ['LEMONADE', 'Lemonade'],
    ['GV PAPER TOWELS', 'Paper towels'],
])('offers %j as the new ingredient %j', (printedText, expectedName) => {
    expect(proposeLine(printedText)).toMatchObject({name: expectedName, ingredientId: null, isIncluded: false});
});

it.each<[string, Partial<ReceiptLineItem>, number, PurchaseUnit]>([
    ['SHALLOTS', {quantity: 0.62, unit: 'lb'}, 0.62, 'lb'],
    ['UNSLTD BTR 16OZ', {quantity: 2}, 32, 'oz'],
    ['HVY CREAM 16 OZ', {}, 16, 'fl oz'],
    ['WHL MILK 1/2 GAL', {}, 0.5, 'gal'],
    ['WHL MILK GAL', {}, 1, 'gal'],
    ['EVOO 750ML', {}, 0.75, 'l'],
    ['LG EGGS 18CT', {}, 18, 'each'],
    ['UNSLTD BTR 160Z', {}, 16, 'oz'],
    ['LG EGGS', {}, 1, 'dozen'],
    ['CILANTRO', {quantity: 2}, 2, 'bunch'],
    ['BAGUETTE 10OZ', {}, 1, 'each'],
])('reads the amount of %j with %j as %d %s', (printedText, overrides, qty, unit) => {
    expect(proposeLine(printedText, overrides)).toMatchObject({qty, unit});
});

it('leaves a doubtful line out until the chef checks it', () => {
    expect(proposeLine('LEMON', {isDoubtful: true})).toMatchObject({name: 'Lemons', isIncluded: false});
});

it('counts single pieces of an ingredient that is priced by the dozen', () => {
    expect(proposeLine('LG EGGS', {quantity: 6, totalCents: 300}, 550)).toMatchObject({qty: 6, unit: 'each'});
});

it.each([
    [79, false],
    [500, true],
    [20, true],
])('gives a 75-cent lemon scanned at %d cents isDoubtful=%s', (totalCents, isDoubtful) => {
    expect(proposeLine('LEMON', {totalCents}, 75)).toMatchObject({isDoubtful, isIncluded: !isDoubtful});
});

it('drops a line with a negative total', () => {
    expect(proposeLine('BOTTLE RETURN', {totalCents: -60})).toBeUndefined();
});

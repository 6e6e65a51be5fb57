import type {ReviewLine} from '../../src/entities/receiptScan';
import type {RecipeLines} from '../../src/entities/recipe';
import {DAY_MS} from '../../src/entities/time';
import {createRandomId} from './builders';
import {createIngredients, createRecipe, setUsedScanCount, subscribeChef} from './pantryBuilders';
import {SAMPLE_INGREDIENTS, SAMPLE_RECIPES, type SampleLine} from './samplePantry';
import {createContextAt, type SeedContext} from './seedContext';

const CHEF_ID = 'ines';

/** This dish has lines in the library but none in its event, so the AI shopping list has something to suggest. */
const UNPLANNED_DISH_ID = 'oysters-dish-3';

const RECEIPT_LINES: Pick<ReviewLine, 'printedText' | 'name' | 'qty' | 'unit' | 'totalCents'>[] = [
    {printedText: 'UNSLTD BTR 16OZ', name: 'Unsalted butter', qty: 2, unit: 'lb', totalCents: 998},
    {printedText: 'YUKON GOLD POTATO', name: 'Yukon Gold potatoes', qty: 5, unit: 'lb', totalCents: 695},
    {printedText: 'LEEKS', name: 'Leeks', qty: 1.5, unit: 'lb', totalCents: 449},
];

function createLines(dinnerId: string, dishes: SampleLine[][]): RecipeLines {
    return Object.fromEntries(
        dishes.map((lines, index) => [
            `${dinnerId}-dish-${index + 1}`,
            lines.map(([ingredientId, qty, unit]) => ({ingredientId, qty, unit})),
        ]),
    );
}

/** Inês has a stocked pantry on the free plan. Theo subscribes, with an empty one. */
export async function seedPantry(context: SeedContext): Promise<void> {
    const createPastContext = (dayCount: number): SeedContext =>
        createContextAt(context, context.clock.now() - dayCount * DAY_MS);
    await Promise.all([
        createIngredients(createPastContext(30), CHEF_ID, SAMPLE_INGREDIENTS),
        setUsedScanCount(context, CHEF_ID, 1),
        subscribeChef(createPastContext(5), 'theo', {planId: 'chef-pro-yearly'}),
        ...Object.entries(SAMPLE_RECIPES).flatMap(([dinnerId, dishes]) => {
            const lines = createLines(dinnerId, dishes);
            const eventLines = Object.fromEntries(
                Object.entries(lines).filter(([dishId]) => dishId !== UNPLANNED_DISH_ID),
            );
            return [
                createRecipe(context, `${dinnerId}-menu`, CHEF_ID, lines),
                createRecipe(context, dinnerId, CHEF_ID, eventLines),
            ];
        }),
    ]);
    await createPastContext(6).call(CHEF_ID, 'deleteIngredients', {
        changeId: createRandomId(),
        ingredientIds: ['margarine', 'quince'],
    });
    await createPastContext(1).call(CHEF_ID, 'confirmReceipt', {
        scanId: createRandomId(),
        lines: RECEIPT_LINES.map(line => ({
            ...line,
            packageCount: null,
            ingredientId: null,
            isIncluded: true,
            isDoubtful: false,
        })),
    });
}

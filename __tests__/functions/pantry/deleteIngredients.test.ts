import {createChef, createEvent, SAMPLE_MENU} from '../../../dev/seed/builders';
import {createIngredients, createRecipe, type IngredientRow} from '../../../dev/seed/pantryBuilders';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getEvents, getMenus} from '../../../functions/src/core/collections';
import {getPantryChanges, listPantry} from '../../../functions/src/pantry/collections';
import {getRecipes} from '../../../functions/src/pantry/recipes';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const LEMON_LINE = {ingredientId: 'lemons', qty: 2, unit: 'each'};
const ALMOND_LINE = {ingredientId: 'almonds', qty: 8, unit: 'oz'};
const LINES = {chicken: [LEMON_LINE], cake: [LEMON_LINE, ALMOND_LINE]};

let server: TestServer;

setUpTestServer(async testServer => {
    server = testServer;
    const chef = await createChef(server, {id: 'chef'});
    const {cover} = await createEvent(server, chef, {id: 'dinner'});
    const menu = {
        ...SAMPLE_MENU,
        id: 'menu',
        chefId: 'chef',
        cover,
        pricePerSeatCents: 0,
        published: true,
        updatedAt: 0,
    };
    await Promise.all([
        getMenus(server).doc('menu').set(menu),
        createIngredients(server, 'chef', [
            ['lemons', 'Lemons', 79, 'each'],
            ['almonds', 'Almonds', 899, 'lb'],
        ]),
        createRecipe(server, 'menu', 'chef', LINES),
        createRecipe(server, 'dinner', 'chef', LINES),
    ]);
});

const deleteIngredients = (ingredientIds: string[], chefId = 'chef') =>
    server.call(chefId, 'deleteIngredients', {changeId: 'change01', ingredientIds});
const listChanges = () => listDocuments(getPantryChanges(server, 'chef'));

it('names each dish that uses an ingredient once, although an event has a copy of it', async () => {
    const {dishes} = await server.call('chef', 'listIngredientUses', {ingredientIds: ['lemons']});

    expect(dishes.map(dish => dish.dishName)).toEqual(['Roast chicken', 'Almond cake']);
});

it.each(['menu', 'dinner'])('removes only the lines of the deleted ingredient from the recipe of %s', async id => {
    await deleteIngredients(['lemons']);

    const {lines, ingredientIds} = await requireDocument(getRecipes(server).doc(id));
    expect({lines, ingredientIds}).toEqual({lines: {chicken: [], cake: [ALMOND_LINE]}, ingredientIds: ['almonds']});
});

it('logs the ingredient and the dishes that lost it', async () => {
    await deleteIngredients(['lemons']);

    expect(await listChanges()).toMatchObject([
        {
            ingredientNames: ['Lemons'],
            dishes: [
                {dishName: 'Roast chicken', ingredientNames: ['Lemons']},
                {dishName: 'Almond cake', ingredientNames: ['Lemons']},
            ],
        },
    ]);
});

it('keeps the allergen tags of a dish', async () => {
    await deleteIngredients(['almonds']);

    const {menu} = await requireDocument(getEvents(server).doc('dinner'));
    expect(menu?.courses[1]?.dishes[0]?.allergens).toEqual(['treeNuts']);
});

it('logs a retried deletion once', async () => {
    await deleteIngredients(['lemons']);

    expect(await deleteIngredients(['lemons'])).toEqual({deletedCount: 1});
    expect(await listChanges()).toHaveLength(1);
});

it('deletes nothing of another chef', async () => {
    await createChef(server, {id: 'other'});

    await deleteIngredients(['lemons'], 'other');

    expect(await listPantry(server, 'chef')).toHaveLength(2);
    expect((await requireDocument(getRecipes(server).doc('menu'))).lines).toEqual(LINES);
});

it('deletes 200 ingredients at once', async () => {
    const rows = Array.from({length: 200}, (_, index): IngredientRow => [`bulk${index}`, `Item ${index}`, 100, 'lb']);
    await createIngredients(server, 'chef', rows);

    await deleteIngredients(rows.map(([id]) => id));

    expect(await listPantry(server, 'chef')).toHaveLength(2);
});

import {createChef, createEvent, SAMPLE_MENU} from '../../../dev/seed/builders';
import {createIngredients, createRecipe, subscribeChef} from '../../../dev/seed/pantryBuilders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getMenus} from '../../../functions/src/core/collections';
import {getRecipes} from '../../../functions/src/pantry/recipes';
import {deriveCover} from '../../../src/entities/cover';
import {DAY_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const CHICKEN_LINES = [{ingredientId: 'chicken', qty: 4, unit: 'lb'}];
const FLOUR_LINES = [{ingredientId: 'flour', qty: 12, unit: 'oz'}];

let server: TestServer;

setUpTestServer(async testServer => {
    server = testServer;
    await Promise.all([
        createChef(server, {id: 'chef'}).then(chef => createEvent(server, chef, {id: 'dinner'})),
        createIngredients(server, 'chef', [
            ['chicken', 'Whole chicken', 299, 'lb'],
            ['flour', 'Almond flour', 899, 'lb'],
        ]),
        createRecipe(server, 'dinner', 'chef', {chicken: CHICKEN_LINES}),
    ]);
});

const createList = (chefId = 'chef') => server.call(chefId, 'createAiShoppingList', {eventId: 'dinner'});
const addLines = (dishId: string, chefId = 'chef') =>
    server.call(chefId, 'addSuggestedLines', {eventId: 'dinner', dishId, lines: FLOUR_LINES});

/** Stores a menu for eight whose one dish resembles the event's almond cake. */
async function createCakeMenu(chefId: string) {
    const dish = {id: 'torte', name: 'Orange and almond cake', notes: '', allergens: []};
    const courses = [{id: 'dessert', name: 'Dessert', dishes: [dish]}];
    const terms = {cover: deriveCover('menu'), pricePerSeatCents: 0, published: false, updatedAt: 0};
    await getMenus(server)
        .doc('menu')
        .set({...SAMPLE_MENU, ...terms, id: 'menu', chefId, baseServings: 8, courses});
    await createRecipe(server, 'menu', chefId, {torte: FLOUR_LINES});
}

it('refuses a free chef', async () => {
    await expect(createList()).rejects.toMatchObject({code: 'chef-plan-required'});
});

it('refuses a lapsed subscriber before any job has run', async () => {
    await subscribeChef(server, 'chef', {willRenew: false});
    server.advanceTime(14 * DAY_MS);

    await expect(createList()).rejects.toMatchObject({code: 'chef-plan-required'});
});

it('serves a renewed subscriber before any job has run', async () => {
    await subscribeChef(server, 'chef');
    server.advanceTime(14 * DAY_MS);

    await expect(createList()).resolves.toBeDefined();
});

it('refuses the dinner of another chef', async () => {
    await createChef(server, {id: 'other'});
    await subscribeChef(server, 'other');

    await expect(createList('other')).rejects.toMatchObject({code: 'not-allowed'});
});

it('gives each ingredient on the list its aisle', async () => {
    await subscribeChef(server, 'chef');

    expect((await createList()).aisles).toEqual({chicken: 'meat'});
});

it('suggests the lines of the most similar dish, scaled to the servings of the event’s menu', async () => {
    await Promise.all([subscribeChef(server, 'chef'), createCakeMenu('chef')]);

    expect((await createList()).suggestions).toMatchObject([
        {dishId: 'cake', sourceDishName: 'Orange and almond cake', lines: [{name: 'Almond flour', qty: 6, unit: 'oz'}]},
    ]);
});

it('suggests nothing from the dishes of another chef', async () => {
    await Promise.all([subscribeChef(server, 'chef'), createCakeMenu('other')]);

    expect((await createList()).suggestions).toEqual([]);
});

it('adds accepted lines to the event’s recipe, also when the request is repeated', async () => {
    await addLines('cake');
    await addLines('cake');

    expect((await requireDocument(getRecipes(server).doc('dinner'))).lines).toEqual({
        chicken: CHICKEN_LINES,
        cake: FLOUR_LINES,
    });
});

it('does not replace the lines that a dish already has', async () => {
    await expect(addLines('chicken')).rejects.toMatchObject({code: 'dish-has-lines'});
});

it('adds no lines to the dinner of another chef', async () => {
    await createChef(server, {id: 'other'});

    await expect(addLines('cake', 'other')).rejects.toMatchObject({code: 'not-allowed'});
});

import {createChef, SAMPLE_MENU} from '../../../dev/seed/builders';
import {createDraftDinner, createDraftMenu, createPublishedMenu} from '../../../dev/seed/dinnerBuilders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getMenus} from '../../../functions/src/core/collections';
import {CERTIFICATION_TYPES} from '../../../src/entities/certification';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {changeChicken, CHICKEN_LINES, createEventsFixture, type EventsFixture} from './eventsFixture';

let server: TestServer;
let fixture: EventsFixture;
setUpTestServer(async testServer => {
    server = testServer;
    fixture = await createEventsFixture(server);
});

describe('saveMenu', () => {
    it('stores a new menu as a draft of the caller', async () => {
        await createDraftMenu(server, 'chef');

        expect(await listDocuments(getMenus(server))).toMatchObject([{chefId: 'chef', published: false}]);
    });

    it('stores the lines of its own dishes only', async () => {
        const menu = await createDraftMenu(server, 'chef', {lines: {...CHICKEN_LINES, removed: CHICKEN_LINES.chicken}});

        expect(await fixture.getLines(menu.id)).toEqual({chicken: [{ingredientId: 'lemon', qty: 2, unit: 'each'}]});
    });

    it('drops a line whose ingredient is no longer in the pantry', async () => {
        const lines = {chicken: [...CHICKEN_LINES.chicken, {ingredientId: 'deleted', qty: 1, unit: 'lb'}]};

        const menu = await createDraftMenu(server, 'chef', {lines});

        expect(await fixture.getLines(menu.id)).toEqual({chicken: [{ingredientId: 'lemon', qty: 2, unit: 'each'}]});
    });

    it('refuses a member who is not a chef', async () => {
        await expect(createDraftMenu(server, 'dana')).rejects.toMatchObject({code: 'chef-required'});
    });

    it('refuses to overwrite the menu of another chef', async () => {
        const {id: menuId} = await createDraftMenu(server, 'chef');

        await expect(createDraftMenu(server, 'otherChef', {menuId})).rejects.toMatchObject({code: 'not-allowed'});
    });

    it('refuses the id of a dinner, whose recipe it would overwrite', async () => {
        const menuId = await fixture.createPublishedDinner();

        await expect(createDraftMenu(server, 'otherChef', {menuId})).rejects.toMatchObject({code: 'not-found'});
    });

    it('refuses a cover that the chef did not upload', async () => {
        const result = createDraftMenu(server, 'chef', {cover: {imageId: 'missing', dish: 'tart', cloth: 'navy'}});

        await expect(result).rejects.toMatchObject({code: 'not-allowed'});
    });

    it.each([
        ['a blank title', {...SAMPLE_MENU, title: '  '}],
        ['a dish without a name', changeChicken({name: ''})],
        ['two dishes with one id', changeChicken({id: 'cake'})],
        ['a repeated allergen', changeChicken({allergens: ['milk', 'milk']})],
        ['zero base servings', {...SAMPLE_MENU, baseServings: 0}],
    ])('refuses %s', async (_, menu) => {
        await expect(createDraftMenu(server, 'chef', {menu})).rejects.toMatchObject({code: 'invalid-input'});
    });

    it('refuses to remove every dish of a published menu', async () => {
        const {id: menuId} = await createPublishedMenu(server, 'chef');

        const result = createDraftMenu(server, 'chef', {menuId, menu: {...SAMPLE_MENU, courses: []}});

        await expect(result).rejects.toMatchObject({code: 'menu-incomplete'});
    });

    it('changes no dinner that was made from the menu', async () => {
        const menu = await createPublishedMenu(server, 'chef');
        const eventId = await createDraftDinner(server, menu);

        await createDraftMenu(server, 'chef', {menuId: menu.id, menu: changeChicken({name: 'Duck'})});

        expect((await fixture.getEvent(eventId)).menu?.courses[0]?.dishes[0]?.name).toBe('Roast chicken');
    });
});

describe('publishMenu', () => {
    it('publishes a complete menu of a fully certified chef', async () => {
        expect(await createPublishedMenu(server, 'chef')).toMatchObject({published: true});
    });

    it('refuses a chef with one certification and names the missing ones', async () => {
        await createChef(server, {id: 'leo', certifications: [{type: 'foodPermit', expiresOn: null}]});

        await expect(createPublishedMenu(server, 'leo')).rejects.toMatchObject({
            code: 'certifications-required',
            details: {missingTypes: ['foodProtectionManager', 'allergenAwareness', 'liabilityInsurance']},
        });
    });

    it('refuses a chef whose certifications expired yesterday', async () => {
        const certifications = CERTIFICATION_TYPES.map(type => ({type, expiresOn: '2027-01-10'}));
        await createChef(server, {id: 'leo', certifications});

        await expect(createPublishedMenu(server, 'leo')).rejects.toMatchObject({code: 'certifications-required'});
    });

    it.each([
        ['no dish', {menu: {...SAMPLE_MENU, courses: []}}, 'menu-incomplete'],
        ['no dining style', {menu: {...SAMPLE_MENU, diningStyles: []}}, 'menu-incomplete'],
        ['no price', {pricePerSeatCents: 0}, 'menu-price-missing'],
    ])('refuses a menu with %s', async (_, overrides, code) => {
        await expect(createPublishedMenu(server, 'chef', overrides)).rejects.toMatchObject({code});
    });
});

it('unpublishes a menu', async () => {
    const {id: menuId} = await createPublishedMenu(server, 'chef');

    expect(await server.call('chef', 'unpublishMenu', {menuId})).toMatchObject({published: false});
});

it('duplicates a published menu as a draft with the same lines', async () => {
    const {id: menuId} = await createPublishedMenu(server, 'chef', {lines: CHICKEN_LINES});

    const copy = await server.call('chef', 'duplicateMenu', {menuId, copyId: 'menu-copy'});

    expect(copy).toMatchObject({title: 'Sunday Supper (copy)', published: false});
    expect(await fixture.getLines('menu-copy')).toEqual(CHICKEN_LINES);
});

it('keeps the title of a duplicate within the maximum length', async () => {
    const {id: menuId} = await createDraftMenu(server, 'chef', {menu: {...SAMPLE_MENU, title: 'x'.repeat(80)}});

    const copy = await server.call('chef', 'duplicateMenu', {menuId, copyId: 'menu-copy'});

    expect(copy.title).toHaveLength(80);
});

it('deletes a menu with its recipe', async () => {
    const {id: menuId} = await createDraftMenu(server, 'chef', {lines: CHICKEN_LINES});

    await server.call('chef', 'deleteMenu', {menuId});

    expect(await listDocuments(getMenus(server))).toEqual([]);
    expect(await fixture.getLines(menuId)).toBeUndefined();
});

it.each(['publishMenu', 'unpublishMenu', 'duplicateMenu', 'deleteMenu'] as const)(
    'refuses %s to another chef',
    async name => {
        const {id: menuId} = await createPublishedMenu(server, 'chef');

        const result = server.call('otherChef', name, {menuId, copyId: 'menu-copy'});

        await expect(result).rejects.toMatchObject({code: 'not-allowed'});
    },
);

import {createChef, createMember, createPaidTicket, SAMPLE_MENU} from '../../../dev/seed/builders';
import {createDraftDinner, createPublishedMenu} from '../../../dev/seed/dinnerBuilders';
import {getDocument, requireDocument} from '../../../functions/src/core/collection';
import {getEvents} from '../../../functions/src/core/collections';
import {getRecipes} from '../../../functions/src/pantry/recipes';
import type {DinnerDetails} from '../../../src/entities/dinner';
import type {Dish, MenuContent} from '../../../src/entities/menu';
import type {Ticket} from '../../../src/entities/ticket';
import type {TestServer} from '../../support/testServer';

/** The sample dinner starts on Thursday, January 21, 2027, at 7:00 PM. */
export const CUTOFF = '2027-01-18T19:00:00-05:00';
export const BEFORE_CUTOFF = '2027-01-18T18:59:59-05:00';
export const START = '2027-01-21T19:00:00-05:00';
export const END = '2027-01-21T22:00:00-05:00';

export const CHICKEN_LINES = {chicken: [{ingredientId: 'lemon', qty: 2, unit: 'each'}]};

/** Stores the chefs `chef` and `otherChef`, and the members `dana` and `marcus`. */
export async function createEventsFixture(server: TestServer) {
    const [chef, , dana, marcus] = await Promise.all([
        createChef(server, {id: 'chef'}),
        createChef(server, {id: 'otherChef'}),
        createMember(server, {id: 'dana'}),
        createMember(server, {id: 'marcus', name: 'Marcus Okafor'}),
        server.firestore
            .doc('pantries/chef/ingredients/lemon')
            .set({id: 'lemon', name: 'Lemon', unit: 'each', unitCostCents: 80, updatedAt: 0}),
    ]);
    const members = {dana, marcus};
    const getEvent = (eventId: string) => requireDocument(getEvents(server).doc(eventId));

    return {
        chef,
        getEvent,
        getLines: async (recipeId: string) => (await getDocument(getRecipes(server).doc(recipeId)))?.lines,
        async createPublishedDinner(overrides?: Partial<DinnerDetails>) {
            const menu = await createPublishedMenu(server, 'chef', {lines: CHICKEN_LINES});
            const eventId = await createDraftDinner(server, menu, overrides);
            await server.call('chef', 'publishDinner', {eventId});
            return eventId;
        },
        sellTicket: async (eventId: string, buyerId: keyof typeof members, overrides?: Partial<Ticket>) =>
            createPaidTicket(server, await getEvent(eventId), members[buyerId], overrides),
    };
}

export type EventsFixture = Awaited<ReturnType<typeof createEventsFixture>>;

/** Returns `SAMPLE_MENU` with `changes` applied to its roast chicken. */
export function changeChicken(changes: Partial<Dish>): MenuContent {
    const courses = SAMPLE_MENU.courses.map(course => ({
        ...course,
        dishes: course.dishes.map(dish => (dish.id === 'chicken' ? {...dish, ...changes} : dish)),
    }));
    return {...SAMPLE_MENU, courses};
}

import type {CallableRequest} from '../../src/entities/callables';
import {deriveCover} from '../../src/entities/cover';
import {DINNER_ID_PREFIX, type DinnerDetails} from '../../src/entities/dinner';
import {MENU_ID_PREFIX, type Menu} from '../../src/entities/menu';
import {addDays, getClubDate} from '../../src/entities/time';
import {createRandomId, SAMPLE_ADDRESS, SAMPLE_MENU} from './builders';
import type {SeedContext} from './seedContext';

type MenuOverrides = Partial<CallableRequest<'saveMenu'>>;

/** Saves `SAMPLE_MENU` at $85 a seat, through the callable. */
export function createDraftMenu(context: SeedContext, chefId: string, overrides: MenuOverrides = {}): Promise<Menu> {
    const menuId = MENU_ID_PREFIX + createRandomId();
    return context.call(chefId, 'saveMenu', {
        menuId,
        menu: SAMPLE_MENU,
        lines: {},
        cover: deriveCover(menuId),
        pricePerSeatCents: 8500,
        ...overrides,
    });
}

export async function createPublishedMenu(
    context: SeedContext,
    chefId: string,
    overrides?: MenuOverrides,
): Promise<Menu> {
    const {id: menuId} = await createDraftMenu(context, chefId, overrides);
    return context.call(chefId, 'publishMenu', {menuId});
}

/** Returns the details of a dinner with 12 seats at $85, ten days from now at 7:00 PM. */
export function createDinnerDetails(context: SeedContext, overrides: Partial<DinnerDetails> = {}): DinnerDetails {
    return {
        title: 'Sunday Supper',
        description: '',
        cover: {imageId: null, dish: 'roast', cloth: 'wine'},
        date: addDays(getClubDate(context.clock.now()), 10),
        timeOfDay: '19:00',
        durationMinutes: 180,
        address: SAMPLE_ADDRESS,
        capacity: 12,
        pricePerSeatCents: 8500,
        ...overrides,
    };
}

/** Saves a draft with the published `menu`, through the callable, and returns its id. */
export async function createDraftDinner(
    context: SeedContext,
    menu: Pick<Menu, 'id' | 'chefId'>,
    overrides?: Partial<DinnerDetails>,
): Promise<string> {
    const eventId = DINNER_ID_PREFIX + createRandomId();
    await context.call(menu.chefId, 'saveDinner', {
        eventId,
        menuId: menu.id,
        details: createDinnerDetails(context, overrides),
    });
    return eventId;
}

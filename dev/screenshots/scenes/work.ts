import {getEvents} from '../../../functions/src/core/collections';
import {deriveCover} from '../../../src/entities/cover';
import {addDays, getClubDate, HOUR_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {createChef, SAMPLE_ADDRESS, SAMPLE_MENU} from '../../seed/builders';
import type {SeedContext} from '../../seed/seedContext';
import type {Scene} from '../scene';

const DRAFT_ID = 'dinner-draft';

function getDateIn(server: SeedContext, dayCount: number): string {
    return addDays(getClubDate(server.clock.now()), dayCount);
}

function createDraftDinner(server: SeedContext): Promise<unknown> {
    return server.call('ines', 'saveDinner', {
        eventId: DRAFT_ID,
        menuId: 'oysters-menu',
        details: {
            title: 'Oysters for Valentine’s',
            description: '',
            cover: {imageId: null, dish: 'oysters', cloth: 'wine'},
            date: getDateIn(server, 33),
            timeOfDay: '19:30',
            durationMinutes: 180,
            address: SAMPLE_ADDRESS,
            capacity: 8,
            pricePerSeatCents: 12000,
        },
    });
}

async function openScheduleStep(phone: PhonePage): Promise<void> {
    await phone.open('Work/NewDinner');
    await phone.tap(/^Choose a menu/);
    await phone.tap(/^Littlenecks/);
    await phone.tap('Continue');
}

async function openSeatsStep(phone: PhonePage, server: SeedContext): Promise<void> {
    await openScheduleStep(phone);
    await phone.tap(/^Date/);
    await phone.fill('YYYY-MM-DD', getDateIn(server, 21));
    await phone.tap('Set');
    await phone.tap('Continue');
    await phone.waitForText('Set the table');
}

async function openBuilder(phone: PhonePage): Promise<void> {
    await phone.open('Work/MenuBuilder', {menuId: 'littlenecks-menu'});
    await phone.waitForText('Courses');
}

async function openRoster(phone: PhonePage, eventId = 'littlenecks'): Promise<void> {
    await phone.open('Work/Roster', {eventId});
    await phone.waitForText('Guests');
}

function defineScene(name: string, route: Scene['route'], prepare: Scene['prepare'], userId = 'ines'): Scene {
    return {name, route, userId, prepare};
}

export const workScenes: Scene[] = [
    defineScene('bookings', 'Work/Home', phone => phone.tapTab('Work')),
    defineScene('bookings-scrolled', 'Work/Home', async (phone, server) => {
        await createDraftDinner(server);
        await phone.tapTab('Work');
        await phone.waitForText('Drafts');
        await phone.scrollToText('Upcoming');
    }),
    defineScene('bookings-empty', 'Work/Home', async (phone, server) => {
        await createChef(server, {id: 'newcomer'});
        await phone.switchUser('newcomer');
        await phone.tapTab('Work');
    }),
    defineScene('menus', 'Work/Menus', phone => phone.open('Work/Menus')),
    defineScene('menus-empty', 'Work/Menus', phone => phone.open('Work/Menus'), 'leo'),
    defineScene('menu', 'Work/Menu', phone => phone.open('Work/Menu', {menuId: 'littlenecks-menu'})),
    defineScene('menu-options', 'Work/Menu', async phone => {
        await phone.open('Work/Menu', {menuId: 'littlenecks-menu'});
        await phone.tap('Menu options');
    }),
    defineScene(
        'menu-publish-refused',
        'Work/Menu',
        async (phone, server) => {
            const terms = {cover: deriveCover('menu-leo'), pricePerSeatCents: 4500, lines: {}};
            await server.call('leo', 'saveMenu', {menuId: 'menu-leo', menu: SAMPLE_MENU, ...terms});
            await phone.open('Work/Menu', {menuId: 'menu-leo'});
            await phone.tap('Publish');
        },
        'leo',
    ),
    defineScene('menu-gone', 'Work/Menu', phone => phone.open('Work/Menu', {menuId: 'menu-deleted'})),
    defineScene('builder-errors', 'Work/MenuBuilder', async phone => {
        await phone.open('Work/MenuBuilder');
        await phone.tap('Publish');
    }),
    defineScene('builder-courses', 'Work/MenuBuilder', async phone => {
        await openBuilder(phone);
        await phone.scrollToText('Littlenecks à Bulhão Pato');
    }),
    defineScene('builder-reorder', 'Work/MenuBuilder', async phone => {
        await openBuilder(phone);
        await phone.tap('Reorder');
        await phone.scrollToText('Littlenecks à Bulhão Pato');
    }),
    defineScene('builder-illustration', 'Work/MenuBuilder', async phone => {
        await openBuilder(phone);
        await phone.tap('Illustration');
    }),
    defineScene('builder-camera-denied', 'Work/MenuBuilder', async phone => {
        await phone.setDevice({deniedPermissions: ['camera']});
        await phone.open('Work/MenuBuilder');
        await phone.tap('Add photo');
        await phone.tap('Take a photo');
        await phone.waitForText('Open Settings');
    }),
    defineScene('dish', 'Work/Dish', async phone => {
        await openBuilder(phone);
        await phone.tap(/^Littlenecks à Bulhão Pato/);
    }),
    defineScene('event-menu-allergen', 'Work/EventMenu', async phone => {
        await phone.open('Work/EventMenu', {eventId: 'littlenecks'});
        await phone.tap(/^Grilled sardines/);
        await phone.tap('Sesame');
        await phone.tap('Done');
    }),
    defineScene('new-dinner-picker', 'Work/NewDinner', async phone => {
        await phone.open('Work/NewDinner');
        await phone.tap(/^Choose a menu/);
    }),
    defineScene('new-dinner-listing', 'Work/NewDinner', async phone => {
        await phone.open('Work/Menu', {menuId: 'littlenecks-menu'});
        await phone.tap('Schedule a dinner');
    }),
    defineScene('new-dinner-schedule', 'Work/NewDinner', async phone => {
        await openScheduleStep(phone);
        await phone.waitForText('When and where');
        await phone.tap('Continue');
    }),
    defineScene('new-dinner-seats', 'Work/NewDinner', openSeatsStep),
    defineScene('new-dinner-review', 'Work/NewDinner', async (phone, server) => {
        await openSeatsStep(phone, server);
        await phone.tap('Continue');
    }),
    defineScene('edit-dinner', 'Work/EditDinner', async phone => {
        await phone.open('Work/EditDinner', {eventId: 'littlenecks'});
        await phone.scrollToText('Length');
    }),
    defineScene('roster', 'Work/Roster', phone => openRoster(phone)),
    defineScene('roster-draft', 'Work/Roster', async (phone, server) => {
        await createDraftDinner(server);
        await phone.open('Work/Roster', {eventId: DRAFT_ID});
    }),
    defineScene('roster-update', 'Work/Roster', async phone => {
        await openRoster(phone);
        await phone.tap('Send an update');
        await phone.fill('Message', 'Park behind 48 Transit St and come up the back stairs.');
        await phone.tap(/^Send to/);
        await phone.waitForText(/Ticket holders get it from us/);
    }),
    defineScene('roster-cancel', 'Work/Roster', async phone => {
        await openRoster(phone);
        await phone.tap('Dinner options');
        await phone.tap(/^Cancel dinner/);
        await phone.waitForText('Total refund');
    }),
    defineScene('roster-offline', 'Work/Roster', async phone => {
        await openRoster(phone);
        await phone.setDevice({isOnline: false});
        await phone.scrollToText('Swap the menu');
    }),
    defineScene(
        'roster-check-in',
        'Work/Roster',
        async (phone, server) => {
            await getEvents(server)
                .doc('dumplings')
                .update({startsAt: server.clock.now() + HOUR_MS});
            await openRoster(phone, 'dumplings');
            await phone.tap(/^Aisha/);
            await phone.waitForText(/Arrived/);
        },
        'mei',
    ),
    defineScene('roster-not-allowed', 'Work/Roster', phone => phone.open('Work/Roster', {eventId: 'bistro'})),
];

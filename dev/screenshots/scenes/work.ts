import {getEvents} from '../../../functions/src/core/collections';
import {addDays, getClubDate, HOUR_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {createChef} from '../../seed/builders';
import {createDraftDinner, createDraftMenu} from '../../seed/dinnerBuilders';
import type {SeedContext} from '../../seed/seedContext';
import {blockFirestoreRequests} from '../networkFaults';
import type {Scene} from '../scene';

function getDateIn(server: SeedContext, dayCount: number): string {
    return addDays(getClubDate(server.clock.now()), dayCount);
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
    await phone.waitForText('Guest list');
}

function defineScene(name: string, route: Scene['route'], prepare: Scene['prepare'], userId = 'ines'): Scene {
    return {name, route, userId, prepare};
}

export const workScenes: Scene[] = [
    defineScene('bookings', 'Work/Home', phone => phone.tapTab('Work')),
    defineScene('bookings-scrolled', 'Work/Home', async (phone, server) => {
        await createDraftDinner(server, {id: 'oysters-menu', chefId: 'ines'});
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
            await phone.open('Work/Menu', {menuId: (await createDraftMenu(server, 'leo')).id});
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
    defineScene(
        'roster-allergies',
        'Work/Roster',
        async phone => {
            await openRoster(phone, 'dumplings');
            await phone.scrollToText('Shellfish');
        },
        'mei',
    ),
    defineScene('roster-draft', 'Work/Roster', async (phone, server) => {
        await phone.open('Work/Roster', {
            eventId: await createDraftDinner(server, {id: 'azores-menu', chefId: 'ines'}),
        });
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
        await phone.scrollToText('Guest list');
    }),
    defineScene('roster-menu', 'Work/Roster', async phone => {
        await openRoster(phone);
        await phone.tap('Menu');
        await phone.scrollToText('Shopping list');
    }),
    defineScene('roster-swap', 'Work/Roster', async phone => {
        await openRoster(phone);
        await phone.tap('Menu');
        await phone.tap(/^Swap the menu/);
        await phone.tap(/^Salt Pond/);
        await phone.waitForText('Use this menu');
    }),
    defineScene('roster-updates', 'Work/Roster', async phone => {
        await openRoster(phone, 'oysters');
        await phone.tap('Send an update');
        await phone.fill('Message', 'Street parking is easy after six. Bring a bottle if you like.');
        await phone.tap(/^Send to/);
        await phone.waitForText(/^Sent to/);
        await phone.tap('Updates');
    }),
    defineScene('roster-cancelled', 'Work/Roster', async phone => {
        await openRoster(phone, 'azores');
        await phone.tap('Dinner options');
        await phone.tap(/^Cancel dinner/);
        await phone.tap(/^Cancel and refund/);
        await phone.waitForText(/^Dinner cancelled/);
    }),
    defineScene('roster-private', 'Work/Roster', async phone => {
        await phone.tapTab('Work');
        await phone.tap(/Private/);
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
    {
        ...defineScene(
            'menus-loading',
            'Work/Menus',
            async phone => {
                await blockFirestoreRequests(phone);
                await phone.open('Work/Menus');
            },
            'rafael',
        ),
        isLoading: true,
    },
    defineScene('builder-food-cost', 'Work/MenuBuilder', async phone => {
        await openBuilder(phone);
        await phone.tap(/^Grilled sardines/);
        await phone.tap('Add ingredient');
        await phone.fill('Search your pantry', 'Smoked eel');
        await phone.tap(/^Create “Smoked eel”/);
        await phone.fill('Price per lb', '24');
        await phone.tap('Add to pantry');
        await phone.fill('Amount', '1 1/2');
        await phone.tap('Add to dish');
        await phone.waitForText('$36.00');
        await phone.tap('Done');
        await phone.scrollToText(/of your \$85 price/);
    }),
    defineScene('roster-swapped', 'Work/Roster', async phone => {
        await openRoster(phone, 'oysters');
        await phone.tap('Menu');
        await phone.tap(/^Swap the menu/);
        await phone.tap(/^Caldo Verde/);
        await phone.tap('Use this menu');
        await phone.waitForText(/^The menu is now/);
        await phone.scrollToText('Caldo Verde by the Fire');
    }),
    defineScene('edit-dinner-venue', 'Work/EditDinner', async phone => {
        await phone.open('Work/EditDinner', {eventId: 'littlenecks'});
        await phone.fill('Price per seat', '');
        await phone.tap('Save changes');
        await phone.waitForText('Check the price.');
    }),
];

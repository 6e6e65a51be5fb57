import {createConfirmedBooking, readProposal} from '../../../dev/seed/bookingBuilders';
import {SAMPLE_MENU} from '../../../dev/seed/builders';
import {createDraftMenu, createPublishedMenu} from '../../../dev/seed/dinnerBuilders';
import type {MenuContent} from '../../../src/entities/menu';
import {HOUR_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {BEFORE_CUTOFF, changeChicken, createEventsFixture, CUTOFF, START, type EventsFixture} from './eventsFixture';

let server: TestServer;
let fixture: EventsFixture;
let eventId: string;
setUpTestServer(async testServer => {
    server = testServer;
    fixture = await createEventsFixture(server);
});

const DUCK_MENU = {...changeChicken({id: 'duck', name: 'Duck'}), title: 'Duck Night'};

const saveEventMenu = (menu: MenuContent) => server.call('chef', 'saveEventMenu', {eventId, menu, lines: {}});

describe('the dinner of a chef', () => {
    let ticketId: string;
    beforeEach(async () => {
        eventId = await fixture.createPublishedDinner();
        ticketId = (await fixture.sellTicket(eventId, 'dana')).id;
    });

    it('notifies a member with two tickets once about an edited dish', async () => {
        await fixture.sellTicket(eventId, 'dana', {friendName: 'Ann'});

        await saveEventMenu(changeChicken({name: 'Duck'}));

        expect(await server.listNotifications('dana')).toMatchObject([{title: 'The menu changed'}]);
    });

    it('notifies nobody if only the base servings and the lines change', async () => {
        await saveEventMenu({...SAMPLE_MENU, baseServings: 8});

        expect(await server.listNotifications('dana')).toEqual([]);
    });

    it('names an added allergen in the notification', async () => {
        await saveEventMenu(changeChicken({allergens: ['sesame']}));

        expect(await server.listNotifications('dana')).toMatchObject([{title: 'The menu now includes sesame'}]);
    });

    it('lets a guest refund after the cutoff once an allergen is added', async () => {
        server.setTime(CUTOFF);
        await saveEventMenu(changeChicken({allergens: ['sesame']}));

        expect(await server.call('dana', 'refundTicket', {ticketId})).toMatchObject({refundCents: 8500});
    });

    it('does not set allergenAddedAt for an edit that adds no allergen', async () => {
        await saveEventMenu(changeChicken({notes: 'Tarragon'}));

        expect((await fixture.getEvent(eventId)).allergenAddedAt).toBeNull();
    });

    it.each([
        ['the street address in a note', changeChicken({notes: 'Served at 48 Transit St'}), 'dinner-text-has-address'],
        ['no dishes', {...SAMPLE_MENU, courses: []}, 'menu-incomplete'],
    ])('refuses a menu with %s', async (_, menu, code) => {
        await expect(saveEventMenu(menu)).rejects.toMatchObject({code});
    });

    it('refuses an edit once the dinner has started', async () => {
        server.setTime(START);

        await expect(saveEventMenu(DUCK_MENU)).rejects.toMatchObject({code: 'dinner-closed'});
    });

    it('swaps the menu and the recipe one second before the cutoff', async () => {
        const {id: menuId} = await createPublishedMenu(server, 'chef', {menu: DUCK_MENU});
        server.setTime(BEFORE_CUTOFF);

        await server.call('chef', 'swapEventMenu', {eventId, menuId});

        expect(await fixture.getEvent(eventId)).toMatchObject({menuId, menu: {title: 'Duck Night'}});
        expect(await fixture.getLines(eventId)).toEqual({});
    });

    it('refuses a swap at the cutoff', async () => {
        const {id: menuId} = await createPublishedMenu(server, 'chef', {menu: DUCK_MENU});
        server.setTime(CUTOFF);

        await expect(server.call('chef', 'swapEventMenu', {eventId, menuId})).rejects.toMatchObject({
            code: 'menu-swap-closed',
        });
    });

    it('refuses a swap to a draft', async () => {
        const {id: menuId} = await createDraftMenu(server, 'chef');

        await expect(server.call('chef', 'swapEventMenu', {eventId, menuId})).rejects.toMatchObject({
            code: 'menu-unpublished',
        });
    });
});

describe('the private dinner of a host', () => {
    let proposalId: string;
    beforeEach(async () => {
        const proposal = await createConfirmedBooking(server, {hostId: 'dana', chefId: 'chef'});
        proposalId = proposal.id;
        eventId = proposal.eventId!;
    });

    it('takes a draft as its first menu after the cutoff', async () => {
        const {id: menuId} = await createDraftMenu(server, 'chef', {menu: DUCK_MENU});
        server.setTime((await fixture.getEvent(eventId)).startsAt - HOUR_MS);

        await server.call('chef', 'swapEventMenu', {eventId, menuId});

        expect((await readProposal(server, proposalId)).menu?.title).toBe('Duck Night');
    });

    it('notifies the host once about an edited dish', async () => {
        await saveEventMenu(SAMPLE_MENU);
        server.advanceTime(HOUR_MS);

        await saveEventMenu(changeChicken({name: 'Duck'}));

        const notifications = await server.listNotifications('dana');
        expect(notifications.filter(({createdAt}) => createdAt === server.clock.now())).toHaveLength(1);
    });
});

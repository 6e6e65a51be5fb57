import {createEvent, SAMPLE_ADDRESS, SAMPLE_MENU} from '../../../dev/seed/builders';
import {
    createDinnerDetails,
    createDraftDinner,
    createDraftMenu,
    createPublishedMenu,
} from '../../../dev/seed/dinnerBuilders';
import {getDinnerAnnouncements} from '../../../functions/src/community/collections';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getEvents, getTickets, getUsers, getVenues} from '../../../functions/src/core/collections';
import type {DinnerDetails} from '../../../src/entities/dinner';
import {HOLD_DURATION_MS} from '../../../src/entities/ticket';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {
    BEFORE_CUTOFF,
    CHICKEN_LINES,
    createEventsFixture,
    CUTOFF,
    END,
    START,
    type EventsFixture,
} from './eventsFixture';

let server: TestServer;
let fixture: EventsFixture;
setUpTestServer(async testServer => {
    server = testServer;
    fixture = await createEventsFixture(server);
});

const SALEM = {line1: '27 Federal Street', city: 'Salem', state: 'MA', zip: '01970'} as const;
const NEW_STREET = {...SAMPLE_ADDRESS, line1: '9 Hope Street'};

async function createDraft(overrides?: Partial<DinnerDetails>) {
    return createDraftDinner(server, await createPublishedMenu(server, 'chef', {lines: CHICKEN_LINES}), overrides);
}

function editDinner(eventId: string, changes: Partial<DinnerDetails>) {
    const details = createDinnerDetails(server, {date: '2027-01-21', ...changes});
    return server.call('chef', 'saveDinner', {eventId, menuId: null, details});
}

describe('creating a dinner', () => {
    it('stores a draft with its own copy of the menu and the recipe', async () => {
        const eventId = await createDraft();

        expect(await fixture.getEvent(eventId)).toMatchObject({status: 'draft', menu: SAMPLE_MENU});
        expect(await fixture.getLines(eventId)).toEqual(CHICKEN_LINES);
    });

    it('keeps the street address in the venue only', async () => {
        const eventId = await createDraft();

        expect(JSON.stringify(await fixture.getEvent(eventId))).not.toContain('Transit');
        expect(await requireDocument(getVenues(server).doc(eventId))).toMatchObject({
            readerIds: ['chef'],
            address: {line1: '48 Transit Street'},
        });
    });

    it('creates one dinner when the request is repeated', async () => {
        const {id: menuId} = await createPublishedMenu(server, 'chef');
        const request = {eventId: 'dinner-retried', menuId, details: createDinnerDetails(server)};

        await Promise.all([server.call('chef', 'saveDinner', request), server.call('chef', 'saveDinner', request)]);

        expect(await listDocuments(getEvents(server))).toHaveLength(1);
    });

    it('accepts a repeated request for a dinner that was published inside 72 hours', async () => {
        const {id: menuId} = await createPublishedMenu(server, 'chef');
        const request = {eventId: 'dinner-retried', menuId, details: createDinnerDetails(server, {date: '2027-01-12'})};
        await server.call('chef', 'saveDinner', request);
        await server.call('chef', 'publishDinner', {eventId: 'dinner-retried'});

        await expect(server.call('chef', 'saveDinner', request)).resolves.toEqual({});
    });

    it.each([
        ['2027-03-15', '19:00', '2027-03-15T23:00:00Z'],
        ['2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
    ])('reads %s %s as Eastern time', async (date, timeOfDay, expectedStart) => {
        const eventId = await createDraft({date, timeOfDay});

        expect((await fixture.getEvent(eventId)).startsAt).toBe(Date.parse(expectedStart));
    });

    it.each<[string, Partial<DinnerDetails>, string]>([
        ['a time that does not exist', {date: '2027-03-14', timeOfDay: '02:30'}, 'dinner-time-nonexistent'],
        ['a start in the past', {date: '2027-01-11', timeOfDay: '11:59'}, 'dinner-in-past'],
        ['a start in two years', {date: '2029-01-11'}, 'dinner-too-distant'],
        ['a venue in Connecticut', {address: {...SAMPLE_ADDRESS, zip: '06103'}}, 'invalid-input'],
        ['a capacity of 1', {capacity: 1}, 'invalid-input'],
        ['a capacity of 61', {capacity: 61}, 'invalid-input'],
        ['a price of 0', {pricePerSeatCents: 0}, 'invalid-input'],
        ['the street address in the title', {title: 'Supper at 48 Transit'}, 'dinner-text-has-address'],
        ['the street address in the description', {description: 'At 48 transit st.'}, 'dinner-text-has-address'],
    ])('refuses %s', async (_, overrides, code) => {
        await expect(createDraft(overrides)).rejects.toMatchObject({code});
    });

    it('refuses a menu that is not published', async () => {
        const menu = await createDraftMenu(server, 'chef');

        await expect(createDraftDinner(server, menu)).rejects.toMatchObject({code: 'menu-unpublished'});
    });

    it('refuses the menu of another chef', async () => {
        const {id} = await createPublishedMenu(server, 'otherChef');

        await expect(createDraftDinner(server, {id, chefId: 'chef'})).rejects.toMatchObject({code: 'not-allowed'});
    });
});

describe('publishDinner', () => {
    it('publishes a draft and announces it', async () => {
        const eventId = await fixture.createPublishedDinner();

        expect((await fixture.getEvent(eventId)).status).toBe('published');
        expect(await listDocuments(getDinnerAnnouncements(server))).toMatchObject([{id: eventId}]);
    });

    it('refuses a chef who has lost a certification', async () => {
        const eventId = await createDraft();
        await getUsers(server)
            .doc('chef')
            .update({certifications: fixture.chef.certifications.slice(1)});

        const result = server.call('chef', 'publishDinner', {eventId});

        await expect(result).rejects.toMatchObject({code: 'certifications-required'});
    });

    it('refuses a draft whose start has passed', async () => {
        const eventId = await createDraft();
        server.setTime(START);

        await expect(server.call('chef', 'publishDinner', {eventId})).rejects.toMatchObject({code: 'dinner-in-past'});
    });

    it('refuses a cancelled dinner', async () => {
        const {id: eventId} = await createEvent(server, fixture.chef, {status: 'cancelled'});

        await expect(server.call('chef', 'publishDinner', {eventId})).rejects.toMatchObject({code: 'dinner-closed'});
    });
});

describe('editing a dinner', () => {
    let eventId: string;
    beforeEach(async () => {
        eventId = await fixture.createPublishedDinner();
    });

    it('moves the date and the city before the first sale', async () => {
        await editDinner(eventId, {date: '2027-02-01', address: SALEM});

        expect(await fixture.getEvent(eventId)).toMatchObject({
            startsAt: Date.parse('2027-02-01T19:00:00-05:00'),
            city: 'Salem',
        });
    });

    it.each<[string, Partial<DinnerDetails>]>([
        ['date', {date: '2027-02-01'}],
        ['time', {timeOfDay: '18:00'}],
        ['city', {address: SALEM}],
    ])('freezes the %s at the first sale', async (_, changes) => {
        await fixture.sellTicket(eventId, 'dana');

        await expect(editDinner(eventId, changes)).rejects.toMatchObject({code: 'dinner-terms-frozen'});
    });

    it('keeps the date frozen after the only ticket is refunded', async () => {
        const {id: ticketId} = await fixture.sellTicket(eventId, 'dana');
        await server.call('dana', 'refundTicket', {ticketId});

        await expect(editDinner(eventId, {date: '2027-02-01'})).rejects.toMatchObject({code: 'dinner-terms-frozen'});
    });

    it('refuses a capacity below the seats sold and held', async () => {
        await fixture.sellTicket(eventId, 'dana', {seats: 3});
        await server.call('marcus', 'holdSeats', {eventId, seatCount: 2});

        await expect(editDinner(eventId, {capacity: 4})).rejects.toMatchObject({
            code: 'dinner-capacity-too-low',
            details: {minCapacity: 5},
        });
    });

    it('does not count an expired hold toward the minimum capacity', async () => {
        await server.call('marcus', 'holdSeats', {eventId, seatCount: 8});
        server.advanceTime(HOLD_DURATION_MS);

        await editDinner(eventId, {capacity: 2});

        expect((await fixture.getEvent(eventId)).capacity).toBe(2);
    });

    it('leaves a ticket and the sales total at the purchase price', async () => {
        await fixture.sellTicket(eventId, 'dana', {seats: 2});

        await editDinner(eventId, {pricePerSeatCents: 9500});

        expect(await listDocuments(getTickets(server))).toMatchObject([{amountCents: 17000}]);
        expect(await fixture.getEvent(eventId)).toMatchObject({pricePerSeatCents: 9500, ticketSalesCents: 17000});
    });

    it('tells a ticket holder about a new end time without the street address', async () => {
        await fixture.sellTicket(eventId, 'dana');
        server.setTime(BEFORE_CUTOFF);

        await editDinner(eventId, {durationMinutes: 240, address: NEW_STREET});

        const notifications = await server.listNotifications('dana');
        expect(notifications).toMatchObject([{body: 'It now ends at 11:00 PM.'}]);
        expect(JSON.stringify(notifications)).not.toMatch(/Hope|Transit/);
    });

    it('sends a ticket holder the new address from the cutoff', async () => {
        await fixture.sellTicket(eventId, 'dana');
        server.setTime(CUTOFF);

        await editDinner(eventId, {address: NEW_STREET});

        expect(await server.listNotifications('dana')).toMatchObject([
            {body: 'The address has changed.', venueEventId: eventId},
        ]);
    });

    it('refuses once the dinner has started', async () => {
        server.setTime(START);

        await expect(editDinner(eventId, {title: 'Late'})).rejects.toMatchObject({code: 'dinner-closed'});
    });
});

describe('deleteDinnerDraft', () => {
    it('deletes the event, the venue and the recipe', async () => {
        const eventId = await createDraft();

        await server.call('chef', 'deleteDinnerDraft', {eventId});

        expect(await listDocuments(getEvents(server))).toEqual([]);
        expect(await listDocuments(getVenues(server))).toEqual([]);
        expect(await fixture.getLines(eventId)).toBeUndefined();
    });

    it('refuses a published dinner', async () => {
        const {id: eventId} = await createEvent(server, fixture.chef);

        await expect(server.call('chef', 'deleteDinnerDraft', {eventId})).rejects.toMatchObject({
            code: 'dinner-not-draft',
        });
    });
});

describe('access', () => {
    const createRequest = (eventId: string) => ({
        eventId,
        menuId: 'menu-any',
        details: createDinnerDetails(server),
        menu: SAMPLE_MENU,
        lines: {},
        reason: '',
        expectedRefundCents: 0,
        updateId: 'update001',
        body: 'Hello',
    });
    const TERM_CALLABLES = ['saveDinner', 'publishDinner', 'deleteDinnerDraft', 'cancelDinner'] as const;

    it.each([...TERM_CALLABLES, 'saveEventMenu', 'swapEventMenu', 'sendDinnerUpdate'] as const)(
        'refuses %s to another chef',
        async name => {
            const event = await createEvent(server, fixture.chef);

            await expect(server.call('otherChef', name, createRequest(event.id))).rejects.toMatchObject({
                code: 'not-allowed',
            });
        },
    );

    it.each(TERM_CALLABLES)('refuses %s for the dinner of a host', async name => {
        const event = await createEvent(server, fixture.chef, {proposalId: 'proposal', status: 'draft'});

        await expect(server.call('chef', name, createRequest(event.id))).rejects.toMatchObject({code: 'dinner-hosted'});
    });
});

describe('completeDinners', () => {
    it.each([
        ['published', '2027-01-21T21:59:59-05:00', 'published'],
        ['published', END, 'completed'],
        ['cancelled', END, 'cancelled'],
        ['draft', END, 'draft'],
    ] as const)('leaves a %s dinner that ends at 10:00 PM, at %s, as %s', async (status, time, expectedStatus) => {
        const event = await createEvent(server, fixture.chef, {status, startsAt: Date.parse(START)});
        server.setTime(time);

        await server.runJob('completeDinners');

        expect((await fixture.getEvent(event.id)).status).toBe(expectedStatus);
    });
});

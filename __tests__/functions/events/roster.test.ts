import {createEvent, createRandomId} from '../../../dev/seed/builders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getTickets} from '../../../functions/src/core/collections';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {BEFORE_CUTOFF, createEventsFixture, CUTOFF, END, START, type EventsFixture} from './eventsFixture';

const ticketId = 'danaTicket';

let server: TestServer;
let fixture: EventsFixture;
let eventId: string;
setUpTestServer(async testServer => {
    server = testServer;
    fixture = await createEventsFixture(server);
    eventId = (await createEvent(server, fixture.chef, {startsAt: Date.parse(START)})).id;
    await fixture.sellTicket(eventId, 'dana', {id: ticketId});
});

describe('checkInGuest', () => {
    const checkIn = (isCheckedIn = true, chefId = 'chef') =>
        server.call(chefId, 'checkInGuest', {ticketId, isCheckedIn});
    const getCheckedInAt = async () => (await requireDocument(getTickets(server).doc(ticketId))).checkedInAt;

    it('keeps the time of the first check-in', async () => {
        server.setTime(START);
        await checkIn();
        server.setTime(END);

        await checkIn();

        expect(await getCheckedInAt()).toBe(Date.parse('2027-01-21T19:00:00-05:00'));
    });

    it('undoes a check-in', async () => {
        server.setTime(START);
        await checkIn();

        await checkIn(false);

        expect(await getCheckedInAt()).toBeNull();
    });

    it.each(['2027-01-21T12:59:59-05:00', '2027-01-22T22:00:00-05:00'])('is closed at %s', async time => {
        server.setTime(time);

        await expect(checkIn()).rejects.toMatchObject({code: 'check-in-closed'});
    });

    it('refuses a refunded ticket', async () => {
        await server.call('dana', 'refundTicket', {ticketId});
        server.setTime(START);

        await expect(checkIn()).rejects.toMatchObject({code: 'check-in-ticket-unpaid'});
    });

    it('refuses another chef', async () => {
        server.setTime(START);

        await expect(checkIn(true, 'otherChef')).rejects.toMatchObject({code: 'not-allowed'});
    });
});

describe('sendDinnerUpdate', () => {
    const sendUpdate = (body: string, updateId = createRandomId()) =>
        server.call('chef', 'sendDinnerUpdate', {eventId, updateId, body});

    it('notifies each ticket holder once', async () => {
        await fixture.sellTicket(eventId, 'dana', {friendName: 'Ann'});
        await fixture.sellTicket(eventId, 'marcus');

        expect(await sendUpdate('Bring a bottle.')).toEqual({recipientCount: 2});
        expect(await server.listNotifications('dana')).toMatchObject([{topic: 'chefUpdates', body: 'Bring a bottle.'}]);
    });

    it('sends nothing more when the request is repeated', async () => {
        await sendUpdate('Bring a bottle.', 'update001');

        await sendUpdate('Bring a bottle.', 'update001');

        expect(await server.listNotifications('dana')).toHaveLength(1);
    });

    it('refuses the sixth update in a day', async () => {
        await Promise.all(['1', '2', '3', '4', '5'].map(body => sendUpdate(body)));

        await expect(sendUpdate('6')).rejects.toMatchObject({code: 'dinner-update-limit'});
    });

    it('refuses the street address before the cutoff', async () => {
        server.setTime(BEFORE_CUTOFF);

        await expect(sendUpdate('Park at 48 Transit St')).rejects.toMatchObject({code: 'dinner-text-has-address'});
    });

    it('refuses the street address from the cutoff too, since the inbox keeps an update', async () => {
        server.setTime(CUTOFF);

        await expect(sendUpdate('Park at 48 Transit St')).rejects.toMatchObject({code: 'dinner-text-has-address'});
    });

    it('refuses a dinner whose only ticket was refunded', async () => {
        await server.call('dana', 'refundTicket', {ticketId});

        await expect(sendUpdate('Hello')).rejects.toMatchObject({code: 'dinner-has-no-guests'});
    });

    it('refuses a dinner that has ended', async () => {
        server.setTime(END);

        await expect(sendUpdate('Hello')).rejects.toMatchObject({code: 'dinner-not-published'});
    });
});

import {listDocuments} from '../../../functions/src/core/collection';
import {getAttendees, getTickets} from '../../../functions/src/core/collections';
import {NO_ALLERGIES} from '../../../src/entities/allergies';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createEventsFixture, CUTOFF, END, type EventsFixture} from './eventsFixture';

let server: TestServer;
let fixture: EventsFixture;
let eventId: string;
setUpTestServer(async testServer => {
    server = testServer;
    fixture = await createEventsFixture(server);
    eventId = await fixture.createPublishedDinner();
    await fixture.sellTicket(eventId, 'dana', {id: 'danaTicket', seats: 2});
});

afterEach(() => jest.restoreAllMocks());

const cancelDinner = (expectedRefundCents: number, reason = '') =>
    server.call('chef', 'cancelDinner', {eventId, reason, expectedRefundCents});

it('refunds every ticket, also after the cutoff', async () => {
    await fixture.sellTicket(eventId, 'marcus');
    server.setTime(CUTOFF);

    await cancelDinner(25500);

    expect(server.getGatewayNetCents()).toBe(0);
    expect(await listDocuments(getTickets(server))).toMatchObject([{status: 'refunded'}, {status: 'refunded'}]);
});

it('leaves the dinner cancelled with no seats taken', async () => {
    await server.call('marcus', 'holdSeats', {eventId, seatCount: 1});

    await cancelDinner(17000);

    const {status, seatsSold, ticketSalesCents, holds} = await fixture.getEvent(eventId);
    expect({status, seatsSold, ticketSalesCents, holds}).toEqual({
        status: 'cancelled',
        seatsSold: 0,
        ticketSalesCents: 0,
        holds: {},
    });
    expect(await listDocuments(getAttendees(server, eventId))).toEqual([]);
});

it('tells each buyer their total refund and the reason', async () => {
    await fixture.sellTicket(eventId, 'dana', {friendName: 'Ann'});

    await cancelDinner(25500, 'The oven broke.');

    expect(await server.listNotifications('dana')).toMatchObject([
        {
            title: 'Sunday Supper is cancelled',
            body: 'We’re sorry: Inês had to cancel. Your $255.00 is on its way back to your card. From Inês: “The oven broke.”',
        },
    ]);
});

it('sends no street address, also after the cutoff', async () => {
    server.setTime(CUTOFF);

    await cancelDinner(17000);

    expect(JSON.stringify(await server.listNotifications('dana'))).not.toContain('Transit');
});

it('refuses a total other than the one that the chef confirmed', async () => {
    await fixture.sellTicket(eventId, 'marcus');

    await expect(cancelDinner(17000)).rejects.toMatchObject({code: 'dinner-refund-changed'});
    expect((await fixture.getEvent(eventId)).status).toBe('published');
});

it('refunds and notifies once when it is repeated', async () => {
    const refundCharge = jest.spyOn(server.paymentGateway, 'refundCharge');

    await Promise.all([cancelDinner(17000), cancelDinner(17000)]);

    expect(refundCharge).toHaveBeenCalledTimes(1);
    expect(await server.listNotifications('dana')).toHaveLength(1);
});

it('does not refund a ticket that its buyer already refunded twice', async () => {
    const refundCharge = jest.spyOn(server.paymentGateway, 'refundCharge');
    await server.call('dana', 'refundTicket', {ticketId: 'danaTicket'});
    await server.call('dana', 'refundTicket', {ticketId: 'danaTicket'});

    await cancelDinner(0);

    expect(refundCharge).toHaveBeenCalledTimes(1);
    expect((await fixture.getEvent(eventId)).seatsSold).toBe(0);
});

it('completes a refund that the gateway refused at the next reconciliation', async () => {
    silenceErrorLog();
    jest.spyOn(server.paymentGateway, 'refundCharge').mockRejectedValueOnce(new Error('The gateway is unavailable'));
    await cancelDinner(17000);
    expect(server.getGatewayNetCents()).toBe(17000);

    await server.runJob('reconcilePayments');

    expect(server.getGatewayNetCents()).toBe(0);
});

it('refunds a payment that succeeds after the cancellation', async () => {
    await server.call('marcus', 'holdSeats', {eventId, seatCount: 1});
    const session = await server.call('marcus', 'startTicketPayment', {
        ticketId: 'marcusTicket',
        eventId,
        seatCount: 1,
        expectedTotalCents: 8500,
        allergies: NO_ALLERGIES,
        friendName: null,
    });
    await cancelDinner(17000);

    await server.pay('marcus', session);

    expect(server.getGatewayNetCents('marcus')).toBe(0);
});

it('refuses a reason that contains the street address', async () => {
    await expect(cancelDinner(17000, '48 Transit St flooded')).rejects.toMatchObject({code: 'dinner-text-has-address'});
});

it('refuses a dinner that has ended', async () => {
    server.setTime(END);

    await expect(cancelDinner(17000)).rejects.toMatchObject({code: 'dinner-not-published'});
});

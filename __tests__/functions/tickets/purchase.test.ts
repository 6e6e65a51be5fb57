import {PROCESSING_DURATION_MS} from '../../../dev/functions/fakePaymentGateway';
import {getEvents} from '../../../functions/src/core/collections';
import {MINUTE_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale} from './sale';

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

it('turns a hold on 2 seats into a paid Group ticket', async () => {
    const sale = await createSale(server);
    await sale.hold('ann', 2);

    await sale.buy('ann', {seatCount: 2});

    expect(await sale.listTickets()).toMatchObject([{status: 'paid', seats: 2, isGroup: true, amountCents: 17000}]);
    expect(await sale.getEvent()).toMatchObject({seatsSold: 2, attendeeInitials: ['A']});
    expect(await sale.getAvailableSeatCount()).toBe(10);
});

it('tells the chef which dish conflicts with the allergies of a buyer', async () => {
    const sale = await createSale(server);

    await sale.buy('ann', {allergies: {allergens: ['treeNuts'], note: ''}});

    expect(await server.listNotifications('ines')).toMatchObject([
        {
            title: 'Ann Lindqvist bought 1 seat',
            body: 'For Sunday Supper. Allergies: Tree nuts. The menu has tree nuts (Almond cake).',
        },
    ]);
});

it('starts the calendar entry of a dinner on 03-15 at 19:00 Eastern at 23:00Z', async () => {
    const sale = await createSale(server, {startsAt: Date.parse('2027-03-15T19:00:00-04:00')});

    await sale.buy('ann');

    const [confirmation] = await server.listNotifications('ann');
    expect(confirmation?.details).toContainEqual({label: 'When', value: 'Mon, Mar 15 at 7:00 PM'});
    expect(new Date(confirmation!.calendarEntry!.startsAt).toISOString()).toBe('2027-03-15T23:00:00.000Z');
});

it('charges once and issues one ticket when Pay is sent four times', async () => {
    const sale = await createSale(server);

    await Promise.all([1, 2, 3, 4].map(() => sale.buy('ann', {ticketId: 'sameTicketId'})));

    expect(await sale.listTickets()).toHaveLength(1);
    expect(server.getGatewayNetCents()).toBe(8500);
    expect(await sale.listTitles('ann')).toEqual(['You’re going to Sunday Supper']);
});

it('refuses the ticket id of another member', async () => {
    const sale = await createSale(server);
    const ticketId = await sale.buy('ann');

    await expect(sale.startPayment('bo', {ticketId})).rejects.toMatchObject({code: 'not-allowed'});
});

it('refuses a total other than the one that it computes', async () => {
    const sale = await createSale(server);

    await expect(sale.startPayment('ann', {expectedTotalCents: 100})).rejects.toMatchObject({code: 'checkout-changed'});
});

it('issues the ticket by itself if the app is killed between the charge and the confirmation', async () => {
    const sale = await createSale(server);
    await server.paymentGateway.completeSheet((await sale.startPayment('ann')).clientSecret, 'approve');

    await server.runJob('reconcilePayments');

    expect(await sale.listTickets()).toMatchObject([{status: 'paid'}]);
});

it('issues the ticket once a slow bank confirms', async () => {
    const sale = await createSale(server);
    await server.pay('ann', await sale.startPayment('ann'), 'process');
    expect(await sale.listTickets()).toMatchObject([{status: 'held'}]);
    server.advanceTime(PROCESSING_DURATION_MS);

    await server.runJob('reconcilePayments');

    expect(await sale.listTickets()).toMatchObject([{status: 'paid'}]);
});

it('releases the seats of a declined payment', async () => {
    const sale = await createSale(server);

    await server.pay('ann', await sale.startPayment('ann', {seatCount: 3}), 'decline');

    expect(await sale.getAvailableSeatCount()).toBe(12);
    expect(await sale.listTickets()).toEqual([]);
});

it('keeps a later hold when the payment of an earlier checkout is declined', async () => {
    const sale = await createSale(server);
    const session = await sale.startPayment('ann');
    server.advanceTime(11 * MINUTE_MS);
    await sale.hold('ann', 2);

    await server.pay('ann', session, 'decline');

    expect(await sale.getAvailableSeatCount()).toBe(10);
});

it('keeps the hold when the buyer only closes the payment sheet', async () => {
    const sale = await createSale(server);
    const {paymentId} = await sale.startPayment('ann', {seatCount: 3});

    await server.call('ann', 'cancelPayment', {paymentId});

    expect(await sale.getAvailableSeatCount()).toBe(9);
});

describe('a payment that succeeds late', () => {
    it('is refunded once, and its buyer told, if another buyer has the seat', async () => {
        const sale = await createSale(server, {capacity: 1});
        const session = await sale.startPayment('ann');
        server.advanceTime(11 * MINUTE_MS);
        await sale.buy('bo');
        server.advanceTime(MINUTE_MS);

        await server.pay('ann', session);
        await server.runJob('reconcilePayments');

        expect([server.getGatewayNetCents('ann'), server.getGatewayNetCents('bo')]).toEqual([0, 8500]);
        expect((await sale.getEvent()).attendeeInitials).toEqual(['B']);
        expect(await sale.listTitles('ann')).toEqual(['We couldn’t seat you at Sunday Supper']);
    });

    it('gets its seats if they are still available', async () => {
        const sale = await createSale(server);
        const session = await sale.startPayment('ann');
        server.advanceTime(12 * MINUTE_MS);

        await server.pay('ann', session);

        expect(await sale.listTickets()).toMatchObject([{status: 'paid'}]);
    });

    it('keeps its seat count and price after the hold and the price changed', async () => {
        const sale = await createSale(server);
        const session = await sale.startPayment('ann', {seatCount: 2});
        await sale.hold('ann', 5);
        await getEvents(server).doc(sale.eventId).update({pricePerSeatCents: 9900});

        await server.pay('ann', session);

        expect(await sale.listTickets()).toMatchObject([{status: 'paid', seats: 2, amountCents: 17000}]);
    });

    it('is refunded if the dinner was cancelled', async () => {
        const sale = await createSale(server);
        const session = await sale.startPayment('ann');
        await getEvents(server).doc(sale.eventId).update({status: 'cancelled'});

        await server.pay('ann', session);

        expect(server.getGatewayNetCents()).toBe(0);
    });
});

describe('Bring a friend', () => {
    it('adds one seat to the party of a ticket holder', async () => {
        const sale = await createSale(server);
        await sale.buy('ann');

        await sale.buy('ann', {friendName: 'Sasha'});

        expect(await sale.getEvent()).toMatchObject({seatsSold: 2, attendeeInitials: ['A']});
    });

    it('needs a paid ticket', async () => {
        const sale = await createSale(server);

        await expect(sale.startPayment('ann', {friendName: 'Sasha'})).rejects.toMatchObject({code: 'ticket-required'});
    });

    it('is refunded if the member gives up their own ticket while paying', async () => {
        const sale = await createSale(server);
        const ticketId = await sale.buy('ann');
        const session = await sale.startPayment('ann', {friendName: 'Sasha'});
        await server.call('ann', 'refundTicket', {ticketId});

        await server.pay('ann', session);

        expect(server.getGatewayNetCents()).toBe(0);
    });
});

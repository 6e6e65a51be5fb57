import {getEvents} from '../../../functions/src/core/collections';
import {DAY_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

let server: TestServer;
let sale: Sale;
let ticketId: string;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server);
    ticketId = await sale.buy('ann', {seatCount: 2});
});

const refund = (userId = 'ann', id = ticketId) => server.call(userId, 'refundTicket', {ticketId: id});

describe('refunds', () => {
    it('refunds once a ticket that is refunded twice before its dinner is cancelled', async () => {
        await Promise.all([refund(), refund()]);
        await sale.cancel();

        const refunds = await server.firestore.collection('payments').where('kind', '==', 'refund').get();
        expect(refunds.docs.map(document => document.get('amountCents'))).toEqual([17000]);
        expect((await sale.getEvent()).seatsSold).toBe(0);
    });

    it('previews the tickets of friends with the member’s own, and refunds nothing', async () => {
        await sale.buy('ann', {friendName: 'Sasha'});

        const preview = await server.call('ann', 'previewTicketRefund', {ticketId});

        expect(preview).toEqual({refundCents: 25500, seatCount: 3, friendNames: ['Sasha']});
        expect(server.getGatewayNetCents()).toBe(25500);
    });

    it('refunds the tickets of friends with the member’s own', async () => {
        await sale.buy('ann', {friendName: 'Sasha'});

        await refund();

        expect(server.getGatewayNetCents()).toBe(0);
        expect(await sale.getEvent()).toMatchObject({seatsSold: 0, attendeeInitials: []});
    });

    it('keeps the member’s own ticket when that of a friend is refunded', async () => {
        await refund('ann', await sale.buy('ann', {friendName: 'Sasha'}));

        expect(server.getGatewayNetCents()).toBe(17000);
    });

    it('refuses a refund from the cutoff on', async () => {
        server.advanceTime(7 * DAY_MS);

        await expect(refund()).rejects.toMatchObject({code: 'refund-closed'});
    });

    it('allows a refund after the cutoff if the chef added an allergen', async () => {
        server.advanceTime(8 * DAY_MS);
        await getEvents(server).doc(sale.eventId).update({allergenAddedAt: server.clock.now()});

        expect((await refund()).refundCents).toBe(17000);
    });

    it.each(['bo', 'ines'])('refuses a refund by %s, who is not the buyer', async userId => {
        await expect(refund(userId)).rejects.toMatchObject({code: 'not-allowed'});
    });
});

describe('allergies', () => {
    const update = (userId: string) =>
        server.call(userId, 'updateTicketAllergies', {ticketId, allergies: {allergens: ['milk'], note: ''}});

    it('notifies the chef of a change once', async () => {
        await update('ann');
        await update('ann');

        expect(await sale.listTitles('ines')).toEqual([
            'Allergy update for Ann Lindqvist',
            'Ann Lindqvist bought 2 seats',
        ]);
    });

    it('refuses a change by another member', async () => {
        await expect(update('bo')).rejects.toMatchObject({code: 'not-allowed'});
    });

    it('refuses a change on a refunded ticket', async () => {
        await refund();

        await expect(update('ann')).rejects.toMatchObject({code: 'ticket-closed'});
    });
});

import {getEvents} from '../../../functions/src/core/collections';
import {HOUR_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

let server: TestServer;
let sale: Sale;
let ticketId: string;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server);
    ticketId = await sale.buy('ann');
});

const setHoursBefore = (hourCount: number) => server.setTime(sale.event.startsAt - hourCount * HOUR_MS);
const getStreet = async (userId: string) =>
    (await server.call(userId, 'getVenue', {eventId: sale.eventId})).address?.line1 ?? null;

describe('getVenue', () => {
    it.each([
        [120, null],
        [72.001, null],
        [72, '48 Transit Street'],
        [-2, '48 Transit Street'],
        [-3, null],
    ])('gives a ticket holder, %f hours before the dinner, %j', async (hourCount, expectedStreet) => {
        setHoursBefore(hourCount);

        expect(await getStreet('ann')).toBe(expectedStreet);
    });

    it('always gives the address to the member who entered it', async () => {
        expect(await getStreet('ines')).toBe('48 Transit Street');
    });

    it('refuses a member whose payment is still pending', async () => {
        setHoursBefore(71);
        await sale.startPayment('bo');

        await expect(getStreet('bo')).rejects.toMatchObject({code: 'ticket-required'});
    });

    it('refuses a member whose ticket was refunded', async () => {
        await server.call('ann', 'refundTicket', {ticketId});
        setHoursBefore(71);

        await expect(getStreet('ann')).rejects.toMatchObject({code: 'ticket-required'});
    });
});

describe('reminders', () => {
    async function listRemindersAfterRunsAt(...hourCounts: number[]) {
        for (const hourCount of hourCounts) {
            setHoursBefore(hourCount);
            await server.runJob('sendTicketReminders');
        }
        return (await sale.listTitles('ann')).filter(title => /address|tomorrow|today/.test(title));
    }

    it.each([
        [[73], []],
        [[72, 71], ['Here’s the address for Sunday Supper']],
        [
            [72, 24, 23],
            ['Here’s the address for Sunday Supper', 'Sunday Supper is tomorrow'],
        ],
        [[2], ['Sunday Supper is today']],
        [[-1], []],
    ])('sends, in runs %j hours before the dinner, %j', async (hourCounts, expectedTitles) => {
        expect(await listRemindersAfterRunsAt(...hourCounts)).toEqual(expectedTitles);
    });

    it('sends one reminder to a member with two tickets', async () => {
        await sale.buy('ann', {friendName: 'Sasha'});

        expect(await listRemindersAfterRunsAt(72)).toHaveLength(1);
    });

    it('sends nothing after a refund', async () => {
        await server.call('ann', 'refundTicket', {ticketId});

        expect(await listRemindersAfterRunsAt(72, 24)).toEqual([]);
    });

    it('sends nothing for a cancelled dinner', async () => {
        await getEvents(server).doc(sale.eventId).update({status: 'cancelled'});

        expect(await listRemindersAfterRunsAt(72, 24)).toEqual([]);
    });

    it('puts the address in the confirmation of a ticket bought after the cutoff', async () => {
        setHoursBefore(71);

        await sale.buy('bo');

        expect(await server.listNotifications('bo')).toMatchObject([
            {calendarEntry: {location: '48 Transit Street, Providence, RI 02906'}},
        ]);
    });
});

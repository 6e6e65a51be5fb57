import {getEvents} from '../../../functions/src/core/collections';
import {suspendMember} from '../../../functions/src/membership/backOffice/members';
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
});

describe('the confirmation of a ticket bought after the cutoff', () => {
    beforeEach(async () => {
        setHoursBefore(71);
        await sale.buy('bo');
    });

    async function sendConfirmation() {
        const confirmation = (await server.listNotifications('bo')).find(({route}) => route?.startsWith('ticket/'));
        await server.runTrigger('deliverNotification', {id: confirmation!.id});
        return server.sentEmails[0]!;
    }

    it('has the address in its email and its calendar entry', async () => {
        expect(await sendConfirmation()).toMatchObject({
            text: expect.stringContaining('48 Transit Street'),
            calendar: expect.stringContaining('48 Transit Street'),
        });
    });

    it.each([
        ['the dinner is cancelled', () => sale.cancel()],
        ['the member is suspended', () => suspendMember({...server, operator: 'sam'}, 'bo', 'Unsafe')],
    ])('has no address if %s before it is sent', async (_, arrange) => {
        await arrange();

        expect(JSON.stringify(await sendConfirmation())).not.toContain('Transit');
    });
});

import {createMember} from '../../../dev/seed/builders';
import {HOUR_MS, MINUTE_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

let server: TestServer;
let sale: Sale;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server, {capacity: 2});
});

const join = (userId: string) => server.call(userId, 'joinWaitlist', {eventId: sale.eventId});
const release = (userId: string) => server.call(userId, 'releaseSeats', {eventId: sale.eventId});

async function listWaitlistTitles(userId: string) {
    await server.runJob('notifyWaitlists');
    return (await sale.listTitles(userId)).filter(title => title.includes('opened up'));
}

it('refuses to wait for a dinner that has seats', async () => {
    await expect(join('bo')).rejects.toMatchObject({code: 'seats-available'});
});

it('tells everyone waiting when a refund frees seats', async () => {
    const ticketId = await sale.buy('ann', {seatCount: 2});
    await createMember(server, {id: 'cy'});
    await Promise.all([join('bo'), join('cy')]);

    await server.call('ann', 'refundTicket', {ticketId});

    expect(await listWaitlistTitles('bo')).toEqual(['2 seats opened up at Sunday Supper']);
    expect(await listWaitlistTitles('cy')).toEqual(['2 seats opened up at Sunday Supper']);
});

describe('while the last seats are held', () => {
    beforeEach(async () => {
        await sale.hold('ann', 2);
        await join('bo');
    });

    it('tells nobody', async () => {
        expect(await listWaitlistTitles('bo')).toEqual([]);
    });

    it('tells those waiting when the hold expires', async () => {
        server.advanceTime(10 * MINUTE_MS);

        expect(await listWaitlistTitles('bo')).toHaveLength(1);
    });

    it('does not repeat itself while the seats stay available', async () => {
        await release('ann');
        await server.runJob('notifyWaitlists');
        server.advanceTime(2 * HOUR_MS);

        expect(await listWaitlistTitles('bo')).toHaveLength(1);
    });

    it.each([
        [59, 1],
        [60, 2],
    ])('has, %i minutes after seats freed twice, sent %i notifications', async (minuteCount, expectedCount) => {
        await release('ann');
        await server.runJob('notifyWaitlists');
        await sale.hold('ann', 2);
        await release('ann');
        server.advanceTime(minuteCount * MINUTE_MS);

        expect(await listWaitlistTitles('bo')).toHaveLength(expectedCount);
    });

    it.each([
        ['left the waitlist', () => server.call('bo', 'leaveWaitlist', {eventId: sale.eventId})],
        ['bought a seat', () => sale.buy('bo')],
    ])('does not tell a member who %s', async (_, act) => {
        await release('ann');

        await act();

        expect(await listWaitlistTitles('bo')).toEqual([]);
    });
});

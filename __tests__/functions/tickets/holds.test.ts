import {createMember} from '../../../dev/seed/builders';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/entities/time';
import {setUpTestServer, TEST_START, type TestServer} from '../../support/testServer';
import {createSale} from './sale';

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

it('grants exactly 5 of 20 concurrent holds on 5 seats', async () => {
    const sale = await createSale(server, {capacity: 5});
    const buyers = await Promise.all(Array.from({length: 20}, () => createMember(server)));

    const results = await Promise.allSettled(buyers.map(buyer => sale.hold(buyer.id, 1)));

    const refusals = results.flatMap(result => (result.status === 'rejected' ? [result.reason.code] : []));
    expect(refusals).toEqual(Array(15).fill('seats-unavailable'));
    expect(Object.keys((await sale.getEvent()).holds)).toHaveLength(5);
});

it.each([0, 9, 1.5, '2'])('refuses seatCount=%j and holds nothing', async seatCount => {
    const sale = await createSale(server);

    await expect(sale.hold('ann', seatCount as number)).rejects.toMatchObject({code: 'invalid-input'});
    expect((await sale.getEvent()).holds).toEqual({});
});

it('reports how many seats are left when a hold asks for more', async () => {
    const sale = await createSale(server, {seatsSold: 10});

    await expect(sale.hold('ann', 3)).rejects.toMatchObject({
        code: 'seats-unavailable',
        details: {availableSeatCount: 2},
    });
});

it('sells the seats of an abandoned hold after 10 minutes, without any job', async () => {
    const sale = await createSale(server, {capacity: 2});
    await sale.hold('ann', 2);
    server.advanceTime(10 * MINUTE_MS + SECOND_MS);

    await sale.buy('bo', {seatCount: 2});

    expect(await sale.listTickets()).toMatchObject([{buyerId: 'bo', status: 'paid'}]);
});

it('replaces a hold on the last 5 seats with one on 3', async () => {
    const sale = await createSale(server, {capacity: 5});
    await sale.hold('ann', 5);

    await sale.hold('ann', 3);

    expect(await sale.getAvailableSeatCount()).toBe(2);
});

it('keeps the expiry of a hold whose seat count changes', async () => {
    const sale = await createSale(server);
    await sale.hold('ann', 1);
    server.advanceTime(4 * MINUTE_MS);

    expect((await sale.hold('ann', 2)).expiresAt).toBe(TEST_START + 600_000);
});

it('releases only the hold of the caller', async () => {
    const sale = await createSale(server);
    await Promise.all([sale.hold('ann', 2), sale.hold('bo', 3)]);

    await server.call('ann', 'releaseSeats', {eventId: sale.eventId});

    expect(await sale.getAvailableSeatCount()).toBe(9);
});

it.each([
    ['a draft', {status: 'draft'}],
    ['a cancelled dinner', {status: 'cancelled'}],
    ['a private dinner', {visibility: 'private'}],
    ['a dinner that has started', {startsAt: TEST_START}],
    ['a host’s dinner past its cutoff', {proposalId: 'proposal', startsAt: TEST_START + 3 * DAY_MS}],
] as const)('refuses a hold on %s', async (_, overrides) => {
    const sale = await createSale(server, overrides);

    await expect(sale.hold('ann', 1)).rejects.toMatchObject({code: 'sales-closed'});
});

it('refuses a chef a seat at their own dinner', async () => {
    const sale = await createSale(server);

    await expect(sale.hold('ines', 1)).rejects.toMatchObject({code: 'own-dinner'});
});

it('refuses a pending member', async () => {
    const sale = await createSale(server);
    await createMember(server, {id: 'paula', membership: 'pending'});

    await expect(sale.hold('paula', 1)).rejects.toMatchObject({code: 'membership-required'});
});

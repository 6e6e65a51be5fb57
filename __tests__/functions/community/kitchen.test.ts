import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getChefs, getPayments} from '../../../functions/src/core/collections';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {addRefund} from '../../../functions/src/payments/refunds';
import type {KitchenDetails} from '../../../src/entities/chef';
import type {DinnerEvent} from '../../../src/entities/event';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
let dana: User;
let ines: User;
setUpTestServer(async testServer => {
    server = testServer;
    [dana, ines] = await Promise.all([createMember(server, {id: 'dana'}), createChef(server, {id: 'ines'})]);
});

describe('updateKitchenPage', () => {
    const DETAILS: KitchenDetails = {
        cover: {imageId: null, dish: 'tart', cloth: 'wine'},
        bio: 'Pastry first.',
        cuisines: ['French'],
        town: 'Salem',
        state: 'MA',
    };
    const updatePage = (overrides: object, userId = 'ines') =>
        server.call(userId, 'updateKitchenPage', {...DETAILS, ...overrides});

    it('saves the details and ignores server-owned fields', async () => {
        await updatePage({ratingSum: 500});

        expect(await requireDocument(getChefs(server).doc('ines'))).toMatchObject({...DETAILS, ratingSum: 0});
    });

    it('refuses a member who is not a chef', async () => {
        await expect(updatePage({}, 'dana')).rejects.toMatchObject({code: 'chef-required'});
    });

    it.each([
        ['an image that the chef did not upload', {cover: {...DETAILS.cover, imageId: 'foreign'}}, 'not-allowed'],
        ['six cuisines', {cuisines: [...'abcdef']}, 'invalid-input'],
        ['a bio of 601 characters', {bio: 'x'.repeat(601)}, 'invalid-input'],
    ])('refuses %s', async (_, overrides, code) => {
        await expect(updatePage(overrides)).rejects.toMatchObject({code});
    });
});

describe('earnings', () => {
    let event: DinnerEvent;
    beforeEach(async () => {
        event = await createEvent(server, ines, {startsAt: Date.parse('2027-02-20')});
    });

    const sellSeats = async (seats: number) => (await createPaidTicket(server, event, dana, {seats})).paymentId!;
    const refundCharge = (chargeId: string, cents: number) =>
        runTransaction(server, event.id, transaction => addRefund(transaction, chargeId, cents));
    const getStatement = (month = '2027-01', chefId = 'ines') => server.call(chefId, 'getEarningsStatement', {month});

    it('nets refunds against a dinner’s charges', async () => {
        await sellSeats(2);
        await refundCharge(await sellSeats(1), 1000);

        expect(await getStatement()).toMatchObject({
            grossCents: 25_500,
            refundedCents: 1000,
            netCents: 24_500,
            groups: [{title: 'Sunday Supper', paymentCount: 2, netCents: 24_500}],
        });
    });

    it.each(['pending', 'failed'] as const)('leaves out a %s charge', async status => {
        await getPayments(server)
            .doc(await sellSeats(1))
            .update({status});

        expect(await getStatement()).toMatchObject({netCents: 0, groups: []});
    });

    it('shows a chef none of another chef’s charges', async () => {
        await createChef(server, {id: 'theo'});
        await sellSeats(1);

        expect(await getStatement('2027-01', 'theo')).toMatchObject({netCents: 0});
    });

    it('divides months at Eastern midnight', async () => {
        server.setTime('2027-01-31T23:59:59-05:00');
        await sellSeats(1);
        server.setTime('2027-02-01T00:00:00-05:00');
        await sellSeats(2);

        const months = await server.call('ines', 'listMonthlyEarnings', {lastMonth: '2027-02'});

        expect(months.map(({netCents}) => netCents)).toEqual([0, 0, 0, 0, 8500, 17_000]);
    });

    it('counts a later refund in its own month, as the payout does', async () => {
        const chargeId = await sellSeats(1);
        server.setTime('2027-02-05T12:00:00-05:00');
        await refundCharge(chargeId, 8500);

        const months = await server.call('ines', 'listMonthlyEarnings', {lastMonth: '2027-02'});

        expect(months.slice(-2)).toEqual([
            {month: '2027-01', netCents: 8500},
            {month: '2027-02', netCents: -8500},
        ]);
    });

    it('lists a dinner that has only a refund in the month', async () => {
        const chargeId = await sellSeats(2);
        server.setTime('2027-02-05T12:00:00-05:00');
        await refundCharge(chargeId, 2000);

        expect((await getStatement('2027-02')).groups).toMatchObject([
            {paymentCount: 0, refundedCents: 2000, netCents: -2000, dinner: {totalNetCents: 15_000}},
        ]);
    });

    it('gives the total of a dinner that sold over two months', async () => {
        await sellSeats(1);
        server.setTime('2027-02-05T12:00:00-05:00');
        await sellSeats(2);

        expect((await getStatement()).groups).toMatchObject([{netCents: 8500, dinner: {totalNetCents: 25_500}}]);
    });

    it('puts the orders of all subscriptions in one group', async () => {
        for (const groupId of ['firstSubscription', 'secondSubscription']) {
            await getPayments(server)
                .doc(await sellSeats(1))
                .update({purpose: 'mealOrder', groupId});
        }

        expect((await getStatement()).groups).toMatchObject([{title: 'Meal prep', netCents: 17_000, dinner: null}]);
    });
});

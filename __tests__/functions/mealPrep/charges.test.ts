import {DECLINED_CARD, PROCESSING_DURATION_MS} from '../../../dev/functions/fakePaymentGateway';
import {createContextAt} from '../../../dev/seed/seedContext';
import {listDocuments} from '../../../functions/src/core/collection';
import {getPayments, getUsers} from '../../../functions/src/core/collections';
import {Transaction} from '../../../functions/src/core/Transaction';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSubscriptionFixture, listNotificationTitles, type SubscriptionDriver} from './mealPrepFixture';

const DATE = '2027-01-13';
const DEADLINE = Date.parse('2027-01-11T00:00:00-05:00');

let server: TestServer;
let subscription: SubscriptionDriver;

setUpTestServer(async testServer => {
    server = testServer;
    subscription = await createSubscriptionFixture(server);
    server.setTime(DEADLINE);
});
afterEach(() => jest.restoreAllMocks());

const chargeOrders = () => server.runJob('chargeMealOrders');
const listPaymentStatuses = async () => (await listDocuments(getPayments(server))).map(({status}) => status);

async function skipBeforeDeadline() {
    const input = {...(await subscription.getOrderInput(DATE)), isSkipped: true};
    return createContextAt(server, DEADLINE - 1).call('marcus', 'setMealOrderSkipped', input);
}

describe('the weekly charge', () => {
    it('takes nothing before the deadline', async () => {
        server.setTime(DEADLINE - 1);

        await chargeOrders();

        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('charges once when the job runs concurrently and again', async () => {
        await Promise.all([chargeOrders(), chargeOrders()]);
        await chargeOrders();

        expect(await listPaymentStatuses()).toEqual(['succeeded']);
    });

    it('charges an order that was delivered before a late job ran', async () => {
        server.setTime('2027-01-13T17:00Z');
        await subscription.fulfill(DATE);

        await chargeOrders();

        expect(server.getGatewayNetCents()).toBe(12_000);
    });

    it.each(['marcus', 'ines'])('cancels the order instead while %s is suspended', async userId => {
        await getUsers(server).doc(userId).update({membership: 'suspended'});

        await chargeOrders();

        expect(await subscription.getOrder(DATE)).toMatchObject({status: 'cancelled', paymentStatus: 'uncharged'});
    });
});

describe('a skip that races the weekly charge', () => {
    it('loses if the charge commits first, even on a server whose clock is behind', async () => {
        await chargeOrders();

        await expect(skipBeforeDeadline()).rejects.toMatchObject({code: 'meal-order-locked'});
    });

    it('wins if it commits between the charge’s read and its commit', async () => {
        const {orderId} = await subscription.getOrderInput(DATE);
        const commit = Transaction.prototype.commit;
        jest.spyOn(Transaction.prototype, 'commit').mockImplementationOnce(async function (this: Transaction) {
            // Another instance's write does not wait in this instance's queue.
            await server.firestore.doc(`mealPrepOrders/${orderId}`).update({status: 'skipped'});
            return commit.call(this);
        });

        await chargeOrders();

        expect(await listPaymentStatuses()).toEqual([]);
    });

    it('leaves the order skipped or charged, never both', async () => {
        await Promise.allSettled([skipBeforeDeadline(), chargeOrders()]);

        expect([
            ['skipped', 0],
            ['scheduled', 12_000],
        ]).toContainEqual([(await subscription.getOrder(DATE)).status, server.getGatewayNetCents()]);
    });
});

describe('a crash in the weekly charge', () => {
    function failBeforeGatewayCall() {
        jest.spyOn(server.paymentGateway, 'chargeSavedCard').mockRejectedValueOnce(new Error('Injected failure'));
    }

    function failAfterGatewayCall() {
        const {chargeSavedCard} = server.paymentGateway;
        jest.spyOn(server.paymentGateway, 'chargeSavedCard').mockImplementationOnce(async request => {
            await chargeSavedCard(request);
            throw new Error('Injected failure');
        });
    }

    const FAILURES = [
        ['before the gateway call', failBeforeGatewayCall],
        ['after the gateway call', failAfterGatewayCall],
    ] as const;

    // The server logs each injected failure.
    beforeEach(() => silenceErrorLog());

    it('before the commit is made up by the next run', async () => {
        jest.spyOn(Transaction.prototype, 'commit').mockRejectedValueOnce(new Error('Injected failure'));
        await expect(chargeOrders()).rejects.toThrow('Injected failure');

        await chargeOrders();

        expect(server.getGatewayNetCents()).toBe(12_000);
    });

    it.each(FAILURES)('%s ends in one charge when two workers retry', async (_, injectFailure) => {
        injectFailure();
        await chargeOrders();
        expect(await subscription.getOrder(DATE)).toMatchObject({paymentStatus: 'processing'});

        await Promise.all([chargeOrders(), server.runJob('reconcilePayments'), server.runJob('reconcilePayments')]);

        expect(server.getGatewayNetCents()).toBe(12_000);
        expect(await subscription.getOrder(DATE)).toMatchObject({paymentStatus: 'paid'});
    });

    it.each(FAILURES)('%s is refunded if the chef cancels the order meanwhile', async (_, injectFailure) => {
        injectFailure();
        await chargeOrders();
        await subscription.cancelOrder(DATE);

        await server.runJob('reconcilePayments');

        expect(server.getGatewayNetCents()).toBe(0);
        expect(await subscription.getOrder(DATE)).toMatchObject({paymentStatus: 'refunded'});
    });
});

it('refunds a paid order that the chef cancels, and does not charge it again', async () => {
    await chargeOrders();

    await subscription.cancelOrder(DATE);
    await chargeOrders();

    expect(server.getGatewayNetCents()).toBe(0);
});

describe('a declined card', () => {
    const startPayment = async () =>
        server.call('marcus', 'startMealOrderPayment', await subscription.getOrderInput(DATE));

    beforeEach(async () => {
        await server.paymentGateway.setSavedCard('marcus', DECLINED_CARD);
        await chargeOrders();
    });

    it('marks the order unpaid and notifies both sides', async () => {
        expect(await subscription.getOrder(DATE)).toMatchObject({status: 'scheduled', paymentStatus: 'unpaid'});
        expect(await listNotificationTitles(server, 'marcus')).toContain('Your meal prep payment didn’t go through');
        expect(await listNotificationTitles(server, 'ines')).toContain('Marcus’s payment didn’t go through');
    });

    it('is not tried again by the job', async () => {
        await chargeOrders();

        expect(await listPaymentStatuses()).toEqual(['failed']);
    });

    it('is settled once when Pay now is tapped twice', async () => {
        const sessions = await Promise.all([startPayment(), startPayment()]);

        await Promise.all(sessions.map(session => server.pay('marcus', session)));

        expect(server.getGatewayNetCents()).toBe(12_000);
    });

    it('can be paid after Pay now was declined too', async () => {
        await server.pay('marcus', await startPayment(), 'decline');

        await server.pay('marcus', await startPayment());

        expect(await subscription.getOrder(DATE)).toMatchObject({paymentStatus: 'paid'});
    });

    it('refuses Pay now while the bank is processing an earlier one', async () => {
        await server.pay('marcus', await startPayment(), 'process');

        await expect(startPayment()).rejects.toMatchObject({code: 'meal-order-not-unpaid'});
    });

    it('refunds a Pay now that succeeds after the chef ended the subscription', async () => {
        await server.pay('marcus', await startPayment(), 'process');
        await subscription.end();
        server.advanceTime(PROCESSING_DURATION_MS);

        await server.runJob('reconcilePayments');

        expect(await listPaymentStatuses()).toEqual(['failed', 'succeeded', 'succeeded']);
        expect(server.getGatewayNetCents()).toBe(0);
    });
});

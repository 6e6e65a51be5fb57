import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSubscriptionFixture} from './mealPrepFixture';

let server: TestServer;

setUpTestServer(testServer => void (server = testServer));

it.each([
    ['delivery', 'delivered'],
    ['home', 'complete'],
] as const)('fulfills an order of a %s plan as %s', async (mode, status) => {
    const subscription = await createSubscriptionFixture(server, {mode});
    server.setTime('2027-01-13T00:00:00-05:00');

    await subscription.fulfill('2027-01-13');

    expect(await subscription.getOrder('2027-01-13')).toMatchObject({status});
});

it('refuses to fulfill an order before its delivery day', async () => {
    const subscription = await createSubscriptionFixture(server);
    server.setTime('2027-01-12T23:59:59-05:00');

    await expect(subscription.fulfill('2027-01-13')).rejects.toMatchObject({code: 'meal-order-early'});
});

it('refuses to fulfill a skipped order', async () => {
    const subscription = await createSubscriptionFixture(server);
    await subscription.setSkipped('2027-01-13', true);
    server.setTime('2027-01-13T17:00Z');

    await expect(subscription.fulfill('2027-01-13')).rejects.toMatchObject({code: 'meal-order-status-conflict'});
});

it('refuses to cancel a delivered order', async () => {
    const subscription = await createSubscriptionFixture(server);
    server.setTime('2027-01-13T17:00Z');
    await subscription.fulfill('2027-01-13');

    await expect(subscription.cancelOrder('2027-01-13')).rejects.toMatchObject({code: 'meal-order-status-conflict'});
});

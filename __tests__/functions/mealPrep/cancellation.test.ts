import {getCancellationTerms} from '../../../src/entities/mealPrepOrder';
import {addDays} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSubscriptionFixture, listNotificationTitles, type SubscriptionDriver} from './mealPrepFixture';

let server: TestServer;

setUpTestServer(testServer => void (server = testServer));

async function previewCancellation(subscription: SubscriptionDriver) {
    const {noticeWeeks} = await subscription.get();
    return getCancellationTerms(noticeWeeks, await subscription.listOrders(), server.clock.now());
}

it.each([
    {today: '2027-01-11', noticeWeeks: 2, skipped: [], delivered: [], endsOn: '2027-01-20', remainingWeeks: 2},
    {
        today: '2027-01-11',
        noticeWeeks: 2,
        skipped: ['2027-01-13'],
        delivered: [],
        endsOn: '2027-01-20',
        remainingWeeks: 1,
    },
    {
        today: '2027-01-11',
        noticeWeeks: 2,
        skipped: ['2027-01-27'],
        delivered: [],
        endsOn: '2027-01-20',
        remainingWeeks: 2,
    },
    {
        today: '2027-01-13',
        noticeWeeks: 2,
        skipped: [],
        delivered: ['2027-01-13'],
        endsOn: '2027-01-27',
        remainingWeeks: 2,
    },
    {
        today: '2027-03-11',
        noticeWeeks: 3,
        skipped: ['2027-03-24'],
        delivered: [],
        endsOn: '2027-03-31',
        remainingWeeks: 2,
    },
])(
    'cancelling on $today with noticeWeeks $noticeWeeks and skips $skipped ends on $endsOn with $remainingWeeks left',
    async ({today, noticeWeeks, skipped, delivered, endsOn, remainingWeeks}) => {
        const subscription = await createSubscriptionFixture(server, {noticeWeeks});
        server.setTime(`${addDays(today, -1)}T17:00Z`);
        await server.runJob('createMealOrders');
        await Promise.all(skipped.map(date => subscription.setSkipped(date, true)));
        server.setTime(`${today}T17:00Z`);
        await Promise.all(delivered.map(subscription.fulfill));

        await subscription.cancel(endsOn);

        expect(await previewCancellation(subscription)).toMatchObject({endsOn, remainingWeeks});
    },
);

it('counts paused weeks as skipped', async () => {
    const subscription = await createSubscriptionFixture(server, {noticeWeeks: 8});
    server.setTime('2027-01-11T17:00Z');

    await subscription.setPaused(true);

    expect(await previewCancellation(subscription)).toMatchObject({endsOn: '2027-03-03', remainingWeeks: 1});
});

it('ends on a real delivery date when the day changes inside the notice period', async () => {
    const subscription = await createSubscriptionFixture(server);
    const friday = {deliveryDay: 'fri', slot: '17:00-19:00'} as const;
    server.setTime('2027-01-11T17:00Z');
    await subscription.requestTime(friday);

    await subscription.answerTime(friday, true);

    expect(await previewCancellation(subscription)).toMatchObject({endsOn: '2027-01-22', remainingWeeks: 2});
});

it('refuses a preview that is out of date', async () => {
    const subscription = await createSubscriptionFixture(server);
    server.setTime('2027-01-14T17:00Z');

    await expect(subscription.cancel('2027-01-20')).rejects.toMatchObject({code: 'subscription-end-date-changed'});
});

it('has no order after endsOn, even after the order job has run', async () => {
    const subscription = await createSubscriptionFixture(server);
    await subscription.cancel('2027-01-20');
    server.setTime('2027-01-18T17:00Z');

    await server.runJob('createMealOrders');

    expect(await subscription.listDates()).toEqual(['2027-01-13', '2027-01-20']);
});

it('keeps the status and endsOn through a pause and a resume', async () => {
    const subscription = await createSubscriptionFixture(server);
    await subscription.cancel('2027-01-20');

    await subscription.setPaused(true);
    await subscription.setPaused(false);

    expect(await subscription.get()).toMatchObject({status: 'cancelling', endsOn: '2027-01-20'});
});

it.each([
    ['2027-01-20T23:59:59-05:00', 'cancelling'],
    ['2027-01-21T00:00:00-05:00', 'ended'],
])('at %s, a subscription with endsOn 01-20 is %s', async (time, status) => {
    const subscription = await createSubscriptionFixture(server);
    await subscription.cancel('2027-01-20');
    server.setTime(time);

    await server.runJob('endCancelledSubscriptions');

    expect(await subscription.get()).toMatchObject({status});
});

it('refunds overdue and upcoming orders, but not delivered ones, when the chef ends it', async () => {
    const subscription = await createSubscriptionFixture(server);
    server.setTime('2027-01-26T17:00Z');
    await server.runJob('chargeMealOrders');
    await subscription.fulfill('2027-01-13');

    await subscription.end();

    expect(server.getGatewayNetCents()).toBe(12_000);
    expect(await subscription.listStatuses()).toEqual(['delivered', 'cancelled', 'cancelled']);
});

it('tells the chef when the guest gives notice', async () => {
    const subscription = await createSubscriptionFixture(server);

    await subscription.cancel('2027-01-20');

    expect(await listNotificationTitles(server, 'ines')).toContain('Marcus gave notice');
});

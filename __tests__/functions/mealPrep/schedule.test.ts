import {createMember, SAMPLE_ADDRESS} from '../../../dev/seed/builders';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {addMessageActivity} from '../../../functions/src/mealPrep/activity';
import {copyProfileToMealPrep} from '../../../functions/src/mealPrep/copyProfile';
import {NO_ALLERGIES} from '../../../src/entities/allergies';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSubscriptionFixture, type SubscriptionDriver} from './mealPrepFixture';

const FRIDAY = {deliveryDay: 'fri', slot: '11:00-13:00'} as const;
const MONDAY = {deliveryDay: 'mon', slot: '17:00-19:00'} as const;

let server: TestServer;
let subscription: SubscriptionDriver;

setUpTestServer(async testServer => {
    server = testServer;
    subscription = await createSubscriptionFixture(server);
});

const readState = () => Promise.all([subscription.get(), subscription.listOrders(), subscription.listActivities()]);

describe('skipping', () => {
    it('is allowed in the last millisecond before the deadline', async () => {
        server.setTime('2027-01-17T23:59:59.999-05:00');

        await subscription.setSkipped('2027-01-20', true);

        expect(await subscription.getOrder('2027-01-20')).toMatchObject({status: 'skipped'});
    });

    it('is refused at the deadline, and changes nothing', async () => {
        server.setTime('2027-01-18T00:00:00-05:00');
        const stateBefore = await readState();

        await expect(subscription.setSkipped('2027-01-20', true)).rejects.toMatchObject({code: 'meal-order-locked'});

        expect(await readState()).toEqual(stateBefore);
    });

    it('cannot be undone at the deadline', async () => {
        await subscription.setSkipped('2027-01-20', true);
        server.setTime('2027-01-18T00:00:00-05:00');

        await expect(subscription.setSkipped('2027-01-20', false)).rejects.toMatchObject({code: 'meal-order-locked'});
    });

    it('leaves one current feed row after a skip and an undo', async () => {
        await subscription.setSkipped('2027-01-20', true);

        await subscription.setSkipped('2027-01-20', false);

        expect(await subscription.listActivities()).toMatchObject([
            {title: 'Marcus undid a skip', detail: 'Wed, Jan 20'},
        ]);
    });

    it('is refused for another member', async () => {
        const other = await createMember(server);
        const input = {...(await subscription.getOrderInput('2027-01-20')), isSkipped: true};

        await expect(server.call(other.id, 'setMealOrderSkipped', input)).rejects.toMatchObject({code: 'not-allowed'});
    });
});

describe('pausing', () => {
    it('skips only the orders whose deadline is ahead', async () => {
        server.setTime('2027-01-11T12:00:00-05:00');

        await subscription.setPaused(true);

        expect((await subscription.listStatuses()).slice(0, 3)).toEqual(['scheduled', 'skipped', 'skipped']);
    });

    it('also skips the orders that are created later', async () => {
        await subscription.setPaused(true);
        server.setTime('2027-02-01T12:00:00-05:00');

        await server.runJob('createMealOrders');

        expect(await subscription.getOrder('2027-04-07')).toMatchObject({status: 'skipped'});
    });

    it('on resuming, restores neither past weeks nor the guest’s own skips', async () => {
        await subscription.setSkipped('2027-01-27', true);
        await subscription.setPaused(true);
        server.setTime('2027-01-12T12:00:00-05:00');

        await subscription.setPaused(false);

        expect((await subscription.listStatuses()).slice(0, 4)).toEqual([
            'skipped',
            'scheduled',
            'skipped',
            'scheduled',
        ]);
    });

    it('refuses to undo one paused week', async () => {
        await subscription.setPaused(true);

        await expect(subscription.setSkipped('2027-01-20', false)).rejects.toMatchObject({code: 'subscription-paused'});
    });
});

describe('a change request', () => {
    it('moves nothing if the chef declines', async () => {
        await subscription.requestTime(FRIDAY);

        await subscription.answerTime(FRIDAY, false);

        expect((await subscription.listDates()).slice(0, 2)).toEqual(['2027-01-13', '2027-01-20']);
    });

    it.each([
        ['both deadlines are ahead', '2027-01-10T12:00:00-05:00', FRIDAY, ['2027-01-15', '2027-01-22']],
        ['the old deadline has passed', '2027-01-11T12:00:00-05:00', FRIDAY, ['2027-01-13', '2027-01-22']],
        ['the new deadline has passed', '2027-01-10T12:00:00-05:00', MONDAY, ['2027-01-13', '2027-01-18']],
    ])('keeps one order a week when %s', async (_, now, time, expectedDates) => {
        await subscription.requestTime(time);
        server.setTime(now);

        await subscription.answerTime(time, true);

        expect((await subscription.listDates()).slice(0, 2)).toEqual(expectedDates);
    });

    it('never moves an order past endsOn', async () => {
        await subscription.cancel('2027-01-20');
        await subscription.requestTime(FRIDAY);

        await subscription.answerTime(FRIDAY, true);

        expect(await subscription.listDates()).toEqual(['2027-01-15', '2027-01-20']);
    });

    it('cannot be approved once the guest has replaced it', async () => {
        await subscription.requestTime(FRIDAY);
        await subscription.requestTime(MONDAY);

        await expect(subscription.answerTime(FRIDAY, true)).rejects.toMatchObject({
            code: 'subscription-change-outdated',
        });
    });

    it.each([
        [{deliveryDay: 'wed', slot: '17:00-19:00'}, 'meal-time-unchanged'],
        [{deliveryDay: 'wed', slot: '06:00-07:00'}, 'meal-time-unavailable'],
    ] as const)('for %j is refused as %s', async (time, code) => {
        await expect(subscription.requestTime(time)).rejects.toMatchObject({code});
    });
});

describe('a profile update', () => {
    const addSesame = () =>
        server.call('marcus', 'updateSubscriberDetails', {
            subscriptionId: subscription.id,
            address: SAMPLE_ADDRESS,
            allergies: {allergens: ['sesame'], note: ''},
        });

    it('reports an added allergy in the feed', async () => {
        await addSesame();

        expect(await subscription.listActivities()).toMatchObject([
            {kind: 'profileUpdate', title: 'Marcus added an allergy', detail: 'Sesame'},
        ]);
    });

    it('reaches an order that is already overdue', async () => {
        server.setTime('2027-01-14T12:00:00-05:00');

        await addSesame();

        expect(await subscription.getOrder('2027-01-13')).toMatchObject({allergies: {allergens: ['sesame']}});
    });

    it('reports a new address by its town only', async () => {
        await server.call('marcus', 'updateSubscriberDetails', {
            subscriptionId: subscription.id,
            address: {line1: '27 Federal Street', city: 'Salem', state: 'MA', zip: '01970'},
            allergies: NO_ALLERGIES,
        });

        expect(await subscription.listActivities()).toMatchObject([
            {title: 'Marcus has a new address', detail: 'Salem, MA'},
        ]);
    });

    it('copies a new name to the planner’s orders', async () => {
        await copyProfileToMealPrep(server, await createMember(server, {id: 'marcus', name: 'Marc Okafor'}));

        expect(await subscription.getOrder('2027-01-13')).toMatchObject({guestName: 'Marc Okafor'});
    });
});

it('shows only a subscriber’s latest message in the feed', async () => {
    for (const body of ['Hello', 'More soup,\nplease!']) {
        await runTransaction(server, subscription.id, transaction =>
            addMessageActivity(transaction, subscription.id, body),
        );
    }

    expect(await subscription.listActivities()).toMatchObject([{kind: 'message', detail: '“More soup, please!”'}]);
});

it('skips a week whose order is first created after its deadline', async () => {
    server.setTime('2027-03-16T12:00:00-04:00');

    await server.runJob('createMealOrders');

    expect(await subscription.getOrder('2027-03-17')).toMatchObject({status: 'skipped'});
});

it('refuses every action on an ended subscription, and changes nothing', async () => {
    await subscription.end();
    const stateBefore = await readState();

    const errors = await Promise.all(
        [
            subscription.setPaused(true),
            subscription.requestTime(FRIDAY),
            subscription.cancel('2027-01-20'),
            subscription.end(),
            server.call('ines', 'acceptSubscription', {subscriptionId: subscription.id}),
            server.call('marcus', 'withdrawSubscription', {subscriptionId: subscription.id}),
        ].map(result => result.catch(error => error.code)),
    );

    expect(errors).toEqual(Array(6).fill('subscription-status-conflict'));
    expect(await readState()).toEqual(stateBefore);
});

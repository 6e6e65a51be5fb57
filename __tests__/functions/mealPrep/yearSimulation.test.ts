import fc from 'fast-check';
import {createMember} from '../../../dev/seed/builders';
import {getSubscription, listOrders, startSubscription} from '../../../dev/seed/mealPrepBuilders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getPayments} from '../../../functions/src/core/collections';
import {getSubscriptions} from '../../../functions/src/mealPrep/collections';
import {AppError} from '../../../src/entities/errors';
import {addWeeks, DELIVERY_DAYS, getWeekStart} from '../../../src/entities/mealPrepCalendar';
import {
    createMissingOrders,
    getCancellationTerms,
    getHorizonWeekStart,
    isBillable,
    type MealPrepOrder,
} from '../../../src/entities/mealPrepOrder';
import type {MealPrepPlan} from '../../../src/entities/mealPrepPlan';
import type {Subscription} from '../../../src/entities/subscription';
import {getClubDate, HOUR_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createPlanFixture} from './mealPrepFixture';

/** Set SIMULATION_SEED to explore another year. */
const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const GUEST_COUNT = 3;
const MAX_STEP_COUNT = 400;
const YEAR_END = Date.parse('2028-01-11T12:00:00-05:00');
const JOB_NAMES = ['createMealOrders', 'chargeMealOrders', 'endCancelledSubscriptions'];
const ACTION_WEIGHTS = {
    skip: 6,
    undo: 2,
    pause: 1,
    resume: 4,
    changeDay: 3,
    fulfill: 2,
    cancelOrder: 1,
    cancel: 1,
    end: 1,
};

const stepArbitrary = fc.record({
    elapsedHours: fc.integer({min: 1, max: 140}),
    guestIndex: fc.nat(GUEST_COUNT - 1),
    action: fc.oneof(
        ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
            arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
            weight,
        })),
    ),
    orderIndex: fc.nat(2),
    deliveryDay: fc.constantFrom(...DELIVERY_DAYS),
    /** Zero is a missed run, and two are concurrent runs. */
    jobRunCount: fc.constantFrom(0, 0, 1, 2),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let server: TestServer;

setUpTestServer(testServer => void (server = testServer));

async function performAction(subscription: Subscription, {action, orderIndex, deliveryDay}: Step) {
    const {id: subscriptionId, guestId, chefId, noticeWeeks} = subscription;
    const now = server.clock.now();
    const orders = (await listOrders(server, subscriptionId)).filter(
        order => order.weekStart >= getWeekStart(getClubDate(now)),
    );
    const orderInput = {subscriptionId, orderId: orders[orderIndex]?.id ?? 'missing'};
    const time = {deliveryDay, slot: '11:00-13:00'};
    const terms = getCancellationTerms(noticeWeeks, [...orders, ...createMissingOrders(subscription, now)], now);
    switch (action) {
        case 'skip':
        case 'undo':
            return server.call(guestId, 'setMealOrderSkipped', {...orderInput, isSkipped: action === 'skip'});
        case 'pause':
        case 'resume':
            return server.call(guestId, 'setSubscriptionPaused', {subscriptionId, isPaused: action === 'pause'});
        case 'changeDay':
            await server.call(guestId, 'requestDeliveryChange', {subscriptionId, time});
            return server.call(chefId, 'answerDeliveryChange', {subscriptionId, time, isApproved: true});
        case 'fulfill':
            return server.call(chefId, 'fulfillMealOrder', {subscriptionId, orderId: orders[0]?.id ?? 'missing'});
        case 'cancelOrder':
            return server.call(chefId, 'cancelMealOrder', orderInput);
        case 'cancel':
            return server.call(guestId, 'cancelSubscription', {subscriptionId, endsOn: terms?.endsOn ?? '2000-01-01'});
        case 'end':
            return server.call(chefId, 'endSubscription', {subscriptionId, note: ''});
    }
}

function runJobs(runCount: number) {
    return Promise.all(JOB_NAMES.flatMap(name => Array.from({length: runCount}, () => server.runJob(name))));
}

/** Plays random steps for a year, and returns the actions that the server accepted. A guest who left subscribes again. */
async function simulateYear(plan: MealPrepPlan, guests: User[]) {
    const subscriptionIds = await Promise.all(guests.map(guest => startSubscription(server, guest, plan)));
    const acceptedActions = new Set<string>();
    const steps = fc.sample(fc.noBias(stepArbitrary), {seed: SEED, numRuns: MAX_STEP_COUNT});
    while (server.clock.now() < YEAR_END) {
        const step = steps.shift()!;
        server.advanceTime(step.elapsedHours * HOUR_MS);
        const subscription = await getSubscription(server, subscriptionIds[step.guestIndex]!);
        if (subscription.status === 'ended') {
            const choices = {deliveryDay: step.deliveryDay};
            subscriptionIds[step.guestIndex] = await startSubscription(server, guests[step.guestIndex]!, plan, choices);
        } else {
            // Many random actions are late or in the wrong state, and are refused.
            await performAction(subscription, step).then(
                () => acceptedActions.add(step.action),
                error => expect(error).toBeInstanceOf(AppError),
            );
        }
        await runJobs(step.jobRunCount);
    }
    await runJobs(1);
    return [...acceptedActions];
}

function expectOneOrderPerWeek({endsOn, endReason}: Subscription, orders: MealPrepOrder[]) {
    const weekStarts = orders.map(order => getWeekStart(order.deliveryDate));
    expect(weekStarts).toEqual([...new Set(weekStarts)]);
    // A chef's ending discards the uncharged orders, so only then can a week be missing.
    if (endReason !== 'endedByChef') {
        const lastWeekStart = endsOn ? getWeekStart(endsOn) : getHorizonWeekStart(server.clock.now());
        const coveredWeekStarts = weekStarts.filter(weekStart => weekStart <= lastWeekStart);
        expect(coveredWeekStarts).toEqual(coveredWeekStarts.map((_, index) => addWeeks(weekStarts[0]!, index)));
        expect(coveredWeekStarts.at(-1)).toBe(lastWeekStart);
    }
}

it('keeps one order per subscriber-week, one charge per unskipped order and none after endsOn, for a year', async () => {
    const {plan} = await createPlanFixture(server);
    const guests = await Promise.all(Array.from({length: GUEST_COUNT}, () => createMember(server)));

    const acceptedActions = await simulateYear(plan, guests);

    expect(acceptedActions).toEqual(expect.arrayContaining(['skip', 'pause', 'resume', 'changeDay', 'cancel']));
    const owedOrderIds: string[] = [];
    for (const subscription of await listDocuments(getSubscriptions(server))) {
        const orders = await listOrders(server, subscription.id);
        const billableOrders = orders.filter(isBillable);
        expectOneOrderPerWeek(subscription, orders);
        expect(billableOrders.filter(order => subscription.endsOn && order.deliveryDate > subscription.endsOn)).toEqual(
            [],
        );
        owedOrderIds.push(
            ...billableOrders.filter(order => order.skipDeadline <= server.clock.now()).map(({id}) => id),
        );
    }
    const keptCharges = (await listDocuments(getPayments(server))).filter(
        ({kind, refundedCents}) => kind === 'charge' && refundedCents === 0,
    );
    expect(keptCharges.map(charge => charge.subjectId).sort()).toEqual(owedOrderIds.sort());
    expect(server.getGatewayNetCents()).toBe(owedOrderIds.length * 12_000);
});

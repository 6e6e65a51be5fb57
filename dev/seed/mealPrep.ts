import {runTransaction} from '../../functions/src/core/runTransaction';
import {addMessageActivity} from '../../functions/src/mealPrep/activity';
import {chargeMealOrders} from '../../functions/src/mealPrep/charges';
import {createMealOrders} from '../../functions/src/mealPrep/orders';
import {NO_ALLERGIES} from '../../src/entities/allergies';
import {DELIVERY_DAYS, type DeliveryDay} from '../../src/entities/mealPrepCalendar';
import {getCancellationTerms, isOrderUnlocked} from '../../src/entities/mealPrepOrder';
import type {MealPrepPlan} from '../../src/entities/mealPrepPlan';
import {addDays, DAY_MS, getClubDate, HOUR_MS, MINUTE_MS, toClubTime} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {DECLINED_CARD} from '../functions/fakePaymentGateway';
import {SAMPLE_ADDRESS} from './builders';
import {createPlan, listOrders, requestSubscription, startSubscription} from './mealPrepBuilders';
import type {People} from './people';
import {SAMPLE_PLANS} from './samplePlans';
import {createContextAt, type SeedContext} from './seedContext';

const EVENING = '17:00-19:00';
const MIDDAY = '11:00-13:00';

/** The subscribers of `inesWeeknights`. Delivery days are relative to today, so the planner looks alike every day. */
const SUBSCRIBERS = [
    {guestId: 'dana', dayOffset: 0, slot: EVENING, ageDays: 18},
    {guestId: 'owen', dayOffset: 0, slot: MIDDAY, ageDays: 4},
    {guestId: 'aisha', dayOffset: 1, slot: EVENING, ageDays: 4},
    {guestId: 'jun', dayOffset: 3, slot: MIDDAY, ageDays: 1},
    {guestId: 'marcus', dayOffset: 3, slot: EVENING, ageDays: 22},
    {guestId: 'sam', dayOffset: 5, slot: EVENING, ageDays: 1},
    {guestId: 'lucia', dayOffset: 5, slot: MIDDAY, ageDays: 1},
    {guestId: 'tom', dayOffset: 4, slot: EVENING, ageDays: 1},
];

function getSubscriptionId(guestId: string): string {
    return `${guestId}Meals`;
}

function getMember(people: People, id: string): User {
    return people.members.find(member => member.id === id) as User;
}

function getDayAfter(context: SeedContext, dayOffset: number): DeliveryDay {
    const date = addDays(getClubDate(context.clock.now()), dayOffset);
    return DELIVERY_DAYS[toClubTime(date).weekday - 1] as DeliveryDay;
}

function createEarlierContext(context: SeedContext, durationMs: number): SeedContext {
    return createContextAt(context, context.clock.now() - durationMs);
}

/** Charges and delivers each past order of Dana and Marcus on its own day. */
async function seedPastOrders(context: SeedContext): Promise<void> {
    const orders = [...(await listOrders(context, 'danaMeals')), ...(await listOrders(context, 'marcusMeals'))]
        .filter(order => order.deliveryDate < getClubDate(context.clock.now()))
        .sort((first, second) => first.skipDeadline - second.skipDeadline);
    for (const {id: orderId, subscriptionId, skipDeadline} of orders) {
        await chargeMealOrders(createContextAt(context, skipDeadline));
        const deliveryContext = createContextAt(context, skipDeadline + 2 * DAY_MS + 18 * HOUR_MS);
        await deliveryContext.call('ines', 'fulfillMealOrder', {subscriptionId, orderId});
    }
}

async function seedRequests(context: SeedContext, people: People, plan: MealPrepPlan): Promise<void> {
    const requestFor = (guestId: string, deliveryDay: DeliveryDay): Promise<string> =>
        requestSubscription(createEarlierContext(context, 3 * HOUR_MS), getMember(people, guestId), plan, {
            id: getSubscriptionId(guestId),
            deliveryDay,
        });
    await Promise.all([requestFor('grace', 'thu'), requestFor('alexandria', 'mon'), requestFor('henry', 'fri')]);
    await context.call('ines', 'declineSubscription', {
        subscriptionId: 'henryMeals',
        note: 'I’m sorry, that’s a little too far for my Friday route.',
    });
}

async function seedActivity(context: SeedContext, people: People): Promise<void> {
    const now = context.clock.now();
    const at = (hourCount: number): SeedContext => createEarlierContext(context, hourCount * HOUR_MS);
    // The third week lies outside Marcus's notice period.
    const [, , skippedOrder] = (await listOrders(context, 'marcusMeals')).filter(order => isOrderUnlocked(order, now));
    const endsOn = getCancellationTerms(2, await listOrders(context, 'luciaMeals'), now)?.endsOn ?? '';
    await Promise.all([
        at(1).call('marcus', 'setMealOrderSkipped', {
            subscriptionId: 'marcusMeals',
            orderId: skippedOrder?.id ?? '',
            isSkipped: true,
        }),
        at(2).call('jun', 'requestDeliveryChange', {
            subscriptionId: 'junMeals',
            time: {deliveryDay: 'tue', slot: EVENING},
        }),
        at(3).call('sam', 'updateSubscriberDetails', {
            subscriptionId: 'samMeals',
            address: getMember(people, 'sam').homeAddress ?? SAMPLE_ADDRESS,
            allergies: getMember(people, 'sam').allergies,
        }),
        runTransaction(at(4), 'danaMeals', transaction =>
            addMessageActivity(transaction, 'danaMeals', 'More of the lentil soup, please!'),
        ),
        at(5).call('tom', 'setSubscriptionPaused', {subscriptionId: 'tomMeals', isPaused: true}),
        at(6).call('lucia', 'cancelSubscription', {subscriptionId: 'luciaMeals', endsOn}),
    ]);
}

export async function seedMealPrep(context: SeedContext, people: People): Promise<void> {
    const plans = await Promise.all(
        Object.entries(SAMPLE_PLANS).map(([id, {chefId, ...content}], index) =>
            createPlan(createEarlierContext(context, 30 * DAY_MS + index * MINUTE_MS), {id: chefId}, {id, ...content}),
        ),
    );
    const plan = plans[0] as MealPrepPlan;
    await Promise.all([
        seedRequests(context, people, plan),
        ...SUBSCRIBERS.map(({guestId, dayOffset, slot, ageDays}) =>
            startSubscription(createEarlierContext(context, ageDays * DAY_MS), getMember(people, guestId), plan, {
                id: getSubscriptionId(guestId),
                deliveryDay: getDayAfter(context, dayOffset),
                slot,
                ...(guestId === 'sam' && {allergies: NO_ALLERGIES}),
            }),
        ),
    ]);
    await Promise.all([seedPastOrders(context), context.paymentGateway.setSavedCard('aisha', DECLINED_CARD)]);
    await Promise.all([createMealOrders(context), chargeMealOrders(context)]);
    await seedActivity(context, people);
}

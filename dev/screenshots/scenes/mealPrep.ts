import {chargeMealOrders} from '../../../functions/src/mealPrep/charges';
import {DAY_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {createMember} from '../../seed/builders';
import {createPlan, startSubscription} from '../../seed/mealPrepBuilders';
import {createContextAt} from '../../seed/seedContext';
import {blockFirestoreRequests} from '../networkFaults';
import type {Scene} from '../scene';

const PLAN = {planId: 'inesWeeknights'};

async function tapAll(phone: PhonePage, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await phone.tap(name);
    }
}

/** Opens the seeded subscription of `userId` and taps `names` in turn. */
function createGuestScene(name: string, userId: string, ...names: (string | RegExp)[]): Scene {
    return {
        name,
        route: 'MealPrep/Subscription',
        userId,
        async prepare(phone) {
            await phone.open('MealPrep/Subscription', {subscriptionId: `${userId}Meals`});
            await tapAll(phone, ...names);
        },
    };
}

/** Opens the seeded subscription of `guestId` as its chef and taps `names` in turn. */
function createSubscriberScene(name: string, guestId: string, ...names: (string | RegExp)[]): Scene {
    return {
        name,
        route: 'MealPrep/Subscriber',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('MealPrep/Subscriber', {subscriptionId: `${guestId}Meals`});
            await tapAll(phone, ...names);
        },
    };
}

function createDashboardScene(
    name: string,
    route: Scene['route'],
    userId: string,
    ...names: (string | RegExp)[]
): Scene {
    return {
        name,
        route,
        userId,
        async prepare(phone) {
            await phone.tapTab('Work');
            await tapAll(phone, 'Meal Prep', ...names);
        },
    };
}

function createSubscribeScene(name: string, userId: string, ...names: string[]): Scene {
    return {
        name,
        route: 'MealPrep/Subscribe',
        userId,
        async prepare(phone) {
            await phone.open('MealPrep/Subscribe', PLAN);
            await tapAll(phone, 'Thursday', '5 – 7 PM', ...names);
        },
    };
}

function createBookingsScene(name: string, userId: string): Scene {
    return {
        name,
        route: 'Bookings/List',
        userId,
        async prepare(phone) {
            await phone.tapTab('Bookings');
            await phone.tap(/^Meal prep$/i);
        },
    };
}

const guestScenes: Scene[] = [
    {name: 'plans', route: 'MealPrep/Plans', userId: 'nora', prepare: phone => phone.open('MealPrep/Plans')},
    {name: 'plan', route: 'MealPrep/Plan', userId: 'nora', prepare: phone => phone.open('MealPrep/Plan', PLAN)},
    {
        name: 'plan-closed',
        route: 'MealPrep/Plan',
        userId: 'nora',
        async prepare(phone) {
            await phone.open('MealPrep/Plan', {planId: 'inesSummerGrill'});
            await phone.scrollToText(/^Cancel with/);
        },
    },
    createSubscribeScene('subscribe-time', 'nora'),
    createSubscribeScene('subscribe-address-errors', 'nora', 'Continue', 'Continue'),
    createSubscribeScene('subscribe-review', 'ruth', 'Continue', 'Continue'),
    createBookingsScene('subscriptions', 'marcus'),
    createBookingsScene('subscriptions-empty', 'nora'),
    createGuestScene('subscription', 'marcus'),
    {
        name: 'subscription-offline',
        route: 'MealPrep/Subscription',
        userId: 'marcus',
        async prepare(phone) {
            await phone.open('MealPrep/Subscription', {subscriptionId: 'marcusMeals'});
            await phone.waitForText('Skipped. Undo by');
            await phone.setDevice({isOnline: false});
            await phone.scrollToText('Allergies');
        },
    },
    createGuestScene('subscription-pending', 'grace'),
    createGuestScene('subscription-unpaid', 'aisha'),
    createGuestScene('subscription-cancelling', 'lucia'),
    createGuestScene('subscription-declined', 'henry'),
    createGuestScene('cancel-sheet', 'marcus', /^Cancel subscription/),
    {
        name: 'pause-sheet-error',
        route: 'MealPrep/Subscription',
        userId: 'dana',
        async prepare(phone) {
            await phone.page.route('**/setSubscriptionPaused', request => request.abort());
            await phone.open('MealPrep/Subscription', {subscriptionId: 'danaMeals'});
            await tapAll(phone, /^Pause/, 'Pause meals');
            await phone.waitForText('We couldn’t reach Tableleaf');
        },
    },
    createGuestScene('resume-sheet', 'tom', 'Resume meals'),
    createGuestScene('change-time-sheet', 'marcus', /^Day and time/, '11 AM – 1 PM'),
    {...createGuestScene('subscriber-details', 'dana', /^Address/), route: 'MealPrep/SubscriberDetails'},
    {...createGuestScene('order-history', 'marcus', /^Past orders/), route: 'MealPrep/OrderHistory'},
    {
        name: 'subscription-gone',
        route: 'MealPrep/Subscription',
        userId: 'nora',
        prepare: phone => phone.open('MealPrep/Subscription', {subscriptionId: 'missing'}),
    },
    {
        name: 'plans-loading',
        route: 'MealPrep/Plans',
        userId: 'sam',
        isLoading: true,
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.open('MealPrep/Plans');
        },
    },
    {
        name: 'plan-offline-uncached',
        route: 'MealPrep/Plan',
        userId: 'jun',
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.setDevice({isOnline: false});
            await phone.open('MealPrep/Plan', PLAN);
        },
    },
];

const chefScenes: Scene[] = [
    createDashboardScene('dashboard', 'Work/Home', 'ines'),
    createDashboardScene('dashboard-empty', 'Work/Home', 'theo'),
    createDashboardScene('planner', 'MealPrep/Planner', 'ines', /This Week$/),
    {
        name: 'planner-overdue',
        route: 'MealPrep/Planner',
        userId: 'hannah',
        async prepare(phone, server) {
            const earlier = createContextAt(server, server.clock.now() - 10 * DAY_MS);
            const guest = await createMember(server, {name: 'Ruth Goldberg'});
            await startSubscription(earlier, guest, await createPlan(earlier, {id: 'hannah'}, {mode: 'home'}));
            await chargeMealOrders(server);
            await phone.open('MealPrep/Planner');
            await phone.waitForText('Overdue');
        },
    },
    createDashboardScene('planner-empty', 'MealPrep/Planner', 'priya', /This Week$/),
    createDashboardScene('subscribers', 'MealPrep/Subscribers', 'ines', /Subscribers$/),
    createSubscriberScene('subscriber-pending', 'grace'),
    createSubscriberScene('subscriber-change-request', 'jun'),
    createSubscriberScene('cancel-order-sheet', 'dana', /^Cancel the order/),
    createSubscriberScene('end-subscription-sheet', 'dana', 'End subscription'),
    createDashboardScene('own-plans', 'MealPrep/OwnPlans', 'ines', 'Your plans'),
    createDashboardScene('plan-editor', 'MealPrep/PlanEditor', 'ines', 'Your plans', /^Azorean Weeknights/),
    createDashboardScene('new-plan-not-certified', 'MealPrep/PlanEditor', 'leo', 'Create a plan'),
    {
        name: 'new-plan-schedule',
        route: 'MealPrep/PlanEditor',
        userId: 'theo',
        async prepare(phone) {
            await phone.open('MealPrep/PlanEditor', {});
            await phone.fill('Title', 'Bistro at Home');
            await tapAll(phone, 'Continue', 'Tue', 'Add a slot', 'Add 5 – 7 PM', 'Add a slot', 'Start earlier');
        },
    },
];

export const mealPrepScenes: Scene[] = [...guestScenes, ...chefScenes];

import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {DECLINED_CARD} from '../../dev/functions/fakePaymentGateway';
import {createChef, createMember} from '../../dev/seed/builders';
import {createPlan, getSubscription, listOrders, startSubscription} from '../../dev/seed/mealPrepBuilders';
import {createContextAt} from '../../dev/seed/seedContext';
import {listDocuments} from '../../functions/src/core/collection';
import {chargeMealOrders} from '../../functions/src/mealPrep/charges';
import {getMealPrepPlans} from '../../functions/src/mealPrep/collections';
import {DELIVERY_DAYS} from '../../src/entities/mealPrepCalendar';
import {toClubTime} from '../../src/entities/time';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, pressTab, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

/** Subscribes Marcus to deliveries five days from now, so the first order is in This Week and can still be skipped. */
async function subscribeMarcus() {
    const [chef, guest] = await Promise.all([
        createChef(server, {id: 'ines'}),
        createMember(server, {id: 'marcus', name: 'Marcus Okafor'}),
    ]);
    const plan = await createPlan(server, chef, {noticeWeeks: 2});
    const deliveryDay = DELIVERY_DAYS[toClubTime(server.clock.now()).plus({days: 5}).weekday - 1]!;
    return startSubscription(server, guest, plan, {deliveryDay});
}

async function openSubscription(subscriptionId: string) {
    const app = await launchApp({userId: 'marcus'});
    await app.open('MealPrep/Subscription', {subscriptionId});
}

async function openDashboard() {
    await launchApp({userId: 'ines'});
    await pressTab('Work');
    await press('Meal Prep');
}

it('acceptance check 8: cancelling with noticeWeeks 2 shows the notice and 2 weeks remaining, and becomes cancelling', async () => {
    const subscriptionId = await subscribeMarcus();
    await openSubscription(subscriptionId);

    await press(/^Cancel subscription/);
    await screen.findByText(/Inês asks for 2 weeks’ notice/);
    expect(screen.getByText('2 weeks remaining')).toBeOnTheScreen();
    await press('Confirm cancellation');

    await findText('Cancelling');
    expect(await getSubscription(server, subscriptionId)).toMatchObject({status: 'cancelling'});
});

it('acceptance check 9: a skipped week shows as Skip in the feed and leaves the This Week planner', async () => {
    const subscriptionId = await subscribeMarcus();
    const [order] = await listOrders(server, subscriptionId);
    await openDashboard();
    await press(/This Week$/);
    await findText('Marcus Okafor');

    await openSubscription(subscriptionId);
    await press(`Skip week of ${toClubTime(order!.deliveryDate).toFormat('EEE, MMM d')}`);
    await findText(/^Skipped\. Undo by/);

    await openDashboard();
    await findText('Marcus skipped a week');
    expect(getVisibleScreen().getByText('Skip')).toBeOnTheScreen();
    await press(/This Week$/);
    await findText('No orders in these seven days.');
    expect(getVisibleScreen().queryByText('Marcus Okafor')).toBeNull();
});

it('settles a failed weekly charge with Pay now', async () => {
    const subscriptionId = await subscribeMarcus();
    const [order] = await listOrders(server, subscriptionId);
    await server.paymentGateway.setSavedCard('marcus', DECLINED_CARD);
    await chargeMealOrders(createContextAt(server, order!.skipDeadline));
    await openSubscription(subscriptionId);

    await press('Pay $120.00 now');
    await press('Confirm $120.00');

    await findText('$120.00 paid');
    await waitFor(() => expect(getVisibleScreen().queryByText('Pay $120.00 now')).toBeNull());
});

it('removes the street address from the chef’s phone when the subscription ends', async () => {
    const subscriptionId = await subscribeMarcus();
    const listAddressKeys = async () =>
        (await AsyncStorage.getAllKeys()).filter(key => key.includes('subscriptionAddresses'));
    await openDashboard();
    await press(/This Week$/);
    await waitFor(async () => expect(await listAddressKeys()).toHaveLength(1));

    await server.call('ines', 'endSubscription', {subscriptionId, note: ''});

    await waitFor(async () => expect(await listAddressKeys()).toEqual([]));
});

it('publishes a plan from the Plan Editor', async () => {
    await createChef(server, {id: 'ines'});
    await openDashboard();
    await press('Create a plan');

    await typeText('Title', 'Bistro at Home');
    await press('Continue');
    await press('Tue');
    await press('Add a slot');
    await press('Add 5 – 7 PM');
    await press('Continue');
    await typeText('Weekly price', '85.50');
    await press('Publish plan');

    await screen.findByText('Bistro at Home is open to new subscribers.');
    expect(await listDocuments(getMealPrepPlans(server))).toMatchObject([
        {weeklyPriceCents: 8550, deliveryDays: ['tue'], slots: ['17:00-19:00']},
    ]);
});

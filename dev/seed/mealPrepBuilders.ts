import {listDocuments, requireDocument} from '../../functions/src/core/collection';
import {getMealPrepOrders, getMealPrepPlans, getSubscriptions} from '../../functions/src/mealPrep/collections';
import type {MealPrepOrder} from '../../src/entities/mealPrepOrder';
import type {MealPrepPlan, PlanContent} from '../../src/entities/mealPrepPlan';
import type {Subscription, SubscriptionChoices} from '../../src/entities/subscription';
import type {User} from '../../src/entities/user';
import {APPROVED_CARD} from '../functions/fakePaymentGateway';
import {createRandomId, SAMPLE_ADDRESS} from './builders';
import type {SeedContext} from './seedContext';

export const SAMPLE_PLAN: PlanContent = {
    title: 'Weeknight Suppers',
    description: '',
    cover: {imageId: null, dish: 'roast', cloth: 'forest'},
    weeklyPriceCents: 12_000,
    noticeWeeks: 2,
    mode: 'delivery',
    deliveryDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
    slots: ['11:00-13:00', '17:00-19:00'],
    isOpen: true,
};

export type SubscriptionOptions = Partial<SubscriptionChoices> & {id?: string};

/** Publishes a delivered plan at $120 a week with two weeks' notice, offered on every day. */
export async function createPlan(
    context: SeedContext,
    chef: Pick<User, 'id'>,
    {id = createRandomId(), ...overrides}: Partial<PlanContent> & {id?: string} = {},
): Promise<MealPrepPlan> {
    await context.call(chef.id, 'saveMealPrepPlan', {planId: id, content: {...SAMPLE_PLAN, ...overrides}});
    return requireDocument(getMealPrepPlans(context).doc(id));
}

export function getSubscription(context: SeedContext, subscriptionId: string): Promise<Subscription> {
    return requireDocument(getSubscriptions(context).doc(subscriptionId));
}

export function listOrders(context: SeedContext, subscriptionId: string): Promise<MealPrepOrder[]> {
    return listDocuments(
        getMealPrepOrders(context).where('subscriptionId', '==', subscriptionId).orderBy('deliveryDate'),
    );
}

/** Saves a card for `guest` and requests Wednesdays from 17:00. Returns the id of the pending subscription. */
export async function requestSubscription(
    context: SeedContext,
    guest: User,
    plan: MealPrepPlan,
    {id = createRandomId(), ...choices}: SubscriptionOptions = {},
): Promise<string> {
    await context.paymentGateway.setSavedCard(guest.id, APPROVED_CARD);
    await context.call(guest.id, 'subscribeToMealPrep', {
        subscriptionId: id,
        planId: plan.id,
        terms: plan,
        deliveryDay: 'wed',
        slot: '17:00-19:00',
        address: guest.homeAddress ?? SAMPLE_ADDRESS,
        allergies: guest.allergies,
        ...choices,
    });
    return id;
}

/** Requests a subscription and has the chef accept it. Returns its id. */
export async function startSubscription(
    context: SeedContext,
    guest: User,
    plan: MealPrepPlan,
    options?: SubscriptionOptions,
): Promise<string> {
    const subscriptionId = await requestSubscription(context, guest, plan, options);
    await context.call(plan.chefId, 'acceptSubscription', {subscriptionId});
    return subscriptionId;
}

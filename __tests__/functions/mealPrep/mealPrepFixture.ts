import {createChef, createMember} from '../../../dev/seed/builders';
import {createPlan, getSubscription, listOrders, startSubscription} from '../../../dev/seed/mealPrepBuilders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getMealPrepActivities} from '../../../functions/src/mealPrep/collections';
import type {DeliveryTime} from '../../../src/entities/mealPrepCalendar';
import type {PlanContent} from '../../../src/entities/mealPrepPlan';
import type {TestServer} from '../../support/testServer';

/** Creates the chef `ines`, her $120 plan and the member `marcus`. */
export async function createPlanFixture(server: TestServer, planContent: Partial<PlanContent> = {}) {
    const [chef, guest] = await Promise.all([
        createChef(server, {id: 'ines'}),
        createMember(server, {id: 'marcus', name: 'Marcus Okafor'}),
    ]);
    return {chef, guest, plan: await createPlan(server, chef, planContent)};
}

/** Returns shorthands for one subscription of `marcus`. They name an order by its delivery date. */
export function createSubscriptionDriver(server: TestServer, subscriptionId: string) {
    const getOrder = async (date: string) =>
        (await listOrders(server, subscriptionId)).find(order => order.deliveryDate === date)!;
    const getOrderInput = async (date: string) => ({subscriptionId, orderId: (await getOrder(date)).id});
    return {
        id: subscriptionId,
        getOrder,
        getOrderInput,
        get: () => getSubscription(server, subscriptionId),
        listOrders: () => listOrders(server, subscriptionId),
        listDates: async () => (await listOrders(server, subscriptionId)).map(order => order.deliveryDate),
        listStatuses: async () => (await listOrders(server, subscriptionId)).map(order => order.status),
        listActivities: () => listDocuments(getMealPrepActivities(server).where('refId', '==', subscriptionId)),
        setSkipped: async (date: string, isSkipped: boolean) =>
            server.call('marcus', 'setMealOrderSkipped', {...(await getOrderInput(date)), isSkipped}),
        setPaused: (isPaused: boolean) => server.call('marcus', 'setSubscriptionPaused', {subscriptionId, isPaused}),
        cancel: (endsOn: string) => server.call('marcus', 'cancelSubscription', {subscriptionId, endsOn}),
        requestTime: (time: DeliveryTime | null) =>
            server.call('marcus', 'requestDeliveryChange', {subscriptionId, time}),
        answerTime: (time: DeliveryTime, isApproved: boolean) =>
            server.call('ines', 'answerDeliveryChange', {subscriptionId, time, isApproved}),
        fulfill: async (date: string) => server.call('ines', 'fulfillMealOrder', await getOrderInput(date)),
        cancelOrder: async (date: string) => server.call('ines', 'cancelMealOrder', await getOrderInput(date)),
        end: () => server.call('ines', 'endSubscription', {subscriptionId, note: ''}),
    };
}

export type SubscriptionDriver = ReturnType<typeof createSubscriptionDriver>;

/** Starts Wednesday deliveries and leaves the clock on Sunday, 2027-01-10, so the first order is that of 01-13. */
export async function createSubscriptionFixture(server: TestServer, planContent: Partial<PlanContent> = {}) {
    server.setTime('2027-01-10T12:00:00-05:00');
    const {guest, plan} = await createPlanFixture(server, planContent);
    return createSubscriptionDriver(server, await startSubscription(server, guest, plan));
}

export async function listNotificationTitles(server: TestServer, userId: string) {
    return (await server.listNotifications(userId)).map(({title}) => title);
}

import {AppError} from '../../../src/entities/errors';
import {addWeeks} from '../../../src/entities/mealPrepCalendar';
import {
    createMissingOrders,
    getHorizonWeekStart,
    type MealPrepOrder,
    type OrderStatus,
} from '../../../src/entities/mealPrepOrder';
import type {Subscription} from '../../../src/entities/subscription';
import {getClubDate} from '../../../src/entities/time';
import type {Transaction} from '../core/Transaction';
import {addRefund} from '../payments/refunds';
import {updateSubscription} from './changeSubscription';
import {getMealPrepOrders} from './collections';

export async function requireOrder(
    transaction: Transaction,
    subscriptionId: string,
    orderId: string,
): Promise<MealPrepOrder> {
    const order = await transaction.require(getMealPrepOrders(transaction).doc(orderId));
    if (order.subscriptionId !== subscriptionId) {
        throw new AppError('not-allowed', `orderId=${orderId} does not belong to subscriptionId=${subscriptionId}`);
    }
    return order;
}

export function assertOrderStatus({id, status}: MealPrepOrder, ...allowedStatuses: OrderStatus[]): void {
    if (!allowedStatuses.includes(status)) {
        throw new AppError(
            'meal-order-status-conflict',
            `orderId=${id} has status=${status}, expected one of ${allowedStatuses.join(', ')}`,
            {status},
        );
    }
}

export async function updateOrder(
    transaction: Transaction,
    order: MealPrepOrder,
    changes: Partial<MealPrepOrder>,
): Promise<void> {
    await transaction.update(getMealPrepOrders(transaction).doc(order.id), changes);
    await updateSubscription(transaction, order.subscriptionId);
}

/** Stores and returns the orders that `subscription` lacks up to the horizon. */
export async function addMissingOrders(transaction: Transaction, subscription: Subscription): Promise<MealPrepOrder[]> {
    const orders = createMissingOrders(subscription, transaction.now);
    if (orders.length > 0) {
        orders.forEach(order => transaction.set(getMealPrepOrders(transaction).doc(order.id), order));
        const nextWeekStart = addWeeks(getHorizonWeekStart(transaction.now), 1);
        await updateSubscription(transaction, subscription.id, {nextWeekStart});
    }
    return orders;
}

/** Returns the orders from today on, by date. It adds those that a late job has not, so no action depends on the job. */
export async function loadUpcomingOrders(
    transaction: Transaction,
    subscription: Subscription,
): Promise<MealPrepOrder[]> {
    const today = getClubDate(transaction.now);
    const storedOrders = await transaction.list(
        getMealPrepOrders(transaction)
            .where('subscriptionId', '==', subscription.id)
            .where('deliveryDate', '>=', today)
            .orderBy('deliveryDate'),
    );
    const addedOrders = await addMissingOrders(transaction, subscription);
    return [...storedOrders, ...addedOrders.filter(order => order.deliveryDate >= today)];
}

/** Returns the orders that are still to be cooked, overdue ones included. */
export function listScheduledOrders(transaction: Transaction, subscriptionId: string): Promise<MealPrepOrder[]> {
    return transaction.list(
        getMealPrepOrders(transaction)
            .where('subscriptionId', '==', subscriptionId)
            .where('status', '==', 'scheduled')
            .orderBy('deliveryDate'),
    );
}

/** Copies the guest's details to every order that may still be cooked, because the planner reads them there. */
export async function updateOpenOrders(
    transaction: Transaction,
    subscription: Subscription,
    changes: Partial<Pick<MealPrepOrder, 'allergies' | 'guestName'>>,
): Promise<void> {
    const scheduledOrders = await listScheduledOrders(transaction, subscription.id);
    const upcomingOrders = await loadUpcomingOrders(transaction, subscription);
    for (const {id} of [...scheduledOrders, ...upcomingOrders]) {
        await transaction.update(getMealPrepOrders(transaction).doc(id), changes);
    }
}

/** Cancels `order` and returns the amount refunded. The charge handler refunds a charge that succeeds later. */
export async function cancelOrder(transaction: Transaction, order: MealPrepOrder): Promise<number> {
    if (order.paymentId) {
        await updateOrder(transaction, order, {status: 'cancelled', paymentStatus: 'refunded'});
        return addRefund(transaction, order.paymentId);
    }
    const paymentStatus = order.paymentStatus === 'processing' ? 'processing' : 'uncharged';
    await updateOrder(transaction, order, {status: 'cancelled', paymentStatus});
    return 0;
}

/** Removes `orders` from the schedule and returns the amount refunded. One that was ever charged stays, as cancelled. */
export async function discardOrders(transaction: Transaction, orders: MealPrepOrder[]): Promise<number> {
    let refundCents = 0;
    for (const order of orders) {
        if (order.paymentStatus !== 'uncharged') {
            refundCents += await cancelOrder(transaction, order);
        } else if (order.status !== 'cancelled') {
            transaction.delete(getMealPrepOrders(transaction).doc(order.id));
        }
    }
    return refundCents;
}

import {AppError} from '../../../src/entities/errors';
import {isOrderUnlocked, listPauseOrders} from '../../../src/entities/mealPrepOrder';
import {RUNNING_STATUSES} from '../../../src/entities/subscription';
import {formatShortDate} from '../../../src/utils/formatDate';
import type {CallableHandler} from '../core/feature';
import {addActivity} from './activity';
import {assertStatus, changeAsGuest, updateSubscription} from './changeSubscription';
import {assertOrderStatus, loadUpcomingOrders, requireOrder, updateOrder} from './orderStore';

/** Skips a week or undoes the skip. Repeating a request changes nothing. */
export const setMealOrderSkipped: CallableHandler<'setMealOrderSkipped'> = (
    context,
    {subscriptionId, orderId, isSkipped},
) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, ...RUNNING_STATUSES);
        const order = await requireOrder(transaction, subscriptionId, orderId);
        assertOrderStatus(order, 'scheduled', 'skipped');
        const status = isSkipped ? 'skipped' : 'scheduled';
        if (order.status === status) {
            return;
        }
        if (!isOrderUnlocked(order, transaction.now)) {
            throw new AppError('meal-order-locked', `orderId=${orderId} locked at skipDeadline=${order.skipDeadline}`);
        }
        if (subscription.isPaused) {
            throw new AppError('subscription-paused', `subscriptionId=${subscriptionId} is paused`);
        }
        await updateOrder(transaction, order, {status});
        addActivity(transaction, subscription, {
            kind: 'skip',
            subjectId: orderId,
            action: isSkipped ? 'skipped a week' : 'undid a skip',
            detail: formatShortDate(order.deliveryDate),
        });
    });

export const setSubscriptionPaused: CallableHandler<'setSubscriptionPaused'> = (context, {subscriptionId, isPaused}) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, ...RUNNING_STATUSES);
        if (subscription.isPaused === isPaused) {
            return;
        }
        const affectedOrders = listPauseOrders(
            await loadUpcomingOrders(transaction, subscription),
            isPaused,
            transaction.now,
        );
        for (const order of affectedOrders) {
            await updateOrder(transaction, order, {
                status: isPaused ? 'skipped' : 'scheduled',
                isSkippedByPause: isPaused,
            });
        }
        const status = isPaused ? 'paused' : 'active';
        await updateSubscription(transaction, subscriptionId, {
            isPaused,
            status: subscription.status === 'cancelling' ? 'cancelling' : status,
        });
        const [firstOrder] = affectedOrders;
        addActivity(transaction, subscription, {
            kind: 'pause',
            action: isPaused ? 'paused their meals' : 'resumed their meals',
            detail: firstOrder ? `From ${formatShortDate(firstOrder.deliveryDate)}` : subscription.planTitle,
        });
    });

import {AppError} from '../../../src/entities/errors';
import {canFulfillOrder, getHorizonWeekStart} from '../../../src/entities/mealPrepOrder';
import {getClubDate} from '../../../src/entities/time';
import {formatShortDate} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {changeAsChef} from './changeSubscription';
import {getSubscriptions} from './collections';
import {notifyGuest} from './notify';
import {addMissingOrders, assertOrderStatus, cancelOrder, requireOrder, updateOrder} from './orderStore';

export function createMealOrders(context: ServerContext): Promise<void> {
    const dueSubscriptions = getSubscriptions(context)
        .where('status', 'in', ['active', 'paused'])
        .where('nextWeekStart', '<=', getHorizonWeekStart(context.clock.now()));
    return processDocuments(dueSubscriptions, ({id}) =>
        runTransaction(context, id, async transaction =>
            addMissingOrders(transaction, await transaction.require(getSubscriptions(transaction).doc(id))),
        ),
    );
}

export const fulfillMealOrder: CallableHandler<'fulfillMealOrder'> = (context, {subscriptionId, orderId}) =>
    changeAsChef(context, subscriptionId, async (transaction, subscription) => {
        const order = await requireOrder(transaction, subscriptionId, orderId);
        assertOrderStatus(order, 'scheduled');
        if (!canFulfillOrder(order, getClubDate(transaction.now))) {
            throw new AppError('meal-order-early', `orderId=${orderId} has deliveryDate=${order.deliveryDate}`);
        }
        const isDelivery = order.mode === 'delivery';
        await updateOrder(transaction, order, {status: isDelivery ? 'delivered' : 'complete'});
        notifyGuest(transaction, subscription, {
            title: isDelivery ? 'Your meals were delivered' : 'Your meals are ready',
            body: `${order.planTitle} for ${formatShortDate(order.deliveryDate)}. Enjoy!`,
        });
    });

export const cancelMealOrder: CallableHandler<'cancelMealOrder'> = (context, {subscriptionId, orderId}) =>
    changeAsChef(context, subscriptionId, async (transaction, subscription) => {
        const order = await requireOrder(transaction, subscriptionId, orderId);
        assertOrderStatus(order, 'scheduled');
        const refundCents = await cancelOrder(transaction, order);
        notifyGuest(transaction, subscription, {
            title: `${getFirstName(subscription.chefName)} cancelled your ${formatShortDate(order.deliveryDate)} order`,
            body: refundCents > 0 ? `We’re refunding ${formatCents(refundCents)}.` : 'You won’t pay for that week.',
        });
    });

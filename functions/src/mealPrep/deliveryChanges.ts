import {AppError} from '../../../src/entities/errors';
import {formatDeliveryTime, isSameDeliveryTime, type DeliveryTime} from '../../../src/entities/mealPrepCalendar';
import {canMoveOrder, getFirstMovedDate, getOrderTime} from '../../../src/entities/mealPrepOrder';
import {RUNNING_STATUSES, type Subscription} from '../../../src/entities/subscription';
import {formatShortDate} from '../../../src/utils/formatDate';
import {getFirstName} from '../../../src/utils/formatText';
import {requireDocument} from '../core/collection';
import type {CallableHandler} from '../core/feature';
import type {Transaction} from '../core/Transaction';
import {addActivity} from './activity';
import {assertStatus, changeAsChef, changeAsGuest, updateSubscription} from './changeSubscription';
import {getMealPrepPlans} from './collections';
import {notifyChef, notifyGuest} from './notify';
import {loadUpcomingOrders, updateOrder} from './orderStore';
import {assertTimeOffered} from './subscribe';

export const requestDeliveryChange: CallableHandler<'requestDeliveryChange'> = (context, {subscriptionId, time}) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, ...RUNNING_STATUSES);
        if (isSameDeliveryTime(subscription.changeRequest, time)) {
            return;
        }
        await updateSubscription(transaction, subscriptionId, {changeRequest: time});
        if (!time) {
            const detail = formatDeliveryTime(subscription);
            addActivity(transaction, subscription, {kind: 'changeRequest', action: 'is keeping their time', detail});
            return;
        }
        if (isSameDeliveryTime(subscription, time)) {
            throw new AppError('meal-time-unchanged', `subscriptionId=${subscriptionId} already has that time`);
        }
        assertTimeOffered(await requireDocument(getMealPrepPlans(context).doc(subscription.planId)), time);
        const action = 'asked for a new time';
        addActivity(transaction, subscription, {kind: 'changeRequest', action, detail: formatDeliveryTime(time)});
        notifyChef(transaction, subscription, {
            title: `${getFirstName(subscription.guestName)} ${action}`,
            body: `${formatDeliveryTime(time)}, instead of ${formatDeliveryTime(subscription)}.`,
            actionLabel: 'Review the request',
        });
    });

/** Moves every order that can move to `time`, and returns the first new delivery date. */
async function moveOrders(
    transaction: Transaction,
    subscription: Subscription,
    time: DeliveryTime,
): Promise<string | null> {
    const {endsOn} = subscription;
    const orders = await loadUpcomingOrders(transaction, subscription);
    for (const order of orders.filter(candidate => canMoveOrder(candidate, time, endsOn, transaction.now))) {
        await updateOrder(transaction, order, getOrderTime(order.weekStart, time));
    }
    return getFirstMovedDate(orders, time, endsOn, transaction.now);
}

export const answerDeliveryChange: CallableHandler<'answerDeliveryChange'> = (
    context,
    {subscriptionId, time, isApproved},
) =>
    changeAsChef(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, ...RUNNING_STATUSES);
        if (!isSameDeliveryTime(subscription.changeRequest, time)) {
            throw new AppError('subscription-change-outdated', `subscriptionId=${subscriptionId} has no such request`);
        }
        const chefName = getFirstName(subscription.chefName);
        if (!isApproved) {
            await updateSubscription(transaction, subscriptionId, {changeRequest: null});
            notifyGuest(transaction, subscription, {
                title: `${chefName} can’t make the new time`,
                body: `Your meals stay on ${formatDeliveryTime(subscription)}.`,
            });
            return;
        }
        const firstDate = await moveOrders(transaction, subscription, time);
        await updateSubscription(transaction, subscriptionId, {...time, changeRequest: null});
        notifyGuest(transaction, subscription, {
            title: `${chefName} approved your new time`,
            body: firstDate
                ? `${formatDeliveryTime(time)}, starting ${formatShortDate(firstDate)}.`
                : 'Your remaining orders are too close to move, so they keep their time.',
        });
    });

import {
    formatDeliveryTime,
    formatLastSkipTime,
    getFirstDeliveryDate,
    getSkipDeadline,
    getWeekStart,
} from '../../../src/entities/mealPrepCalendar';
import {formatLongDate, formatShortDate} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {formatCount, getFirstName} from '../../../src/utils/formatText';
import type {CallableHandler} from '../core/feature';
import {assertStatus, changeAsChef, changeAsGuest, updateSubscription} from './changeSubscription';
import {notifyChef, notifyGuest} from './notify';
import {addMissingOrders} from './orderStore';

export const acceptSubscription: CallableHandler<'acceptSubscription'> = (context, {subscriptionId}) =>
    changeAsChef(context, subscriptionId, async (transaction, pending) => {
        assertStatus(pending, 'pending');
        const firstDeliveryDate = getFirstDeliveryDate(pending.deliveryDay, transaction.now);
        const skipDeadline = getSkipDeadline(firstDeliveryDate);
        const subscription = await updateSubscription(transaction, subscriptionId, {
            status: 'active',
            nextWeekStart: getWeekStart(firstDeliveryDate),
        });
        await addMissingOrders(transaction, subscription);
        notifyGuest(transaction, subscription, {
            title: `${getFirstName(subscription.chefName)} accepted your subscription`,
            body: `${subscription.planTitle} starts ${formatLongDate(firstDeliveryDate)}.`,
            details: [
                {label: 'Every week', value: formatDeliveryTime(subscription)},
                {
                    label: 'First charge',
                    value: `${formatCents(subscription.weeklyPriceCents)} on ${formatShortDate(skipDeadline)}`,
                },
                {label: 'Skip it by', value: formatLastSkipTime(skipDeadline)},
                {label: 'Notice to cancel', value: formatCount(subscription.noticeWeeks, 'week')},
            ],
        });
    });

export const declineSubscription: CallableHandler<'declineSubscription'> = (context, {subscriptionId, note}) =>
    changeAsChef(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, 'pending');
        await updateSubscription(transaction, subscriptionId, {status: 'declined', chefNote: note});
        notifyGuest(transaction, subscription, {
            title: `${getFirstName(subscription.chefName)} can’t take your subscription`,
            body: `You haven’t been charged for ${subscription.planTitle}.${note ? ` “${note}”` : ''}`,
        });
    });

export const withdrawSubscription: CallableHandler<'withdrawSubscription'> = (context, {subscriptionId}) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, 'pending');
        await updateSubscription(transaction, subscriptionId, {status: 'ended', endReason: 'withdrawn'});
        notifyChef(transaction, subscription, {
            title: `${getFirstName(subscription.guestName)} withdrew their request`,
            body: `There’s nothing to answer for ${subscription.planTitle}.`,
        });
    });

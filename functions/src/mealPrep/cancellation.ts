import {AppError} from '../../../src/entities/errors';
import {getCancellationTerms} from '../../../src/entities/mealPrepOrder';
import {RUNNING_STATUSES, type Subscription} from '../../../src/entities/subscription';
import {getClubDate} from '../../../src/entities/time';
import {formatShortDate} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {formatCount, getFirstName} from '../../../src/utils/formatText';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {addActivity} from './activity';
import {assertStatus, changeAsChef, changeAsGuest, updateSubscription} from './changeSubscription';
import {getSubscriptions} from './collections';
import {notifyChef, notifyGuest} from './notify';
import {discardOrders, listScheduledOrders, loadUpcomingOrders} from './orderStore';

const ENDED = {status: 'ended', isPaused: false, changeRequest: null} satisfies Partial<Subscription>;

export const cancelSubscription: CallableHandler<'cancelSubscription'> = (context, {subscriptionId, endsOn}) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, 'active', 'paused');
        const orders = await loadUpcomingOrders(transaction, subscription);
        const terms = getCancellationTerms(subscription.noticeWeeks, orders, transaction.now);
        if (terms?.endsOn !== endsOn) {
            throw new AppError('subscription-end-date-changed', `endsOn=${terms?.endsOn}, but expected=${endsOn}`);
        }
        await discardOrders(
            transaction,
            orders.filter(order => order.deliveryDate > endsOn),
        );
        await updateSubscription(transaction, subscriptionId, {status: 'cancelling', endsOn});
        const body = `${subscription.planTitle} ends ${formatShortDate(endsOn)}, with ${formatCount(terms.remainingWeeks, 'week')} of meals remaining.`;
        const detail = `Ends ${formatShortDate(endsOn)}`;
        addActivity(transaction, subscription, {kind: 'cancellation', action: 'gave notice', detail});
        notifyChef(transaction, subscription, {title: `${getFirstName(subscription.guestName)} gave notice`, body});
        notifyGuest(transaction, subscription, {title: 'Your cancellation is confirmed', body});
    });

/** The chef ends a subscription at once. Every unfulfilled order is refunded, overdue ones included. */
export const endSubscription: CallableHandler<'endSubscription'> = (context, {subscriptionId, note}) =>
    changeAsChef(context, subscriptionId, async (transaction, running) => {
        assertStatus(running, ...RUNNING_STATUSES);
        const changes = {...ENDED, endReason: 'endedByChef', chefNote: note} as const;
        const subscription = await updateSubscription(transaction, subscriptionId, changes);
        const scheduledOrders = await listScheduledOrders(transaction, subscriptionId);
        const skippedOrders = (await loadUpcomingOrders(transaction, subscription)).filter(
            order => order.status === 'skipped',
        );
        const refundCents = await discardOrders(transaction, [...scheduledOrders, ...skippedOrders]);
        const outcome = refundCents > 0 ? `We’re refunding ${formatCents(refundCents)}.` : 'There are no more charges.';
        notifyGuest(transaction, subscription, {
            title: `${getFirstName(subscription.chefName)} ended your subscription`,
            body: `${subscription.planTitle} has ended. ${outcome}${note ? ` “${note}”` : ''}`,
        });
    });

export function endCancelledSubscriptions(context: ServerContext): Promise<void> {
    const today = getClubDate(context.clock.now());
    const dueSubscriptions = getSubscriptions(context).where('status', '==', 'cancelling').where('endsOn', '<', today);
    return processDocuments(dueSubscriptions, ({id}) =>
        runTransaction(context, id, async transaction => {
            const subscription = await transaction.require(getSubscriptions(transaction).doc(id));
            if (subscription.status === 'cancelling') {
                await updateSubscription(transaction, id, {...ENDED, endReason: 'cancelled'});
                notifyGuest(transaction, subscription, {
                    title: `${subscription.planTitle} has ended`,
                    body: `Thanks for eating with ${getFirstName(subscription.chefName)}. You can subscribe again any time.`,
                });
            }
        }),
    );
}

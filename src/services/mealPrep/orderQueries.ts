import {collection, orderBy, query, where} from 'firebase/firestore';
import {getPlannerWeek} from '../../entities/mealPrepCalendar';
import {BILLABLE_ORDER_STATUSES, mealPrepOrderSchema, type MealPrepOrder} from '../../entities/mealPrepOrder';
import {getClubDate} from '../../entities/time';
import {defineListQuery} from '../query/listQuery';
import type {QuerySource} from '../query/querySource';

type OrdersQuery = QuerySource<MealPrepOrder[]>;

const MAX_REFUNDABLE_ORDER_COUNT = 200;

/**
 * The orders from the day on which the listener starts. The cached copy can be older, so callers filter by date again.
 * One page holds the whole horizon.
 */
export function createUpcomingOrdersQuery(subscriptionId: string): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:upcoming:${subscriptionId}`,
        schema: mealPrepOrderSchema,
        build: ({firestore, now}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('subscriptionId', '==', subscriptionId),
                where('deliveryDate', '>=', getClubDate(now)),
                orderBy('deliveryDate'),
            ),
    });
}

/** The orders whose skip deadline has passed, latest first. */
export function createOrderHistoryQuery(subscriptionId: string): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:history:${subscriptionId}`,
        schema: mealPrepOrderSchema,
        build: ({firestore, now}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('subscriptionId', '==', subscriptionId),
                where('skipDeadline', '<=', now),
                orderBy('skipDeadline', 'desc'),
            ),
    });
}

export function createUnpaidOrdersQuery(subscriptionId: string): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:unpaid:${subscriptionId}`,
        schema: mealPrepOrderSchema,
        build: ({firestore}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('subscriptionId', '==', subscriptionId),
                where('paymentStatus', '==', 'unpaid'),
                orderBy('deliveryDate'),
            ),
    });
}

export function createSubscriberOverdueQuery(subscriptionId: string, today: string): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:overdue:${subscriptionId}:${today}`,
        schema: mealPrepOrderSchema,
        isCached: false,
        build: ({firestore}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('subscriptionId', '==', subscriptionId),
                where('status', '==', 'scheduled'),
                where('deliveryDate', '<', today),
                orderBy('deliveryDate'),
            ),
    });
}

/** The charged orders that are not cooked yet, which ending the subscription refunds. */
export function createRefundableOrdersQuery(subscriptionId: string): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:refundable:${subscriptionId}`,
        schema: mealPrepOrderSchema,
        isCached: false,
        pageSize: MAX_REFUNDABLE_ORDER_COUNT,
        build: ({firestore}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('subscriptionId', '==', subscriptionId),
                where('status', '==', 'scheduled'),
                where('paymentStatus', 'in', ['paid', 'processing']),
                orderBy('deliveryDate'),
            ),
    });
}

/**
 * The chef's orders in a planner week, by day and then by slot, without skipped and cancelled ones. The key has no
 * date, so yesterday's cached copy still shows today's deliveries offline.
 */
export function createPlannerQuery(weekOffset: number): OrdersQuery {
    return defineListQuery({
        key: `mealPrepOrders:planner:${weekOffset}`,
        schema: mealPrepOrderSchema,
        build({firestore, userId, now}) {
            const {firstDate, lastDate} = getPlannerWeek(getClubDate(now), weekOffset);
            return query(
                collection(firestore, 'mealPrepOrders'),
                where('chefId', '==', userId),
                where('status', 'in', BILLABLE_ORDER_STATUSES),
                where('deliveryDate', '>=', firstDate),
                where('deliveryDate', '<=', lastDate),
                orderBy('deliveryDate'),
                orderBy('slot'),
            );
        },
    });
}

export function createOverdueOrdersQuery(): OrdersQuery {
    return defineListQuery({
        key: 'mealPrepOrders:overdue',
        schema: mealPrepOrderSchema,
        build: ({firestore, userId, now}) =>
            query(
                collection(firestore, 'mealPrepOrders'),
                where('chefId', '==', userId),
                where('status', '==', 'scheduled'),
                where('deliveryDate', '<', getClubDate(now)),
                orderBy('deliveryDate'),
                orderBy('slot'),
            ),
    });
}

import {z} from 'zod';
import {allergiesSchema} from './allergies';
import {centsSchema, dateSchema, idSchema, instantSchema} from './fields';
import {
    addWeeks,
    calculateCancellation,
    getDeliveryDate,
    getSkipDeadline,
    getWeekStart,
    slotSchema,
    type Cancellation,
    type DeliveryTime,
} from './mealPrepCalendar';
import {MAX_NOTICE_WEEKS, planModeSchema} from './mealPrepPlan';
import type {Subscription} from './subscription';
import {getClubDate} from './time';

/** Orders exist this many weeks past the current one, which covers the longest notice period. */
export const ORDER_HORIZON_WEEKS = MAX_NOTICE_WEEKS + 1;

export const orderStatusSchema = z.enum(['scheduled', 'skipped', 'cancelled', 'complete', 'delivered']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** The orders that the chef cooks and the guest pays for. */
export const BILLABLE_ORDER_STATUSES: OrderStatus[] = ['scheduled', 'complete', 'delivered'];

/** `mealPrepOrders/{subscriptionId}-{weekStart}`: the id allows one order per subscriber-week. */
export const mealPrepOrderSchema = z.object({
    id: idSchema,
    subscriptionId: idSchema,
    chefId: idSchema,
    guestId: idSchema,
    guestName: z.string(),
    planTitle: z.string(),
    mode: planModeSchema,
    allergies: allergiesSchema,
    weekStart: dateSchema,
    deliveryDate: dateSchema,
    slot: slotSchema,
    skipDeadline: instantSchema,
    status: orderStatusSchema,
    /** True while a pause, and not the guest's own skip, is why the order is skipped. */
    isSkippedByPause: z.boolean(),
    amountCents: centsSchema,
    paymentStatus: z.enum(['uncharged', 'processing', 'paid', 'unpaid', 'refunded']),
    /** The charge that succeeded. */
    paymentId: idSchema.nullable(),
});
export type MealPrepOrder = z.infer<typeof mealPrepOrderSchema>;

type OrderTime = Pick<MealPrepOrder, 'deliveryDate' | 'slot' | 'skipDeadline'>;

export function getOrderTime(weekStart: string, {deliveryDay, slot}: DeliveryTime): OrderTime {
    const deliveryDate = getDeliveryDate(weekStart, deliveryDay);
    return {deliveryDate, slot, skipDeadline: getSkipDeadline(deliveryDate)};
}

/** Returns the Monday of the last week that must have an order at `now`. */
export function getHorizonWeekStart(now: number): string {
    return addWeeks(getWeekStart(getClubDate(now)), ORDER_HORIZON_WEEKS);
}

function createOrder(subscription: Subscription, weekStart: string, now: number): MealPrepOrder {
    const {id, chefId, guestId, guestName, planTitle, mode, allergies, isPaused} = subscription;
    const time = getOrderTime(weekStart, subscription);
    // An order that first exists after its deadline could never be skipped or planned, so nobody owes it.
    const isSkipped = isPaused || time.skipDeadline <= now;
    return {
        ...time,
        id: `${id}-${weekStart}`,
        subscriptionId: id,
        chefId,
        guestId,
        guestName,
        planTitle,
        mode,
        allergies,
        weekStart,
        status: isSkipped ? 'skipped' : 'scheduled',
        isSkippedByPause: isPaused,
        amountCents: subscription.weeklyPriceCents,
        paymentStatus: 'uncharged',
        paymentId: null,
    };
}

/** Returns the orders from `nextWeekStart` to the horizon. Only an active or paused subscription gets new orders. */
export function createMissingOrders(subscription: Subscription, now: number): MealPrepOrder[] {
    const {status, nextWeekStart} = subscription;
    if (nextWeekStart === null || (status !== 'active' && status !== 'paused')) {
        return [];
    }
    const horizonWeekStart = getHorizonWeekStart(now);
    const orders: MealPrepOrder[] = [];
    for (let weekStart = nextWeekStart; weekStart <= horizonWeekStart; weekStart = addWeeks(weekStart, 1)) {
        orders.push(createOrder(subscription, weekStart, now));
    }
    return orders;
}

export function isFulfilled({status}: MealPrepOrder): boolean {
    return status === 'complete' || status === 'delivered';
}

export function canFulfillOrder({status, deliveryDate}: MealPrepOrder, today: string): boolean {
    return status === 'scheduled' && deliveryDate <= today;
}

export function isBillable({status}: MealPrepOrder): boolean {
    return BILLABLE_ORDER_STATUSES.includes(status);
}

/** Returns whether `order` can still be skipped, restored or moved. A charge locks it, whatever a clock says. */
export function isOrderUnlocked(order: MealPrepOrder, now: number): boolean {
    const isUndecided = order.status === 'scheduled' || order.status === 'skipped';
    return isUndecided && order.paymentStatus === 'uncharged' && now < order.skipDeadline;
}

/** An order moves to `time` only if its old and new deadlines are both ahead, and never past `endsOn`. */
export function canMoveOrder(order: MealPrepOrder, time: DeliveryTime, endsOn: string | null, now: number): boolean {
    const {deliveryDate, skipDeadline} = getOrderTime(order.weekStart, time);
    return isOrderUnlocked(order, now) && now < skipDeadline && (endsOn === null || deliveryDate <= endsOn);
}

/** Returns the first delivery date at `time` if `orders` moved now, or null if none of them can move. */
export function getFirstMovedDate(
    orders: MealPrepOrder[],
    time: DeliveryTime,
    endsOn: string | null,
    now: number,
): string | null {
    const order = orders.find(candidate => canMoveOrder(candidate, time, endsOn, now));
    return order ? getDeliveryDate(order.weekStart, time.deliveryDay) : null;
}

/** Returns the orders that pausing skips, or that resuming restores. Resuming leaves the guest's own skips alone. */
export function listPauseOrders(orders: MealPrepOrder[], isPausing: boolean, now: number): MealPrepOrder[] {
    return orders.filter(
        order => isOrderUnlocked(order, now) && (isPausing ? order.status === 'scheduled' : order.isSkippedByPause),
    );
}

/** Returns what cancelling the unfulfilled ones among `orders` refunds, including charges still at the bank. */
export function getRefundCents(orders: MealPrepOrder[]): number {
    return orders
        .filter(order => order.status === 'scheduled' && ['paid', 'processing'].includes(order.paymentStatus))
        .reduce((sum, order) => sum + order.amountCents, 0);
}

export interface CancellationTerms extends Cancellation {
    /** The orders of the notice period, skipped ones included. */
    orders: MealPrepOrder[];
    /** Earlier than `endsOn` if the last week is skipped; null if every week is. */
    lastDeliveryDate: string | null;
    /** What the notice period costs on top of what is already charged. */
    remainingCents: number;
}

/**
 * Returns the result of cancelling at `now`, or null if `upcomingOrders`, sorted by date, lack the notice period. It
 * counts in weeks, so that `endsOn` is a real delivery date even if the delivery day changes inside the period.
 */
export function getCancellationTerms(
    noticeWeeks: number,
    upcomingOrders: MealPrepOrder[],
    now: number,
): CancellationTerms | null {
    const today = getClubDate(now);
    const orders = upcomingOrders
        .filter(order => order.deliveryDate >= today && !isFulfilled(order))
        .slice(0, noticeWeeks);
    const [nextOrder] = orders;
    const lastOrder = orders[noticeWeeks - 1];
    if (!nextOrder || !lastOrder) {
        return null;
    }
    const {remainingWeeks} = calculateCancellation({
        nextDeliveryDate: nextOrder.weekStart,
        noticeWeeks,
        skippedDates: orders.filter(order => !isBillable(order)).map(order => order.weekStart),
    });
    const remainingCents = orders
        .filter(order => isBillable(order) && ['uncharged', 'unpaid'].includes(order.paymentStatus))
        .reduce((sum, order) => sum + order.amountCents, 0);
    const lastDeliveryDate = orders.filter(isBillable).pop()?.deliveryDate ?? null;
    return {endsOn: lastOrder.deliveryDate, remainingWeeks, orders, lastDeliveryDate, remainingCents};
}

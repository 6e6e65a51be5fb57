import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {addDays} from '../../entities/time';
import {formatShortDate} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';

export type PlannerRow =
    | {id: string; type: 'heading'; title: string; isOverdue: boolean; orderCount: number | null}
    | {id: string; type: 'order'; order: MealPrepOrder};

interface OrderPage {
    /** Sorted by date and then by slot. */
    orders: MealPrepOrder[];
    hasMore: boolean;
}

function formatDayTitle(date: string, today: string): string {
    return joinDetails(date === today && 'Today', date === addDays(today, 1) && 'Tomorrow', formatShortDate(date));
}

function createGroup(title: string, {orders, hasMore}: OrderPage, isOverdue: boolean): PlannerRow[] {
    if (orders.length === 0) {
        return [];
    }
    return [
        // A group that continues on the next page has no count yet.
        {id: title, type: 'heading', title, isOverdue, orderCount: hasMore ? null : orders.length},
        ...orders.map(order => ({id: `${isOverdue ? 'overdue-' : ''}${order.id}`, type: 'order' as const, order})),
    ];
}

/** Returns the overdue orders, then the week's orders under one heading for each delivery day. */
export function createPlannerRows(week: OrderPage, overdue: OrderPage, today: string): PlannerRow[] {
    const dates = [...new Set(week.orders.map(order => order.deliveryDate))];
    const dayGroups = dates.flatMap((date, index) => {
        const orders = week.orders.filter(order => order.deliveryDate === date);
        const hasMore = week.hasMore && index === dates.length - 1;
        return createGroup(formatDayTitle(date, today), {orders, hasMore}, false);
    });
    return [...createGroup('Overdue', overdue, true), ...dayGroups];
}

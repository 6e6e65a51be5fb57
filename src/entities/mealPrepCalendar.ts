import {z} from 'zod';
import {formatTimeRange} from '../utils/formatDate';
import {addDays, getClubDate, HOUR_MS, toClubTime} from './time';

export const DAYS_PER_WEEK = 7;
export const SKIP_NOTICE_MS = 48 * HOUR_MS;

/** In the order of a meal prep week, which starts on Monday. */
export const DELIVERY_DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const deliveryDaySchema = z.enum(DELIVERY_DAYS, 'Choose a day.');
export type DeliveryDay = z.infer<typeof deliveryDaySchema>;

export const DELIVERY_DAY_NAMES: Record<DeliveryDay, string> = {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
};

/** Slots lie between 05:00 and 23:59, so a daylight-saving change never falls inside one. */
const SLOT_PATTERN = /^(0[5-9]|1\d|2[0-3]):[0-5]\d-(0[5-9]|1\d|2[0-3]):[0-5]\d$/;

/** `HH:mm-HH:mm` in Eastern wall-clock time. Sorting slots as strings sorts them by start time. */
export const slotSchema = z
    .string()
    .regex(SLOT_PATTERN, {error: 'Choose a time.', abort: true})
    .refine(slot => slot.slice(0, 5) < slot.slice(6), 'End the time slot after it starts.');

/** The times at which the Plan Editor starts or ends a slot: every half hour from 05:00 to 23:30. */
export const SLOT_BOUNDARIES = Array.from({length: 19}, (_, index) => String(index + 5).padStart(2, '0')).flatMap(
    hour => [`${hour}:00`, `${hour}:30`],
);

export const deliveryTimeSchema = z.object({deliveryDay: deliveryDaySchema, slot: slotSchema});
export type DeliveryTime = z.infer<typeof deliveryTimeSchema>;

export function isSameDeliveryTime(first: DeliveryTime | null, second: DeliveryTime | null): boolean {
    return first?.deliveryDay === second?.deliveryDay && first?.slot === second?.slot;
}

export function addWeeks(date: string, weekCount: number): string {
    return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
    return addDays(date, 1 - toClubTime(date).weekday);
}

export function getDeliveryDate(weekStart: string, deliveryDay: DeliveryDay): string {
    return addDays(weekStart, DELIVERY_DAYS.indexOf(deliveryDay));
}

/** Returns the instant at which an order can no longer be skipped, and is charged. */
export function getSkipDeadline(deliveryDate: string): number {
    return toClubTime(deliveryDate).toMillis() - SKIP_NOTICE_MS;
}

/** Returns the first `deliveryDay` whose skip deadline is after `now`. */
export function getFirstDeliveryDate(deliveryDay: DeliveryDay, now: number): string {
    let date = getDeliveryDate(getWeekStart(getClubDate(now)), deliveryDay);
    while (getSkipDeadline(date) <= now) {
        date = addWeeks(date, 1);
    }
    return date;
}

export interface Cancellation {
    /** The last delivery date, inclusive. */
    endsOn: string;
    remainingWeeks: number;
}

export function calculateCancellation({
    nextDeliveryDate,
    noticeWeeks,
    skippedDates,
}: {
    nextDeliveryDate: string;
    noticeWeeks: number;
    skippedDates: string[];
}): Cancellation {
    const noticeDates = Array.from({length: noticeWeeks}, (_, index) => addWeeks(nextDeliveryDate, index));
    return {
        endsOn: addWeeks(nextDeliveryDate, noticeWeeks - 1),
        remainingWeeks: noticeDates.filter(date => !skippedDates.includes(date)).length,
    };
}

/** Both dates are inclusive. */
export interface DateRange {
    firstDate: string;
    lastDate: string;
}

/** Returns the seven days that start `weekOffset` weeks after `today`. */
export function getPlannerWeek(today: string, weekOffset: number): DateRange {
    const firstDate = addWeeks(today, weekOffset);
    return {firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1)};
}

export function getSlotInstants(date: string, slot: string): {startsAt: number; endsAt: number} {
    const [startTime, endTime] = slot.split('-');
    return {
        startsAt: toClubTime(`${date}T${startTime}`).toMillis(),
        endsAt: toClubTime(`${date}T${endTime}`).toMillis(),
    };
}

/** "17:00-19:00" gives "5 – 7 PM". */
export function formatSlot(slot: string): string {
    const {startsAt, endsAt} = getSlotInstants('2000-01-01', slot);
    return formatTimeRange(startsAt, endsAt).replace(/:00/g, '');
}

/** "Tuesday, 5 – 7 PM" */
export function formatDeliveryTime({deliveryDay, slot}: DeliveryTime): string {
    return `${DELIVERY_DAY_NAMES[deliveryDay]}, ${formatSlot(slot)}`;
}

/** "Sun, Jan 17 at 11:59 PM": the last minute before the deadline, because "Monday at 12 AM" is easily misread. */
export function formatLastSkipTime(skipDeadline: number): string {
    return toClubTime(skipDeadline - 1).toFormat("EEE, MMM d 'at' h:mm a");
}

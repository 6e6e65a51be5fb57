import {addDays, getClubDate, SECOND_MS, toClubTime} from '../entities/time';

/** Every function here formats in Eastern time, from an instant or a `YYYY-MM-DD` date. */
type InstantOrDate = number | string;

/** "Jan 23" */
export function formatMonthDay(value: InstantOrDate): string {
    return toClubTime(value).toFormat('MMM d');
}

/** "Jan 23, 2027" */
export function formatDateWithYear(value: InstantOrDate): string {
    return toClubTime(value).toFormat('MMM d, yyyy');
}

/** "Sat, Jan 23" */
export function formatShortDate(value: InstantOrDate): string {
    return toClubTime(value).toFormat('EEE, MMM d');
}

/** "Saturday, January 23" */
export function formatLongDate(value: InstantOrDate): string {
    return toClubTime(value).toFormat('EEEE, MMMM d');
}

/** "January 2027" */
export function formatMonth(value: InstantOrDate): string {
    return toClubTime(value).toFormat('MMMM yyyy');
}

/** "7:00 PM" */
export function formatTime(instant: number): string {
    return toClubTime(instant).toFormat('h:mm a');
}

/** "7:00 – 10:00 PM" */
export function formatTimeRange(startsAt: number, endsAt: number): string {
    const start = toClubTime(startsAt);
    const sharesMeridiem = start.toFormat('a') === toClubTime(endsAt).toFormat('a');
    return `${start.toFormat(sharesMeridiem ? 'h:mm' : 'h:mm a')} – ${formatTime(endsAt)}`;
}

/** "Sat, Jan 23 · 7:00 PM" */
export function formatDateTime(instant: number): string {
    return `${formatShortDate(instant)} · ${formatTime(instant)}`;
}

/** "Wed, Jan 20 at 7:00 PM" */
export function formatDeadline(instant: number): string {
    return `${formatShortDate(instant)} at ${formatTime(instant)}`;
}

/** "Today, 9:12 AM", "Yesterday, 9:12 AM" or "Jan 8" */
export function formatRecentTime(instant: number, now: number): string {
    const date = getClubDate(instant);
    const today = getClubDate(now);
    if (date === today) {
        return `Today, ${formatTime(instant)}`;
    }
    return date === addDays(today, -1) ? `Yesterday, ${formatTime(instant)}` : formatMonthDay(instant);
}

/** "9:42" */
export function formatCountdown(remainingMs: number): string {
    const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "19:00" gives "7:00 PM". */
export function formatTimeOfDay(timeOfDay: string): string {
    return toClubTime(`2000-01-01T${timeOfDay}`).toFormat('h:mm a');
}

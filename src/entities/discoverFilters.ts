import type {ServiceState} from './address';
import type {DiningStyle} from './menu';
import {addDays, getClubDate, toClubTime} from './time';

export type DatePreset = 'weekend' | 'week' | 'month';

/** A null field matches every dinner. `date` is a preset or one `YYYY-MM-DD` day. */
export interface DiscoverFilters {
    date: DatePreset | {day: string} | null;
    diningStyle: DiningStyle | null;
    state: ServiceState | null;
}

export const NO_FILTERS: DiscoverFilters = {date: null, diningStyle: null, state: null};

const FRIDAY = 5;
const SUNDAY = 7;

export function hasFilters(filters: DiscoverFilters): boolean {
    return Object.values(filters).some(value => value !== null);
}

function getDayRange(date: NonNullable<DiscoverFilters['date']>, today: string): [firstDay: string, lastDay: string] {
    if (typeof date === 'object') {
        return [date.day, date.day];
    }
    if (date === 'weekend') {
        const {weekday} = toClubTime(today);
        return [addDays(today, FRIDAY - weekday), addDays(today, SUNDAY - weekday)];
    }
    return [today, addDays(today, date === 'week' ? 6 : 29)];
}

/** Returns the instants between which a matching dinner starts: from `start`, inclusive, to `end`, exclusive. */
export function getStartsAtRange(date: DiscoverFilters['date'], now: number): {start: number; end: number} {
    if (date === null) {
        return {start: now, end: Number.MAX_SAFE_INTEGER};
    }
    const [firstDay, lastDay] = getDayRange(date, getClubDate(now));
    return {start: Math.max(now, toClubTime(firstDay).toMillis()), end: toClubTime(addDays(lastDay, 1)).toMillis()};
}

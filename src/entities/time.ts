import {DateTime} from 'luxon';

export const CLUB_TIME_ZONE = 'America/New_York';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ZONE_OPTIONS = {zone: CLUB_TIME_ZONE, locale: 'en-US'};

/** Converts an instant, or a `YYYY-MM-DD` date at 00:00, to Eastern time. */
export function toClubTime(instantOrDate: number | string): DateTime {
    return typeof instantOrDate === 'number'
        ? DateTime.fromMillis(instantOrDate, ZONE_OPTIONS)
        : DateTime.fromISO(instantOrDate, ZONE_OPTIONS);
}

/** Returns the Eastern calendar date of `instant` as `YYYY-MM-DD`. */
export function getClubDate(instant: number): string {
    return toClubTime(instant).toFormat('yyyy-MM-dd');
}

/** Returns the Eastern wall-clock time of `instant` as `HH:mm`. */
export function getClubTimeOfDay(instant: number): string {
    return toClubTime(instant).toFormat('HH:mm');
}

export function addDays(date: string, dayCount: number): string {
    return DateTime.fromISO(date, {zone: 'utc', locale: 'en-US'}).plus({days: dayCount}).toFormat('yyyy-MM-dd');
}

/**
 * Returns the instant of `date` at `timeOfDay` (`HH:mm`) in Eastern time. A time skipped by the start of daylight
 * saving gives null; a time repeated by its end gives the first occurrence.
 */
export function getClubInstant(date: string, timeOfDay: string): number | null {
    const dateTime = toClubTime(`${date}T${timeOfDay}`);
    if (!dateTime.isValid || dateTime.toFormat('HH:mm') !== timeOfDay) {
        return null;
    }
    return Math.min(...dateTime.getPossibleOffsets().map(occurrence => occurrence.toMillis()));
}

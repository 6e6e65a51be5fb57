import {toClubTime} from '../../entities/time';

/** "Today", "Tomorrow" or "In 5 days", by the calendar in Eastern time. */
export function formatDaysUntil(instant: number, now: number): string {
    const dayCount = toClubTime(instant).startOf('day').diff(toClubTime(now).startOf('day'), 'days').days;
    if (dayCount > 1) {
        return `In ${dayCount} days`;
    }
    return dayCount === 1 ? 'Tomorrow' : 'Today';
}

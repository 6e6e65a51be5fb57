import {getEventCutoff, type DinnerEvent} from '../../../src/entities/event';
import type {MessageContent} from '../../../src/entities/notification';
import {createCalendarEntry} from '../../../src/utils/createCalendarEntry';
import {formatDeadline} from '../../../src/utils/formatDate';
import {getVenues} from '../core/collections';
import type {Transaction} from '../core/Transaction';

/**
 * Returns the `details` and `calendarEntry` of a notification to a ticket holder of `event`. They hold the street
 * address from the cutoff, and only the city before it.
 */
export async function getEventMessageDetails(
    transaction: Transaction,
    event: DinnerEvent,
): Promise<Pick<MessageContent, 'details' | 'calendarEntry'>> {
    const isRevealed = event.status === 'published' && transaction.now >= getEventCutoff(event.startsAt);
    const venue = isRevealed ? await transaction.get(getVenues(transaction).doc(event.id)) : null;
    const calendarEntry = createCalendarEntry(event, venue?.address ?? null);
    return {
        calendarEntry,
        details: [
            {label: 'When', value: formatDeadline(event.startsAt)},
            {label: 'Where', value: calendarEntry.location},
            {label: 'Chef', value: event.chefName},
        ],
    };
}

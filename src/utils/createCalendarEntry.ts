import type {Address} from '../entities/address';
import {getEventCutoff, getEventEnd, type DinnerEvent} from '../entities/event';
import type {CalendarEntry} from '../entities/notification';
import {formatDeadline} from './formatDate';
import {formatAddress, formatArea} from './formatText';

/** With a null `address`, the entry holds only the city and the state. */
export function createCalendarEntry(event: DinnerEvent, address: Address | null): CalendarEntry {
    const addressNote = `Ticket holders see the address in Tableleaf from ${formatDeadline(getEventCutoff(event.startsAt))}.`;
    return {
        uid: `${event.id}@tableleaf`,
        title: event.title,
        startsAt: event.startsAt,
        endsAt: getEventEnd(event),
        location: address ? formatAddress(address) : formatArea(event),
        notes: `A Tableleaf dinner cooked by ${event.chefName}.${address ? '' : ` ${addressNote}`}`,
    };
}

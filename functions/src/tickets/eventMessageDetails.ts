import type {Address} from '../../../src/entities/address';
import {isVenueRevealed, type DinnerEvent} from '../../../src/entities/event';
import type {MessageContent, Notification} from '../../../src/entities/notification';
import {isActiveMember, type User} from '../../../src/entities/user';
import {createCalendarEntry} from '../../../src/utils/createCalendarEntry';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatAddress, formatArea} from '../../../src/utils/formatText';
import {getDocument} from '../core/collection';
import {getAttendees, getEvents, getVenues} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {Transaction} from '../core/Transaction';

const LOCATION_LABEL = 'Where';

/** Returns the fields that describe `event` in a notification to a ticket holder. They hold only the city. */
export function getEventMessageDetails(
    transaction: Transaction,
    event: DinnerEvent,
): Pick<Notification, 'details' | 'calendarEntry' | 'venueEventId'> {
    return {
        calendarEntry: createCalendarEntry(event, null),
        details: [
            {label: 'When', value: formatDeadline(event.startsAt)},
            {label: LOCATION_LABEL, value: formatArea(event)},
            {label: 'Chef', value: event.chefName},
        ],
        venueEventId: isVenueRevealed(event, transaction.now) ? event.id : undefined,
    };
}

export interface RevealedVenue {
    event: DinnerEvent;
    address: Address;
}

/** Returns the venue of `eventId` if `user` is an active member who holds a ticket and may see it now. */
export async function findRevealedVenue(
    context: ServerContext,
    eventId: string,
    user: User,
): Promise<RevealedVenue | null> {
    const [event, venue, attendee] = await Promise.all([
        getDocument(getEvents(context).doc(eventId)),
        getDocument(getVenues(context).doc(eventId)),
        getDocument(getAttendees(context, eventId).doc(user.id)),
    ]);
    if (!event || !venue || !attendee || !isActiveMember(user) || !isVenueRevealed(event, context.clock.now())) {
        return null;
    }
    return {event, address: venue.address};
}

/** Returns `content` with the street address in place of the city. The result must be sent and never stored. */
export function addVenueAddress(content: MessageContent, {event, address}: RevealedVenue): MessageContent {
    return {
        ...content,
        details: content.details.map(detail =>
            detail.label === LOCATION_LABEL ? {...detail, value: formatAddress(address)} : detail,
        ),
        calendarEntry: content.calendarEntry && createCalendarEntry(event, address),
    };
}

import {AppError} from '../../../src/entities/errors';
import {getEventCutoff, getEventEnd} from '../../../src/entities/event';
import {getDocument, requireDocument} from '../core/collection';
import {getAttendees, getEvents, getVenues} from '../core/collections';
import type {CallableHandler} from '../core/feature';

/** Organizers always get the address. A paid ticket holder gets it from the cutoff until the dinner ends. */
export const getVenue: CallableHandler<'getVenue'> = async (context, {eventId}) => {
    const userId = context.user.id;
    const [event, venue, attendee] = await Promise.all([
        requireDocument(getEvents(context).doc(eventId)),
        requireDocument(getVenues(context).doc(eventId)),
        getDocument(getAttendees(context, eventId).doc(userId)),
    ]);
    const isOrganizer = venue.readerIds.includes(userId);
    if (!isOrganizer && !attendee) {
        throw new AppError('ticket-required', `userId=${userId} has no paid ticket to eventId=${eventId}`);
    }
    const now = context.clock.now();
    const expiresAt = getEventEnd(event);
    const isRevealed = event.status === 'published' && now >= getEventCutoff(event.startsAt) && now < expiresAt;
    return {address: isOrganizer || isRevealed ? venue.address : null, isOrganizer, expiresAt};
};

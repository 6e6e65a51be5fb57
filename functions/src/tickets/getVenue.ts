import {AppError} from '../../../src/entities/errors';
import {getEventEnd, isVenueRevealed} from '../../../src/entities/event';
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
    const address = isOrganizer || isVenueRevealed(event, context.clock.now()) ? venue.address : null;
    return {address, isOrganizer, expiresAt: getEventEnd(event)};
};

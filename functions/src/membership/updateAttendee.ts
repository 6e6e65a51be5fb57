import type {Attendee, Ticket} from '../../../src/entities/ticket';
import {getFirstInitial} from '../../../src/utils/formatText';
import {getAttendees} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';

/** Changes how a ticket's buyer appears in the attendee list, and their initial on the event. */
export async function updateAttendee(
    transaction: Transaction,
    {eventId, buyerId}: Ticket,
    changes: Pick<Attendee, 'displayName' | 'photoId'>,
): Promise<void> {
    const reference = getAttendees(transaction, eventId).doc(buyerId);
    const attendee = await transaction.get(reference);
    if (!attendee) {
        return;
    }
    transaction.set(reference, {...attendee, ...changes});
    const previousInitial = getFirstInitial(attendee.displayName);
    const nextInitial = getFirstInitial(changes.displayName);
    if (previousInitial !== nextInitial) {
        await changeSeats(transaction, eventId, ({attendeeInitials}) => {
            const changedIndex = attendeeInitials.indexOf(previousInitial);
            return {
                attendeeInitials: attendeeInitials.map((initial, index) =>
                    index === changedIndex ? nextInitial : initial,
                ),
            };
        });
    }
}

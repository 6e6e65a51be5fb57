import {getEventCutoff, type DinnerEvent} from '../../../src/entities/event';
import {DAY_MS, getClubDate} from '../../../src/entities/time';
import {formatDeadline, formatTime} from '../../../src/utils/formatDate';
import {getAttendees, getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getTicketReminders} from './collections';
import {getEventMessageDetails} from './eventMessageDetails';

/** Stores the venue reveal or the 24-hour reminder, whichever is next, or removes the entry if both have passed. */
export function scheduleNextReminder(
    transaction: Transaction,
    event: Pick<DinnerEvent, 'id' | 'startsAt'>,
    userId: string,
): void {
    const reference = getTicketReminders(transaction).doc(`${event.id}-${userId}`);
    const dueAt = [getEventCutoff(event.startsAt), event.startsAt - DAY_MS].find(instant => instant > transaction.now);
    if (dueAt === undefined) {
        transaction.delete(reference);
    } else {
        transaction.set(reference, {id: reference.id, eventId: event.id, userId, dueAt});
    }
}

/** A run that is late for both reminders sends only the later one, whose email and SMS also give the address. */
function addReminderNotification(transaction: Transaction, event: DinnerEvent, userId: string): void {
    const {details, calendarEntry, venueEventId} = getEventMessageDetails(transaction, event);
    const content = {
        userId,
        topic: 'reminders',
        details,
        venueEventId,
        route: `event/${event.id}`,
        actionLabel: 'Get directions',
    } as const;
    if (transaction.now < event.startsAt - DAY_MS) {
        addNotification(transaction, {
            ...content,
            title: `Here’s the address for ${event.title}`,
            body: `Dinner is on ${formatDeadline(event.startsAt)}. The address and directions are ready.`,
            calendarEntry,
        });
        return;
    }
    const day = getClubDate(event.startsAt) === getClubDate(transaction.now) ? 'today' : 'tomorrow';
    addNotification(transaction, {
        ...content,
        title: `${event.title} is ${day}`,
        body: `See you at ${formatTime(event.startsAt)}.`,
    });
}

async function sendReminder(transaction: Transaction, reminderId: string): Promise<void> {
    const reference = getTicketReminders(transaction).doc(reminderId);
    const reminder = await transaction.get(reference);
    if (!reminder || reminder.dueAt > transaction.now) {
        return;
    }
    const [event, attendee] = await Promise.all([
        transaction.get(getEvents(transaction).doc(reminder.eventId)),
        transaction.get(getAttendees(transaction, reminder.eventId).doc(reminder.userId)),
    ]);
    if (!attendee || event?.status !== 'published' || transaction.now >= event.startsAt) {
        transaction.delete(reference);
        return;
    }
    // The dinner may have been moved since the reminder was stored.
    if (transaction.now >= getEventCutoff(event.startsAt)) {
        addReminderNotification(transaction, event, reminder.userId);
    }
    scheduleNextReminder(transaction, event, reminder.userId);
}

export function sendTicketReminders(context: ServerContext): Promise<void> {
    return processDocuments(getTicketReminders(context).where('dueAt', '<=', context.clock.now()), ({id, eventId}) =>
        runTransaction(context, eventId, transaction => sendReminder(transaction, id)),
    );
}

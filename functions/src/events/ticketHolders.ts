import type {DinnerEvent} from '../../../src/entities/event';
import type {MessageContent, NotificationTopic} from '../../../src/entities/notification';
import type {Ticket} from '../../../src/entities/ticket';
import {getTickets} from '../core/collections';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {getEventMessageDetails} from '../tickets/eventMessageDetails';

/** Read the event first: every sale and refund writes it, so a concurrent one restarts the transaction. */
export function listPaidTickets(transaction: Transaction, eventId: string): Promise<Ticket[]> {
    return transaction.list(getTickets(transaction).where('eventId', '==', eventId).where('status', '==', 'paid'));
}

interface DinnerMessage extends Pick<MessageContent, 'title' | 'body'> {
    topic: NotificationTopic;
    /** Attaches the dinner's current calendar entry, which replaces the guest's earlier one. */
    updatesCalendar?: boolean;
}

export function notifyGuests(
    transaction: Transaction,
    event: DinnerEvent,
    userIds: string[],
    {updatesCalendar, ...message}: DinnerMessage,
): void {
    const {details, calendarEntry, venueEventId} = getEventMessageDetails(transaction, event);
    for (const userId of userIds) {
        addNotification(transaction, {
            ...message,
            userId,
            route: `event/${event.id}`,
            actionLabel: 'View dinner',
            details,
            venueEventId,
            calendarEntry: updatesCalendar ? calendarEntry : null,
        });
    }
}

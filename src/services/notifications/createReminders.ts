import {getEventCutoff} from '../../entities/event';
import type {Ticket} from '../../entities/ticket';
import {DAY_MS} from '../../entities/time';
import type {Reminder} from '../../platform/PushService';
import {formatTime} from '../../utils/formatDate';

/** Distinguishes a reminder from a notification, whose id is that of its inbox document. */
export const REMINDER_ID_PREFIX = 'reminder:';

type RemindedTicket = Pick<Ticket, 'id' | 'eventId' | 'startsAt' | 'friendName'>;

/** Returns one ticket for each dinner, preferring the member's own to a friend's. */
function selectTicketPerEvent(tickets: RemindedTicket[]): RemindedTicket[] {
    const ticketsByEvent = new Map<string, RemindedTicket>();
    for (const ticket of tickets) {
        if (!ticketsByEvent.has(ticket.eventId) || !ticket.friendName) {
            ticketsByEvent.set(ticket.eventId, ticket);
        }
    }
    return [...ticketsByEvent.values()];
}

/** Returns the future reminders of `tickets`. A lock screen shows them, so they never contain an address. */
export function createReminders(tickets: RemindedTicket[], eventTitles: Map<string, string>, now: number): Reminder[] {
    return selectTicketPerEvent(tickets)
        .flatMap(({id, eventId, startsAt}): Reminder[] => {
            const title = eventTitles.get(eventId) ?? 'Your dinner';
            const route = `ticket/${id}` as const;
            return [
                {
                    id: `${REMINDER_ID_PREFIX}venue-${eventId}`,
                    title: 'The address is ready',
                    body: `${title} is three days away. Open your ticket for the address and directions.`,
                    route,
                    firesAt: getEventCutoff(startsAt),
                },
                {
                    id: `${REMINDER_ID_PREFIX}day-before-${eventId}`,
                    title: 'Dinner is tomorrow',
                    body: `${title} starts at ${formatTime(startsAt)}. Your ticket has everything you need.`,
                    route,
                    firesAt: startsAt - DAY_MS,
                },
            ];
        })
        .filter(reminder => reminder.firesAt > now);
}

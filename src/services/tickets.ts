import {collection, orderBy, query, where} from 'firebase/firestore';
import {z} from 'zod';
import type {CallableOutput} from '../entities/callables';
import {MAX_CAPACITY} from '../entities/event';
import {
    attendeeSchema,
    ticketSchema,
    UPCOMING_TICKET_GRACE_MS,
    waitlistMemberSchema,
    type Attendee,
    type Ticket,
    type WaitlistMember,
} from '../entities/ticket';
import {callFunction} from './callFunction';
import {getUserStorage, requireUserId, type Client} from './client';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export type SeatHold = CallableOutput<'holdSeats'>;

export function createTicketQuery(ticketId: string): QuerySource<Ticket | null> {
    return defineDocumentQuery(`tickets/${ticketId}`, ticketSchema);
}

/** Stores `ticket` as the cached result of its own query, so that it opens at once, and offline. */
export function cacheTicket(client: Client, ticket: Ticket): Promise<void> {
    return getUserStorage(client, requireUserId(client))
        .write(createTicketQuery(ticket.id).key, ticket)
        .catch(client.platform.crashReporter.captureError);
}

export function createUpcomingTicketsQuery(): QuerySource<Ticket[]> {
    return defineListQuery({
        key: 'myTickets/upcoming',
        schema: ticketSchema,
        build: ({firestore, userId, now}) =>
            query(
                collection(firestore, 'tickets'),
                where('buyerId', '==', userId),
                where('status', 'in', ['paid', 'refunded']),
                where('startsAt', '>', now - UPCOMING_TICKET_GRACE_MS),
                orderBy('startsAt'),
            ),
    });
}

export function createPastTicketsQuery(): QuerySource<Ticket[]> {
    return defineListQuery({
        key: 'myTickets/past',
        schema: ticketSchema,
        build: ({firestore, userId, now}) =>
            query(
                collection(firestore, 'tickets'),
                where('buyerId', '==', userId),
                where('status', 'in', ['paid', 'refunded']),
                where('startsAt', '<=', now - UPCOMING_TICKET_GRACE_MS),
                orderBy('startsAt', 'desc'),
            ),
    });
}

/** The member's paid tickets to one dinner. */
export function createPaidTicketsQuery(eventId: string): QuerySource<Ticket[]> {
    return defineListQuery({
        key: `myTickets/event/${eventId}`,
        schema: ticketSchema,
        pageSize: MAX_CAPACITY,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'tickets'),
                where('eventId', '==', eventId),
                where('buyerId', '==', userId),
                where('status', '==', 'paid'),
            ),
    });
}

export function createAttendeesQuery(eventId: string, pageSize?: number): QuerySource<Attendee[]> {
    return defineListQuery({
        key: `events/${eventId}/attendees/${pageSize ?? 'all'}`,
        schema: attendeeSchema,
        pageSize,
        build: ({firestore}) => query(collection(firestore, 'events', eventId, 'attendees'), orderBy('joinedAt')),
    });
}

export function createWaitlistMemberQuery(eventId: string, userId: string): QuerySource<WaitlistMember | null> {
    return defineDocumentQuery(`waitlists/${eventId}/members/${userId}`, waitlistMemberSchema);
}

function getHoldIdKey(eventId: string): string {
    return `holdIds/${eventId}`;
}

/** Holds seats and stores the hold's id, so that the member's own hold does not look sold out after a restart. */
export async function holdSeats(client: Client, eventId: string, seatCount: number): Promise<SeatHold> {
    const hold = await callFunction(client, 'holdSeats', {eventId, seatCount});
    getUserStorage(client, requireUserId(client))
        .write(getHoldIdKey(eventId), hold.holdId)
        .catch(client.platform.crashReporter.captureError);
    return hold;
}

export async function readHoldId(client: Client, userId: string, eventId: string): Promise<string | null> {
    return (await getUserStorage(client, userId).read(getHoldIdKey(eventId), z.string()))?.value ?? null;
}

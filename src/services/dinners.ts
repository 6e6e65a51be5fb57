import {collection, orderBy, query, where} from 'firebase/firestore';
import type {CallableRequest} from '../entities/callables';
import {DINNER_ID_PREFIX, dinnerUpdateSchema, type DinnerUpdate} from '../entities/dinner';
import {eventSchema, MAX_CAPACITY, venueSchema, type DinnerEvent, type Venue} from '../entities/event';
import {ticketSchema, type Ticket} from '../entities/ticket';
import {callFunction} from './callFunction';
import {createId, type Client} from './client';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

/** The signed-in chef's drafts and upcoming dinners, soonest first. */
export function createActiveDinnersQuery(): QuerySource<DinnerEvent[]> {
    return defineListQuery({
        key: 'chefDinners/active',
        schema: eventSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'events'),
                where('chefId', '==', userId),
                where('status', 'in', ['draft', 'published']),
                orderBy('startsAt'),
            ),
    });
}

/** The signed-in chef's completed and cancelled dinners, latest first. */
export function createClosedDinnersQuery(): QuerySource<DinnerEvent[]> {
    return defineListQuery({
        key: 'chefDinners/closed',
        schema: eventSchema,
        pageSize: 5,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'events'),
                where('chefId', '==', userId),
                where('status', 'in', ['completed', 'cancelled']),
                orderBy('startsAt', 'desc'),
            ),
    });
}

/** Every paid ticket of one of the signed-in chef's dinners. One page always holds them all. */
export function createRosterQuery(eventId: string): QuerySource<Ticket[]> {
    return defineListQuery({
        key: `roster/${eventId}`,
        schema: ticketSchema,
        pageSize: MAX_CAPACITY + 1,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'tickets'),
                where('chefId', '==', userId),
                where('eventId', '==', eventId),
                where('status', '==', 'paid'),
            ),
    });
}

export function createDinnerUpdatesQuery(eventId: string): QuerySource<DinnerUpdate[]> {
    return defineListQuery({
        key: `dinnerUpdates/${eventId}`,
        schema: dinnerUpdateSchema,
        pageSize: 5,
        build: ({firestore}) => query(collection(firestore, `events/${eventId}/updates`), orderBy('sentAt', 'desc')),
    });
}

export function createDinnerVenueQuery(eventId: string): QuerySource<Venue | null> {
    return defineDocumentQuery(`venues/${eventId}`, venueSchema);
}

export function createDinnerId(client: Client): string {
    return DINNER_ID_PREFIX + createId(client);
}

/** If only publishing fails, the dinner stays as a draft. */
export async function saveDinner(
    client: Client,
    request: CallableRequest<'saveDinner'>,
    publishes: boolean,
): Promise<void> {
    await callFunction(client, 'saveDinner', request);
    if (publishes) {
        await callFunction(client, 'publishDinner', {eventId: request.eventId});
    }
}

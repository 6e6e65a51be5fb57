import {
    arrayRemove,
    arrayUnion,
    collection,
    doc,
    getDocFromServer,
    orderBy,
    query,
    where,
    type FieldValue,
} from 'firebase/firestore';
import {getStartsAtRange, type DiscoverFilters} from '../entities/discoverFilters';
import {eventSchema, type DinnerEvent} from '../entities/event';
import {savedEventsSchema, type SavedEvents} from '../entities/ticket';
import {parseDocument} from '../factories/parseDocument';
import {getUserStorage, requireUserId, type Client} from './client';
import {commitWrites} from './commitWrites';
import {createEventQuery} from './coreQueries';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export function createDiscoverQuery(filters: DiscoverFilters): QuerySource<DinnerEvent[]> {
    const {date, diningStyle, state} = filters;
    return defineListQuery({
        key: `discover/${JSON.stringify(filters)}`,
        schema: eventSchema,
        // A single day is rarely chosen twice, so its result would only accumulate in the cache.
        isCached: date === null || typeof date === 'string',
        build({firestore, now}) {
            const {start, end} = getStartsAtRange(date, now);
            return query(
                collection(firestore, 'events'),
                where('visibility', '==', 'public'),
                where('status', '==', 'published'),
                ...(state ? [where('state', '==', state)] : []),
                ...(diningStyle ? [where('menu.diningStyles', 'array-contains', diningStyle)] : []),
                where('startsAt', '>=', start),
                where('startsAt', '<', end),
                orderBy('startsAt'),
            );
        },
    });
}

/** Stores `event` as the cached result of its own query, so that its screens open at once, and offline. */
export function cacheEvent(client: Client, event: DinnerEvent): Promise<void> {
    return getUserStorage(client, requireUserId(client))
        .write(createEventQuery(event.id).key, event)
        .catch(client.platform.crashReporter.captureError);
}

/** Reads and caches each event. One that cannot be read now is cached when a screen next shows it. */
export async function cacheEventsById(client: Client, eventIds: string[]): Promise<void> {
    await Promise.allSettled(
        eventIds.map(async eventId => {
            const snapshot = await getDocFromServer(doc(client.platform.backend.firestore, 'events', eventId));
            await cacheEvent(client, parseDocument(eventSchema, snapshot));
        }),
    );
}

export function createSavedEventsQuery(userId: string): QuerySource<SavedEvents | null> {
    return defineDocumentQuery(`savedEvents/${userId}`, savedEventsSchema);
}

function changeSavedEventIds(client: Client, change: FieldValue): Promise<void> {
    return commitWrites(client, (batch, firestore) =>
        batch.set(doc(firestore, 'savedEvents', requireUserId(client)), {eventIds: change}, {merge: true}),
    );
}

/** Also caches `event`, so that the Saved list shows it offline. */
export async function saveEvent(client: Client, event: DinnerEvent): Promise<void> {
    await Promise.all([changeSavedEventIds(client, arrayUnion(event.id)), cacheEvent(client, event)]);
}

export function unsaveEvent(client: Client, eventId: string): Promise<void> {
    return changeSavedEventIds(client, arrayRemove(eventId));
}

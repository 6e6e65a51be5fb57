import {collection, doc, orderBy, query, where} from 'firebase/firestore';
import {getStartsAtRange, type DiscoverFilters} from '../entities/discoverFilters';
import {eventSchema, type DinnerEvent} from '../entities/event';
import {MAX_SAVED_EVENT_COUNT, savedEventsSchema, type SavedEvents} from '../entities/ticket';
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

export function createSavedEventsQuery(userId: string): QuerySource<SavedEvents | null> {
    return defineDocumentQuery(`savedEvents/${userId}`, savedEventsSchema);
}

/** Replaces the member's saved list. Beyond the limit, the dinners that were saved first are dropped. */
export function writeSavedEventIds(client: Client, eventIds: string[]): Promise<void> {
    return commitWrites(client, (batch, firestore) =>
        batch.set(doc(firestore, 'savedEvents', requireUserId(client)), {
            eventIds: eventIds.slice(0, MAX_SAVED_EVENT_COUNT),
        }),
    );
}

import {z} from 'zod';
import {venueAccessSchema, type VenueAccess} from '../entities/callables/tickets';
import {callFunction} from './callFunction';
import {getNow, getUserStorage, type Client} from './client';

const VENUE_COPIES_KEY = 'venueCopies';

/** The offline copies of revealed venues, by event id. */
const venueCopiesSchema = z.record(z.string(), venueAccessSchema);

async function readVenueCopies(client: Client, userId: string): Promise<Record<string, VenueAccess>> {
    return (await getUserStorage(client, userId).read(VENUE_COPIES_KEY, venueCopiesSchema))?.value ?? {};
}

export async function readVenueCopy(client: Client, userId: string, eventId: string): Promise<VenueAccess | null> {
    const copy = (await readVenueCopies(client, userId))[eventId];
    return copy && copy.expiresAt > getNow(client) ? copy : null;
}

/**
 * Makes the offline copies those of exactly `eventIds`. A copy that cannot be refreshed is kept until its dinner ends.
 * Nothing is written once `signal` is aborted, so a slow run cannot restore a copy that a later one removed.
 */
export async function syncVenueCopies(
    client: Client,
    userId: string,
    eventIds: string[],
    signal: AbortSignal,
): Promise<void> {
    const entries = await Promise.all(
        eventIds.map(async eventId => {
            const venue = await callFunction(client, 'getVenue', {eventId}).catch(() =>
                readVenueCopy(client, userId, eventId),
            );
            return venue?.address ? [[eventId, venue] as const] : [];
        }),
    );
    if (!signal.aborted) {
        await getUserStorage(client, userId).write(VENUE_COPIES_KEY, Object.fromEntries(entries.flat()));
    }
}

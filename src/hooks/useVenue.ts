import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Address} from '../entities/address';
import type {VenueAccess} from '../entities/callables/tickets';
import {getEventCutoff, type DinnerEvent} from '../entities/event';
import {hasEventEnded, UPCOMING_TICKET_GRACE_MS, type Ticket} from '../entities/ticket';
import {SECOND_MS} from '../entities/time';
import {callFunction} from '../services/callFunction';
import {readVenueCopy, syncVenueCopies} from '../services/venues';
import {useClient} from './useClient';
import {useNow} from './useNow';
import {useIsOnline, useUser} from './useSession';

const RETRY_DELAY_MS = 10 * SECOND_MS;

export interface VenueState {
    address: Address | null;
    /** True for the chef, and for the host who entered the address. */
    isOrganizer: boolean;
    /** True if the member is entitled to the address now, whether or not it has arrived. */
    isRevealed: boolean;
}

function useForegroundCount(): number {
    return useStore(useClient().connectivity, connectivity => connectivity.foregroundCount);
}

/** Asks the server for the venue as soon as the member may be entitled to it, and shows the offline copy meanwhile. */
export function useVenue(event: DinnerEvent, hasPaidTicket: boolean): VenueState {
    const client = useClient();
    const userId = useUser().id;
    const now = useNow();
    const isOnline = useIsOnline();
    const foregroundCount = useForegroundCount();
    const [venue, setVenue] = useState<VenueAccess | null>(null);
    const eventId = event.id;
    const isUpcoming = event.status === 'published' && !hasEventEnded(event, now);
    const isRevealed = hasPaidTicket && isUpcoming && now >= getEventCutoff(event.startsAt);
    const mayBeOrganizer = event.chefId === userId || (hasPaidTicket && event.proposalId !== null);

    useEffect(() => {
        let isActive = isRevealed || mayBeOrganizer;
        let retryTimeout: ReturnType<typeof setTimeout> | undefined;
        async function fetchVenue(): Promise<void> {
            const fetched = await callFunction(client, 'getVenue', {eventId}).catch(() => null);
            if (isActive && fetched) {
                setVenue(fetched);
            }
            // The request failed, or the server's clock has not reached the cutoff yet.
            if (isActive && isRevealed && isOnline && !fetched?.address) {
                retryTimeout = setTimeout(fetchVenue, RETRY_DELAY_MS);
            }
        }
        if (isActive) {
            void readVenueCopy(client, userId, eventId).then(copy => setVenue(current => current ?? copy));
            void fetchVenue();
        }
        return () => {
            isActive = false;
            clearTimeout(retryTimeout);
        };
    }, [client, userId, eventId, isRevealed, mayBeOrganizer, isOnline, foregroundCount]);

    const isOrganizer = venue?.isOrganizer ?? false;
    return {address: isRevealed || isOrganizer ? (venue?.address ?? null) : null, isOrganizer, isRevealed};
}

/** Keeps an offline copy of the venue of each paid ticket past its cutoff, and erases every other copy. */
export function useVenueCopies(upcomingTickets: Ticket[] | undefined): void {
    const client = useClient();
    const userId = useUser().id;
    const now = useNow();
    const isOnline = useIsOnline();
    const foregroundCount = useForegroundCount();
    const revealedTickets = upcomingTickets?.filter(
        ({status, startsAt}) =>
            status === 'paid' && now >= getEventCutoff(startsAt) && now < startsAt + UPCOMING_TICKET_GRACE_MS,
    );
    const joinedEventIds = revealedTickets && [...new Set(revealedTickets.map(ticket => ticket.eventId))].join();

    useEffect(() => {
        const controller = new AbortController();
        if (joinedEventIds !== undefined) {
            const eventIds = joinedEventIds.split(',').filter(Boolean);
            syncVenueCopies(client, userId, eventIds, controller.signal).catch(
                client.platform.crashReporter.captureError,
            );
        }
        return () => controller.abort();
    }, [client, userId, joinedEventIds, isOnline, foregroundCount]);
}

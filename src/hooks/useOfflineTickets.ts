import {useEffect} from 'react';
import type {Ticket} from '../entities/ticket';
import {isActiveMember} from '../entities/user';
import {cacheEventsById} from '../services/discover';
import {createUpcomingTicketsQuery} from '../services/tickets';
import {useClient} from './useClient';
import {useQuery} from './useQuery';
import {useIsOnline, useUser} from './useSession';
import {useVenueCopies} from './useVenue';

/**
 * Returns the member's upcoming paid tickets, and stores their dinners and revealed venues on the device, so that a
 * ticket opens offline even if it was never opened before.
 */
export function useOfflineTickets(): Ticket[] {
    const client = useClient();
    const isOnline = useIsOnline();
    const source = isActiveMember(useUser()) ? createUpcomingTicketsQuery() : null;
    const tickets = useQuery(source, {isOptional: true}).data?.filter(ticket => ticket.status === 'paid');
    const joinedEventIds = [...new Set(tickets?.map(ticket => ticket.eventId))].join();
    useVenueCopies(tickets);
    useEffect(() => {
        if (isOnline && joinedEventIds) {
            void cacheEventsById(client, joinedEventIds.split(','));
        }
    }, [client, isOnline, joinedEventIds]);
    return tickets ?? [];
}

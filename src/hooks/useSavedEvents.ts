import {useCallback, useEffect, useRef} from 'react';
import {getErrorMessage} from '../entities/errors';
import type {DinnerEvent} from '../entities/event';
import type {SavedEvents} from '../entities/ticket';
import {isActiveMember} from '../entities/user';
import {cacheEvent, createSavedEventsQuery, writeSavedEventIds} from '../services/discover';
import {useScreenContext} from './useClient';
import {useQuery, type QueryResult} from './useQuery';
import {useUser} from './useSession';

const NO_IDS: string[] = [];

export interface SavedEventList {
    query: QueryResult<SavedEvents | null>;
    /** Latest first. */
    eventIds: string[];
    /** Saves or unsaves `event`. Null for a pending member. Its identity does not change when the list does. */
    toggleSaved: ((event: DinnerEvent) => void) | null;
    removeSaved(eventId: string): void;
}

export function useSavedEvents(): SavedEventList {
    const {client, router} = useScreenContext();
    const user = useUser();
    const isMember = isActiveMember(user);
    const query = useQuery(isMember ? createSavedEventsQuery(user.id) : null, {isOptional: true});
    const eventIds = query.data?.eventIds ?? NO_IDS;
    // Undefined until the list is known; a write before then would replace it with a single dinner.
    const latestIds = useRef<string[] | undefined>(undefined);
    useEffect(() => {
        latestIds.current = query.data === undefined ? undefined : eventIds;
    }, [query.data, eventIds]);

    const changeIds = useCallback(
        (getChangedIds: (ids: string[]) => string[]): void => {
            if (!latestIds.current) {
                router.showToast('Your saved dinners haven’t loaded yet. Try again in a moment.', 'warning');
                return;
            }
            writeSavedEventIds(client, getChangedIds(latestIds.current)).catch(error =>
                router.showToast(getErrorMessage(error), 'error'),
            );
        },
        [client, router],
    );
    const removeSaved = useCallback(
        (eventId: string) => changeIds(ids => ids.filter(id => id !== eventId)),
        [changeIds],
    );
    const toggleSaved = useCallback(
        (event: DinnerEvent) => {
            if (latestIds.current?.includes(event.id)) {
                removeSaved(event.id);
            } else {
                void cacheEvent(client, event);
                changeIds(ids => [event.id, ...ids]);
            }
        },
        [client, changeIds, removeSaved],
    );
    return {query, eventIds, toggleSaved: isMember ? toggleSaved : null, removeSaved};
}

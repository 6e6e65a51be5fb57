import {useCallback, useMemo} from 'react';
import {getErrorMessage} from '../entities/errors';
import type {DinnerEvent} from '../entities/event';
import {MAX_SAVED_EVENT_COUNT, type SavedEvents} from '../entities/ticket';
import {isActiveMember} from '../entities/user';
import {createSavedEventsQuery, saveEvent, unsaveEvent} from '../services/discover';
import {useScreenContext} from './useClient';
import {useQuery, type QueryResult} from './useQuery';
import {useUser} from './useSession';

export interface SavedEventList {
    query: QueryResult<SavedEvents | null>;
    /** Latest first. */
    eventIds: string[];
    /** Null for a pending member. Its identity is stable, so saving one dinner does not re-render the other cards. */
    setSaved: ((event: DinnerEvent, isSaved: boolean) => void) | null;
    removeSaved(eventId: string): void;
}

export function useSavedEvents(): SavedEventList {
    const {client, router} = useScreenContext();
    const user = useUser();
    const isMember = isActiveMember(user);
    const query = useQuery(isMember ? createSavedEventsQuery(user.id) : null, {isOptional: true});
    const eventIds = useMemo(() => [...(query.data?.eventIds ?? [])].reverse(), [query.data]);
    const isFull = eventIds.length >= MAX_SAVED_EVENT_COUNT;

    const showError = useCallback((error: unknown) => router.showToast(getErrorMessage(error), 'error'), [router]);
    const setSaved = useCallback(
        (event: DinnerEvent, isSaved: boolean) => {
            if (isSaved && isFull) {
                router.showToast('Your Saved list is full. Remove a dinner to make room.', 'warning');
            } else {
                (isSaved ? saveEvent(client, event) : unsaveEvent(client, event.id)).catch(showError);
            }
        },
        [client, router, isFull, showError],
    );
    return {
        query,
        eventIds,
        setSaved: isMember ? setSaved : null,
        removeSaved: eventId => unsaveEvent(client, eventId).catch(showError),
    };
}

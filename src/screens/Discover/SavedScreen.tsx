import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {IconButton} from '../../components/IconButton';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import type {TagProps} from '../../components/Tag';
import {getAvailableSeatCount, type DinnerEvent} from '../../entities/event';
import {isOpenForTickets} from '../../entities/ticket';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useSavedEvents} from '../../hooks/useSavedEvents';
import {createEventQuery} from '../../services/coreQueries';
import {formatSeatsLeft, hasFewSeats} from './seatsLeft';
import {UnavailableEventRow} from './UnavailableEventRow';

function getAvailabilityTag(event: DinnerEvent, now: number): TagProps | undefined {
    if (event.status === 'cancelled') {
        return {label: 'Cancelled', tone: 'error'};
    }
    if (!isOpenForTickets(event, now)) {
        return {label: event.startsAt <= now ? 'Past' : 'Sales closed', tone: 'neutral'};
    }
    const seatCount = getAvailableSeatCount(event, now);
    return hasFewSeats(seatCount)
        ? {label: formatSeatsLeft(seatCount), tone: seatCount > 0 ? 'error' : 'neutral'}
        : undefined;
}

function SavedRow({eventId, onRemove}: {eventId: string; onRemove(): void}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const query = useQuery(createEventQuery(eventId), {isOptional: true});
    const event = query.data;
    return (
        <Row style={ROW_STYLE}>
            <Column fill>
                {event ? (
                    <EventRow
                        event={event}
                        tag={getAvailabilityTag(event, now)}
                        hasChevron={false}
                        onPress={() => navigation.open('Discover/Event', {eventId})}
                    />
                ) : (
                    <UnavailableEventRow query={query} />
                )}
            </Column>
            <IconButton
                icon="bookmark"
                label={`Remove ${event?.title ?? 'this dinner'} from Saved`}
                onPress={onRemove}
            />
        </Row>
    );
}

export function SavedScreen(): ReactElement {
    const {close} = useNavigation();
    const {query, eventIds, removeSaved} = useSavedEvents();
    return (
        <Screen isScrollable={false}>
            <QueryList
                // A member who has never saved a dinner has no document, which is an empty list and not a gone one.
                query={query.data === null ? {...query, data: []} : query}
                items={eventIds.map(id => ({id}))}
                renderItem={({id}) => <SavedRow eventId={id} onRemove={() => removeSaved(id)} />}
                empty={
                    <EmptyState
                        illustration="saved"
                        title="Nothing saved yet."
                        message="Tap the bookmark on any dinner to keep it here for later."
                        action={{label: 'Browse dinners', onPress: close}}
                    />
                }
            />
        </Screen>
    );
}

const ROW_STYLE = {marginRight: -10};

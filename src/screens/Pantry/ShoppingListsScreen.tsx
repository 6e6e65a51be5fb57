import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import type {DinnerEvent} from '../../entities/event';
import {getDishes} from '../../entities/menu';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createShoppingEventsQuery} from '../../services/pantryQueries';
import {formatCount, joinDetails} from '../../utils/formatText';

function describeEvent({menu, proposalId, seatsSold}: DinnerEvent): string {
    return joinDetails(
        menu ? formatCount(getDishes(menu).length, 'dish', 'dishes') : 'No menu yet',
        proposalId ? 'Booked by a host' : `${formatCount(seatsSold, 'seat')} sold`,
    );
}

export function ShoppingListsScreen(): ReactElement {
    const navigation = useNavigation();
    const query = useQuery(createShoppingEventsQuery());
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data}
                renderItem={event => (
                    <EventRow
                        event={event}
                        subtitle={describeEvent(event)}
                        onPress={() => navigation.open('Pantry/ShoppingList', {eventId: event.id})}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="calendar"
                        title="Nothing to shop for yet."
                        message="Each upcoming dinner gets a list, scaled to its guests."
                        action={{label: 'Go to Work', onPress: () => navigation.selectTab('work')}}
                    />
                }
            />
        </Screen>
    );
}

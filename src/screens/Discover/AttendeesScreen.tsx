import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Attendee} from '../../entities/ticket';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createEventQuery} from '../../services/coreQueries';
import {createAttendeesQuery} from '../../services/tickets';
import {formatShortDate} from '../../utils/formatDate';
import {formatCount, joinDetails} from '../../utils/formatText';

function AttendeeRow({attendee}: {attendee: Attendee}): ReactElement {
    const navigation = useNavigation();
    const isSelf = attendee.id === useUser().id;
    const companionCount = attendee.seatCount - 1;
    return (
        <ListRow
            leading={<Avatar name={attendee.displayName} photoId={attendee.photoId} />}
            title={companionCount > 0 ? `${attendee.displayName} +${companionCount}` : attendee.displayName}
            subtitle={joinDetails(
                isSelf && 'You',
                companionCount > 0 && `With ${formatCount(companionCount, 'guest')}`,
            )}
            onPress={() => navigation.open('Community/Member', {userId: attendee.id})}
        />
    );
}

export function AttendeesScreen({eventId}: {eventId: string}): ReactElement {
    const query = useQuery(createAttendeesQuery(eventId));
    const {data: event} = useQuery(createEventQuery(eventId));
    const header = event && (
        <Column gap={2} style={HEADER_STYLE}>
            <Text variant="heading">{event.title}</Text>
            <Text variant="secondary">{joinDetails(formatShortDate(event.startsAt), `${event.seatsSold} going`)}</Text>
        </Column>
    );
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data}
                renderItem={attendee => <AttendeeRow attendee={attendee} />}
                header={header}
                empty={<EmptyState title="No one yet." message="The first seats at this table are still open." />}
            />
        </Screen>
    );
}

const HEADER_STYLE = {paddingBottom: 8};

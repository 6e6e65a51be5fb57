import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Divider} from '../../components/Card';
import {CoverBanner} from '../../components/CoverBanner';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import type {Attendee} from '../../entities/ticket';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createEventQuery} from '../../services/coreQueries';
import {createAttendeesQuery} from '../../services/tickets';
import {formatDateTime} from '../../utils/formatDate';
import {formatCount, joinDetails} from '../../utils/formatText';
import {ChefSection} from './EventSections';

function AttendeeRow({attendee}: {attendee: Attendee}): ReactElement {
    const navigation = useNavigation();
    const isSelf = attendee.id === useUser().id;
    const companionCount = attendee.seatCount - 1;
    return (
        <ListRow
            leading={<Avatar name={attendee.displayName} photoId={attendee.photoId} />}
            title={attendee.displayName}
            subtitle={joinDetails(
                isSelf && 'You',
                companionCount > 0 && `With ${formatCount(companionCount, 'guest')}`,
            )}
            onPress={() => navigation.open('Community/Member', {userId: attendee.id})}
        />
    );
}

function TableSummary({event}: {event: DinnerEvent}): ReactElement {
    const dateTag = {label: formatDateTime(event.startsAt), tone: 'neutral'} as const;
    return (
        <Column gap={12}>
            <CoverBanner cover={event.cover} tag={dateTag} />
            <Column gap={2}>
                <Text variant="heading" role="heading">
                    {event.title}
                </Text>
                <Text variant="secondary">{`${event.seatsSold} of ${event.capacity} seats taken`}</Text>
            </Column>
            <ProgressBar fraction={event.seatsSold / event.capacity} />
            <Column>
                <ChefSection event={event} />
                <Divider />
            </Column>
            <Text variant="overline" role="heading" style={styles.listTitle}>
                At the table
            </Text>
        </Column>
    );
}

export function AttendeesScreen({eventId}: {eventId: string}): ReactElement {
    const query = useQuery(createAttendeesQuery(eventId));
    const {data: event} = useQuery(createEventQuery(eventId));
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data}
                renderItem={attendee => <AttendeeRow attendee={attendee} />}
                header={event && <TableSummary event={event} />}
                empty={<EmptyState title="No one yet." message="The first seats at this table are still open." />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({listTitle: {paddingTop: 8}});

import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {InboxButton} from '../../components/InboxButton';
import {Notice} from '../../components/Notice';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Row} from '../../components/Stack';
import {TabHeader} from '../../components/TabHeader';
import {hasFilters, NO_FILTERS} from '../../entities/discoverFilters';
import {getClubDate} from '../../entities/time';
import {isActiveMember} from '../../entities/user';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useOfflineTickets} from '../../hooks/useOfflineTickets';
import {useQuery} from '../../hooks/useQuery';
import {useSavedEvents} from '../../hooks/useSavedEvents';
import {useUser} from '../../hooks/useSession';
import {createDiscoverQuery} from '../../services/discover';
import {formatMonthDay, formatTime} from '../../utils/formatDate';
import {EventCard} from './EventCard';
import {FilterBar} from './FilterBar';

function formatCacheAge(updatedAt: number | null, now: number): string {
    if (updatedAt === null) {
        return 'reconnect to see dinners';
    }
    const isToday = getClubDate(updatedAt) === getClubDate(now);
    return `showing dinners from ${isToday ? formatTime(updatedAt) : formatMonthDay(updatedAt)}`;
}

function NoDinners({isMember}: {isMember: boolean}): ReactElement {
    const {selectTab} = useNavigation();
    return (
        <EmptyState
            title="No dinners scheduled yet."
            message={`New dinners show up here first.${isMember ? ' Or have a chef cook one at your place.' : ''}`}
            action={isMember ? {label: 'Find a Chef', onPress: () => selectTab('chefs')} : undefined}
        />
    );
}

function PendingNotice(): ReactElement {
    const {selectTab} = useNavigation();
    return (
        <View style={styles.notice}>
            <Notice
                tone="warning"
                message="Have a look around. You can buy seats once your membership is active."
                action={{label: 'See your status', onPress: () => selectTab('status')}}
            />
        </View>
    );
}

export function DiscoverScreen(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const isMember = isActiveMember(useUser());
    const [filters, setFilters] = useState(NO_FILTERS);
    const source = createDiscoverQuery(filters);
    const query = useQuery(source);
    const saved = useSavedEvents();
    // Discover is the first tab and stays mounted, so the offline copies are kept from here.
    const tickets = useOfflineTickets();

    const actions = (
        <Row style={styles.actions}>
            {isMember && (
                <IconButton icon="bookmark-outline" label="Saved" onPress={() => navigation.open('Discover/Saved')} />
            )}
            <InboxButton />
        </Row>
    );
    const noMatch = (
        <EmptyState
            illustration="search"
            title="No match for these filters."
            message="Try another date, dining style or state."
            action={{label: 'Clear filters', onPress: () => setFilters(NO_FILTERS)}}
        />
    );
    return (
        <Screen
            isScrollable={false}
            offlineDetail={formatCacheAge(query.updatedAt, now)}
            header={
                <TabHeader title="Discover" actions={actions}>
                    <FilterBar filters={filters} onChange={setFilters} />
                </TabHeader>
            }>
            <QueryList
                key={source.key}
                query={query}
                items={query.data?.filter(event => event.startsAt > now)}
                renderItem={event => (
                    <EventCard
                        event={event}
                        isGoing={tickets.some(ticket => ticket.eventId === event.id)}
                        isSaved={saved.eventIds.includes(event.id)}
                        onSavedChange={saved.setSaved}
                    />
                )}
                separator="large"
                header={isMember ? null : <PendingNotice />}
                skeleton={<CardsSkeleton />}
                empty={hasFilters(filters) ? noMatch : <NoDinners isMember={isMember} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({actions: {marginRight: -10}, notice: {paddingBottom: 16}});

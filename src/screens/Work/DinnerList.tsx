import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CertificationsNotice} from '../../components/CertificationsNotice';
import {CoverBanner} from '../../components/CoverBanner';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {QueryList} from '../../components/QueryList';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getDinnerRevenueCents, isChefDraft} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createActiveDinnersQuery, createClosedDinnersQuery} from '../../services/dinners';
import {formatDateTime} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatArea, joinDetails} from '../../utils/formatText';
import {getDinnerStatusTag} from './getDinnerStatusTag';
import {SeatsMeter} from './SeatsMeter';

type ListItem = {id: string} & ({type: 'title'; title: string} | {type: 'card' | 'row'; event: DinnerEvent});

function createSection(title: string, events: DinnerEvent[]): ListItem[] {
    const rows = events.map((event): ListItem => ({id: `${title}/${event.id}`, type: 'row', event}));
    return rows.length > 0 ? [{id: title, type: 'title', title}, ...rows] : [];
}

function createListItems(active: DinnerEvent[], closed: DinnerEvent[]): ListItem[] {
    const next = active.find(event => event.status === 'published');
    const upcoming = active.filter(event => event !== next && !isChefDraft(event));
    return [
        ...(next ? [{id: next.id, type: 'card', event: next} as const] : []),
        ...createSection('Drafts', active.filter(isChefDraft)),
        ...createSection('Upcoming', upcoming),
        ...createSection('Past and cancelled', closed),
    ];
}

function describeSales(event: DinnerEvent): string {
    if (event.status === 'cancelled') {
        return formatArea(event);
    }
    if (event.status === 'draft') {
        return `${event.capacity} seats at ${formatPrice(event.pricePerSeatCents)}`;
    }
    return joinDetails(`${event.seatsSold} of ${event.capacity} seats`, formatPrice(getDinnerRevenueCents(event)));
}

function DinnerItem({event, isCard}: {event: DinnerEvent; isCard: boolean}): ReactElement {
    const navigation = useNavigation();
    const tag = getDinnerStatusTag(event, useNow());
    const openRoster = (): void => navigation.open('Work/Roster', {eventId: event.id});
    if (!isCard) {
        return <EventRow event={event} subtitle={describeSales(event)} tag={tag} onPress={openRoster} />;
    }
    return (
        <Card gap={0} onPress={openRoster} style={styles.card}>
            <CoverBanner cover={event.cover} tag={tag} style={styles.cover} />
            <Column gap={12} style={styles.cardBody}>
                <Column gap={2}>
                    <Text variant="overline" color="primary">
                        {formatDateTime(event.startsAt)}
                    </Text>
                    <Text variant="heading">{event.title}</Text>
                </Column>
                <SeatsMeter event={event} />
            </Column>
        </Card>
    );
}

function renderListItem(item: ListItem): ReactElement {
    return item.type === 'title' ? (
        <Text variant="heading" role="heading" style={styles.sectionTitle}>
            {item.title}
        </Text>
    ) : (
        <DinnerItem event={item.event} isCard={item.type === 'card'} />
    );
}

/** The chef's next dinner, then drafts, upcoming and past dinners. Past ones follow the last page of the others. */
export function DinnerList(): ReactElement {
    const navigation = useNavigation();
    const active = useQuery(createActiveDinnersQuery());
    const isActiveComplete = active.data !== undefined && !active.hasMore;
    const closed = useQuery(isActiveComplete ? createClosedDinnersQuery() : null);
    const items = active.data && createListItems(active.data, closed.data ?? []);
    const openEditor = (): void => navigation.open('Work/NewDinner');

    function refreshLists(): void {
        active.refresh();
        closed.refresh();
    }

    const header = (
        <Column gap={12} style={styles.header}>
            <CertificationsNotice requiredCount={4} />
            {Boolean(items?.length) && (
                <Row wrap gap={8} justify="space-between">
                    <Text variant="heading" role="heading">
                        {items?.[0]?.type === 'card' ? 'Next up' : 'Your dinners'}
                    </Text>
                    <Button isCompact icon="plus" label="New dinner" onPress={openEditor} />
                </Row>
            )}
        </Column>
    );
    return (
        <QueryList
            query={{...(isActiveComplete ? closed : active), refresh: refreshLists}}
            items={items}
            renderItem={renderListItem}
            getItemType={item => item.type}
            separator="none"
            header={header}
            empty={
                <EmptyState
                    illustration="calendar"
                    title="No dinners yet."
                    message="Pick a menu and a night, and members can start buying seats."
                    action={{label: 'New dinner', onPress: openEditor}}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: 4},
    sectionTitle: {marginTop: 24},
    card: {marginTop: 12, padding: 0, overflow: 'hidden'},
    cover: {borderRadius: 0},
    cardBody: {padding: 16},
});

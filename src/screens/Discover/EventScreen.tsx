import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider} from '../../components/Card';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryScreen} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {Address} from '../../entities/address';
import {getEventEnd, isEventOnSale, type DinnerEvent} from '../../entities/event';
import {DINING_STYLE_LABELS} from '../../entities/menu';
import {hasEventEnded} from '../../entities/ticket';
import {isActiveMember} from '../../entities/user';
import {useAddToCalendar} from '../../hooks/useAddToCalendar';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useVenue} from '../../hooks/useVenue';
import {createEventQuery} from '../../services/coreQueries';
import {createPaidTicketsQuery} from '../../services/tickets';
import {createStylesHook} from '../../styles/theme';
import {RADIUS, SCREEN_PADDING} from '../../styles/tokens';
import {formatLongDate, formatTimeRange} from '../../utils/formatDate';
import {EventCover} from './EventCover';
import {EventFooter} from './EventFooter';
import {BackHeader, EventHeader, HEADER_BAR_HEIGHT} from './EventHeader';
import {AreaSection, AttendeesSection, ChefSection, MenuSection} from './EventSections';
import {ActionSubtitle, VenueRow} from './VenueRow';

const COVER_HEIGHT_RATIO = 0.39;

function StatusNotice({event, hasTicket}: {event: DinnerEvent; hasTicket: boolean}): ReactElement | null {
    const now = useNow();
    if (event.status === 'cancelled') {
        return (
            <Notice tone="error" title="This dinner was cancelled." message="Guests’ tickets are refunded in full." />
        );
    }
    if (event.status === 'draft') {
        const message = event.proposalId ? 'It’s confirmed once the deposit is paid.' : 'Only you can see it.';
        return <Notice tone="warning" title="This dinner isn’t on the calendar yet." message={message} />;
    }
    if (hasEventEnded(event, now)) {
        return <Notice message="This dinner has ended." />;
    }
    if (hasTicket) {
        return null;
    }
    if (event.visibility === 'private') {
        return <Notice icon="lock-outline" message="Seats at this dinner are by invitation." />;
    }
    return isEventOnSale(event, now) ? null : <Notice message="Sales for this dinner have closed." />;
}

function DateRow({event, address}: {event: DinnerEvent; address: Address | null}): ReactElement {
    const addToCalendar = useAddToCalendar(event, address);
    const isUpcoming = useNow() < event.startsAt && event.status === 'published';
    const times = formatTimeRange(event.startsAt, getEventEnd(event));
    return (
        <ListRow
            isCompact
            icon="calendar-blank-outline"
            title={formatLongDate(event.startsAt)}
            subtitle={isUpcoming ? <ActionSubtitle text={times} actionLabel="Add to Calendar" /> : times}
            trailing={false}
            onPress={isUpcoming ? addToCalendar : undefined}
        />
    );
}

function EventDetail({event}: {event: DinnerEvent}): ReactElement {
    const styles = useStyles();
    const source = isActiveMember(useUser()) ? createPaidTicketsQuery(event.id) : null;
    const {data: tickets = []} = useQuery(source, {isOptional: true});
    const hasTicket = tickets.length > 0;
    const venue = useVenue(event, hasTicket);
    const [isHeaderSolid, setIsHeaderSolid] = useState(false);
    const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
    const solidOffset = coverHeight - RADIUS.sheet - HEADER_BAR_HEIGHT - useSafeAreaInsets().top;
    return (
        <View style={styles.screen}>
            <EventHeader event={event} isSolid={isHeaderSolid} />
            <ScrollView
                contentInsetAdjustmentBehavior="never"
                scrollEventThrottle={16}
                onScroll={({nativeEvent}) => setIsHeaderSolid(nativeEvent.contentOffset.y > solidOffset)}>
                <EventCover cover={event.cover} height={coverHeight} />
                <View style={styles.content}>
                    <Column gap={10}>
                        <Row wrap gap={6}>
                            {event.visibility === 'private' && (
                                <Tag label="Private" tone="neutral" icon="lock-outline" />
                            )}
                            {event.menu?.diningStyles.map(style => (
                                <Tag key={style} label={DINING_STYLE_LABELS[style]} />
                            ))}
                        </Row>
                        <Text variant="display" role="heading">
                            {event.title}
                        </Text>
                        <StatusNotice event={event} hasTicket={hasTicket} />
                        <Column>
                            <DateRow event={event} address={venue.address} />
                            <VenueRow event={event} venue={venue} hasPaidTicket={hasTicket} />
                        </Column>
                        <Column>
                            <Divider />
                            <ChefSection event={event} />
                            <Divider />
                            {event.status !== 'cancelled' && (
                                <>
                                    <AttendeesSection event={event} />
                                    <Divider />
                                </>
                            )}
                        </Column>
                    </Column>
                    {event.description ? (
                        <Section title="The evening">
                            <Text>{event.description}</Text>
                        </Section>
                    ) : null}
                    <MenuSection event={event} />
                    <AreaSection event={event} hasAddress={venue.address !== null} />
                </View>
            </ScrollView>
            <OfflineBanner detail="seats left may have changed" />
            <EventFooter event={event} tickets={tickets} />
        </View>
    );
}

export function EventScreen({eventId}: {eventId: string}): ReactNode {
    return (
        <QueryScreen
            query={useQuery(createEventQuery(eventId))}
            header={<BackHeader />}
            skeleton={<CardsSkeleton cardCount={1} />}
            gone={<GoneState title="This dinner is no longer available." message="The chef may have removed it." />}>
            {event => <EventDetail event={event} />}
        </QueryScreen>
    );
}

const useStyles = createStylesHook(colors => ({
    screen: {flex: 1, backgroundColor: colors.background},
    content: {
        gap: 24,
        marginTop: -RADIUS.sheet,
        padding: SCREEN_PADDING,
        paddingBottom: 28,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.background,
    },
}));

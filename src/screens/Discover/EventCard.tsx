import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AvatarStack} from '../../components/Avatar';
import {CoverImage} from '../../components/CoverImage';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getAvailableSeatCount, isEventOnSale, type DinnerEvent} from '../../entities/event';
import {DINING_STYLE_LABELS} from '../../entities/menu';
import {useClient} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {cacheEvent} from '../../services/discover';
import type {ColorName} from '../../styles/colors';
import {LIGHT_THEME, ThemeContext} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';
import {formatDateTime} from '../../utils/formatDate';
import {formatArea, joinDetails} from '../../utils/formatText';
import {SaveButton} from './SaveButton';
import {SeatPrice} from './SeatPrice';
import {formatSeatsLeft, hasFewSeats} from './seatsLeft';

interface EventCardProps {
    event: DinnerEvent;
    isGoing: boolean;
    isSaved: boolean;
    /** Null hides the save button. */
    onSavedChange: ((event: DinnerEvent, isSaved: boolean) => void) | null;
}

function CoverBadge({label, color}: {label: string; color: ColorName}): ReactElement {
    return (
        <ThemeContext value={LIGHT_THEME}>
            <View style={styles.badge}>
                <Text variant="caption" color={color}>
                    {label}
                </Text>
            </View>
        </ThemeContext>
    );
}

/** Memoized, so that a change to one dinner re-renders only its own card. */
export const EventCard = memo(function DiscoverEventCard({
    event,
    isGoing,
    isSaved,
    onSavedChange,
}: EventCardProps): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const now = useNow();
    const isOnSale = isEventOnSale(event, now);
    const availableSeatCount = isOnSale ? getAvailableSeatCount(event, now) : 0;
    const isScarce = hasFewSeats(availableSeatCount);
    const seatsLeft = isOnSale ? formatSeatsLeft(availableSeatCount) : 'Sales closed';
    const [diningStyle] = event.menu?.diningStyles ?? [];

    async function openEvent(): Promise<void> {
        await cacheEvent(client, event);
        navigation.open('Discover/Event', {eventId: event.id});
    }

    return (
        <View>
            <Touchable onPress={openEvent}>
                <CoverImage cover={event.cover} style={styles.cover}>
                    <Row wrap gap={6} style={styles.badges}>
                        {isGoing && <CoverBadge label="You’re going" color="primary" />}
                        {isScarce && (
                            <CoverBadge label={seatsLeft} color={availableSeatCount > 0 ? 'error' : 'onSurface'} />
                        )}
                    </Row>
                </CoverImage>
                <Column gap={3} style={styles.details}>
                    <Text variant="overline" color="primary">
                        {formatDateTime(event.startsAt)}
                    </Text>
                    <Text variant="heading">{event.title}</Text>
                    <Text variant="secondary">
                        {joinDetails(
                            event.chefName,
                            formatArea(event),
                            diningStyle && DINING_STYLE_LABELS[diningStyle],
                        )}
                    </Text>
                    <Row gap={8} style={styles.footer}>
                        {event.attendeeInitials.length > 0 && <AvatarStack initials={event.attendeeInitials} />}
                        <Column fill>
                            <Text variant="secondary">
                                {joinDetails(event.seatsSold > 0 && `${event.seatsSold} going`, !isScarce && seatsLeft)}
                            </Text>
                        </Column>
                        <SeatPrice cents={event.pricePerSeatCents} />
                    </Row>
                </Column>
            </Touchable>
            {onSavedChange && (
                <View style={styles.save}>
                    <SaveButton event={event} isSaved={isSaved} variant="floating" onChange={onSavedChange} />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    cover: {width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card},
    badges: {margin: 12, marginRight: 64},
    badge: {
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: RADIUS.pill,
        backgroundColor: LIGHT_THEME.colors.surface,
    },
    save: {position: 'absolute', top: 10, right: 10},
    details: {paddingTop: 12},
    footer: {minHeight: 32, marginTop: 4},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverImage} from '../../../components/CoverImage';
import {ListRow} from '../../../components/ListRow';
import {MenuCard} from '../../../components/MenuCard';
import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getSoldOutCents, type DinnerDetails} from '../../../entities/dinner';
import {getEventCutoff, getEventEnd} from '../../../entities/event';
import type {MenuContent} from '../../../entities/menu';
import {getClubInstant} from '../../../entities/time';
import {useNow} from '../../../hooks/useNow';
import {RADIUS} from '../../../styles/tokens';
import {formatDeadline, formatLongDate, formatTimeRange} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatMoney';
import {formatArea} from '../../../utils/formatText';

export function DinnerReview({details, menu}: {details: DinnerDetails; menu: MenuContent}): ReactElement {
    const now = useNow();
    const startsAt = getClubInstant(details.date, details.timeOfDay) ?? now;
    const cutoff = getEventCutoff(startsAt);
    return (
        <Column gap={16}>
            <CoverImage cover={details.cover} style={styles.cover} />
            <Column gap={4}>
                <Text variant="heading">{details.title}</Text>
                {details.description ? <Text color="onSurfaceVariant">{details.description}</Text> : null}
            </Column>
            <Column>
                <ListRow
                    isCompact
                    icon="calendar-blank-outline"
                    title={formatLongDate(startsAt)}
                    subtitle={formatTimeRange(startsAt, getEventEnd({...details, startsAt}))}
                />
                <ListRow
                    isCompact
                    icon="map-marker-outline"
                    title={formatArea(details.address)}
                    subtitle={`Ticket holders get ${details.address.line1} ${now < cutoff ? `on ${formatDeadline(cutoff)}` : 'right away'}`}
                />
                <ListRow
                    isCompact
                    icon="account-multiple-outline"
                    title={`${details.capacity} seats at ${formatPrice(details.pricePerSeatCents)}`}
                    subtitle={`${formatPrice(getSoldOutCents(details))} for a full table`}
                />
            </Column>
            <Notice icon="lock-outline" message="The date, time and city are locked once the first seat sells." />
            <MenuCard menu={menu} />
        </Column>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.9, borderRadius: RADIUS.card}});

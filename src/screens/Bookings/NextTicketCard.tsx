import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverImage} from '../../components/CoverImage';
import {GreenCard} from '../../components/GreenCard';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import {useNow} from '../../hooks/useNow';
import {formatDateTime} from '../../utils/formatDate';
import {formatDaysUntil} from './formatDaysUntil';

interface NextTicketCardProps {
    event: DinnerEvent;
    subtitle: string;
    tag?: TagProps;
    onPress(): void;
}

/** The member's soonest dinner, at the top of their tickets. */
export function NextTicketCard({event, subtitle, tag, onPress}: NextTicketCardProps): ReactElement {
    return (
        <GreenCard gap={0} onPress={onPress} style={styles.card}>
            <CoverImage cover={event.cover} style={styles.cover} />
            <Row gap={12} style={styles.details}>
                <Column fill gap={3}>
                    <Text variant="overline">{formatDateTime(event.startsAt)}</Text>
                    <Text variant="heading">{event.title}</Text>
                    <Text variant="secondary">{subtitle}</Text>
                    <Row wrap gap={6} style={styles.tags}>
                        <Tag icon="clock-outline" label={formatDaysUntil(event.startsAt, useNow())} />
                        {tag && <Tag {...tag} />}
                    </Row>
                </Column>
                <Icon name="chevron-right" />
            </Row>
        </GreenCard>
    );
}

const styles = StyleSheet.create({
    card: {marginTop: 12, marginBottom: 8, padding: 0, overflow: 'hidden'},
    cover: {aspectRatio: 2.3},
    details: {padding: 16},
    tags: {marginTop: 6},
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {DinnerEvent} from '../entities/event';
import {useIsCompact} from '../hooks/useIsCompact';
import {formatDateTime} from '../utils/formatDate';
import {formatArea, joinDetails} from '../utils/formatText';
import {CoverThumbnail} from './CoverImage';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Tag, type TagProps} from './Tag';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface EventRowProps {
    event: Pick<DinnerEvent, 'title' | 'cover' | 'startsAt' | 'chefName' | 'city' | 'state'>;
    /** Defaults to the chef and the area. */
    subtitle?: string;
    tag?: TagProps;
    /** Shown before the chevron. */
    badge?: ReactNode;
    hasChevron?: boolean;
    onPress(): void;
}

/** A dinner in a list. */
export function EventRow({event, subtitle, tag, badge, hasChevron = true, onPress}: EventRowProps): ReactElement {
    const isCompact = useIsCompact();
    return (
        <Touchable onPress={onPress} style={[styles.row, isCompact && styles.compactRow]}>
            <CoverThumbnail cover={event.cover} size={isCompact ? 52 : 76} />
            <Column fill gap={2}>
                <Text variant="overline" color="primary">
                    {formatDateTime(event.startsAt)}
                </Text>
                <Text variant="dish" numberOfLines={2}>
                    {event.title}
                </Text>
                <Text variant="secondary">{subtitle ?? joinDetails(event.chefName, formatArea(event))}</Text>
                {tag && (
                    <Row style={styles.tag}>
                        <Tag {...tag} />
                    </Row>
                )}
            </Column>
            {badge}
            {hasChevron && !isCompact && <Icon name="chevron-right" color="onSurfaceVariant" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 14},
    compactRow: {alignItems: 'flex-start', gap: 12},
    tag: {marginTop: 4},
});

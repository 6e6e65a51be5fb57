import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {DinnerEvent} from '../entities/event';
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
    hasChevron?: boolean;
    onPress(): void;
}

/** A dinner in a compact list. */
export function EventRow({event, subtitle, tag, hasChevron = true, onPress}: EventRowProps): ReactElement {
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <CoverThumbnail cover={event.cover} size={76} />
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
            {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 14},
    tag: {marginTop: 4},
});

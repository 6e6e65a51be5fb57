import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {addDays, getClubDate} from '../../entities/time';
import {useIsOnline} from '../../hooks/useSession';
import {createStylesHook} from '../../styles/theme';
import {RADIUS, TOUCH_TARGET} from '../../styles/tokens';
import {formatShortDate, formatTime} from '../../utils/formatDate';
import type {ThreadRow} from './threadRows';

interface MessageBubbleProps {
    row: ThreadRow;
    isOwn: boolean;
    senderName: string;
    now: number;
    onPress(): void;
    onRetry(): void;
}

function formatDayLabel(instant: number, now: number): string {
    const today = getClubDate(now);
    const labels = {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'};
    return labels[getClubDate(instant)] ?? formatShortDate(instant);
}

function MessageStatus({row, onRetry}: Pick<MessageBubbleProps, 'row' | 'onRetry'>): ReactElement | null {
    const styles = useStyles();
    const isOnline = useIsOnline();
    const status = row.outgoing?.status ?? 'sent';
    if (status === 'sent' || (status === 'sending' && isOnline)) {
        return row.isLastOfGroup ? (
            <Text variant="caption" color="onSurfaceVariant" style={styles.time}>
                {status === 'sent' ? formatTime(row.message.sentAt) : 'Sending…'}
            </Text>
        ) : null;
    }
    return (
        <Row gap={4} role="alert" style={styles.failure}>
            <Icon name="alert-circle" size={16} color="error" />
            <Text variant="secondary" color="error" style={styles.failureText}>
                {status === 'refused' ? 'This can’t be delivered.' : 'Not sent.'}
            </Text>
            <Button
                isCompact
                variant="text"
                label="Retry"
                isDisabled={!isOnline}
                onPress={onRetry}
                style={styles.retry}
            />
        </Row>
    );
}

export function MessageBubble({row, isOwn, senderName, now, onPress, onRetry}: MessageBubbleProps): ReactElement {
    const styles = useStyles();
    const {body, sentAt, isRemoved} = row.message;
    const isFilled = isOwn && !isRemoved && row.outgoing?.status !== 'failed' && row.outgoing?.status !== 'refused';
    const tailStyle = isOwn ? styles.ownTail : styles.otherTail;
    const text = isRemoved ? 'Removed by the Tableleaf team' : body;
    const unfilledColor = isRemoved ? 'onSurfaceVariant' : 'onSurface';
    return (
        <View style={styles.row}>
            {row.isFirstOfDay && (
                <Text variant="overline" align="center" style={styles.day}>
                    {formatDayLabel(sentAt, now)}
                </Text>
            )}
            <Column align={isOwn ? 'flex-end' : 'flex-start'}>
                <Touchable
                    aria-label={`${senderName}: ${text}`}
                    disabled={isRemoved}
                    onPress={onPress}
                    onLongPress={onPress}
                    style={[styles.bubble, isFilled && styles.filled, row.isLastOfGroup && tailStyle]}>
                    <Text color={isFilled ? 'onPrimary' : unfilledColor}>{text}</Text>
                </Touchable>
                <MessageStatus row={row} onRetry={onRetry} />
            </Column>
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    row: {paddingTop: 4},
    day: {paddingTop: 12, paddingBottom: 14},
    bubble: {
        maxWidth: '84%',
        minWidth: TOUCH_TARGET,
        paddingVertical: 10,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    filled: {borderColor: colors.primary, backgroundColor: colors.primary},
    ownTail: {borderBottomRightRadius: 5},
    otherTail: {borderBottomLeftRadius: 5},
    time: {paddingTop: 4, paddingBottom: 8, paddingHorizontal: 4},
    failure: {maxWidth: '100%'},
    failureText: {flexShrink: 1},
    retry: {paddingHorizontal: 6},
}));

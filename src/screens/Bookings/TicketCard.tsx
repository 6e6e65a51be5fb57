import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import Svg, {Line} from 'react-native-svg';
import {CoverImage} from '../../components/CoverImage';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {DinnerEvent} from '../../entities/event';
import type {Ticket} from '../../entities/ticket';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useNavigation} from '../../hooks/useNavigation';
import {BRAND_COLORS} from '../../styles/colors';
import {createStylesHook, useTheme} from '../../styles/theme';
import {MOTION_MS, RADIUS, SCREEN_PADDING} from '../../styles/tokens';
import {formatShortDate, formatTime} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';

const NOTCH_SIZE = 24;
const HALF_WIDTH_STYLE = {width: '48%'} as const;

interface TicketCardProps {
    ticket: Ticket;
    event: DinnerEvent;
    /** True for a ticket that was just bought, which slides in. */
    isNew: boolean;
    /** The rows below the perforation. */
    children: ReactNode;
}

function Fact({label, value}: {label: string; value: string}): ReactElement {
    return (
        <Column gap={2} style={useIsCompact() && HALF_WIDTH_STYLE}>
            <Text variant="overline">{label}</Text>
            <Text variant="label">{value}</Text>
        </Column>
    );
}

function Perforation(): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme();
    return (
        <Row aria-hidden gap={6} style={styles.perforation}>
            <View style={styles.notch} />
            <Column fill>
                <Svg width="100%" height={2}>
                    <Line
                        x2="100%"
                        y1={1}
                        y2={1}
                        stroke={colors.outlineVariant}
                        strokeWidth={2}
                        strokeDasharray="6 4"
                    />
                </Svg>
            </Column>
            <View style={styles.notch} />
        </Row>
    );
}

export function TicketCard({ticket, event, isNew, children}: TicketCardProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const isCompact = useIsCompact();
    return (
        <Animated.View entering={isNew ? FadeInDown.duration(MOTION_MS.standard) : undefined} style={styles.card}>
            <Touchable
                accessibilityHint="Opens the dinner and its menu"
                onPress={() => navigation.open('Discover/Event', {eventId: event.id})}>
                <CoverImage cover={event.cover} style={styles.cover} />
                <Row wrap={isCompact} gap={8} style={styles.title}>
                    <Column fill={!isCompact} style={styles.titleText}>
                        <Text variant="heading">{event.title}</Text>
                    </Column>
                    {ticket.isGroup && <Tag label="Group" />}
                </Row>
            </Touchable>
            <Row wrap gap={6} justify="space-between" style={styles.facts}>
                <Fact label="Date" value={formatShortDate(event.startsAt)} />
                <Fact label="Time" value={formatTime(event.startsAt)} />
                <Fact label="Seats" value={String(ticket.seats)} />
                {ticket.amountCents > 0 && (
                    <Fact
                        label={ticket.status === 'refunded' ? 'Refunded' : 'Paid'}
                        value={formatPrice(ticket.amountCents)}
                    />
                )}
            </Row>
            <Perforation />
            <View style={styles.stub}>{children}</View>
        </Animated.View>
    );
}

const useStyles = createStylesHook(colors => ({
    card: {overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: colors.surface},
    cover: {width: '100%', aspectRatio: 2.05},
    title: {paddingTop: 16, paddingHorizontal: SCREEN_PADDING},
    titleText: {maxWidth: '100%'},
    facts: {paddingTop: 12, paddingBottom: 8, paddingHorizontal: SCREEN_PADDING},
    perforation: {marginHorizontal: -NOTCH_SIZE / 2},
    notch: {width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: NOTCH_SIZE / 2, backgroundColor: BRAND_COLORS.green},
    stub: {paddingBottom: 14, paddingHorizontal: SCREEN_PADDING},
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getDinnerRevenueCents} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {createStylesHook} from '../../styles/theme';
import {formatPrice} from '../../utils/formatMoney';

/** The seats sold and the revenue, above a bar that fills as the table does. */
export function SeatsMeter({event}: {event: DinnerEvent}): ReactElement {
    const styles = useStyles();
    return (
        <Column gap={8}>
            <Row wrap justify="space-between" align="baseline">
                <Text variant="secondary">
                    <Text variant="title">{`${event.seatsSold} of ${event.capacity}`}</Text>
                    {event.proposalId ? ' confirmed' : ' seats sold'}
                </Text>
                <Text variant="secondary">
                    <Text variant="title">{formatPrice(getDinnerRevenueCents(event))}</Text>
                    {event.proposalId ? ' booked' : ' in sales'}
                </Text>
            </Row>
            <Row aria-hidden style={styles.track}>
                <View style={[styles.fill, {flex: event.seatsSold}]} />
                <View style={{flex: event.capacity - event.seatsSold}} />
            </Row>
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    track: {height: 6, borderRadius: 3, backgroundColor: colors.outlineVariant},
    fill: {height: 6, borderRadius: 3, backgroundColor: colors.primary},
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Divider} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {DinnerEvent} from '../../../entities/event';
import type {Proposal} from '../../../entities/proposal';
import {createStylesHook} from '../../../styles/theme';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {BalanceRow} from '../BalanceCard';

/** One bar per seat (going, invited or open) above the host's running balance. */
export function SeatSummary({
    proposal,
    event,
    availableSeatCount,
}: {
    proposal: Proposal;
    event: DinnerEvent;
    availableSeatCount: number;
}): ReactElement {
    const styles = useStyles();
    const {capacity, seatsSold, seatsReserved} = event;
    return (
        <Card>
            <Column gap={2}>
                <Text variant="overline">{event.title}</Text>
                <Text variant="heading">{`${seatsSold} of ${capacity} going`}</Text>
            </Column>
            <Row gap={capacity > 24 ? 1 : 4} aria-hidden>
                {Array.from({length: capacity}, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.seat,
                            index < seatsSold + seatsReserved && styles.invited,
                            index < seatsSold && styles.going,
                        ]}
                    />
                ))}
            </Row>
            <Text variant="secondary">
                {joinDetails(
                    seatsReserved > 0 && `${seatsReserved} invited`,
                    availableSeatCount > 0 ? formatCount(availableSeatCount, 'open seat') : 'No open seats',
                )}
            </Text>
            <Divider />
            <BalanceRow proposal={proposal} party="host" />
        </Card>
    );
}

const useStyles = createStylesHook(colors => ({
    seat: {flex: 1, height: 10, borderRadius: 5, backgroundColor: colors.outlineVariant},
    invited: {borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryContainer},
    going: {backgroundColor: colors.primary},
}));

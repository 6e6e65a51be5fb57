import type {ReactElement} from 'react';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getDinnerRevenueCents} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {formatPrice} from '../../utils/formatMoney';

/** The seats sold and the revenue, above a bar that fills as the table does. */
export function SeatsMeter({event}: {event: DinnerEvent}): ReactElement {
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
            <ProgressBar fraction={event.seatsSold / event.capacity} />
        </Column>
    );
}

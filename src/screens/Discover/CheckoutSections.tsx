import type {ReactElement} from 'react';
import {AmountRow} from '../../components/AmountRow';
import {CoverThumbnail} from '../../components/CoverImage';
import {Notice} from '../../components/Notice';
import {Column, Row} from '../../components/Stack';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import type {Allergen} from '../../entities/allergies';
import {getEventCutoff, type DinnerEvent} from '../../entities/event';
import {getPurchasableSeatCount, MAX_SEATS_PER_TICKET} from '../../entities/ticket';
import {useNow} from '../../hooks/useNow';
import type {SeatHoldState} from '../../hooks/useSeatHold';
import {formatAllergenConflicts} from '../../utils/formatAllergenConflicts';
import {formatDateTime, formatDeadline} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatCount, getFirstName, joinDetails} from '../../utils/formatText';

export function EventSummary({event}: {event: DinnerEvent}): ReactElement {
    return (
        <Row gap={12}>
            <CoverThumbnail cover={event.cover} size={72} />
            <Column fill gap={2}>
                <Text variant="dish">{event.title}</Text>
                <Text variant="secondary">{joinDetails(formatDateTime(event.startsAt), event.city)}</Text>
            </Column>
        </Row>
    );
}

export function SeatStepper({event, seats}: {event: DinnerEvent; seats: SeatHoldState}): ReactElement {
    const now = useNow();
    // Until the first hold is answered, the event may already count it without the app knowing whose it is.
    const isCountKnown = seats.hold !== null || !seats.isRequesting;
    const seatsLeft = getPurchasableSeatCount(event, seats.hold?.holdId ?? null, now);
    return (
        <Stepper
            label="Seats"
            description={
                isCountKnown && seatsLeft > 0 && seatsLeft < MAX_SEATS_PER_TICKET
                    ? `Only ${seatsLeft} left for this dinner`
                    : `Up to ${MAX_SEATS_PER_TICKET} on one ticket`
            }
            value={seats.seatCount}
            min={1}
            max={MAX_SEATS_PER_TICKET}
            onChange={seats.requestSeats}
        />
    );
}

export function AllergyConflictNotice({event, allergens}: {event: DinnerEvent; allergens: Allergen[]}): ReactElement {
    const conflicts = formatAllergenConflicts(event.menu, allergens);
    return (
        <Notice tone="error" message={conflicts && `${conflicts} We’ll let ${getFirstName(event.chefName)} know.`} />
    );
}

interface OrderTotalsProps {
    event: DinnerEvent;
    seatCount: number;
    totalCents: number;
}

export function OrderTotals({event, seatCount, totalCents}: OrderTotalsProps): ReactElement {
    const cutoff = getEventCutoff(event.startsAt);
    const refundTerms =
        useNow() < cutoff
            ? `Full refund until ${formatDeadline(cutoff)}.`
            : 'This sale is final, because the dinner is less than 72 hours away.';
    return (
        <Column gap={8}>
            <AmountRow
                label={`${formatPrice(event.pricePerSeatCents)} × ${formatCount(seatCount, 'seat')}`}
                cents={totalCents}
            />
            <AmountRow isTotal label="Total" cents={totalCents} />
            <Column>
                <Text variant="secondary">No added fees.</Text>
                <Text variant="secondary">{refundTerms}</Text>
            </Column>
        </Column>
    );
}

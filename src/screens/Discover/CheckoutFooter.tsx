import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {HOLD_DURATION_MS} from '../../entities/ticket';
import {MINUTE_MS, SECOND_MS} from '../../entities/time';
import {useNow} from '../../hooks/useNow';
import type {SeatHoldState} from '../../hooks/useSeatHold';
import type {TicketPurchase} from '../../hooks/useTicketPurchase';
import {formatCountdown} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';

interface CheckoutFooterProps {
    seats: SeatHoldState;
    purchase: TicketPurchase;
    onPay(): unknown;
}

function HoldCountdown({seatCount, remainingMs}: {seatCount: number; remainingMs: number}): ReactElement {
    const color = remainingMs < MINUTE_MS ? 'error' : undefined;
    return (
        <Row gap={4} justify="center" role="timer">
            <Icon name="timer-outline" size={16} color={color ?? 'onSurfaceVariant'} />
            <Text variant="secondary" color={color} style={COUNTDOWN_STYLE}>
                {seatCount === 1 ? 'Your seat is held for ' : 'Your seats are held for '}
                <Text variant="secondaryLabel" color={color}>
                    {formatCountdown(Math.min(remainingMs, HOLD_DURATION_MS))}
                </Text>
            </Text>
        </Row>
    );
}

/** Offers payment while seats are held, and a new hold after the last one expired, failed or was released. */
export function CheckoutFooter({seats, purchase, onPay}: CheckoutFooterProps): ReactElement {
    const {hold, seatCount, isRequesting, errorMessage} = seats;
    const now = useNow(SECOND_MS);
    const remainingMs = hold ? hold.expiresAt - now : 0;
    const isAwaitingHold = isRequesting || (!hold && !errorMessage && !purchase.errorMessage);

    function holdAgain(): void {
        purchase.clearError();
        seats.requestSeats(seatCount);
    }

    if (remainingMs <= 0 && !isAwaitingHold && !purchase.isPending) {
        return (
            <>
                <Notice
                    tone="warning"
                    message={
                        hold && !purchase.errorMessage
                            ? 'Your 10 minutes ran out, so the seats are back on sale.'
                            : null
                    }
                />
                <SubmitButton
                    label={hold ? `Hold ${formatCount(seatCount, 'seat')} again` : 'Try again'}
                    action={purchase}
                    onPress={holdAgain}
                />
            </>
        );
    }
    return (
        <>
            {remainingMs > 0 && <HoldCountdown seatCount={seatCount} remainingMs={remainingMs} />}
            {remainingMs <= 0 && !purchase.isPending && (
                <Text variant="secondary" align="center">
                    Holding your seats…
                </Text>
            )}
            <SubmitButton
                icon="lock-outline"
                label={`Pay ${formatCents(purchase.totalCents)}`}
                action={purchase}
                onPress={onPay}
            />
        </>
    );
}

const COUNTDOWN_STYLE = {flexShrink: 1, fontVariant: ['tabular-nums' as const]};

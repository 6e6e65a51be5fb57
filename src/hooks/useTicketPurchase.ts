import {useEffect, useEffectEvent, useState} from 'react';
import type {CheckoutForm} from '../entities/callables/tickets';
import {hasErrorCode} from '../entities/errors';
import {commonErrors} from '../entities/errors/common';
import type {DinnerEvent} from '../entities/event';
import {calculateTotalCents} from '../entities/ticket';
import {SECOND_MS} from '../entities/time';
import {callFunction} from '../services/callFunction';
import {collectPayment} from '../services/payments';
import {createTicketQuery} from '../services/tickets';
import {useAction, useClientId} from './useAction';
import {useClient} from './useClient';
import {useQuery} from './useQuery';
import type {SeatHoldState} from './useSeatHold';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const DECLINED_MESSAGE = `${commonErrors['payment-declined']} We released your seats.`;

/** A submitted payment. `processing` waits for the bank; `unconfirmed` means that the server could not be asked. */
interface Submission {
    ticketId: string;
    paymentId: string;
    status: 'processing' | 'unconfirmed' | 'succeeded' | 'failed';
}

export interface TicketPurchase {
    totalCents: number;
    pay(form: CheckoutForm): unknown;
    isPending: boolean;
    errorMessage: string | null;
    clearError(): void;
    /** Set while the outcome of a submitted payment is unknown. */
    waitingStatus: 'processing' | 'unconfirmed' | null;
    /** Set once the money is captured. */
    purchasedTicketId: string | null;
}

/** Pays for the held seats and follows the payment to its outcome. */
export function useTicketPurchase(event: DinnerEvent, seats: SeatHoldState): TicketPurchase {
    const client = useClient();
    const checkoutId = useClientId();
    const [submission, setSubmission] = useState<Submission | null>(null);
    const {seatCount} = seats;
    const totalCents = calculateTotalCents(event, seatCount);
    // Repeating an order repeats its id and is charged once. Another seat count or price is another order.
    const ticketId = `${checkoutId}${seatCount}x${totalCents}`;
    const {data: ticket} = useQuery(createTicketQuery(submission?.ticketId ?? ticketId));

    function recordSubmission(latest: Submission | null): void {
        setSubmission(latest);
        seats.setIsPaying(latest !== null && latest.status !== 'failed');
        if (latest?.status === 'failed') {
            seats.clearHold();
        }
    }

    const action = useAction(async (_client, form: CheckoutForm) => {
        if ((await seats.waitForRequests()) !== seatCount) {
            // The change of seats failed, so the screen now shows its error and another total.
            return;
        }
        const order = {ticketId, eventId: event.id, seatCount, expectedTotalCents: totalCents};
        const session = await callFunction(client, 'startTicketPayment', {...form, ...order});
        const {paymentId} = session;
        seats.setIsPaying(true);
        try {
            const charge = await collectPayment(client, session);
            const status = charge?.status === 'succeeded' ? 'succeeded' : 'processing';
            recordSubmission(charge && {ticketId, paymentId, status});
        } catch (error) {
            const isDeclined = hasErrorCode(error, 'payment-declined');
            if (!isDeclined && !hasErrorCode(error, 'payment-unconfirmed')) {
                recordSubmission(null);
                throw error;
            }
            recordSubmission({ticketId, paymentId, status: isDeclined ? 'failed' : 'unconfirmed'});
        }
    });

    const status = submission?.status;
    const waitingStatus = status === 'processing' || status === 'unconfirmed' ? status : null;
    const pollPayment = useEffectEvent(async () => {
        if (!submission) {
            return;
        }
        const charge = await callFunction(client, 'confirmPayment', {paymentId: submission.paymentId}).catch(
            () => null,
        );
        if (charge && charge.status !== 'pending') {
            recordSubmission({...submission, status: charge.status});
        }
    });
    useEffect(() => {
        const interval = waitingStatus ? setInterval(() => pollPayment(), POLL_INTERVAL_MS) : undefined;
        return () => clearInterval(interval);
    }, [waitingStatus]);

    const isCaptured = status === 'succeeded' || ticket?.status === 'paid' || ticket?.status === 'refunded';
    return {
        totalCents,
        pay: action.run,
        isPending: action.isPending,
        errorMessage: status === 'failed' && !seats.hold ? DECLINED_MESSAGE : action.errorMessage,
        clearError() {
            action.clearError();
            setSubmission(null);
        },
        waitingStatus,
        purchasedTicketId: isCaptured && !action.isPending ? (submission?.ticketId ?? ticketId) : null,
    };
}

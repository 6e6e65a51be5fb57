import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppError, getErrorMessage} from '../entities/errors';
import type {DinnerEvent} from '../entities/event';
import {getPurchasableSeatCount} from '../entities/ticket';
import {callFunction} from '../services/callFunction';
import {getNow} from '../services/client';
import {holdSeats, readHoldId, type SeatHold} from '../services/tickets';
import {useClient} from './useClient';
import {useUser} from './useSession';

export interface SeatHoldState {
    seatCount: number;
    /** The server's latest answer, which may have expired. Null before the first, and after a failed payment. */
    hold: SeatHold | null;
    isRequesting: boolean;
    errorMessage: string | null;
    /** Holds `seatCount` seats. A refusal keeps the previous count and sets `errorMessage`. */
    requestSeats(seatCount: number): void;
    /** Resolves with the seat count that is held once every request has been answered. */
    waitForRequests(): Promise<number>;
    /** Records that the server has released the hold. */
    clearHold(): void;
    /** While true, leaving the screen does not release the hold, because a payment may still need it. */
    setIsPaying(isPaying: boolean): void;
}

/** Holds one seat while the screen is open. Requests are sent one at a time, so the last choice wins. */
export function useSeatHold(event: DinnerEvent): SeatHoldState {
    const client = useClient();
    const [seatCount, setSeatCount] = useState(1);
    const [hold, setHold] = useState<SeatHold | null>(null);
    const [requestCount, setRequestCount] = useState(0);
    const [error, setError] = useState<unknown>(null);
    const requests = useRef({last: Promise.resolve(), heldSeatCount: 1, isPaying: false}).current;
    const eventId = event.id;

    async function sendRequest(count: number): Promise<void> {
        try {
            setHold(await holdSeats(client, eventId, count));
            requests.heldSeatCount = count;
        } catch (thrown) {
            setError(thrown);
            setSeatCount(requests.heldSeatCount);
        }
        setRequestCount(pendingCount => pendingCount - 1);
    }

    function requestSeats(count: number): void {
        const availableSeatCount = hold ? getPurchasableSeatCount(event, hold.holdId, getNow(client)) : Infinity;
        if (count > seatCount && count > availableSeatCount) {
            setError(new AppError('seats-unavailable', `seatCount=${count} is not available`, {availableSeatCount}));
            return;
        }
        setError(null);
        setSeatCount(count);
        setRequestCount(pendingCount => pendingCount + 1);
        requests.last = requests.last.then(() => sendRequest(count));
    }

    const requestFirstSeat = useEffectEvent(() => requestSeats(1));
    useEffect(() => {
        requestFirstSeat();
        return () => {
            if (!requests.isPaying) {
                // If the release fails, the hold expires by itself.
                requests.last.then(() => callFunction(client, 'releaseSeats', {eventId})).catch(() => undefined);
            }
        };
    }, [client, eventId, requests]);

    return {
        seatCount,
        hold,
        isRequesting: requestCount > 0,
        errorMessage: error ? getErrorMessage(error) : null,
        requestSeats,
        waitForRequests: () => requests.last.then(() => requests.heldSeatCount),
        clearHold: () => setHold(null),
        setIsPaying: isPaying => void (requests.isPaying = isPaying),
    };
}

/** Returns the id that the member's hold on `event` has, if they have opened its checkout on this device. */
export function useOwnHoldId(event: DinnerEvent): string | null {
    const client = useClient();
    const userId = useUser().id;
    const [holdId, setHoldId] = useState<string | null>(null);
    useEffect(() => void readHoldId(client, userId, event.id).then(setHoldId), [client, userId, event.id, event.holds]);
    return holdId;
}

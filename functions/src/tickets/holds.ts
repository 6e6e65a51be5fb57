import type {CallableInput, CallableOutput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import type {DinnerEvent, Hold} from '../../../src/entities/event';
import {getPurchasableSeatCount, HOLD_DURATION_MS, isOpenForTickets} from '../../../src/entities/ticket';
import {getEvents} from '../core/collections';
import {computeHmac} from '../core/hmac';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from './changeSeats';

const HOLD_ID_LENGTH = 20;

/** The same for a buyer and an event, so a buyer has one hold. Readers of the event cannot tell whose it is. */
function getHoldId(transaction: Transaction, eventId: string, buyerId: string): string {
    return computeHmac(transaction.context.config, `hold:${eventId}:${buyerId}`).slice(0, HOLD_ID_LENGTH);
}

export function getActiveHold(transaction: Transaction, event: DinnerEvent, buyerId: string): Hold | null {
    const hold = event.holds[getHoldId(transaction, event.id, buyerId)];
    return hold && hold.expiresAt > transaction.now ? hold : null;
}

/** Returns the event, unless `buyerId` may not buy seats at it. */
export async function requireEventOnSale(
    transaction: Transaction,
    eventId: string,
    buyerId: string,
): Promise<DinnerEvent> {
    const event = await transaction.require(getEvents(transaction).doc(eventId));
    if (!isOpenForTickets(event, transaction.now)) {
        throw new AppError('sales-closed', `eventId=${eventId} is not on sale`);
    }
    if (event.chefId === buyerId) {
        throw new AppError('own-dinner', `buyerId=${buyerId} is the chef of eventId=${eventId}`);
    }
    return event;
}

/** Creates the buyer's hold, or replaces its seat count and keeps its expiry. */
export async function setHold(
    transaction: Transaction,
    buyerId: string,
    {eventId, seatCount}: CallableInput<'holdSeats'>,
): Promise<CallableOutput<'holdSeats'>> {
    const event = await requireEventOnSale(transaction, eventId, buyerId);
    const current = getActiveHold(transaction, event, buyerId);
    const holdId = getHoldId(transaction, eventId, buyerId);
    const availableSeatCount = getPurchasableSeatCount(event, holdId, transaction.now);
    if (seatCount > availableSeatCount) {
        throw new AppError(
            'seats-unavailable',
            `seatCount=${seatCount} exceeds availableSeatCount=${availableSeatCount}`,
            {availableSeatCount},
        );
    }
    const hold = {seatCount, expiresAt: current?.expiresAt ?? transaction.now + HOLD_DURATION_MS};
    if (current?.seatCount !== seatCount) {
        await changeSeats(transaction, eventId, ({holds}) => ({holds: {...holds, [holdId]: hold}}));
    }
    return {holdId, ...hold};
}

/** Removes the buyer's hold, if there is one, and returns the event. */
export async function releaseHold(transaction: Transaction, eventId: string, buyerId: string): Promise<DinnerEvent> {
    const event = await transaction.require(getEvents(transaction).doc(eventId));
    const holdId = getHoldId(transaction, eventId, buyerId);
    if (!event.holds[holdId]) {
        return event;
    }
    return changeSeats(transaction, eventId, ({holds}) => ({
        holds: Object.fromEntries(Object.entries(holds).filter(([id]) => id !== holdId)),
    }));
}

import {AppError} from '../../../src/entities/errors';
import {getAvailableSeatCount, type DinnerEvent} from '../../../src/entities/event';
import {getEvents} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {getWaitlists} from './collections';

type SeatChanges = Partial<
    Pick<DinnerEvent, 'capacity' | 'seatsSold' | 'ticketSalesCents' | 'seatsReserved' | 'holds' | 'attendeeInitials'>
>;

async function recordSellOut(transaction: Transaction, eventId: string): Promise<void> {
    const reference = getWaitlists(transaction).doc(eventId);
    const waitlist = await transaction.get(reference);
    if (waitlist && !waitlist.isAwaitingSeats) {
        transaction.set(reference, {...waitlist, isAwaitingSeats: true});
    }
}

/** Applies every change to an event's seats. Drops expired holds and refuses a change that exceeds the capacity. */
export async function changeSeats(
    transaction: Transaction,
    eventId: string,
    getChanges: (event: DinnerEvent) => SeatChanges,
): Promise<DinnerEvent> {
    const reference = getEvents(transaction).doc(eventId);
    const event = await transaction.require(reference);
    const changed = {...event, ...getChanges(event)};
    const remainingSeatCount = getAvailableSeatCount(changed, transaction.now);
    if (remainingSeatCount < 0) {
        const availableSeatCount = getAvailableSeatCount(event, transaction.now);
        throw new AppError(
            'seats-unavailable',
            `The change exceeds availableSeatCount=${availableSeatCount} by ${-remainingSeatCount}`,
            {availableSeatCount},
        );
    }
    const holds = Object.fromEntries(
        Object.entries(changed.holds).filter(([, hold]) => hold.expiresAt > transaction.now),
    );
    transaction.set(reference, {...changed, holds});
    if (remainingSeatCount === 0) {
        await recordSellOut(transaction, eventId);
    }
    return {...changed, holds};
}

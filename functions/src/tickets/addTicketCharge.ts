import type {CallableInput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import type {Payment} from '../../../src/entities/payment';
import {calculateTotalCents} from '../../../src/entities/ticket';
import type {User} from '../../../src/entities/user';
import {assertParty} from '../core/access';
import {getAttendees, getEvents, getPayments, getTickets} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {addCharge} from '../payments/charges';
import {setHold} from './holds';

/**
 * Stores a held ticket and its pending charge, which fix the seat count and the price. Repeating the request with the
 * same `ticketId` returns the same charge.
 */
export async function addTicketCharge(
    transaction: Transaction,
    buyer: User,
    {ticketId, eventId, seatCount, expectedTotalCents, allergies, friendName}: CallableInput<'startTicketPayment'>,
): Promise<Payment> {
    const reference = getTickets(transaction).doc(ticketId);
    const [existing, event] = await Promise.all([
        transaction.get(reference),
        transaction.require(getEvents(transaction).doc(eventId)),
    ]);
    const amountCents = existing?.amountCents ?? calculateTotalCents(event, seatCount);
    if (existing) {
        assertParty(buyer, existing.buyerId);
    }
    const isSameOrder = !existing || (existing.eventId === eventId && existing.seats === seatCount);
    if (!isSameOrder || amountCents !== expectedTotalCents) {
        throw new AppError(
            'checkout-changed',
            `seatCount=${seatCount} expectedTotalCents=${expectedTotalCents} do not match ticketId=${ticketId}`,
        );
    }
    if (existing && existing.status !== 'held') {
        return transaction.require(getPayments(transaction).doc(existing.paymentId ?? ticketId));
    }
    if (friendName !== null && !(await transaction.get(getAttendees(transaction, eventId).doc(buyer.id)))) {
        throw new AppError('ticket-required', `buyerId=${buyer.id} has no paid ticket to eventId=${eventId}`);
    }

    await setHold(transaction, buyer.id, {eventId, seatCount});
    const charge = await addCharge(transaction, `ticket-${ticketId}`, {
        purpose: 'ticket',
        subjectId: ticketId,
        groupId: eventId,
        payerId: buyer.id,
        chefId: event.chefId,
        description: event.title,
        amountCents,
        method: 'sheet',
    });
    transaction.set(reference, {
        id: ticketId,
        eventId,
        chefId: event.chefId,
        buyerId: buyer.id,
        buyerName: buyer.name,
        friendName,
        seats: seatCount,
        isGroup: seatCount > 1,
        amountCents,
        paymentId: charge.id,
        status: 'held',
        allergies,
        startsAt: event.startsAt,
        checkedInAt: null,
        createdAt: existing?.createdAt ?? transaction.now,
    });
    return charge;
}

import type {CollectionReference} from 'firebase-admin/firestore';
import {DAILY_UPDATE_LIMIT, dinnerUpdateSchema, isCheckInOpen, type DinnerUpdate} from '../../../src/entities/dinner';
import {AppError} from '../../../src/entities/errors';
import {listBuyerIds} from '../../../src/entities/roster';
import {DAY_MS} from '../../../src/entities/time';
import {getFirstName} from '../../../src/utils/formatText';
import {assertParty} from '../core/access';
import {defineCollection, type FirestoreSource} from '../core/collection';
import {getEvents, getTickets} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import {assertLive, assertNoVenueAddress, requireOwnEvent} from './guards';
import {listPaidTickets, notifyGuests} from './ticketHolders';

function getDinnerUpdates(source: FirestoreSource, eventId: string): CollectionReference<DinnerUpdate> {
    return defineCollection(`events/${eventId}/updates`, dinnerUpdateSchema)(source);
}

export const checkInGuest: CallableHandler<'checkInGuest'> = (context, {ticketId, isCheckedIn}) =>
    runTransaction(context, context.user.id, async transaction => {
        const reference = getTickets(transaction).doc(ticketId);
        const ticket = await transaction.require(reference);
        assertParty(context.user, ticket.chefId);
        if (ticket.status !== 'paid') {
            throw new AppError('check-in-ticket-unpaid', `ticketId=${ticketId} has status=${ticket.status}`);
        }
        if (!isCheckInOpen(await transaction.require(getEvents(transaction).doc(ticket.eventId)), transaction.now)) {
            throw new AppError('check-in-closed', `Check-in for eventId=${ticket.eventId} is not open`);
        }
        await transaction.update(reference, {
            checkedInAt: isCheckedIn ? (ticket.checkedInAt ?? transaction.now) : null,
        });
        return {};
    });

export const sendDinnerUpdate: CallableHandler<'sendDinnerUpdate'> = (context, {eventId, updateId, body}) =>
    runTransaction(context, eventId, async transaction => {
        const event = await requireOwnEvent(transaction, context, eventId);
        const reference = getDinnerUpdates(transaction, eventId).doc(updateId);
        const earlierAttempt = await transaction.get(reference);
        if (earlierAttempt) {
            return {recipientCount: earlierAttempt.recipientCount};
        }
        assertLive(event, transaction.now);
        // The check also applies after the cutoff, because `body` stays in the inbox after a refund.
        await assertNoVenueAddress(transaction, event, [body]);
        const buyerIds = listBuyerIds(await listPaidTickets(transaction, eventId));
        if (buyerIds.length === 0) {
            throw new AppError('dinner-has-no-guests', `eventId=${eventId} has no paid ticket`);
        }
        const maxCount = DAILY_UPDATE_LIMIT;
        if (await consumeRateLimit(transaction, {key: `dinnerUpdates-${eventId}`, maxCount, windowMs: DAY_MS})) {
            throw new AppError('dinner-update-limit', `eventId=${eventId} reached maxCount=${maxCount}`, {maxCount});
        }
        transaction.set(reference, {id: updateId, body, recipientCount: buyerIds.length, sentAt: transaction.now});
        notifyGuests(transaction, event, buyerIds, {
            topic: 'chefUpdates',
            title: `An update from ${getFirstName(event.chefName)} about ${event.title}`,
            body,
        });
        return {recipientCount: buyerIds.length};
    });

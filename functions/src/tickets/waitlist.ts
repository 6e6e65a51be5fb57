import {AppError} from '../../../src/entities/errors';
import {getAvailableSeatCount, isInSalesPeriod} from '../../../src/entities/event';
import {HOUR_MS} from '../../../src/entities/time';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatCount} from '../../../src/utils/formatText';
import {getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getWaitlistMembers, getWaitlists} from './collections';
import {requireEventOnSale} from './holds';

/** Bounds one commit. Beyond it, those who joined first are told. */
const MAX_NOTIFIED_MEMBER_COUNT = 1000;

export async function addToWaitlist(transaction: Transaction, eventId: string, userId: string): Promise<void> {
    const event = await requireEventOnSale(transaction, eventId, userId);
    const availableSeatCount = getAvailableSeatCount(event, transaction.now);
    if (availableSeatCount > 0) {
        throw new AppError('seats-available', `eventId=${eventId} has availableSeatCount=${availableSeatCount}`);
    }
    const reference = getWaitlists(transaction).doc(eventId);
    const waitlist = await transaction.get(reference);
    transaction.set(reference, {id: eventId, isAwaitingSeats: true, notifiableAt: waitlist?.notifiableAt ?? 0});
    transaction.set(getWaitlistMembers(transaction, eventId).doc(userId), {id: userId, joinedAt: transaction.now});
}

async function notifyWaitlist(transaction: Transaction, eventId: string): Promise<void> {
    const reference = getWaitlists(transaction).doc(eventId);
    const [waitlist, event] = await Promise.all([
        transaction.get(reference),
        transaction.get(getEvents(transaction).doc(eventId)),
    ]);
    const {now} = transaction;
    if (!waitlist?.isAwaitingSeats || waitlist.notifiableAt > now) {
        return;
    }
    if (!event || !isInSalesPeriod(event, now)) {
        transaction.delete(reference);
        return;
    }
    const availableSeatCount = getAvailableSeatCount(event, now);
    if (availableSeatCount === 0 || event.isChefSuspended) {
        return;
    }
    const members = await transaction.list(
        getWaitlistMembers(transaction, eventId).orderBy('joinedAt').limit(MAX_NOTIFIED_MEMBER_COUNT),
    );
    for (const member of members) {
        addNotification(transaction, {
            userId: member.id,
            topic: 'tickets',
            title: `${formatCount(availableSeatCount, 'seat')} opened up at ${event.title}`,
            body: `It’s on ${formatDeadline(event.startsAt)}. Seats go to whoever buys first.`,
            route: `event/${eventId}`,
            actionLabel: 'Buy seats',
        });
    }
    transaction.set(reference, {id: eventId, isAwaitingSeats: false, notifiableAt: now + HOUR_MS});
}

/** Tells those waiting when a sold-out dinner has seats again. It polls, because a hold expires without a write. */
export function notifyWaitlists(context: ServerContext): Promise<void> {
    return processDocuments(getWaitlists(context).where('isAwaitingSeats', '==', true), ({id}) =>
        runTransaction(context, id, transaction => notifyWaitlist(transaction, id)),
    );
}

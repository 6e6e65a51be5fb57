import type {DinnerEvent} from '../../../src/entities/event';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatPrice} from '../../../src/utils/formatMoney';
import {formatArea, getFirstName} from '../../../src/utils/formatText';
import {getDocument, listDocuments} from '../core/collection';
import {getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getDinnerAnnouncements, getFollows} from './collections';

const FOLLOWER_PAGE_SIZE = 200;

/**
 * Tells the chef's followers about a newly published public dinner, once. It adds one document to `transaction`,
 * whatever the number of followers; a trigger then notifies them.
 */
export async function announceDinner(transaction: Transaction, event: DinnerEvent): Promise<void> {
    const reference = getDinnerAnnouncements(transaction).doc(event.id);
    if (event.visibility === 'public' && !(await transaction.get(reference))) {
        transaction.set(reference, {id: event.id, chefId: event.chefId, lastUserId: '', isComplete: false});
    }
}

/** Notifies the page of followers after `lastUserId`, in the commit that advances the announcement's cursor. */
async function notifyFollowerPage(context: ServerContext, event: DinnerEvent, lastUserId: string): Promise<void> {
    const follows = await listDocuments(
        getFollows(context)
            .where('chefId', '==', event.chefId)
            .where('userId', '>', lastUserId)
            .orderBy('userId')
            .limit(FOLLOWER_PAGE_SIZE),
    );
    const content = {
        title: `${getFirstName(event.chefName)} is cooking: ${event.title}`,
        body: `${formatDeadline(event.startsAt)} in ${formatArea(event)}. ${formatPrice(event.pricePerSeatCents)} a seat.`,
        route: `event/${event.id}`,
        actionLabel: 'See the menu',
    } as const;
    await runTransaction(context, `announcement-${event.id}`, async transaction => {
        const reference = getDinnerAnnouncements(transaction).doc(event.id);
        const announcement = await transaction.require(reference);
        if (announcement.isComplete || announcement.lastUserId !== lastUserId) {
            // A concurrent run has committed this page.
            return;
        }
        follows.forEach(({userId}) => addNotification(transaction, {...content, userId, topic: 'newDinners'}));
        transaction.set(reference, {
            ...announcement,
            lastUserId: follows[follows.length - 1]?.userId ?? lastUserId,
            isComplete: follows.length < FOLLOWER_PAGE_SIZE,
        });
    });
}

/** Resumes after the last committed page, so a repeated or interrupted run notifies nobody twice. */
export async function notifyFollowers(context: ServerContext, eventId: string): Promise<void> {
    const event = await getDocument(getEvents(context).doc(eventId));
    if (event?.status !== 'published') {
        return;
    }
    const reference = getDinnerAnnouncements(context).doc(eventId);
    let announcement = await getDocument(reference);
    while (announcement && !announcement.isComplete) {
        await notifyFollowerPage(context, event, announcement.lastUserId);
        announcement = await getDocument(reference);
    }
}

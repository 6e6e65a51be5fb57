import {z} from 'zod';
import {MAX_CAPACITY, type DinnerEvent} from '../../../src/entities/event';
import {idSchema, instantSchema} from '../../../src/entities/fields';
import {isEventReviewable} from '../../../src/entities/review';
import {DAY_MS, HOUR_MS} from '../../../src/entities/time';
import {getFirstName} from '../../../src/utils/formatText';
import {defineCollection, getDocument, listDocuments} from '../core/collection';
import {getAttendees, getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {getReviews} from './collections';

/** Measured from `startsAt`: the guests of a 7 PM dinner are asked at 10 AM. It exceeds every dinner's duration. */
const PROMPT_DELAY_MS = 15 * HOUR_MS;
/** Guests are not asked about a dinner older than this, even if the job did not run in between. */
const MAX_PROMPT_AGE_MS = 7 * DAY_MS;

/** `reviewPrompts/{eventId}`: exists once the event's attendees have been asked. */
const getReviewPrompts = defineCollection('reviewPrompts', z.object({id: idSchema}));

/** `jobCursors/{job}`: the job has processed every event up to `startsAt`. */
const getJobCursors = defineCollection('jobCursors', z.object({id: idSchema, startsAt: instantSchema}));

async function promptAttendees(context: ServerContext, event: DinnerEvent): Promise<void> {
    if (!isEventReviewable(event, context.clock.now())) {
        return;
    }
    const [attendees, reviews] = await Promise.all([
        listDocuments(getAttendees(context, event.id).limit(MAX_CAPACITY)),
        listDocuments(getReviews(context).where('eventId', '==', event.id).limit(MAX_CAPACITY)),
    ]);
    const recipients = attendees.filter(({id}) => !reviews.some(review => review.authorId === id));
    await runTransaction(context, event.id, async transaction => {
        const reference = getReviewPrompts(transaction).doc(event.id);
        if (await transaction.get(reference)) {
            return;
        }
        transaction.set(reference, {id: event.id});
        for (const {id: userId} of recipients) {
            addNotification(transaction, {
                userId,
                topic: 'reminders',
                title: `How was ${event.title}?`,
                body: `A few words help other members find ${getFirstName(event.chefName)}’s table.`,
                route: `review/${event.id}`,
                actionLabel: 'Write a review',
            });
        }
    });
}

/** Asks the attendees of each dinner for a review, once. The cursor advances only after a run with no failure. */
export async function promptForReviews(context: ServerContext): Promise<void> {
    const cursorReference = getJobCursors(context).doc('promptForReviews');
    const now = context.clock.now();
    const lowerBound = Math.max((await getDocument(cursorReference))?.startsAt ?? 0, now - MAX_PROMPT_AGE_MS);
    const upperBound = now - PROMPT_DELAY_MS;
    await processDocuments(
        getEvents(context).where('startsAt', '>', lowerBound).where('startsAt', '<=', upperBound).orderBy('startsAt'),
        event => promptAttendees(context, event),
    );
    await runTransaction(context, cursorReference.id, async transaction =>
        transaction.set(cursorReference, {id: cursorReference.id, startsAt: upperBound}),
    );
}

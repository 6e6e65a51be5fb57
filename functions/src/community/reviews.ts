import {AppError} from '../../../src/entities/errors';
import {getReviewId, isEventReviewable, type Review} from '../../../src/entities/review';
import {formatDisplayName} from '../../../src/utils/formatText';
import {getAttendees, getChefs, getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getReviews} from './collections';

export const submitReview: CallableHandler<'submitReview'> = (context, {eventId, rating, text}) =>
    runTransaction(context, context.user.id, async transaction => {
        const {user} = context;
        const reference = getReviews(transaction).doc(getReviewId(eventId, user.id));
        const [event, attendee, existing] = await Promise.all([
            transaction.require(getEvents(transaction).doc(eventId)),
            transaction.get(getAttendees(transaction, eventId).doc(user.id)),
            transaction.get(reference),
        ]);
        if (existing?.rating === rating && existing.text === text) {
            // A retry of the request that created it.
            return {};
        }
        if (existing) {
            throw new AppError('review-exists', `reviewId=${reference.id} already exists`);
        }
        if (!attendee) {
            throw new AppError('review-not-attended', `userId=${user.id} is not an attendee of eventId=${eventId}`);
        }
        if (!isEventReviewable(event, transaction.now)) {
            throw new AppError('review-not-open', `eventId=${eventId} with status=${event.status} has not taken place`);
        }
        transaction.set(reference, {
            id: reference.id,
            eventId,
            chefId: event.chefId,
            authorId: user.id,
            authorName: formatDisplayName(user.name),
            eventTitle: event.visibility === 'public' ? event.title : 'Private dinner',
            rating,
            text,
            status: 'pending',
            rejectionReason: null,
            createdAt: transaction.now,
        });
        return {};
    });

/** Adds `review` to its chef's rating if `sign` is 1, and subtracts it if `sign` is -1. */
export async function changeChefRating(transaction: Transaction, review: Review, sign: 1 | -1): Promise<void> {
    const reference = getChefs(transaction).doc(review.chefId);
    const chef = await transaction.get(reference);
    if (chef) {
        const {reviewCount, ratingSum} = chef;
        transaction.set(reference, {
            ...chef,
            reviewCount: reviewCount + sign,
            ratingSum: ratingSum + sign * review.rating,
        });
    }
}

async function approveReview(transaction: Transaction, review: Review): Promise<Review> {
    if (review.status === 'approved') {
        return review;
    }
    await changeChefRating(transaction, review, 1);
    addNotification(transaction, {
        userId: review.chefId,
        topic: 'account',
        title: `A new ${review.rating}-star review`,
        body: `A guest’s review of ${review.eventTitle} is now on your kitchen page.`,
        route: `chef/${review.chefId}`,
    });
    return transaction.update(getReviews(transaction).doc(review.id), {status: 'approved', rejectionReason: null});
}

/** Rejects a pending review, or takes an approved one off the kitchen page, and tells its author. */
export async function rejectReview(transaction: Transaction, review: Review, reason: string | null): Promise<Review> {
    if (review.status === 'rejected') {
        return review;
    }
    if (review.status === 'approved') {
        await changeChefRating(transaction, review, -1);
    }
    addNotification(transaction, {
        userId: review.authorId,
        topic: 'account',
        title: 'We couldn’t publish your review',
        body: reason ?? `Your review of ${review.eventTitle} didn’t meet the club’s guidelines.`,
        route: `review/${review.eventId}`,
    });
    return transaction.update(getReviews(transaction).doc(review.id), {status: 'rejected', rejectionReason: reason});
}

/** Records the back office's decision. Repeating it changes nothing; reversing it corrects the chef's rating. */
export function moderateReview(
    context: ServerContext,
    {reviewId, isApproved, reason = null}: {reviewId: string; isApproved: boolean; reason?: string | null},
): Promise<Review> {
    return runTransaction(context, reviewId, async transaction => {
        const review = await transaction.require(getReviews(transaction).doc(reviewId));
        return isApproved ? approveReview(transaction, review) : rejectReview(transaction, review, reason || null);
    });
}

import type {Query} from 'firebase-admin/firestore';
import {getThreadLink, threadStateSchema} from '../../../src/entities/thread';
import {getDocument} from '../core/collection';
import {getNotifications, getOutgoingEmails, getUsers} from '../core/collections';
import type {ServerContext} from '../core/context';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {getThreadStates} from '../threads/collections';
import {
    getBlocks,
    getDinnerAnnouncements,
    getFollows,
    getFriendInvitations,
    getReports,
    getReviews,
} from './collections';
import {changeChefRating} from './reviews';

const DELETION_PAGE_SIZE = 200;

async function deleteMatches(context: ServerContext, query: Query<unknown>): Promise<void> {
    let deletedCount: number;
    do {
        const {docs} = await query.limit(DELETION_PAGE_SIZE).get();
        const batch = context.firestore.batch();
        docs.forEach(snapshot => batch.delete(snapshot.ref));
        await batch.commit();
        deletedCount = docs.length;
    } while (deletedCount === DELETION_PAGE_SIZE);
}

/** Deletes the member's messages and every preview of them. The other party's own messages stay. */
async function eraseThreads(context: ServerContext, userId: string): Promise<void> {
    const {firestore} = context;
    await deleteMatches(context, firestore.collectionGroup('messages').where('senderId', '==', userId));
    await processDocuments(
        firestore.collectionGroup('threadStates').where('partyIds', 'array-contains', userId),
        async data => {
            const {id, thread} = threadStateSchema.parse(data);
            await deleteMatches(context, getNotifications(context).where('route', '==', getThreadLink(thread)));
            await getThreadStates(context, thread).doc(id).delete();
        },
    );
}

function eraseReview(context: ServerContext, reviewId: string): Promise<void> {
    return runTransaction(context, reviewId, async transaction => {
        const reference = getReviews(transaction).doc(reviewId);
        const review = await transaction.get(reference);
        if (review?.status === 'approved') {
            await changeChefRating(transaction, review, -1);
        }
        transaction.delete(reference);
    });
}

/**
 * Removes a deleted account from threads, reviews, follows, blocks, reports and friend invitations. Safe to repeat.
 * Call it while `users/{userId}` still exists: its email identifies the invitations that others sent to the member.
 */
export async function eraseMemberContent(context: ServerContext, userId: string): Promise<void> {
    const email = (await getDocument(getUsers(context).doc(userId)))?.email;
    const queries = [
        getReviews(context).where('chefId', '==', userId),
        getFollows(context).where('userId', '==', userId),
        getFollows(context).where('chefId', '==', userId),
        getDinnerAnnouncements(context).where('chefId', '==', userId),
        getBlocks(context).where('userId', '==', userId),
        getBlocks(context).where('blockedId', '==', userId),
        getReports(context).where('reporterId', '==', userId),
        getReports(context).where('reportedUserId', '==', userId),
        getFriendInvitations(context).where('inviterId', '==', userId),
        getOutgoingEmails(context).where('senderId', '==', userId),
        ...(email
            ? [
                  getFriendInvitations(context).where('email', '==', email),
                  getOutgoingEmails(context).where('to', '==', email),
              ]
            : []),
    ];
    await Promise.all([
        eraseThreads(context, userId),
        processDocuments(getReviews(context).where('authorId', '==', userId), ({id}) => eraseReview(context, id)),
        ...queries.map(query => deleteMatches(context, query)),
    ]);
}

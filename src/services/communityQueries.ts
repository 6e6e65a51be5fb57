import {collection, orderBy, query, where} from 'firebase/firestore';
import {blockSchema, followSchema, type Block, type Follow} from '../entities/connection';
import {friendInvitationSchema, type FriendInvitation} from '../entities/friendInvitation';
import {reviewSchema, type Review} from '../entities/review';
import {attendeeSchema, type Attendee} from '../entities/ticket';
import {defineDocumentQuery} from './query/documentQuery';
import {DEFAULT_PAGE_SIZE, defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export function createFollowsQuery(): QuerySource<Follow[]> {
    return defineListQuery({
        key: 'follows',
        schema: followSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'follows'), where('userId', '==', userId), orderBy('createdAt', 'desc')),
    });
}

/** The result holds the member's follow of `chefId`, or is empty. */
export function createFollowQuery(chefId: string): QuerySource<Follow[]> {
    return defineListQuery({
        key: `follows/${chefId}`,
        schema: followSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'follows'), where('userId', '==', userId), where('chefId', '==', chefId)),
    });
}

export function createBlocksQuery(): QuerySource<Block[]> {
    return defineListQuery({
        key: 'blocks',
        schema: blockSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'blocks'), where('userId', '==', userId), orderBy('createdAt', 'desc')),
    });
}

export function createFriendInvitationsQuery(): QuerySource<FriendInvitation[]> {
    return defineListQuery({
        key: 'friendInvitations',
        schema: friendInvitationSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'friendInvitations'),
                where('inviterId', '==', userId),
                orderBy('createdAt', 'desc'),
            ),
    });
}

export function createChefReviewsQuery(chefId: string, pageSize = DEFAULT_PAGE_SIZE): QuerySource<Review[]> {
    return defineListQuery({
        key: `chefReviews/${chefId}/${pageSize}`,
        schema: reviewSchema,
        pageSize,
        build: ({firestore}) =>
            query(
                collection(firestore, 'reviews'),
                where('chefId', '==', chefId),
                where('status', '==', 'approved'),
                orderBy('createdAt', 'desc'),
            ),
    });
}

/** The result holds the member's review of `eventId`, or is empty. */
export function createOwnReviewQuery(eventId: string): QuerySource<Review[]> {
    return defineListQuery({
        key: `ownReview/${eventId}`,
        schema: reviewSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'reviews'), where('authorId', '==', userId), where('eventId', '==', eventId)),
    });
}

export function createAttendanceQuery(eventId: string, userId: string): QuerySource<Attendee | null> {
    return defineDocumentQuery(`events/${eventId}/attendees/${userId}`, attendeeSchema);
}

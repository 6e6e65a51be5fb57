import {collection, orderBy, query, where} from 'firebase/firestore';
import {
    OPEN_STATUSES,
    subscriptionAddressSchema,
    subscriptionSchema,
    type Subscription,
    type SubscriptionAddress,
    type SubscriptionStatus,
} from '../../entities/subscription';
import {defineDocumentQuery} from '../query/documentQuery';
import {defineListQuery} from '../query/listQuery';
import type {QuerySource} from '../query/querySource';

const RECENTLY_ENDED_COUNT = 5;

export function createSubscriptionQuery(subscriptionId: string): QuerySource<Subscription | null> {
    return defineDocumentQuery(`subscriptions/${subscriptionId}`, subscriptionSchema);
}

export function createSubscriptionAddressQuery(subscriptionId: string): QuerySource<SubscriptionAddress | null> {
    return defineDocumentQuery(`subscriptionAddresses/${subscriptionId}`, subscriptionAddressSchema);
}

export function createGuestSubscriptionsQuery(): QuerySource<Subscription[]> {
    return defineListQuery({
        key: 'subscriptions:guest',
        schema: subscriptionSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'subscriptions'), where('guestId', '==', userId), orderBy('createdAt', 'desc')),
    });
}

/** The member's pending or running subscription to `planId`; there is at most one. */
export function createPlanSubscriptionQuery(planId: string): QuerySource<Subscription[]> {
    return defineListQuery({
        key: `subscriptions:plan:${planId}`,
        schema: subscriptionSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'subscriptions'),
                where('guestId', '==', userId),
                where('planId', '==', planId),
                where('status', 'in', OPEN_STATUSES),
            ),
    });
}

export function createSubscribersQuery(statuses: SubscriptionStatus[]): QuerySource<Subscription[]> {
    return defineListQuery({
        key: `subscriptions:chef:${statuses.join(',')}`,
        schema: subscriptionSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'subscriptions'),
                where('chefId', '==', userId),
                where('status', 'in', statuses),
                orderBy('guestName'),
            ),
    });
}

export function createRecentlyEndedQuery(): QuerySource<Subscription[]> {
    return defineListQuery({
        key: 'subscriptions:chef:recentlyEnded',
        schema: subscriptionSchema,
        isCached: false,
        pageSize: RECENTLY_ENDED_COUNT,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'subscriptions'),
                where('chefId', '==', userId),
                where('status', '==', 'ended'),
                orderBy('updatedAt', 'desc'),
            ),
    });
}

import {collection, getCountFromServer, limit, onSnapshot, orderBy, query, where, type Query} from 'firebase/firestore';
import {z} from 'zod';
import {mealPrepActivitySchema, type MealPrepActivity} from '../../entities/mealPrepActivity';
import {getPlannerWeek} from '../../entities/mealPrepCalendar';
import {BILLABLE_ORDER_STATUSES} from '../../entities/mealPrepOrder';
import {RUNNING_STATUSES, type SubscriptionStatus} from '../../entities/subscription';
import {getClubDate} from '../../entities/time';
import {defineListQuery} from '../query/listQuery';
import type {QueryScope, QuerySource} from '../query/querySource';

/** More than one, so that a commit which lands after a later-stamped one is still noticed. */
const WATCHED_SUBSCRIPTION_COUNT = 3;

const statusCountsSchema = z.object({
    pending: z.number(),
    thisWeek: z.number(),
    subscribers: z.number(),
    declined: z.number(),
});
export type StatusCounts = z.infer<typeof statusCountsSchema>;

async function countDocuments(documents: Query): Promise<number> {
    return (await getCountFromServer(documents)).data().count;
}

async function fetchStatusCounts({firestore, userId, now}: QueryScope): Promise<StatusCounts> {
    const {firstDate, lastDate} = getPlannerWeek(getClubDate(now), 0);
    const countSubscriptions = (statuses: SubscriptionStatus[]): Promise<number> =>
        countDocuments(
            query(
                collection(firestore, 'subscriptions'),
                where('chefId', '==', userId),
                where('status', 'in', statuses),
            ),
        );
    const [pending, subscribers, declined, thisWeek] = await Promise.all([
        countSubscriptions(['pending']),
        countSubscriptions(RUNNING_STATUSES),
        countSubscriptions(['declined']),
        countDocuments(
            query(
                collection(firestore, 'mealPrepOrders'),
                where('chefId', '==', userId),
                where('status', 'in', BILLABLE_ORDER_STATUSES),
                where('deliveryDate', '>=', firstDate),
                where('deliveryDate', '<=', lastDate),
            ),
        ),
    ]);
    return {pending, thisWeek, subscribers, declined};
}

/**
 * The status grid. Firestore cannot listen to a count, so this listens to the latest changed subscriptions and counts
 * again on each change. Its reads do not grow with the number of subscribers.
 */
export function createStatusCountsQuery(): QuerySource<StatusCounts> {
    return {
        key: 'mealPrep:statusCounts',
        schema: statusCountsSchema,
        isCached: true,
        subscribe(scope, observer) {
            let latestRequest: Promise<StatusCounts> | null = null;

            function refreshCounts(): void {
                const request = fetchStatusCounts(scope);
                latestRequest = request;
                request.then(
                    counts => request === latestRequest && observer.onData(counts, false),
                    error => request === latestRequest && observer.onError(error),
                );
            }

            const stopListener = onSnapshot(
                query(
                    collection(scope.firestore, 'subscriptions'),
                    where('chefId', '==', scope.userId),
                    orderBy('updatedAt', 'desc'),
                    limit(WATCHED_SUBSCRIPTION_COUNT),
                ),
                {includeMetadataChanges: true},
                snapshot => !snapshot.metadata.fromCache && refreshCounts(),
                observer.onError,
            );
            return {
                loadMore: () => undefined,
                unsubscribe() {
                    latestRequest = null;
                    stopListener();
                },
            };
        },
    };
}

export function createActivityFeedQuery(): QuerySource<MealPrepActivity[]> {
    return defineListQuery({
        key: 'mealPrepActivities',
        schema: mealPrepActivitySchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'mealPrepActivities'), where('chefId', '==', userId), orderBy('at', 'desc')),
    });
}

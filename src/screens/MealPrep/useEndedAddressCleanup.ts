import {useEffect} from 'react';
import {useClient} from '../../hooks/useClient';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {getUserStorage} from '../../services/client';
import {createRecentlyEndedQuery, createSubscriptionAddressQuery} from '../../services/mealPrep/subscriptionQueries';

/** The planner caches street addresses for offline use. This removes those of subscriptions that have ended. */
export function useEndedAddressCleanup(): void {
    const client = useClient();
    const userId = useUser().id;
    const endedSubscriptions = useQuery(createRecentlyEndedQuery(), {isOptional: true}).data;
    useEffect(() => {
        const storage = getUserStorage(client, userId);
        for (const {id} of endedSubscriptions ?? []) {
            storage.remove(createSubscriptionAddressQuery(id).key).catch(client.platform.crashReporter.captureError);
        }
    }, [client, userId, endedSubscriptions]);
}

import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {getClubDate} from '../../entities/time';
import {useNow} from '../../hooks/useNow';
import {useQuery, type QueryResult} from '../../hooks/useQuery';
import {createUpcomingOrdersQuery} from '../../services/mealPrep/orderQueries';

/** The subscription's orders from today on, by date. */
export function useUpcomingOrders(subscriptionId: string): QueryResult<MealPrepOrder[]> {
    const today = getClubDate(useNow());
    const orders = useQuery(createUpcomingOrdersQuery(subscriptionId));
    return {...orders, data: orders.data?.filter(order => order.deliveryDate >= today)};
}

import {collection, orderBy, query, where} from 'firebase/firestore';
import {chefSchema, type Chef} from '../entities/chef';
import {eventSchema, type DinnerEvent} from '../entities/event';
import {menuSchema, type Menu} from '../entities/menu';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

/** Search runs on the phone over the whole directory, so its pages are larger than those of other lists. */
const CHEF_PAGE_SIZE = 50;
const KITCHEN_PAGE_SIZE = 5;

export function createChefDirectoryQuery(): QuerySource<Chef[]> {
    return defineListQuery({
        key: 'chefDirectory',
        schema: chefSchema,
        pageSize: CHEF_PAGE_SIZE,
        build: ({firestore}) => query(collection(firestore, 'chefs'), where('isListed', '==', true), orderBy('name')),
    });
}

export function createKitchenMenusQuery(chefId: string): QuerySource<Menu[]> {
    return defineListQuery({
        key: `kitchenMenus/${chefId}`,
        schema: menuSchema,
        build: ({firestore}) =>
            query(
                collection(firestore, 'menus'),
                where('chefId', '==', chefId),
                where('published', '==', true),
                orderBy('updatedAt', 'desc'),
            ),
    });
}

export function createKitchenDinnersQuery(chefId: string): QuerySource<DinnerEvent[]> {
    return defineListQuery({
        key: `kitchenDinners/${chefId}`,
        schema: eventSchema,
        pageSize: KITCHEN_PAGE_SIZE,
        build: ({firestore, now}) =>
            query(
                collection(firestore, 'events'),
                where('chefId', '==', chefId),
                where('visibility', '==', 'public'),
                where('status', '==', 'published'),
                where('startsAt', '>', now),
                orderBy('startsAt'),
            ),
    });
}

import {collection, orderBy, query, where} from 'firebase/firestore';
import {menuSchema, type Menu} from '../entities/menu';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

/** The signed-in chef's drafts and published menus, most recently edited first. */
export function createMenuLibraryQuery(): QuerySource<Menu[]> {
    return defineListQuery({
        key: 'menuLibrary',
        schema: menuSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'menus'), where('chefId', '==', userId), orderBy('updatedAt', 'desc')),
    });
}

export function createOwnPublishedMenusQuery(): QuerySource<Menu[]> {
    return defineListQuery({
        key: 'menuLibrary/published',
        schema: menuSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'menus'),
                where('chefId', '==', userId),
                where('published', '==', true),
                orderBy('updatedAt', 'desc'),
            ),
    });
}

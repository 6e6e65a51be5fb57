import {collection, orderBy, query, where} from 'firebase/firestore';
import {MENU_ID_PREFIX, menuSchema, type Menu} from '../entities/menu';
import type {ValidMenu} from '../entities/menuDraft';
import {callFunction} from './callFunction';
import {createId, type Client} from './client';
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

export function createMenuId(client: Client): string {
    return MENU_ID_PREFIX + createId(client);
}

/** If only publishing fails, the menu stays in the library as a draft. */
export async function saveMenu(client: Client, menuId: string, content: ValidMenu, publishes: boolean): Promise<Menu> {
    const saved = await callFunction(client, 'saveMenu', {menuId, ...content});
    return publishes && !saved.published ? callFunction(client, 'publishMenu', {menuId}) : saved;
}

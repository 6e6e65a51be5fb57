import {chefSchema, type Chef} from '../entities/chef';
import {eventSchema, type DinnerEvent} from '../entities/event';
import {menuSchema, type Menu} from '../entities/menu';
import {profileSchema, type Profile} from '../entities/profile';
import {recipeSchema, type Recipe} from '../entities/recipe';
import {defineDocumentQuery} from './query/documentQuery';
import type {QuerySource} from './query/querySource';

export function createEventQuery(eventId: string): QuerySource<DinnerEvent | null> {
    return defineDocumentQuery(`events/${eventId}`, eventSchema);
}

export function createChefQuery(chefId: string): QuerySource<Chef | null> {
    return defineDocumentQuery(`chefs/${chefId}`, chefSchema);
}

export function createMenuQuery(menuId: string): QuerySource<Menu | null> {
    return defineDocumentQuery(`menus/${menuId}`, menuSchema);
}

export function createProfileQuery(userId: string): QuerySource<Profile | null> {
    return defineDocumentQuery(`profiles/${userId}`, profileSchema);
}

/** `id` is the id of a menu or an event. */
export function createRecipeQuery(id: string): QuerySource<Recipe | null> {
    return defineDocumentQuery(`recipes/${id}`, recipeSchema);
}

import type {Menu} from '../../entities/menu';
import type {DishWithLines} from '../../entities/menuDraft';
import {defineScreen} from '../defineScreen';

interface MenuBuilderParams {
    /** Absent for a new menu. */
    menuId?: string;
    /** Receives the menu once it is saved and complete. */
    onSaved?(menu: Menu): void;
    /** Calls `onSaved` only for a published menu. */
    requiresPublishing?: boolean;
}

interface DishParams {
    courseName: string;
    baseServings: number;
    initialValue: DishWithLines;
    onChange(value: DishWithLines): void;
    onRemove(): void;
}

export const workRoutes = {
    'Work/Home': defineScreen({load: () => require('../../screens/Work/WorkScreen').WorkScreen, title: null}),
    'Work/Menus': defineScreen({
        load: () => require('../../screens/Work/MenuLibraryScreen').MenuLibraryScreen,
        title: 'Menus',
    }),
    'Work/Menu': defineScreen<{menuId: string}>({
        load: () => require('../../screens/Work/MenuScreen').MenuScreen,
        title: 'Menu',
    }),
    'Work/MenuBuilder': defineScreen<MenuBuilderParams>({
        load: () => require('../../screens/Work/MenuBuilderScreen').MenuBuilderScreen,
        title: 'New menu',
    }),
    'Work/Dish': defineScreen<DishParams>({
        load: () => require('../../screens/Work/DishScreen').DishScreen,
        title: 'Dish',
    }),
    'Work/EventMenu': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Work/EventMenuScreen').EventMenuScreen,
        title: 'Dinner menu',
    }),
    'Work/NewDinner': defineScreen<{menu?: Menu}>({
        load: () => require('../../screens/Work/NewDinnerScreen').NewDinnerScreen,
        title: 'New dinner',
    }),
    'Work/EditDinner': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Work/EditDinnerScreen').EditDinnerScreen,
        title: 'Edit dinner',
    }),
    'Work/Roster': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Work/RosterScreen').RosterScreen,
        title: 'Your dinner',
        link: {kind: 'roster', getParams: eventId => ({eventId})},
    }),
};

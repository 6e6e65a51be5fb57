import type {Menu} from '../../entities/menu';
import {defineScreen} from '../defineScreen';

export const workRoutes = {
    'Work/Home': defineScreen({load: () => require('../../screens/Work/WorkScreen').WorkScreen, title: null}),
    'Work/Menus': defineScreen({
        load: () => require('../../screens/Work/MenuLibraryScreen').MenuLibraryScreen,
        title: 'Menus',
    }),
    'Work/MenuBuilder': defineScreen<{menuId?: string; onSaved?(menu: Menu): void; requiresPublishing?: boolean}>({
        load: () => require('../../screens/Work/MenuBuilderScreen').MenuBuilderScreen,
        title: 'MenuBuilder',
    }),
    'Work/EventMenu': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Work/EventMenuScreen').EventMenuScreen,
        title: 'EventMenu',
    }),
    'Work/Roster': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Work/RosterScreen').RosterScreen,
        title: 'Roster',
    }),
};

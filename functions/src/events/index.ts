import type {Feature} from '../core/feature';
import {cancelDinner} from './cancelDinner';
import {completeDinners, deleteDinnerDraft, publishDinner} from './dinnerStatus';
import {saveEventMenu, swapEventMenu} from './eventMenu';
import {deleteMenu, duplicateMenu, publishMenu, saveMenu, unpublishMenu} from './menus';
import {checkInGuest, sendDinnerUpdate} from './roster';
import {saveDinner} from './saveDinner';

export const eventsFeature: Feature = {
    callables: {
        saveMenu,
        publishMenu,
        unpublishMenu,
        duplicateMenu,
        deleteMenu,
        saveDinner,
        publishDinner,
        deleteDinnerDraft,
        cancelDinner,
        saveEventMenu,
        swapEventMenu,
        checkInGuest,
        sendDinnerUpdate,
    },
    jobs: {completeDinners: {schedule: 'every 5 minutes', run: completeDinners}},
};

import {seedClub} from '../seed';
import {ensureEmulators} from '../stack/emulators';
import {getPortOffset, runScript} from '../stack/runScript';

runScript(async addCleanup => {
    await ensureEmulators(getPortOffset(), addCleanup);
    await seedClub(getPortOffset());
    console.log('The emulators hold a fresh sample club.');
});

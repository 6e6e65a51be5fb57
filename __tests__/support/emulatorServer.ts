import {deleteApp} from 'firebase-admin/app';
import {sendDevCommand} from '../../dev/devCommands';
import {getFunctionsUrl} from '../../dev/environment';
import {createDevDependencies} from '../../dev/functions/devDependencies';
import {listInbox} from '../../dev/functions/inbox';
import {createSeedContext} from '../../dev/seed/seedContext';
import {clearFirestore} from '../../dev/stack/emulators';
import {getPortOffset} from '../../dev/stack/runScript';

/** Gives each test of the file an empty database behind the Functions emulator, where triggers fire. */
export function setUpEmulatorServer() {
    const functionsUrl = getFunctionsUrl(getPortOffset());
    let clockOffsetMs = 0;
    const context = createSeedContext(createDevDependencies(getPortOffset(), {now: () => Date.now() + clockOffsetMs}));

    beforeEach(async () => {
        clockOffsetMs = 0;
        await sendDevCommand(functionsUrl, 'resetClock', {});
        await clearFirestore(getPortOffset());
    });
    afterAll(async () => {
        await context.firestore.terminate();
        await deleteApp(context.auth.app);
    });

    return Object.assign(context, {
        /** Moves the server's clock and runs every job. */
        async advanceTime(durationMs: number) {
            clockOffsetMs += durationMs;
            await sendDevCommand(functionsUrl, 'advanceClock', {durationMs});
        },
        listInbox: () => listInbox(context.firestore),
    });
}

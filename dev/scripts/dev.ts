import {context as createBuildContext} from 'esbuild';
import {getPorts} from '../environment';
import {seedClub} from '../seed';
import {TEST_LOGINS} from '../seed/testLogins';
import {createDevBuildOptions} from '../stack/emulatorProject';
import {getEmulatorLogPath, startEmulators} from '../stack/emulators';
import {startJobTimer} from '../stack/jobTimer';
import {startMetro} from '../stack/metro';
import {assertPortsFree} from '../stack/prerequisites';
import {getPortOffset, runScript, waitForInterrupt} from '../stack/runScript';

runScript(async addCleanup => {
    const portOffset = getPortOffset();
    const ports = getPorts(portOffset);
    await assertPortsFree(ports);
    console.log('Starting the emulators and building the preview. The first run takes about a minute.');

    const functionsBuild = await createBuildContext(createDevBuildOptions(portOffset));
    addCleanup(() => functionsBuild.dispose());
    await functionsBuild.watch();

    await startEmulators(portOffset, addCleanup);
    const [previewUrl] = await Promise.all([startMetro(ports.metro, addCleanup), seedClub(portOffset)]);
    addCleanup(startJobTimer(portOffset));

    console.log(`\nTableleaf is running: ${previewUrl}/${portOffset ? `?portOffset=${portOffset}` : ''}`);
    console.log(`Server log: ${getEmulatorLogPath(portOffset)}\n`);
    console.log('Test logins (the sign-in code arrives in the inbox beside the phone):');
    TEST_LOGINS.forEach(({phone, name, description}) => console.log(`  ${phone}  ${name.padEnd(16)} ${description}`));
    console.log('\nPress Ctrl-C to stop.');
    await waitForInterrupt();
});

import {getEmulatorLogPath, startEmulators} from '../stack/emulators';
import {getPortOffset, runScript, waitForInterrupt} from '../stack/runScript';

runScript(async addCleanup => {
    const portOffset = getPortOffset();
    await startEmulators(portOffset, addCleanup);
    console.log(`The emulators are running with portOffset=${portOffset}. Log: ${getEmulatorLogPath(portOffset)}`);
    await waitForInterrupt();
});

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {getPorts} from '../environment';
import {ensureEmulators} from '../stack/emulators';
import {ensurePreview} from '../stack/metro';
import {getPortOffset, runScript, type Cleanup} from '../stack/runScript';

const TEST_PORT_OFFSET = 400;

async function runJest(args: string[], addCleanup: (cleanup: Cleanup) => void): Promise<number> {
    const child = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...args], {stdio: 'inherit'});
    addCleanup(() => child.kill());
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
}

runScript(async addCleanup => {
    const portOffset = getPortOffset(TEST_PORT_OFFSET);
    const jestArgs = process.argv.slice(2);
    await ensureEmulators(portOffset, addCleanup);
    process.env.PREVIEW_URL = await ensurePreview(getPorts(portOffset).metro, addCleanup);
    if (jestArgs.length > 0) {
        return runJest(['--runInBand', ...jestArgs], addCleanup);
    }
    // App and browser tests share the Functions emulator's database, so they run one at a time.
    const exitCodes = await Promise.all([
        runJest(['--selectProjects', 'node', '--maxWorkers', '2'], addCleanup),
        runJest(['--selectProjects', 'app', 'browser', '--runInBand'], addCleanup),
    ]);
    return Math.max(...exitCodes);
});

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {sendDevCommand} from '../devCommands';
import {getFunctionsUrl, getPorts, LOOPBACK_HOST, PROJECT_ID} from '../environment';
import {setEmulatorEnvironment} from '../functions/devDependencies';
import {getStackDirectory, writeEmulatorProject} from './emulatorProject';
import {assertPortsFree, isPortBusy, requireCommand, SetupError} from './prerequisites';
import type {Cleanup} from './runScript';
import {startSmtpInbox} from './smtpInbox';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 300;
/** The Functions emulator waits a second after a file changes before it reloads. */
const RELOAD_DELAY_MS = 4000;
const CLEAR_ATTEMPT_COUNT = 10;
const READY_MESSAGE = 'All emulators ready';

export function getEmulatorLogPath(portOffset: number): string {
    return path.join(getStackDirectory(portOffset), 'emulators.log');
}

/** Starts the Auth, Firestore and Functions emulators and the SMTP inbox. */
export async function startEmulators(portOffset: number, addCleanup: (cleanup: Cleanup) => void): Promise<void> {
    const firebasePath = requireCommand('firebase', 'Install it with: npm install --global firebase-tools@14');
    requireCommand('java', 'Install Java 17 or later, which the Firestore emulator needs.');
    const ports = getPorts(portOffset);
    await assertPortsFree(Object.fromEntries(Object.entries(ports).filter(([name]) => name !== 'metro')));
    setEmulatorEnvironment(portOffset);
    await writeEmulatorProject(portOffset);
    addCleanup(await startSmtpInbox(portOffset));

    const directory = getStackDirectory(portOffset);
    const logPath = getEmulatorLogPath(portOffset);
    const logFile = fs.openSync(logPath, 'w');
    // With --inspect-functions, every function shares one process instead of starting its own.
    const args = [
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--inspect-functions',
        String(ports.inspector),
    ];
    const child = spawn(firebasePath, args, {
        cwd: directory,
        env: {...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120'},
        stdio: ['ignore', logFile, logFile],
        detached: true,
    });
    const exit = once(child, 'exit');
    addCleanup(() => {
        child.kill('SIGINT');
        return exit;
    });

    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!fs.readFileSync(logPath, 'utf8').includes(READY_MESSAGE)) {
        if (child.exitCode !== null || Date.now() > deadline) {
            throw new SetupError(`The emulators did not start. See ${logPath}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
    await sendDevCommand(getFunctionsUrl(portOffset), 'resetClock', {});
}

/** Uses the emulators at `portOffset` with the current functions and rules if they run, and starts them otherwise. */
export async function ensureEmulators(portOffset: number, addCleanup: (cleanup: Cleanup) => void): Promise<void> {
    if (!(await isPortBusy(getPorts(portOffset).hub))) {
        return startEmulators(portOffset, addCleanup);
    }
    setEmulatorEnvironment(portOffset);
    if (await writeEmulatorProject(portOffset)) {
        await sleep(RELOAD_DELAY_MS);
    }
}

export async function clearFirestore(portOffset: number, projectId = PROJECT_ID): Promise<void> {
    const url = `http://${LOOPBACK_HOST}:${getPorts(portOffset).firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    // The emulator answers 500 once for each listener whose client has just disconnected.
    for (let attempt = 1; attempt <= CLEAR_ATTEMPT_COUNT; attempt += 1) {
        if ((await fetch(url, {method: 'DELETE'})).ok) {
            return;
        }
    }
    throw new Error(`Clearing projectId=${projectId} failed attemptCount=${CLEAR_ATTEMPT_COUNT} times`);
}

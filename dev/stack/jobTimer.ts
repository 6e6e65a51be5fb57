import {sendDevCommand} from '../devCommands';
import {getFunctionsUrl} from '../environment';
import type {Cleanup} from './runScript';

const JOB_INTERVAL_MS = 10_000;

export function startJobTimer(portOffset: number): Cleanup {
    // A run fails while the functions reload, and the next one repeats its work.
    const runJobs = (): unknown => sendDevCommand(getFunctionsUrl(portOffset), 'runJobs', {}).catch(() => undefined);
    const interval = setInterval(runJobs, JOB_INTERVAL_MS);
    return () => clearInterval(interval);
}

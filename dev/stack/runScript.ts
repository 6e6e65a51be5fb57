import {SetupError} from './prerequisites';

export type Cleanup = () => unknown;

export function getPortOffset(defaultOffset = 0): number {
    return Number(process.env.PORT_OFFSET ?? defaultOffset);
}

export function waitForInterrupt(): Promise<never> {
    return new Promise(() => undefined);
}

/** Runs `main`, then every cleanup that it added, in reverse order. They also run after a failure or Ctrl-C. */
export function runScript(main: (addCleanup: (cleanup: Cleanup) => void) => Promise<number | void>): void {
    const cleanups: Cleanup[] = [];
    let isExiting = false;

    async function exit(exitCode: number): Promise<void> {
        if (isExiting) {
            return;
        }
        isExiting = true;
        for (const cleanup of cleanups.reverse()) {
            await Promise.resolve().then(cleanup).catch(console.error);
        }
        process.exit(exitCode);
    }

    function exitWithError(error: unknown): Promise<void> {
        // Writing to a closed terminal throws too, so a second error is not printed.
        if (!isExiting) {
            console.error(error instanceof SetupError ? error.message : error);
        }
        return exit(1);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => void exit(130));
    }
    process.on('uncaughtException', exitWithError);
    main(cleanup => cleanups.push(cleanup)).then(exitCode => exit(exitCode ?? 0), exitWithError);
}

import {useCallback, useRef, useState} from 'react';
import type {CallableName, CallableOutput, CallableRequest} from '../entities/callables';
import {AppError, getErrorMessage} from '../entities/errors';
import {callFunction} from '../services/callFunction';
import {createId, type Client} from '../services/client';
import {useClient, useScreenContext} from './useClient';

export interface Action<Args extends unknown[], Result> {
    /** Never rejects. Resolves to null if the action failed or was already running. */
    run(...args: Args): Promise<{value: Result} | null>;
    isPending: boolean;
    error: AppError | null;
    /** The member's words for `error`. */
    errorMessage: string | null;
    clearError(): void;
}

interface ActionOptions {
    /** For an action with nowhere on the screen to show `errorMessage`. */
    showsErrorToast?: boolean;
}

/** Tracks a service call that the member starts: progress, failure, and no second submission. */
export function useAction<Args extends unknown[], Result>(
    perform: (client: Client, ...args: Args) => Promise<Result>,
    {showsErrorToast = false}: ActionOptions = {},
): Action<Args, Result> {
    const {client, router} = useScreenContext();
    const isRunning = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [error, setError] = useState<AppError | null>(null);

    async function run(...args: Args): Promise<{value: Result} | null> {
        if (isRunning.current) {
            return null;
        }
        isRunning.current = true;
        setIsPending(true);
        setError(null);
        try {
            return {value: await perform(client, ...args)};
        } catch (thrown) {
            if (!(thrown instanceof AppError)) {
                client.platform.crashReporter.captureError(thrown);
            }
            setError(thrown instanceof AppError ? thrown : new AppError('internal', 'The action failed unexpectedly'));
            if (showsErrorToast) {
                router.showToast(getErrorMessage(thrown), 'error');
            }
            return null;
        } finally {
            isRunning.current = false;
            setIsPending(false);
        }
    }

    const clearError = useCallback(() => setError(null), []);
    return {run, isPending, error, errorMessage: error && getErrorMessage(error), clearError};
}

/** `useAction` for a single callable. */
export function useCallable<Name extends CallableName>(
    name: Name,
    options?: ActionOptions,
): Action<[CallableRequest<Name>], CallableOutput<Name>> {
    return useAction((client, request: CallableRequest<Name>) => callFunction(client, name, request), options);
}

/** Returns an id that stays the same while the screen is open, so a retried submission creates nothing twice. */
export function useClientId(): string {
    const client = useClient();
    return useState(() => createId(client))[0];
}

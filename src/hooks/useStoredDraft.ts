import {useEffect, useMemo, useState} from 'react';
import type {z} from 'zod';
import {getUserStorage} from '../services/client';
import {useClient} from './useClient';
import {useUser} from './useSession';

export interface StoredDraft<Value> {
    /** False until the device's storage has been read. */
    isLoaded: boolean;
    /** The unsaved edits if there are any, and otherwise `savedValue`. */
    value: Value;
    isDirty: boolean;
    /** True if the edits come from an earlier visit. */
    isRestored: boolean;
    change(getNextValue: (value: Value) => Value): void;
    /** Returns to `savedValue`. */
    revert(): void;
    /** Erases the stored edits but keeps showing them, for a screen that is about to close. */
    erase(): void;
}

/** Edits `savedValue` and keeps the edits on the device under `key`, so that they survive closing the app. */
export function useStoredDraft<Value>(key: string, schema: z.ZodType<Value>, savedValue: Value): StoredDraft<Value> {
    const client = useClient();
    const userId = useUser().id;
    const storage = useMemo(() => getUserStorage(client, userId), [client, userId]);
    const {captureError} = client.platform.crashReporter;
    const [state, setState] = useState<{edits: Value | null; isRestored: boolean} | null>(null);
    const edits = state?.edits ?? null;

    useEffect(() => {
        void storage
            .read(key, schema)
            .then(stored => setState({edits: stored?.value ?? null, isRestored: stored !== null}));
    }, [storage, key, schema]);

    useEffect(() => {
        if (edits !== null) {
            storage.write(key, edits).catch(captureError);
        }
    }, [storage, key, edits, captureError]);

    const erase = (): void => void storage.remove(key).catch(captureError);
    return {
        isLoaded: state !== null,
        value: edits ?? savedValue,
        isDirty: edits !== null,
        isRestored: state?.isRestored ?? false,
        change: getNextValue =>
            setState(current => current && {...current, edits: getNextValue(current.edits ?? savedValue)}),
        revert() {
            setState({edits: null, isRestored: false});
            erase();
        },
        erase,
    };
}

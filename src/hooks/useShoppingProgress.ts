import {useEffect, useMemo, useState} from 'react';
import {z} from 'zod';
import {aiShoppingListSchema} from '../entities/aiShoppingList';
import {getUserStorage} from '../services/client';
import {useClient} from './useClient';
import {useUser} from './useSession';

const progressSchema = z.object({
    /** Null follows the dinner's own count. */
    guestCount: z.number().int().positive().nullable(),
    checkedIds: z.array(z.string()),
    order: z.enum(['name', 'aisle']),
    aiList: aiShoppingListSchema.nullable(),
});
export type ShoppingProgress = z.infer<typeof progressSchema>;

const INITIAL_PROGRESS: ShoppingProgress = {guestCount: null, checkedIds: [], order: 'name', aiList: null};

export interface ShoppingProgressState {
    progress: ShoppingProgress;
    updateProgress(getChanges: (current: ShoppingProgress) => Partial<ShoppingProgress>): void;
}

/**
 * What the chef has done on one shopping list; null while it is being read. It is kept on the device, so it works in
 * a store without signal.
 */
export function useShoppingProgress(eventId: string): ShoppingProgressState | null {
    const client = useClient();
    const userId = useUser().id;
    const storage = useMemo(() => getUserStorage(client, userId), [client, userId]);
    const key = `shopping-progress/${eventId}`;
    const [progress, setProgress] = useState<ShoppingProgress | null>(null);

    useEffect(() => {
        void storage.read(key, progressSchema).then(stored => setProgress(stored?.value ?? INITIAL_PROGRESS));
    }, [storage, key]);
    useEffect(() => {
        if (progress) {
            storage.write(key, progress).catch(client.platform.crashReporter.captureError);
        }
    }, [client, storage, key, progress]);

    return (
        progress && {
            progress,
            updateProgress: getChanges => setProgress(current => current && {...current, ...getChanges(current)}),
        }
    );
}

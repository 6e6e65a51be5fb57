import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';

const KEY_PREFIX = 'user:';
const FORMAT_VERSION = 1;

export interface StoredValue<T> {
    value: T;
    savedAt: number;
}

/** One member's data on the device: the offline cache, and drafts. It is erased at sign-out. */
export interface UserStorage {
    /** Returns null for a missing entry, and for one that does not match `schema`. */
    read<T>(key: string, schema: z.ZodType<T>): Promise<StoredValue<T> | null>;
    write(key: string, value: unknown): Promise<void>;
    remove(key: string): Promise<void>;
}

export function createUserStorage(userId: string, isCurrentUser: () => boolean): UserStorage {
    const getStorageKey = (key: string): string => `${KEY_PREFIX}${userId}:v${FORMAT_VERSION}:${key}`;
    return {
        async read(key, schema) {
            try {
                const json = await AsyncStorage.getItem(getStorageKey(key));
                return z.object({value: schema, savedAt: z.number()}).parse(JSON.parse(json ?? 'null'));
            } catch {
                return null;
            }
        },
        async write(key, value) {
            // A request that finishes after sign-out must not put the member's data back.
            if (isCurrentUser()) {
                await AsyncStorage.setItem(getStorageKey(key), JSON.stringify({value, savedAt: Date.now()}));
            }
        },
        remove: key => AsyncStorage.removeItem(getStorageKey(key)),
    };
}

export async function clearUserStorage(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(keys.filter(key => key.startsWith(KEY_PREFIX)));
}

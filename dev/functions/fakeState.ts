import type {Firestore} from 'firebase-admin/firestore';

/** Where a server-side fake keeps its records. */
export interface FakeState {
    get<T>(path: string): Promise<T | undefined>;
    /** Atomically replaces the record at `path` with the result of `change`, and returns that. */
    update<T>(path: string, change: (current: T | undefined) => T): Promise<T>;
}

/** Shared between processes. The rules deny clients every collection that is used here. */
export function createFirestoreState(firestore: Firestore): FakeState {
    return {
        get: async path => (await firestore.doc(path).get()).get('value'),
        update: (path, change) =>
            firestore.runTransaction(async transaction => {
                const value = change((await transaction.get(firestore.doc(path))).get('value'));
                transaction.set(firestore.doc(path), {value});
                return value;
            }),
    };
}

export function createMemoryState(records = new Map<string, unknown>()): FakeState {
    return {
        get: async <T>(path: string) => records.get(path) as T | undefined,
        async update<T>(path: string, change: (current: T | undefined) => T) {
            const value = change(records.get(path) as T | undefined);
            records.set(path, value);
            return value;
        },
    };
}

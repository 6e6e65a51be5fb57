import {Timestamp, type DocumentSnapshot} from 'firebase/firestore';
import type {z} from 'zod';

/** Converts a document to its entity. A top-level server timestamp becomes epoch milliseconds. */
export function parseDocument<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T {
    const fields = Object.entries(snapshot.data({serverTimestamps: 'estimate'}) ?? {}).map(([name, value]) => [
        name,
        value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
    ]);
    return schema.parse({...Object.fromEntries(fields), id: snapshot.id});
}

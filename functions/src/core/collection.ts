import type {CollectionReference, DocumentReference, Firestore, Query} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {AppError} from '../../../src/entities/errors';

/** A server context, or a transaction. */
export interface FirestoreSource {
    firestore: Firestore;
}

export interface Entity {
    id: string;
}

export type CollectionGetter<T> = (source: FirestoreSource) => CollectionReference<T>;

/** Returns a getter for the collection at `path`, whose documents are parsed with `schema` when read. */
export function defineCollection<T extends Entity>(path: string, schema: z.ZodType<T>): CollectionGetter<T> {
    return ({firestore}) =>
        firestore.collection(path).withConverter<T>({
            toFirestore: entity => entity as T,
            fromFirestore: snapshot => schema.parse({...snapshot.data(), id: snapshot.id}),
        });
}

export async function getDocument<T>(reference: DocumentReference<T>): Promise<T | null> {
    return (await reference.get()).data() ?? null;
}

export async function requireDocument<T>(reference: DocumentReference<T>): Promise<T> {
    const entity = await getDocument(reference);
    if (!entity) {
        throw new AppError('not-found', `No document at path=${reference.path}`);
    }
    return entity;
}

export async function listDocuments<T>(query: Query<T>): Promise<T[]> {
    return (await query.get()).docs.map(snapshot => snapshot.data());
}

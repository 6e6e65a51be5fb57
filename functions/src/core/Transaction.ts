import type {
    DocumentReference,
    DocumentSnapshot,
    Firestore,
    Query,
    Timestamp,
    WriteBatch,
} from 'firebase-admin/firestore';
import {AppError} from '../../../src/entities/errors';
import type {Entity} from './collection';
import type {ServerContext} from './context';

interface TrackedDocument {
    reference: DocumentReference;
    /** The entity as this transaction sees it; null if it is missing or deleted. */
    entity: Entity | null;
    /** The version that was read; `missing` if there was no document, `unread` for a write without a read. */
    version: Timestamp | 'missing' | 'unread';
    isModified: boolean;
}

type CommitCallback = () => Promise<unknown>;

export type DocumentReader = <T>(reference: DocumentReference<T>) => Promise<DocumentSnapshot<T>>;

/**
 * An optimistic transaction. Reads take no lock and see the transaction's own writes. The commit is one atomic batch
 * that fails if any document that was read has changed since.
 */
export class Transaction {
    readonly context: ServerContext;
    readonly firestore: Firestore;
    readonly now: number;
    readonly commitCallbacks: CommitCallback[] = [];
    hasQueried = false;
    private readonly readDocument: DocumentReader;
    private readonly documents: Map<string, TrackedDocument>;

    /** With `previous`, starts from its uncommitted reads and writes, and commits them together with its own. */
    constructor(
        context: ServerContext,
        readDocument: DocumentReader = reference => reference.get(),
        previous?: Transaction,
    ) {
        this.readDocument = readDocument;
        this.documents = new Map(previous?.documents);
        this.context = context;
        this.firestore = context.firestore;
        this.now = context.clock.now();
    }

    async get<T extends Entity>(reference: DocumentReference<T>): Promise<T | null> {
        const tracked = this.documents.get(reference.path) ?? this.trackSnapshot(await this.readDocument(reference));
        return tracked.entity as T | null;
    }

    async require<T extends Entity>(reference: DocumentReference<T>): Promise<T> {
        const entity = await this.get(reference);
        if (!entity) {
            throw new AppError('not-found', `No document at path=${reference.path}`);
        }
        return entity;
    }

    /**
     * Returns the stored matches of `query`, with this transaction's changes to them applied. A document that starts
     * to match later is not detected, so first read a parent document that every such change also writes.
     */
    async list<T extends Entity>(query: Query<T>): Promise<T[]> {
        this.hasQueried = true;
        const {docs} = await query.get();
        return docs.map(snapshot => this.trackSnapshot(snapshot).entity as T | null).filter(entity => entity !== null);
    }

    set<T extends Entity>(reference: DocumentReference<T>, entity: NoInfer<T>): void {
        this.trackWrite(reference, entity);
    }

    /** Replaces the top-level fields in `changes` and returns the new entity. */
    async update<T extends Entity>(reference: DocumentReference<T>, changes: Partial<NoInfer<T>>): Promise<T> {
        const entity = {...(await this.require(reference)), ...changes};
        this.trackWrite(reference, entity);
        return entity;
    }

    delete<T extends Entity>(reference: DocumentReference<T>): void {
        this.trackWrite(reference, null);
    }

    /** Runs `callback` after a successful commit. Its failure is logged, so a job must be able to repeat the work. */
    afterCommit(callback: CommitCallback): void {
        this.commitCallbacks.push(callback);
    }

    /** Returns the pending writes by document; a null entity is a deletion. */
    listWrites(): Pick<TrackedDocument, 'reference' | 'entity'>[] {
        return [...this.documents.values()].filter(document => document.isModified);
    }

    async commit(): Promise<void> {
        if (this.listWrites().length > 0) {
            const batch = this.firestore.batch();
            this.documents.forEach(document => addToBatch(batch, document));
            await batch.commit();
        }
    }

    private trackSnapshot<T extends Entity>(snapshot: DocumentSnapshot<T>): TrackedDocument {
        const tracked: TrackedDocument = this.documents.get(snapshot.ref.path) ?? {
            reference: snapshot.ref.withConverter(null),
            entity: snapshot.data() ?? null,
            version: snapshot.updateTime ?? 'missing',
            isModified: false,
        };
        this.documents.set(snapshot.ref.path, tracked);
        return tracked;
    }

    private trackWrite<T extends Entity>(reference: DocumentReference<T>, entity: T | null): void {
        const version = this.documents.get(reference.path)?.version ?? 'unread';
        this.documents.set(reference.path, {
            reference: reference.withConverter(null),
            entity,
            version,
            isModified: true,
        });
    }
}

function addToBatch(batch: WriteBatch, {reference, entity, version, isModified}: TrackedDocument): WriteBatch {
    if (version === 'unread') {
        return entity ? batch.set(reference, entity) : batch.delete(reference);
    }
    if (version === 'missing') {
        return entity ? batch.create(reference, entity) : batch.delete(reference, {exists: false});
    }
    if (!entity) {
        return batch.delete(reference, {lastUpdateTime: version});
    }
    // Rewriting `id` changes nothing; it carries the precondition for a document that was only read.
    return batch.update(reference, isModified ? {...entity} : {id: reference.id}, {lastUpdateTime: version});
}

import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus, type DocumentReference, type DocumentSnapshot} from 'firebase-admin/firestore';
import {AppError} from '../../../src/entities/errors';
import type {ServerContext} from './context';
import {Transaction, type DocumentReader} from './Transaction';

const MAX_ATTEMPT_COUNT = 30;
const BASE_BACKOFF_MS = 10;
const MAX_BACKOFF_MS = 500;
const CONFLICT_CODES: unknown[] = [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
];
/** A batch that fails with one of these was not applied. The SDK's own validation errors have no code. */
const INVALID_WRITE_CODES: unknown[] = [undefined, GrpcStatus.INVALID_ARGUMENT];

export interface GroupMember {
    context: ServerContext;
    operation(transaction: Transaction): Promise<unknown>;
    /** Set once `operation` is seen to run a query. A query cannot see uncommitted writes, so it starts a group. */
    hasQueried: boolean;
}

export type Outcome = {transaction: Transaction; result: unknown} | {error: unknown};

/** Returns a reader that requests each document once. */
function createSharedReader(): DocumentReader {
    const snapshots = new Map<string, Promise<DocumentSnapshot<unknown>>>();
    return <T>(reference: DocumentReference<T>) => {
        const snapshot = snapshots.get(reference.path) ?? reference.get();
        snapshots.set(reference.path, snapshot);
        return snapshot as Promise<DocumentSnapshot<T>>;
    };
}

async function runMember(member: GroupMember, transaction: Transaction): Promise<Outcome> {
    try {
        return {transaction, result: await member.operation(transaction)};
    } catch (error) {
        return {error};
    } finally {
        member.hasQueried ||= transaction.hasQueried;
    }
}

/** Runs `members` in order, each on the writes of those before it. `combined` holds the writes of all that succeeded. */
async function runInOrder(members: GroupMember[]): Promise<{outcomes: Outcome[]; combined?: Transaction}> {
    const readDocument = createSharedReader();
    if (members.length > 1) {
        // A concurrent dry run fills the reader, so that the ordered run below does not wait for one read at a time.
        await Promise.all(members.map(member => runMember(member, new Transaction(member.context, readDocument))));
    }
    const outcomes: Outcome[] = [];
    let combined: Transaction | undefined;
    for (const member of members) {
        const outcome = await runMember(member, new Transaction(member.context, readDocument, combined));
        if (member.hasQueried && outcomes.length > 0) {
            break;
        }
        outcomes.push(outcome);
        combined = 'transaction' in outcome ? outcome.transaction : combined;
    }
    return {outcomes, combined};
}

/**
 * Commits a prefix of `members`, at least the first, in one batch, and repeats them on a conflict. Returns the outcome
 * of each member of that prefix. An operation that throws, or whose write is invalid, does not affect the others.
 */
export async function commitGroup(members: GroupMember[]): Promise<Outcome[]> {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
        const {outcomes, combined} = await runInOrder(members);
        try {
            await combined?.commit();
            return outcomes;
        } catch (error) {
            const {code} = error as {code?: unknown};
            if (INVALID_WRITE_CODES.includes(code) && outcomes.length > 1) {
                return commitGroup(members.slice(0, 1));
            }
            if (!CONFLICT_CODES.includes(code)) {
                return outcomes.map(() => ({error}));
            }
            await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt));
        }
    }
    const busyError = new AppError('busy', `Transaction conflicted in all attemptCount=${MAX_ATTEMPT_COUNT} attempts`);
    return members.map(() => ({error: busyError}));
}

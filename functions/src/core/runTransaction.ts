import type {Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {commitGroup, type GroupMember, type Outcome} from './commitGroup';
import type {ServerContext} from './context';
import type {Transaction} from './Transaction';

/** Bounds the size of one commit. */
const MAX_GROUP_SIZE = 100;

interface QueuedOperation extends GroupMember {
    settle(outcome: Outcome): void;
}

const queuesByDatabase = new WeakMap<Firestore, Map<string, QueuedOperation[]>>();

function getNextGroup(queue: QueuedOperation[]): QueuedOperation[] {
    const candidates = queue.slice(0, MAX_GROUP_SIZE);
    const endIndex = candidates.findIndex((candidate, index) => index > 0 && candidate.hasQueried);
    return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

async function drainQueue(queues: Map<string, QueuedOperation[]>, queueKey: string): Promise<void> {
    const queue = queues.get(queueKey) ?? [];
    while (queue.length > 0) {
        const outcomes = await commitGroup(getNextGroup(queue));
        outcomes.forEach(outcome => queue.shift()?.settle(outcome));
    }
    queues.delete(queueKey);
}

function enqueueOperation(queueKey: string, member: GroupMember): Promise<Outcome> {
    const queues = queuesByDatabase.get(member.context.firestore) ?? new Map<string, QueuedOperation[]>();
    queuesByDatabase.set(member.context.firestore, queues);
    return new Promise(settle => {
        const runningQueue = queues.get(queueKey);
        if (runningQueue) {
            runningQueue.push({...member, settle});
        } else {
            queues.set(queueKey, [{...member, settle}]);
            void drainQueue(queues, queueKey);
        }
    });
}

/**
 * Runs `operation` and commits its writes. It may run more than once, so it must have no other side effect, and it
 * must read through its transaction only.
 *
 * Operations with the same `queueKey` (an event, subscription or user id) take effect in turn within this instance,
 * and those that wait together share their reads and one commit. That avoids most conflicts; correctness never depends
 * on the queue. Transactions must not be nested.
 */
export async function runTransaction<Result>(
    context: ServerContext,
    queueKey: string,
    operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const outcome = await enqueueOperation(queueKey, {context, operation, hasQueried: false});
    if ('error' in outcome) {
        throw outcome.error;
    }
    await Promise.all(
        outcome.transaction.commitCallbacks.map(callback =>
            callback().catch(error => logger.error(`afterCommit callback failed for queueKey=${queueKey}`, error)),
        ),
    );
    return outcome.result as Result;
}

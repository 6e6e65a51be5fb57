import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit, {type LimitFunction} from 'p-limit';
import {AppError} from '../../../src/entities/errors';
import type {ServerContext} from './context';
import {Transaction} from './Transaction';

const MAX_ATTEMPT_COUNT = 30;
const BASE_BACKOFF_MS = 10;
const MAX_BACKOFF_MS = 500;
const CONFLICT_CODES: unknown[] = [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
];

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

const queues = new Map<string, {limit: LimitFunction; size: number}>();

async function enqueue<Result>(queueKey: string, task: () => Promise<Result>): Promise<Result> {
    const queue = queues.get(queueKey) ?? {limit: pLimit(1), size: 0};
    queues.set(queueKey, queue);
    queue.size += 1;
    try {
        return await queue.limit(task);
    } finally {
        queue.size -= 1;
        if (queue.size === 0) {
            queues.delete(queueKey);
        }
    }
}

async function commitWithRetry<Result>(
    context: ServerContext,
    operation: Operation<Result>,
): Promise<{transaction: Transaction; result: Result}> {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
        const transaction = new Transaction(context);
        const result = await operation(transaction);
        try {
            await transaction.commit();
            return {transaction, result};
        } catch (error) {
            if (!CONFLICT_CODES.includes((error as {code?: unknown}).code)) {
                throw error;
            }
            await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt));
        }
    }
    throw new AppError('busy', `Transaction conflicted in all attemptCount=${MAX_ATTEMPT_COUNT} attempts`);
}

/**
 * Runs `operation` and commits its writes, repeating it on a conflict, so it must have no other side effect.
 * Operations with the same `queueKey` (an event, subscription or user id) run in turn within this instance, which
 * avoids most conflicts; correctness never depends on the queue. Transactions must not be nested.
 */
export async function runTransaction<Result>(
    context: ServerContext,
    queueKey: string,
    operation: Operation<Result>,
): Promise<Result> {
    const {transaction, result} = await enqueue(queueKey, () => commitWithRetry(context, operation));
    await Promise.all(
        transaction.commitCallbacks.map(callback =>
            callback().catch(error => logger.error(`afterCommit callback failed for queueKey=${queueKey}`, error)),
        ),
    );
    return result;
}

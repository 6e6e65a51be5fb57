import {z} from 'zod';
import {AppError} from '../../../src/entities/errors';
import {instantSchema} from '../../../src/entities/fields';
import {defineCollection} from './collection';
import type {ServerContext} from './context';
import {processDocuments} from './processDocuments';
import {purgeDocument} from './purgeDocument';
import type {Transaction} from './Transaction';

/** `rateLimits/{key}`: the instants of the recent uses of one limit. At `purgeAt` all have left its window. */
export const getRateLimits = defineCollection(
    'rateLimits',
    z.object({id: z.string(), usedAt: z.array(instantSchema), purgeAt: instantSchema.default(0)}),
);

export interface RateLimit {
    key: string;
    maxCount: number;
    windowMs: number;
}

/** Records one use of a sliding-window limit. If the limit is reached, records nothing and returns when to retry. */
export async function consumeRateLimit(
    transaction: Transaction,
    {key, maxCount, windowMs}: RateLimit,
): Promise<{retryAt: number} | null> {
    const reference = getRateLimits(transaction).doc(key);
    const usedAt = ((await transaction.get(reference))?.usedAt ?? []).filter(
        instant => instant + windowMs > transaction.now,
    );
    if (usedAt.length >= maxCount) {
        return {retryAt: Math.min(...usedAt) + windowMs};
    }
    transaction.set(reference, {id: key, usedAt: [...usedAt, transaction.now], purgeAt: transaction.now + windowMs});
    return null;
}

/** Records one use of `limit`, or throws if it is reached. */
export async function enforceRateLimit(transaction: Transaction, limit: RateLimit): Promise<void> {
    const refusal = await consumeRateLimit(transaction, limit);
    if (refusal) {
        throw new AppError('rate-limited', `key=${limit.key} reached maxCount=${limit.maxCount}`, refusal);
    }
}

/** Removes the use of `key` that was recorded at `consumedAt`. */
export async function releaseRateLimit(transaction: Transaction, key: string, consumedAt: number): Promise<void> {
    const reference = getRateLimits(transaction).doc(key);
    const limit = await transaction.get(reference);
    if (limit) {
        const releasedIndex = limit.usedAt.indexOf(consumedAt);
        transaction.set(reference, {...limit, usedAt: limit.usedAt.filter((_, index) => index !== releasedIndex)});
    }
}

export function purgeRateLimits(context: ServerContext): Promise<void> {
    return processDocuments(getRateLimits(context).where('purgeAt', '<=', context.clock.now()), ({id}) =>
        purgeDocument(context, getRateLimits(context).doc(id)),
    );
}

import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {AppError} from '../../../src/entities/errors';
import {idSchema, instantSchema} from '../../../src/entities/fields';
import {CODE_LIFETIME_MS, MAX_CODE_ATTEMPT_COUNT} from '../../../src/entities/identifier';
import {DAY_MS, MINUTE_MS} from '../../../src/entities/time';
import {defineCollection} from '../core/collection';
import type {ServerContext} from '../core/context';
import {computeHmac} from '../core/hmac';
import {processDocuments} from '../core/processDocuments';
import {purgeDocument} from '../core/purgeDocument';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';

const LOCKOUT_MS = 15 * MINUTE_MS;
const MAX_DAILY_FAILURE_COUNT = 20;

const challengeSchema = z.object({
    id: idSchema,
    /** Null once the code has been used. */
    codeHmac: z.string().nullable(),
    expiresAt: instantSchema,
    /** Wrong codes since the last lockout or success. */
    attemptCount: z.number().int(),
    /** The wrong codes of the last 24 hours. */
    failedAt: z.array(instantSchema),
    lockedUntil: instantSchema,
    /** A day after the last write, when the code, the lockout and the failures have all expired. */
    purgeAt: instantSchema.default(0),
});
type Challenge = Omit<z.infer<typeof challengeSchema>, 'purgeAt'>;

/** `signInChallenges/{identifier key}` */
export const getChallenges = defineCollection('signInChallenges', challengeSchema);

function createLockedError(lockedUntil: number): AppError {
    return new AppError('code-locked', `The identifier is locked until lockedUntil=${lockedUntil}`, {lockedUntil});
}

async function readChallenge(transaction: Transaction, key: string): Promise<Challenge> {
    const stored = await transaction.get(getChallenges(transaction).doc(key));
    return stored ?? {id: key, codeHmac: null, expiresAt: 0, attemptCount: 0, failedAt: [], lockedUntil: 0};
}

function saveChallenge(transaction: Transaction, challenge: Challenge): void {
    transaction.set(getChallenges(transaction).doc(challenge.id), {...challenge, purgeAt: transaction.now + DAY_MS});
}

export async function readUnlockedChallenge(transaction: Transaction, key: string): Promise<Challenge> {
    const challenge = await readChallenge(transaction, key);
    if (transaction.now < challenge.lockedUntil) {
        throw createLockedError(challenge.lockedUntil);
    }
    return challenge;
}

function computeCodeHmac(transaction: Transaction, key: string, code: string): string {
    return computeHmac(transaction.context.config, `code:${key}:${code}`);
}

/** Replaces the identifier's code and keeps its attempt count. */
export async function storeCode(transaction: Transaction, key: string, code: string): Promise<void> {
    saveChallenge(transaction, {
        ...(await readChallenge(transaction, key)),
        codeHmac: computeCodeHmac(transaction, key, code),
        expiresAt: transaction.now + CODE_LIFETIME_MS,
    });
}

function recordFailure(transaction: Transaction, challenge: Challenge): AppError {
    const {now} = transaction;
    const failedAt = [...challenge.failedAt.filter(instant => instant > now - DAY_MS), now];
    const attemptCount = challenge.attemptCount + 1;
    const isDailyLimitReached = failedAt.length >= MAX_DAILY_FAILURE_COUNT;
    if (isDailyLimitReached || attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
        const lockedUntil = now + (isDailyLimitReached ? DAY_MS : LOCKOUT_MS);
        saveChallenge(transaction, {...challenge, codeHmac: null, attemptCount: 0, failedAt, lockedUntil});
        return createLockedError(lockedUntil);
    }
    saveChallenge(transaction, {...challenge, attemptCount, failedAt});
    const remainingAttemptCount = Math.min(
        MAX_CODE_ATTEMPT_COUNT - attemptCount,
        MAX_DAILY_FAILURE_COUNT - failedAt.length,
    );
    return new AppError('code-incorrect', `Wrong code; attemptCount=${attemptCount}`, {remainingAttemptCount});
}

/** Checks `code` for the identifier `key`. If it is right, uses it up and runs `onVerified` in the same commit. */
export async function redeemCode<Result>(
    context: ServerContext,
    {key, code}: {key: string; code: string},
    onVerified: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    // A failure is returned and not thrown, because the attempt must be committed before the caller learns of it.
    const outcome = await runTransaction(context, key, async transaction => {
        const challenge = await readUnlockedChallenge(transaction, key);
        if (!challenge.codeHmac || transaction.now >= challenge.expiresAt) {
            const remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT - challenge.attemptCount;
            throw new AppError('code-expired', 'The identifier has no valid code', {remainingAttemptCount});
        }
        if (!timingSafeEqual(Buffer.from(challenge.codeHmac), Buffer.from(computeCodeHmac(transaction, key, code)))) {
            return recordFailure(transaction, challenge);
        }
        saveChallenge(transaction, {...challenge, codeHmac: null, attemptCount: 0});
        return onVerified(transaction);
    });
    if (outcome instanceof AppError) {
        throw outcome;
    }
    return outcome;
}

export function purgeSignInChallenges(context: ServerContext): Promise<void> {
    return processDocuments(getChallenges(context).where('purgeAt', '<=', context.clock.now()), ({id}) =>
        purgeDocument(context, getChallenges(context).doc(id)),
    );
}

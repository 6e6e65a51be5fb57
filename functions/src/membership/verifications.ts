import {createVerification, isAwaitingBackOffice, type Verification} from '../../../src/entities/verification';
import type {Transaction} from '../core/Transaction';
import {getVerifications} from './collections';

/** Returns the stored verification, or that of an applicant who has submitted nothing. */
export async function getVerification(transaction: Transaction, userId: string): Promise<Verification> {
    const stored = await transaction.get(getVerifications(transaction).doc(userId));
    return stored ?? createVerification(userId, transaction.now);
}

/** Applies `changes` and recomputes `isQueued`. The write fires the `activateMembership` trigger. */
export async function updateVerification(
    transaction: Transaction,
    userId: string,
    changes: Partial<Verification>,
): Promise<Verification> {
    const changed = {...(await getVerification(transaction, userId)), ...changes, updatedAt: transaction.now};
    const verification = {...changed, isQueued: isAwaitingBackOffice(changed)};
    transaction.set(getVerifications(transaction).doc(userId), verification);
    return verification;
}

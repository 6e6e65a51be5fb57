import type {CallableAccess} from '../../../src/entities/callables/defineCallable';
import {CERTIFICATION_TYPES, getMissingCertificationTypes} from '../../../src/entities/certification';
import {AppError} from '../../../src/entities/errors';
import {getAccessLevel, isActiveMember, type User} from '../../../src/entities/user';
import {getUsers} from './collections';
import type {Transaction} from './Transaction';

export function assertAccess(user: User, access: CallableAccess): void {
    const accessLevel = getAccessLevel(user);
    const message = `accessLevel=${accessLevel} does not grant access=${access}`;
    if (access === 'public' || access === 'account') {
        return;
    }
    if (accessLevel === 'blocked') {
        throw new AppError('account-blocked', message);
    }
    if (access !== 'applicant' && !isActiveMember(user)) {
        throw new AppError('membership-required', message);
    }
    if (access === 'chef' && accessLevel !== 'chef') {
        throw new AppError('chef-required', message);
    }
}

/** Returns false if `userId` is suspended, not yet approved or deleted. */
export async function hasActiveMembership(transaction: Transaction, userId: string): Promise<boolean> {
    const user = await transaction.get(getUsers(transaction).doc(userId));
    return user !== null && isActiveMember(user);
}

/** Throws unless `user` is one of `allowedUserIds`, the parties to the document being changed. */
export function assertParty(user: User, ...allowedUserIds: string[]): void {
    if (!allowedUserIds.includes(user.id)) {
        throw new AppError('not-allowed', `userId=${user.id} is not a party to this document`);
    }
}

/** Private proposals need one valid certification; publishing needs all four. */
export function assertCertified(chef: User, requiredCount: 1 | 4, now: number): void {
    const missingTypes = getMissingCertificationTypes(chef.certifications, now);
    const validCount = CERTIFICATION_TYPES.length - missingTypes.length;
    if (validCount < requiredCount) {
        throw new AppError(
            'certifications-required',
            `validCount=${validCount} is below requiredCount=${requiredCount}`,
            {requiredCount, missingTypes},
        );
    }
}

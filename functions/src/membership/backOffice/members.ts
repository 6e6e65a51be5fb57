import {AppError} from '../../../../src/entities/errors';
import type {User} from '../../../../src/entities/user';
import {getUsers} from '../../core/collections';
import {addNotification} from '../../core/notify';
import type {Transaction} from '../../core/Transaction';
import {updateUser} from '../updateUser';
import {runAudited, type OperatorContext} from './auditLog';

async function changeMembership(
    transaction: Transaction,
    userId: string,
    {from, to}: {from: User['membership']; to: User['membership']},
): Promise<void> {
    const {membership} = await transaction.require(getUsers(transaction).doc(userId));
    if (membership !== from) {
        throw new AppError('back-office-conflict', `userId=${userId} has membership=${membership}; expected ${from}`);
    }
    await updateUser(transaction, userId, {membership: to});
}

/** Takes effect at once, because rules and callables read the user document. Only the audit log holds `reason`. */
export function suspendMember(context: OperatorContext, userId: string, reason: string): Promise<void> {
    return runAudited(context, {action: 'member.suspend', subjectId: userId, userId, reason}, async transaction => {
        await changeMembership(transaction, userId, {from: 'active', to: 'suspended'});
        addNotification(transaction, {
            userId,
            topic: 'account',
            title: 'Your membership is suspended',
            body: 'You can’t book or send messages for now. Open the app to see how to reach us.',
            route: null,
        });
    });
}

export function reinstateMember(context: OperatorContext, userId: string, reason: string): Promise<void> {
    return runAudited(context, {action: 'member.reinstate', subjectId: userId, userId, reason}, async transaction => {
        await changeMembership(transaction, userId, {from: 'suspended', to: 'active'});
        addNotification(transaction, {
            userId,
            topic: 'account',
            title: 'Welcome back',
            body: 'Your membership is active again.',
            route: `membership/${userId}`,
        });
    });
}

import {AppError} from '../../../../src/entities/errors';
import type {User} from '../../../../src/entities/user';
import {getEvents, getUsers} from '../../core/collections';
import {addNotification} from '../../core/notify';
import type {Transaction} from '../../core/Transaction';
import {getMealPrepPlans} from '../../mealPrep/collections';
import {updateUser} from '../updateUser';
import {runAudited, type OperatorContext} from './auditLog';

/** The flag is on the event so that checkout and the app's screens need no read of the chef. */
async function markOpenDinners(transaction: Transaction, chefId: string, isChefSuspended: boolean): Promise<void> {
    const dinners = await transaction.list(
        getEvents(transaction).where('chefId', '==', chefId).where('status', 'in', ['draft', 'published']),
    );
    dinners.forEach(dinner => transaction.set(getEvents(transaction).doc(dinner.id), {...dinner, isChefSuspended}));
}

async function changeMembership(
    transaction: Transaction,
    userId: string,
    {from, to}: {from: User['membership']; to: User['membership']},
): Promise<User> {
    const {membership} = await transaction.require(getUsers(transaction).doc(userId));
    if (membership !== from) {
        throw new AppError('back-office-conflict', `userId=${userId} has membership=${membership}; expected ${from}`);
    }
    await markOpenDinners(transaction, userId, to === 'suspended');
    return updateUser(transaction, userId, {membership: to});
}

async function closeMealPrepPlans(transaction: Transaction, chefId: string): Promise<void> {
    const plans = getMealPrepPlans(transaction);
    const openPlans = await transaction.list(plans.where('chefId', '==', chefId).where('isOpen', '==', true));
    openPlans.forEach(plan => transaction.set(plans.doc(plan.id), {...plan, isOpen: false}));
}

/** Takes effect at once, because rules and callables read the user document. Only the audit log holds `reason`. */
export function suspendMember(context: OperatorContext, userId: string, reason: string): Promise<void> {
    return runAudited(context, {action: 'member.suspend', subjectId: userId, userId, reason}, async transaction => {
        await changeMembership(transaction, userId, {from: 'active', to: 'suspended'});
        await closeMealPrepPlans(transaction, userId);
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
        const {roles} = await changeMembership(transaction, userId, {from: 'suspended', to: 'active'});
        const chefNote = roles.includes('chef') ? ' Reopen any meal prep plans when you’re ready.' : '';
        addNotification(transaction, {
            userId,
            topic: 'account',
            title: 'Welcome back',
            body: `Your membership is active again.${chefNote}`,
            route: `membership/${userId}`,
        });
    });
}

import {isActiveMember} from '../../../src/entities/user';
import {isVerificationComplete} from '../../../src/entities/verification';
import {getUsers} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addNotification} from '../core/notify';
import {runTransaction} from '../core/runTransaction';
import {updateUser} from './updateUser';
import {getVerification} from './verifications';

const WELCOME_MESSAGE = {
    title: 'Welcome to Tableleaf',
    body: 'Your membership is active. There’s a seat waiting for you.',
};

const AWAITING_CERTIFICATION_MESSAGE = {
    title: 'Your background check cleared',
    body: 'Your kitchen opens as soon as we’ve approved your first certificate.',
};

/** Activates a pending membership whose verification is complete. Does nothing in any other state. */
export function activateMembership(context: ServerContext, userId: string): Promise<void> {
    return runTransaction(context, userId, async transaction => {
        const [user, verification] = await Promise.all([
            transaction.get(getUsers(transaction).doc(userId)),
            getVerification(transaction, userId),
        ]);
        if (user?.membership !== 'pending' || !isVerificationComplete(verification)) {
            return;
        }
        const member = await updateUser(transaction, userId, {
            membership: 'active',
            onboardingStep: 'done',
            roles: user.roles.includes('host') ? user.roles : [...user.roles, 'host'],
        });
        addNotification(transaction, {
            ...(isActiveMember(member) ? WELCOME_MESSAGE : AWAITING_CERTIFICATION_MESSAGE),
            userId,
            topic: 'account',
            route: `membership/${userId}`,
        });
    });
}

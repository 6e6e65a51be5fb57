import {AppError} from '../../../src/entities/errors';
import {DAILY_FRIEND_INVITATION_LIMIT, FRIEND_INVITATION_INTERVAL_MS} from '../../../src/entities/friendInvitation';
import {DAY_MS} from '../../../src/entities/time';
import {getFirstName} from '../../../src/utils/formatText';
import {assertParty} from '../core/access';
import type {CallableHandler} from '../core/feature';
import {addOutgoingEmail} from '../core/notify';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getFriendInvitations} from './collections';

/** The limit's document is read first: every invitation writes it, so a concurrent duplicate conflicts. */
async function assertInvitationAllowed(transaction: Transaction, inviterId: string, email: string): Promise<void> {
    const maxCount = DAILY_FRIEND_INVITATION_LIMIT;
    if (await consumeRateLimit(transaction, {key: `friendInvitations-${inviterId}`, maxCount, windowMs: DAY_MS})) {
        throw new AppError('friend-invitation-limit', `inviterId=${inviterId} reached maxCount=${maxCount}`, {
            maxCount,
        });
    }
    const [duplicate] = await transaction.list(
        getFriendInvitations(transaction)
            .where('inviterId', '==', inviterId)
            .where('email', '==', email)
            .where('createdAt', '>', transaction.now - FRIEND_INVITATION_INTERVAL_MS)
            .limit(1),
    );
    if (duplicate) {
        throw new AppError('friend-already-invited', `invitationId=${duplicate.id} has the same email`);
    }
}

/** Answers the same whether or not the address belongs to a member. */
export const inviteFriend: CallableHandler<'inviteFriend'> = (context, {invitationId, name, email}) =>
    runTransaction(context, context.user.id, async transaction => {
        const {user} = context;
        const reference = getFriendInvitations(transaction).doc(invitationId);
        const existing = await transaction.get(reference);
        if (existing) {
            assertParty(user, existing.inviterId);
            return {};
        }
        if (email === user.email) {
            throw new AppError('friend-is-self', `email belongs to the caller, userId=${user.id}`);
        }
        await assertInvitationAllowed(transaction, user.id, email);
        transaction.set(reference, {id: invitationId, inviterId: user.id, name, email, createdAt: transaction.now});
        addOutgoingEmail(transaction, {
            to: email,
            senderId: user.id,
            title: `${user.name} invited you to Tableleaf`,
            body:
                `${getFirstName(name)}, there’s room at the table. Tableleaf is a members-only club for small dinners ` +
                'in real homes, cooked by chefs across Massachusetts and Rhode Island. Applying takes a few minutes.',
            route: 'membership/join',
            actionLabel: 'Apply to join',
        });
        return {};
    });

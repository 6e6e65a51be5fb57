import {AppError} from '../../../src/entities/errors';
import {getUsers} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {addNotification, addOutgoingEmail} from '../core/notify';
import {redeemCode} from './challenge';
import {getIdentifierKey, getIdentifierOwners} from './identifierOwners';

/** Adds or replaces the caller's phone or email. The previous one can no longer sign in to the account. */
export const changeIdentifier: CallableHandler<'changeIdentifier'> = (context, {identifier: {kind, value}, code}) => {
    const key = getIdentifierKey(context.config, value);
    return redeemCode(context, {key, code}, async transaction => {
        const owners = getIdentifierOwners(transaction);
        const userReference = getUsers(transaction).doc(context.user.id);
        const [owner, user] = await Promise.all([transaction.get(owners.doc(key)), transaction.require(userReference)]);
        if (owner && owner.userId !== user.id) {
            throw new AppError('identifier-taken', `The identifier of kind=${kind} belongs to another account`);
        }
        const previousValue = user[kind];
        if (previousValue && previousValue !== value) {
            transaction.delete(owners.doc(getIdentifierKey(context.config, previousValue)));
            const content = {
                title: `Your ${kind === 'phone' ? 'phone number' : 'email'} was changed`,
                body: `If this wasn’t you, write to ${context.config.supportEmail} right away.`,
                route: null,
            };
            addNotification(transaction, {...content, userId: user.id, topic: 'account'});
            if (kind === 'email') {
                addOutgoingEmail(transaction, {...content, to: previousValue, senderId: user.id});
            }
        }
        transaction.set(owners.doc(key), {id: key, userId: user.id});
        transaction.set(userReference, {...user, [kind]: value});
        return {};
    });
};

import {createApplicant} from '../../../src/entities/user';
import {getUsers} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {redeemCode} from './challenge';
import {getIdentifierKey, getIdentifierOwners} from './identifierOwners';

/** Returns a custom token for the identifier's account. A new identifier gets a new applicant. */
export const verifyCode: CallableHandler<'verifyCode'> = async (context, {identifier, code}) => {
    const key = getIdentifierKey(context.config, identifier.value);
    const userId = await redeemCode(context, {key, code}, async transaction => {
        const ownerReference = getIdentifierOwners(transaction).doc(key);
        const owner = await transaction.get(ownerReference);
        if (owner) {
            return owner.userId;
        }
        const userReference = getUsers(transaction).doc();
        transaction.set(userReference, {
            ...createApplicant(userReference.id, transaction.now),
            [identifier.kind]: identifier.value,
        });
        transaction.set(ownerReference, {id: key, userId: userReference.id});
        return userReference.id;
    });
    return {token: await context.auth.createCustomToken(userId)};
};

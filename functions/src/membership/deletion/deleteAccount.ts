import {AppError} from '../../../../src/entities/errors';
import {getIdentifierOwners} from '../../auth/identifierOwners';
import {eraseMemberContent} from '../../community/eraseMemberContent';
import {getNotifications, getPayments, getProfiles, getUsers} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import type {CallableHandler} from '../../core/feature';
import {runTransaction} from '../../core/runTransaction';
import {getImages} from '../../images/imageStore';
import {getAuditLog} from '../backOffice/auditLog';
import {getAgreements, getCertifications, getIdentitySubmissions, getVerifications} from '../collections';
import {listCommitments} from '../listCommitments';
import {deleteAll, updateAll} from '../bulkWrites';
import {eraseGuestRecords} from './eraseGuestRecords';
import {eraseChefRecords, eraseHostRecords} from './eraseOrganizerRecords';

async function eraseOwnDocuments(context: ServerContext, userId: string): Promise<void> {
    await Promise.all([
        deleteAll(getImages(context).where('ownerId', '==', userId)),
        deleteAll(getAgreements(context).where('userId', '==', userId)),
        deleteAll(getCertifications(context).where('chefId', '==', userId)),
        deleteAll(getNotifications(context).where('userId', '==', userId)),
        updateAll(getPayments(context).where('payerId', '==', userId), () => ({card: null})),
        // Staff type reasons freely, so one can name the member.
        updateAll(getAuditLog(context).where('userId', '==', userId), () => ({reason: null})),
        context.paymentGateway?.removeSavedCard(userId),
    ]);
}

async function deleteAuthUser(context: ServerContext, authUid: string): Promise<void> {
    try {
        await context.auth.deleteUser(authUid);
    } catch (error) {
        if ((error as {code?: unknown}).code !== 'auth/user-not-found') {
            throw error;
        }
    }
}

function deleteUserDocuments(context: ServerContext, userId: string): Promise<void> {
    return runTransaction(context, userId, async transaction => {
        const owners = getIdentifierOwners(transaction);
        const ownedIdentifiers = await transaction.list(owners.where('userId', '==', userId));
        ownedIdentifiers.forEach(({id}) => transaction.delete(owners.doc(id)));
        transaction.delete(getIdentitySubmissions(transaction).doc(userId));
        transaction.delete(getVerifications(transaction).doc(userId));
        transaction.delete(getProfiles(transaction).doc(userId));
        transaction.delete(getUsers(transaction).doc(userId));
    });
}

/**
 * Every step can be repeated, and the user document and its identifiers go last, in one commit. After a failure the
 * member can therefore still sign in and delete again. Payments keep `payerId`, which then resolves to nobody.
 */
export const deleteAccount: CallableHandler<'deleteAccount'> = async context => {
    const {user} = context;
    const commitments = await listCommitments(context, user.id);
    if (commitments.length > 0) {
        throw new AppError('account-has-commitments', `userId=${user.id} has commitmentCount=${commitments.length}`);
    }
    // These run in turn, because each deletes some of the documents that the next would update.
    await eraseMemberContent(context, user.id);
    await eraseHostRecords(context, user);
    await eraseGuestRecords(context, user);
    if (user.roles.includes('chef')) {
        await eraseChefRecords(context, user);
    }
    await eraseOwnDocuments(context, user.id);
    await deleteAuthUser(context, user.authUid);
    await deleteUserDocuments(context, user.id);
    return {};
};

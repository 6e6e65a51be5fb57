import {AppError} from '../../../../src/entities/errors';
import type {Verification} from '../../../../src/entities/verification';
import {listDocuments} from '../../core/collection';
import {getUsers} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {addNotification} from '../../core/notify';
import type {Transaction} from '../../core/Transaction';
import {getImages} from '../../images/imageStore';
import {getIdentitySubmissions, getVerifications} from '../collections';
import {updateUser} from '../updateUser';
import {getVerification, updateVerification} from '../verifications';
import {runAudited, type OperatorContext} from './auditLog';

/** Returns the applicants who await an ID review or a background result, longest wait first. */
export function listQueuedVerifications(context: ServerContext, maxCount: number): Promise<Verification[]> {
    return listDocuments(getVerifications(context).where('isQueued', '==', true).orderBy('updatedAt').limit(maxCount));
}

/** Deletes the submitted ID, and any ID photo that an interrupted submission left behind. */
async function deleteIdentityEvidence(transaction: Transaction, userId: string): Promise<void> {
    const images = getImages(transaction);
    const photos = await transaction.list(images.where('ownerId', '==', userId).where('purpose', '==', 'identity'));
    photos.forEach(({id}) => transaction.delete(images.doc(id)));
    transaction.delete(getIdentitySubmissions(transaction).doc(userId));
}

async function completeIdentityReview(
    transaction: Transaction,
    userId: string,
    result: Pick<Verification, 'idStatus' | 'idRejectionReason'>,
): Promise<void> {
    await transaction.require(getUsers(transaction).doc(userId));
    const {idStatus} = await getVerification(transaction, userId);
    if (idStatus !== 'submitted') {
        throw new AppError('back-office-conflict', `userId=${userId} has idStatus=${idStatus}; expected submitted`);
    }
    await updateVerification(transaction, userId, result);
    await deleteIdentityEvidence(transaction, userId);
}

export function approveIdentity(context: OperatorContext, userId: string): Promise<void> {
    return runAudited(context, {action: 'id.approve', subjectId: userId, userId, reason: null}, transaction =>
        completeIdentityReview(transaction, userId, {idStatus: 'verified', idRejectionReason: null}),
    );
}

/** The applicant reads `reason`. */
export function rejectIdentity(context: OperatorContext, userId: string, reason: string): Promise<void> {
    return runAudited(context, {action: 'id.reject', subjectId: userId, userId, reason}, async transaction => {
        await completeIdentityReview(transaction, userId, {idStatus: 'rejected', idRejectionReason: reason});
        addNotification(transaction, {
            userId,
            topic: 'account',
            title: 'We need another look at your ID',
            body: reason,
            route: `membership/${userId}`,
            actionLabel: 'Retake your ID',
        });
    });
}

/** A failed check rejects the application. A clear result for a rejected applicant reopens it, as after a dispute. */
export function recordBackgroundCheck(
    context: OperatorContext,
    userId: string,
    {result, reason}: {result: 'clear' | 'failed'; reason: string | null},
): Promise<void> {
    return runAudited(
        context,
        {action: `background.${result}`, subjectId: userId, userId, reason},
        async transaction => {
            const {membership} = await transaction.require(getUsers(transaction).doc(userId));
            const {agreementsSignedAt, backgroundStatus, idStatus} = await getVerification(transaction, userId);
            if (membership === 'active' || membership === 'suspended') {
                throw new AppError(
                    'back-office-conflict',
                    `userId=${userId} has membership=${membership}; expected an applicant`,
                );
            }
            if (agreementsSignedAt === null) {
                throw new AppError(
                    'back-office-conflict',
                    `userId=${userId} has not signed the background check consent`,
                );
            }
            if (backgroundStatus === result) {
                throw new AppError('back-office-conflict', `userId=${userId} already has backgroundStatus=${result}`);
            }
            await updateVerification(transaction, userId, {backgroundStatus: result});
            await updateUser(transaction, userId, {membership: result === 'clear' ? 'pending' : 'rejected'});
            if (result === 'clear') {
                return;
            }
            if (idStatus === 'submitted') {
                await completeIdentityReview(transaction, userId, {
                    idStatus: 'rejected',
                    idRejectionReason: 'We deleted your ID when your application closed. Please send it again.',
                });
            }
            addNotification(transaction, {
                userId,
                topic: 'account',
                title: 'About your application',
                body: 'We’re sorry. We can’t offer you membership after your background check. Open the app to see how to reach us.',
                route: null,
            });
        },
    );
}

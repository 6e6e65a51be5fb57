import {CERTIFICATION_LABELS, type Certification} from '../../../src/entities/certification';
import {AppError} from '../../../src/entities/errors';
import {getClubDate} from '../../../src/entities/time';
import {formatDateWithYear} from '../../../src/utils/formatDate';
import {getUsers} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {assertOwnImage, getImages} from '../images/imageStore';
import {getCertifications} from './collections';

/** Returns a chef's uploads of one type: at most one that is approved and one that is not. */
export function listUploads(
    transaction: Transaction,
    {chefId, type}: Pick<Certification, 'chefId' | 'type'>,
): Promise<Certification[]> {
    return transaction.list(getCertifications(transaction).where('chefId', '==', chefId).where('type', '==', type));
}

export function deleteUpload(transaction: Transaction, {id}: Certification): void {
    transaction.delete(getCertifications(transaction).doc(id));
    transaction.delete(getImages(transaction).doc(id));
}

/** Queues a certificate for review. It replaces an unapproved upload of its type and leaves an approved one in force. */
export const submitCertification: CallableHandler<'submitCertification'> = async (context, input) => {
    const {imageId: id, type, expiresOn} = input;
    const chefId = context.user.id;
    if (expiresOn !== null && expiresOn < getClubDate(context.clock.now())) {
        throw new AppError('certificate-expired', `expiresOn=${expiresOn} is in the past`);
    }
    await assertOwnImage(context, {id, ownerId: chefId, purpose: 'certificate'});
    await runTransaction(context, chefId, async transaction => {
        const reference = getCertifications(transaction).doc(id);
        // Rewriting the user makes concurrent uploads conflict, which the query in `listUploads` cannot.
        await transaction.update(getUsers(transaction).doc(chefId), {});
        if (await transaction.get(reference)) {
            return;
        }
        const uploads = await listUploads(transaction, {chefId, type});
        uploads.filter(upload => upload.status !== 'approved').forEach(upload => deleteUpload(transaction, upload));
        transaction.set(reference, {
            id,
            chefId,
            type,
            expiresOn,
            status: 'pending',
            rejectionReason: null,
            submittedAt: transaction.now,
            warnOn: null,
        });
    });
    return {};
};

function sendExpiryWarning(context: ServerContext, {id, chefId}: Certification): Promise<void> {
    return runTransaction(context, chefId, async transaction => {
        const reference = getCertifications(transaction).doc(id);
        const certification = await transaction.get(reference);
        if (!certification?.warnOn || !certification.expiresOn) {
            return;
        }
        transaction.set(reference, {...certification, warnOn: null});
        addNotification(transaction, {
            userId: chefId,
            topic: 'account',
            title: `Time to renew: ${CERTIFICATION_LABELS[certification.type]}`,
            body: `Your certificate is valid through ${formatDateWithYear(certification.expiresOn)}. Upload the renewal to keep publishing.`,
            route: `certificates/${chefId}`,
            actionLabel: 'Renew it',
        });
    });
}

export function warnOfExpiringCertifications(context: ServerContext): Promise<void> {
    const today = getClubDate(context.clock.now());
    return processDocuments(getCertifications(context).where('warnOn', '<=', today), certification =>
        sendExpiryWarning(context, certification),
    );
}

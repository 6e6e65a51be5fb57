import {
    CERTIFICATION_LABELS,
    CERTIFICATION_TYPES,
    getExpiryWarningDate,
    getValidCertificationTypes,
    type Certification,
} from '../../../../src/entities/certification';
import {AppError} from '../../../../src/entities/errors';
import {getClubDate} from '../../../../src/entities/time';
import {listDocuments, requireDocument} from '../../core/collection';
import {getUsers} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {addNotification} from '../../core/notify';
import type {Transaction} from '../../core/Transaction';
import {getImages} from '../../images/imageStore';
import {deleteUpload, listUploads} from '../certifications';
import {getCertifications} from '../collections';
import {updateUser} from '../updateUser';
import {runAudited, type OperatorContext} from './auditLog';

/** Returns the certificates that await review, longest wait first. */
export function listPendingCertifications(context: ServerContext, maxCount: number): Promise<Certification[]> {
    return listDocuments(
        getCertifications(context).where('status', '==', 'pending').orderBy('submittedAt').limit(maxCount),
    );
}

async function reviewCertification(
    context: OperatorContext,
    {id, action, reason}: {id: string; action: string; reason: string | null},
    applyDecision: (transaction: Transaction, certification: Certification) => Promise<void>,
): Promise<void> {
    const reference = getCertifications(context).doc(id);
    const {chefId} = await requireDocument(reference);
    await runAudited(context, {action, subjectId: id, userId: chefId, reason}, async transaction => {
        const certification = await transaction.require(reference);
        if (certification.status !== 'pending') {
            const message = `certificationId=${id} has status=${certification.status}; expected pending`;
            throw new AppError('back-office-conflict', message);
        }
        await applyDecision(transaction, certification);
    });
}

/**
 * Puts a certificate in force in place of any earlier one of its type. A chef's first approval grants the chef role.
 * `correctedExpiresOn` overrides the date that the chef entered.
 */
export function approveCertification(context: OperatorContext, id: string, correctedExpiresOn?: string): Promise<void> {
    const review = {id, action: 'certification.approve', reason: null};
    return reviewCertification(context, review, async (transaction, certification) => {
        const {chefId, type} = certification;
        const expiresOn = correctedExpiresOn ?? certification.expiresOn;
        if (expiresOn !== null && expiresOn < getClubDate(transaction.now)) {
            throw new AppError('certificate-expired', `certificationId=${id} has expiresOn=${expiresOn}, in the past`);
        }
        const uploads = await listUploads(transaction, certification);
        uploads.filter(upload => upload.id !== id).forEach(upload => deleteUpload(transaction, upload));
        await transaction.update(getCertifications(transaction).doc(id), {
            status: 'approved',
            expiresOn,
            warnOn: expiresOn && getExpiryWarningDate(expiresOn),
        });

        const user = await transaction.require(getUsers(transaction).doc(chefId));
        const certifications = [...user.certifications.filter(approved => approved.type !== type), {type, expiresOn}];
        await updateUser(transaction, chefId, {
            certifications,
            roles: user.roles.includes('chef') ? user.roles : [...user.roles, 'chef'],
        });
        const validCount = getValidCertificationTypes(certifications, transaction.now).length;
        addNotification(transaction, {
            userId: chefId,
            topic: 'account',
            title: `Approved: ${CERTIFICATION_LABELS[type]}`,
            body:
                validCount === CERTIFICATION_TYPES.length
                    ? 'All four of your certificates are approved.'
                    : `That’s ${validCount} of the 4 certificates you need to publish.`,
            route: `certificates/${chefId}`,
        });
    });
}

/** The chef reads `reason`. The rejected image is deleted. */
export function rejectCertification(context: OperatorContext, id: string, reason: string): Promise<void> {
    return reviewCertification(
        context,
        {id, action: 'certification.reject', reason},
        async (transaction, {chefId, type}) => {
            await transaction.update(getCertifications(transaction).doc(id), {
                status: 'rejected',
                rejectionReason: reason,
            });
            transaction.delete(getImages(transaction).doc(id));
            addNotification(transaction, {
                userId: chefId,
                topic: 'account',
                title: `Please upload again: ${CERTIFICATION_LABELS[type]}`,
                body: reason,
                route: `certificates/${chefId}`,
            });
        },
    );
}

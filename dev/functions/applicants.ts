import {getDocument, listDocuments} from '../../functions/src/core/collection';
import {getUsers} from '../../functions/src/core/collections';
import type {ServerContext} from '../../functions/src/core/context';
import {
    approveIdentity,
    listQueuedVerifications,
    recordBackgroundCheck,
} from '../../functions/src/membership/backOffice/applicants';
import {
    approveCertification,
    listPendingCertifications,
} from '../../functions/src/membership/backOffice/certifications';
import {getCertifications, getVerifications} from '../../functions/src/membership/collections';

const LISTED_APPLICANT_COUNT = 20;

/** Returns everyone with an ID, a background check or a certificate to approve. */
export async function listApplicants(context: ServerContext): Promise<{id: string; name: string}[]> {
    const [verifications, certifications] = await Promise.all([
        listQueuedVerifications(context, LISTED_APPLICANT_COUNT),
        listPendingCertifications(context, LISTED_APPLICANT_COUNT),
    ]);
    const userIds = new Set([...verifications.map(({id}) => id), ...certifications.map(({chefId}) => chefId)]);
    const users = await Promise.all([...userIds].map(id => getDocument(getUsers(context).doc(id))));
    return users.filter(user => user !== null).map(({id, name}) => ({id, name}));
}

/** Approves all that `userId` has submitted, through the back office's own functions. */
export async function approveApplicant(serverContext: ServerContext, userId: string): Promise<void> {
    const context = {...serverContext, operator: 'preview'};
    const certifications = await listDocuments(getCertifications(context).where('chefId', '==', userId));
    for (const {id} of certifications.filter(({status}) => status === 'pending')) {
        await approveCertification(context, id);
    }
    const verification = await getDocument(getVerifications(context).doc(userId));
    if (verification?.idStatus === 'submitted') {
        await approveIdentity(context, userId);
    }
    if (verification?.isQueued && verification.backgroundStatus === 'pending') {
        await recordBackgroundCheck(context, userId, {result: 'clear', reason: null});
    }
}

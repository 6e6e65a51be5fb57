import type {CertificationSummary} from '../../entities/certification';
import type {Verification} from '../../entities/verification';
import {formatDateWithYear} from '../../utils/formatDate';

export interface ChecklistItem {
    title: string;
    detail: string;
    state: 'done' | 'inReview' | 'actionNeeded' | 'notStarted';
}

type ItemStatus = Omit<ChecklistItem, 'title'>;

const ID_STATUSES: Record<Verification['idStatus'], ItemStatus> = {
    missing: {state: 'actionNeeded', detail: 'We haven’t received it yet'},
    submitted: {state: 'inReview', detail: 'In review'},
    verified: {state: 'done', detail: 'Verified, and our copy is deleted'},
    rejected: {state: 'actionNeeded', detail: 'Please send it again'},
};

function getBackgroundStatus({backgroundStatus, idStatus}: Verification): ItemStatus {
    if (backgroundStatus === 'clear') {
        return {state: 'done', detail: 'Cleared'};
    }
    return idStatus === 'verified'
        ? {state: 'inReview', detail: 'In progress'}
        : {state: 'notStarted', detail: 'Starts once your ID is verified'};
}

function getCertificateStatus(summaries: CertificationSummary[]): ItemStatus {
    if (summaries.some(({validity}) => validity !== 'none')) {
        return {state: 'done', detail: 'Approved'};
    }
    if (summaries.some(({submission}) => submission?.status === 'pending')) {
        return {state: 'inReview', detail: 'In review'};
    }
    const isRejected = summaries.some(({submission}) => submission !== null);
    return {
        state: 'actionNeeded',
        detail: isRejected ? 'Not approved. Please upload it again' : 'Add one to open your kitchen',
    };
}

/** `summaries` is null for an applicant who is not joining as a chef. */
export function getChecklistItems(
    verification: Verification,
    summaries: CertificationSummary[] | null,
): ChecklistItem[] {
    const {agreementsSignedAt: signedAt, idStatus} = verification;
    const agreementsStatus: ItemStatus =
        signedAt === null
            ? {state: 'notStarted', detail: 'Not signed yet'}
            : {state: 'done', detail: `Signed ${formatDateWithYear(signedAt)}`};
    return [
        {title: 'Agreements', ...agreementsStatus},
        {title: 'Your ID', ...ID_STATUSES[idStatus]},
        {title: 'Background check', ...getBackgroundStatus(verification)},
        ...(summaries ? [{title: 'First certificate', ...getCertificateStatus(summaries)}] : []),
    ];
}

import {AppError} from '../../../src/entities/errors';
import {getTotalCents, isPastCutoff, type Proposal, type Terms} from '../../../src/entities/proposal';
import {formatPrice} from '../../../src/utils/formatMoney';
import {formatCount} from '../../../src/utils/formatText';

export function needsLateTerms(proposal: Proposal, now: number): boolean {
    return !proposal.depositPaid && !proposal.hasLateTerms && isPastCutoff(proposal, now);
}

/** Returns `proposal` on the terms in force at `now`, whether or not the job has stored the late terms yet. */
export function applyLateTerms(proposal: Proposal, now: number): Proposal {
    if (!needsLateTerms(proposal, now)) {
        return proposal;
    }
    return {
        ...proposal,
        hasLateTerms: true,
        visibility: 'private',
        fundingPlan: 'hostPays',
        depositCents: proposal.status === 'requested' ? 0 : getTotalCents(proposal),
        pendingRevision: null,
        termsVersion: proposal.termsVersion + 1,
    };
}

/** Throws unless `seenVersion` names the terms in force at `now`. */
export function assertTermsVersion(proposal: Proposal, seenVersion: number, now: number): void {
    if (needsLateTerms(proposal, now) || seenVersion !== proposal.termsVersion) {
        throw new AppError(
            'booking-terms-changed',
            `termsVersion=${seenVersion} of proposalId=${proposal.id} is stale`,
        );
    }
}

export function assertDepositWithinTotal(terms: Terms): void {
    const totalCents = getTotalCents(terms);
    if (terms.depositCents > totalCents) {
        throw new AppError(
            'deposit-exceeds-total',
            `depositCents=${terms.depositCents} exceeds totalCents=${totalCents}`,
            {
                totalCents,
            },
        );
    }
}

/** "$85 a seat for 12 guests, $1,020 in all" */
export function describeTerms(terms: Terms): string {
    const guests = formatCount(terms.guestCount, 'guest');
    return `${formatPrice(terms.pricePerSeatCents)} a seat for ${guests}, ${formatPrice(getTotalCents(terms))} in all`;
}

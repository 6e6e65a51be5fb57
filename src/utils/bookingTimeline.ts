import {getEventCutoff, type DinnerEvent} from '../entities/event';
import {
    calculateHostBalanceCents,
    getBookingEnd,
    getOutstandingCents,
    getPartyName,
    getTotalCents,
    isProposalClosed,
    type Party,
    type Proposal,
} from '../entities/proposal';
import {formatRecentTime, formatShortDate} from './formatDate';
import {formatPrice} from './formatMoney';
import {formatCount, getFirstName, joinDetails} from './formatText';

/** `current` is the step that is waiting on someone. Only `done` is checked. */
export type StepState = 'done' | 'current' | 'upcoming' | 'processing' | 'failed' | 'refunded';

export interface TimelineStep {
    title: string;
    detail: string;
    state: StepState;
}

interface TimelineInput {
    proposal: Proposal;
    party: Party;
    seats: Pick<DinnerEvent, 'seatsSold' | 'seatsReserved'> | null;
    now: number;
}

type StepContent = Omit<TimelineStep, 'title'>;

function getName(proposal: Proposal, party: Party): string {
    return getFirstName(getPartyName(proposal, party));
}

function getRequestedStep({proposal, party, now}: TimelineInput): StepContent {
    const starter = party === 'chef' ? 'You started this' : `${getName(proposal, 'chef')} started this`;
    return {
        state: 'done',
        detail: joinDetails(proposal.startedBy === 'chef' && starter, formatRecentTime(proposal.requestedAt, now)),
    };
}

function getProposalStep({proposal, party}: TimelineInput): StepContent {
    if (proposal.sentAt === null) {
        const detail =
            party === 'host' ? `${getName(proposal, 'chef')} is working out a price` : 'Set a price and a deposit';
        return {state: 'current', detail};
    }
    const price = `${formatPrice(proposal.pricePerSeatCents)} a seat`;
    return {state: 'done', detail: joinDetails(price, `${formatPrice(getTotalCents(proposal))} in all`)};
}

function getAcceptedStep({proposal, party, now}: TimelineInput): StepContent {
    if (proposal.acceptedAt !== null) {
        return {state: 'done', detail: formatRecentTime(proposal.acceptedAt, now)};
    }
    const detail = party === 'host' ? 'Nothing is charged when you accept' : `Up to ${getName(proposal, 'host')}`;
    return {state: proposal.sentAt === null ? 'upcoming' : 'current', detail};
}

function describeUnpaidDeposit(proposal: Proposal, party: Party): string {
    const amount = proposal.depositCents > 0 ? formatPrice(proposal.depositCents) : 'It';
    if (proposal.hasLateTerms) {
        return 'Inside 72 hours, the whole total is paid up front';
    }
    return `${amount} holds ${party === 'host' ? 'your' : 'the'} date and counts toward the total`;
}

function getDepositStep({proposal, party, now}: TimelineInput): StepContent {
    const amount = formatPrice(proposal.depositCents);
    if (proposal.depositPaid) {
        return {
            state: 'done',
            detail: joinDetails(`${amount} paid`, formatRecentTime(proposal.depositPaidAt ?? now, now)),
        };
    }
    switch (proposal.depositStatus) {
        case 'processing':
            return {state: 'processing', detail: 'Processing at the bank'};
        case 'failed':
            return {
                state: 'failed',
                detail:
                    party === 'host'
                        ? `Your card was declined. The ${amount} is still due`
                        : `The card was declined. ${getName(proposal, 'host')} can try again`,
            };
        case 'refunded':
            return {
                state: 'refunded',
                detail: isProposalClosed(proposal)
                    ? `${amount} refunded`
                    : `Refunded because the terms changed. ${amount} is now due`,
            };
        default:
            return {
                state: proposal.status === 'accepted' ? 'current' : 'upcoming',
                detail: describeUnpaidDeposit(proposal, party),
            };
    }
}

function getGuestListStep({proposal, party, seats, now}: TimelineInput): StepContent {
    const guests = formatCount(proposal.guestCount - 1, 'guest');
    const invitation = party === 'host' ? `Invite ${guests}` : `${getName(proposal, 'host')} invites ${guests}`;
    if (!proposal.depositPaid) {
        return {state: 'upcoming', detail: `${invitation} once the deposit is paid`};
    }
    if (proposal.guestListStartedAt === null && now < proposal.startsAt) {
        return {state: 'current', detail: invitation};
    }
    const detail = seats
        ? joinDetails(
              `${seats.seatsSold} of ${proposal.guestCount} going`,
              seats.seatsReserved > 0 && `${seats.seatsReserved} invited`,
          )
        : 'Invitations are out';
    return {state: 'done', detail};
}

function describeUpcomingBalance(proposal: Proposal, party: Party): string {
    if (proposal.fundingPlan === 'split') {
        return `${party === 'host' ? 'you cover' : `${getName(proposal, 'host')} covers`} any unpaid seats`;
    }
    const amount = proposal.sentAt === null ? 'the rest' : formatPrice(calculateHostBalanceCents(proposal));
    return `${party === 'host' ? 'you pay' : `${getName(proposal, 'host')} pays`} ${amount}`;
}

function getBalanceStep({proposal, party}: TimelineInput): StepContent {
    const outstanding = formatPrice(getOutstandingCents(proposal));
    switch (proposal.balanceStatus) {
        case 'settled':
            return {state: 'done', detail: `${formatPrice(getTotalCents(proposal))} paid in full`};
        case 'processing':
            return {state: 'processing', detail: `Processing · ${outstanding}`};
        case 'due':
            return {state: 'failed', detail: `Balance due · ${outstanding}`};
        default: {
            const date = formatShortDate(getEventCutoff(proposal.startsAt));
            return {
                state: proposal.depositPaid && proposal.guestListStartedAt !== null ? 'current' : 'upcoming',
                detail: proposal.hasLateTerms
                    ? 'Nothing more to pay'
                    : joinDetails(date, describeUpcomingBalance(proposal, party)),
            };
        }
    }
}

function getDinnerStep({proposal, now}: TimelineInput): StepContent {
    const detail = formatShortDate(proposal.startsAt);
    if (proposal.depositPaid && now >= getBookingEnd(proposal)) {
        return {state: 'done', detail};
    }
    return {
        state: proposal.balanceStatus === 'settled' && proposal.guestListStartedAt !== null ? 'current' : 'upcoming',
        detail,
    };
}

/** Returns the seven steps of a live booking. A closed one has only the steps that happened. */
export function getTimelineSteps(input: TimelineInput): TimelineStep[] {
    const stepsToDeposit = [
        {title: 'Requested', ...getRequestedStep(input)},
        {title: 'Proposal', ...getProposalStep(input)},
        {title: 'Accepted', ...getAcceptedStep(input)},
        {title: 'Deposit', ...getDepositStep(input)},
    ];
    if (isProposalClosed(input.proposal)) {
        return stepsToDeposit.filter(({state}) => state === 'done' || state === 'refunded' || state === 'processing');
    }
    return [
        ...stepsToDeposit,
        {title: 'Guest list', ...getGuestListStep(input)},
        {title: 'Balance', ...getBalanceStep(input)},
        {title: 'Dinner', ...getDinnerStep(input)},
    ];
}

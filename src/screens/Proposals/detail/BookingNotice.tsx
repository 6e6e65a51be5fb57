import type {ReactElement} from 'react';
import {Notice} from '../../../components/Notice';
import {getOutstandingCents, getPartyName, isProposalClosed} from '../../../entities/proposal';
import {formatMonthDay} from '../../../utils/formatDate';
import {formatCents} from '../../../utils/formatMoney';
import {getFirstName} from '../../../utils/formatText';
import {LateTermsNotice} from '../LateTermsNotice';
import type {BookingView} from './bookingView';

function describeMoney({proposal, party}: BookingView): string {
    if (proposal.retainedCents > 0) {
        const keeper = party === 'chef' ? 'You keep' : `${getFirstName(proposal.chefName)} keeps`;
        return `${keeper} the ${formatCents(proposal.retainedCents)} deposit. Everything else was refunded.`;
    }
    return proposal.depositStatus === 'refunded' ? 'Every payment was refunded in full.' : 'Nothing was charged.';
}

function ClosedNotice(view: BookingView): ReactElement {
    const {proposal, party, now} = view;
    const {closedBy, closeReason, status} = proposal;
    const actor = closedBy && (closedBy === party ? 'You' : getFirstName(getPartyName(proposal, closedBy)));
    const title = actor
        ? `${actor} ${status} on ${formatMonthDay(proposal.closedAt ?? now)}`
        : 'Cancelled: it wasn’t confirmed in time';
    const message = [closeReason && `“${closeReason}”`, describeMoney(view)].filter(Boolean).join('\n');
    return <Notice icon="calendar-remove-outline" title={title} message={message} />;
}

function BalanceDueNotice({proposal, party}: BookingView): ReactElement {
    const cause =
        party === 'host'
            ? 'We couldn’t charge your saved card.'
            : `We couldn’t charge ${getFirstName(proposal.hostName)}’s card, and have asked them to pay.`;
    return (
        <Notice
            tone="error"
            title={`Balance due: ${formatCents(getOutstandingCents(proposal))}`}
            message={proposal.status === 'accepted' ? `${cause} The dinner is still confirmed.` : cause}
        />
    );
}

/** What the member must know before reading the timeline, if anything. */
export function BookingNotice(view: BookingView): ReactElement {
    const {proposal} = view;
    const isClosed = isProposalClosed(proposal);
    return (
        <>
            {isClosed && <ClosedNotice {...view} />}
            {proposal.balanceStatus === 'due' && <BalanceDueNotice {...view} />}
            {!isClosed && proposal.hasLateTerms && !proposal.depositPaid && <LateTermsNotice />}
        </>
    );
}

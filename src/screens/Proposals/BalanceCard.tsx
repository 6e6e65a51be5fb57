import type {ReactElement} from 'react';
import {AmountRow} from '../../components/AmountRow';
import {Card, Divider} from '../../components/Card';
import {Text} from '../../components/Text';
import {getEventCutoff} from '../../entities/event';
import {
    calculateHostBalanceCents,
    getStaffRefundCents,
    getTotalCents,
    type Party,
    type Proposal,
} from '../../entities/proposal';
import {formatDeadline} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatCount, getFirstName} from '../../utils/formatText';

function getBalanceLabel(proposal: Proposal, party: Party, isRefund: boolean): string {
    if (proposal.balanceStatus === 'settled') {
        return isRefund ? 'Refunded' : 'Balance paid';
    }
    if (proposal.balanceStatus !== 'upcoming') {
        return 'Balance due';
    }
    if (!proposal.depositPaid) {
        return proposal.fundingPlan === 'split' ? 'Balance, at most' : 'Balance';
    }
    const subject = party === 'host' ? 'You’d' : `${getFirstName(proposal.hostName)} would`;
    return isRefund ? `${subject} get back` : `${subject} owe today`;
}

function describeSettlement(proposal: Proposal): string {
    const deadline = formatDeadline(getEventCutoff(proposal.startsAt));
    return proposal.fundingPlan === 'split'
        ? `Each guest who pays lowers this by ${formatPrice(proposal.pricePerSeatCents)}. What’s left is settled with the saved card on ${deadline}.`
        : `Charged to the saved card on ${deadline}.`;
}

export function BalanceRow({proposal, party}: {proposal: Proposal; party: Party}): ReactElement {
    const balanceCents = calculateHostBalanceCents(proposal) - getStaffRefundCents(proposal);
    return (
        <AmountRow isTotal label={getBalanceLabel(proposal, party, balanceCents < 0)} cents={Math.abs(balanceCents)} />
    );
}

/** The total, less the deposit and what guests have paid: the running balance until settlement, and then its result. */
export function BalanceCard({proposal, party}: {proposal: Proposal; party: Party}): ReactElement {
    const seats = `${formatPrice(proposal.pricePerSeatCents)} × ${formatCount(proposal.guestCount, 'guest')}`;
    const staffRefundCents = getStaffRefundCents(proposal);
    return (
        <Card gap={8}>
            <AmountRow label={seats} cents={getTotalCents(proposal)} />
            <AmountRow label={proposal.depositPaid ? 'Deposit paid' : 'Deposit'} cents={-proposal.depositCents} />
            {proposal.guestPaymentsCents > 0 && (
                <AmountRow label="Paid by guests" cents={-proposal.guestPaymentsCents} />
            )}
            {staffRefundCents > 0 && <AmountRow label="Refunded by Tableleaf" cents={-staffRefundCents} />}
            <Divider />
            <BalanceRow proposal={proposal} party={party} />
            {proposal.balanceStatus === 'upcoming' && !proposal.hasLateTerms && (
                <Text variant="secondary">{describeSettlement(proposal)}</Text>
            )}
        </Card>
    );
}

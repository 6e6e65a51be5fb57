import type {ReactElement} from 'react';
import {AmountRow} from '../../../components/AmountRow';
import {SubmitButton} from '../../../components/BottomBar';
import {Divider} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {Column} from '../../../components/Stack';
import {getEventCutoff} from '../../../entities/event';
import {calculateHostBalanceCents, getTotalCents, type Proposal} from '../../../entities/proposal';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {payDeposit} from '../../../services/proposals';
import {formatDeadline, formatShortDate} from '../../../utils/formatDate';
import {formatCents, formatPrice} from '../../../utils/formatMoney';
import {getFirstName} from '../../../utils/formatText';

/** What the host agrees to by paying: the later charge, and the refund deadline. */
function DepositConditions({proposal}: {proposal: Proposal}): ReactElement {
    const chefName = getFirstName(proposal.chefName);
    if (proposal.hasLateTerms) {
        const subtitle = `This close to the dinner, you’re refunded only if ${chefName} cancels.`;
        return (
            <ListRow
                isCompact
                icon="alert-circle-outline"
                tone="warning"
                title="This payment is final"
                subtitle={subtitle}
            />
        );
    }
    const cutoff = getEventCutoff(proposal.startsAt);
    const balance = formatCents(calculateHostBalanceCents(proposal));
    const laterCharge =
        proposal.fundingPlan === 'split' ? `up to ${balance}, less what your guests have paid` : balance;
    return (
        <Column>
            <ListRow
                isCompact
                icon="credit-card-clock-outline"
                title="We’ll save your card"
                subtitle={`You agree that on ${formatShortDate(cutoff)} we charge it ${laterCharge}.`}
            />
            <ListRow
                isCompact
                icon="arrow-u-left-top"
                title="You can change your mind"
                subtitle={`Full refund until ${formatDeadline(cutoff)}. After that, ${chefName} keeps the deposit.`}
            />
        </Column>
    );
}

export function DepositButton({proposal}: {proposal: Proposal}): ReactElement {
    const sheet = useDisclosure();
    const payment = useAction(payDeposit);
    const amount = formatPrice(proposal.depositCents);

    function startPayment(): void {
        sheet.close();
        void payment.run(proposal);
    }
    return (
        <>
            <SubmitButton
                icon="lock-outline"
                label={proposal.hasLateTerms ? `Pay ${amount} in full` : `Pay ${amount} deposit`}
                action={payment}
                disabledReason={
                    proposal.depositStatus === 'processing' && 'Your bank is confirming it. We’ll let you know.'
                }
                onPress={sheet.open}
            />
            <ConfirmSheet
                title="Hold your date"
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                confirmLabel={`Agree and pay ${formatCents(proposal.depositCents)}`}
                onConfirm={startPayment}>
                <Column gap={8}>
                    <AmountRow label="Dinner total" cents={getTotalCents(proposal)} />
                    <AmountRow isTotal label="Due today" cents={proposal.depositCents} />
                </Column>
                <Divider />
                <DepositConditions proposal={proposal} />
            </ConfirmSheet>
        </>
    );
}

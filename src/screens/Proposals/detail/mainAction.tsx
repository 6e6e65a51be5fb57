import type {ReactElement} from 'react';
import {SubmitButton} from '../../../components/BottomBar';
import {Button, type ButtonProps} from '../../../components/Button';
import {getOutstandingCents, getTotalCents, isProposalClosed, type Proposal} from '../../../entities/proposal';
import {useAction, useCallable} from '../../../hooks/useAction';
import type {ScreenNavigation} from '../../../hooks/useNavigation';
import {payBalance} from '../../../services/proposals';
import {formatCents, formatPrice} from '../../../utils/formatMoney';
import type {BookingView} from './bookingView';
import {DepositButton} from './DepositButton';

function AcceptButton({proposal}: {proposal: Proposal}): ReactElement {
    const acceptance = useCallable('acceptProposal');
    return (
        <SubmitButton
            label={`Accept ${formatPrice(getTotalCents(proposal))} proposal`}
            action={acceptance}
            onPress={() => acceptance.run({proposalId: proposal.id, termsVersion: proposal.termsVersion})}
        />
    );
}

function BalanceButton({proposal}: {proposal: Proposal}): ReactElement {
    const payment = useAction(payBalance);
    return (
        <SubmitButton
            icon="lock-outline"
            label={`Pay now · ${formatCents(getOutstandingCents(proposal))}`}
            action={payment}
            onPress={() => payment.run(proposal.id)}
        />
    );
}

function renderHostAction({proposal, now}: BookingView, navigation: ScreenNavigation): ReactElement | null {
    if (proposal.balanceStatus === 'due') {
        return <BalanceButton proposal={proposal} />;
    }
    if (isProposalClosed(proposal)) {
        return <Button label="Find a Chef" variant="secondary" onPress={() => navigation.selectTab('chefs')} />;
    }
    if (proposal.status === 'requested') {
        return null;
    }
    if (!proposal.depositPaid) {
        return proposal.status === 'sent' ? (
            <AcceptButton proposal={proposal} />
        ) : (
            <DepositButton proposal={proposal} />
        );
    }
    return (
        <Button
            icon="account-multiple-outline"
            variant={proposal.pendingRevision ? 'secondary' : 'primary'}
            label={
                proposal.guestListStartedAt === null && now < proposal.startsAt ? 'Finalize guest list' : 'Guest list'
            }
            onPress={() => navigation.open('Proposals/GuestList', {proposalId: proposal.id})}
        />
    );
}

function getChefAction({proposal}: BookingView, navigation: ScreenNavigation): ButtonProps | null {
    const {id: proposalId, eventId, status} = proposal;
    const openEditor = (): void => navigation.open('Proposals/Editor', {proposalId});
    if (status === 'requested') {
        return {label: 'Write proposal', onPress: openEditor};
    }
    if (status === 'sent') {
        return {label: 'Edit proposal', variant: 'secondary', onPress: openEditor};
    }
    if (status === 'accepted' && proposal.depositPaid && eventId) {
        return {
            label: 'Roster and allergies',
            icon: 'account-multiple-outline',
            onPress: () => navigation.open('Work/Roster', {eventId}),
        };
    }
    return null;
}

/** Returns the content of the bottom bar, or null if the booking is waiting on the other party. */
export function renderMainAction(view: BookingView, navigation: ScreenNavigation): ReactElement | null {
    if (view.party === 'host') {
        return renderHostAction(view, navigation);
    }
    const action = getChefAction(view, navigation);
    return action && <Button {...action} />;
}

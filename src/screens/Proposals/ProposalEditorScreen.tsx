import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {DiscardGuard} from '../../components/DiscardGuard';
import {GoneState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {getEventCutoff} from '../../entities/event';
import {
    canChangeTerms,
    canReplaceMenu,
    getPriceDropCents,
    isDepositLocked,
    isPastCutoff,
    needsReacceptance,
    type Proposal,
} from '../../entities/proposal';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {formatDeadline} from '../../utils/formatDate';
import {formatCents, formatPrice} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';
import {BriefCard} from './BriefCard';
import {DinnerHeader} from './DinnerHeader';
import {OfferFields, useOfferChoices} from './forms/OfferFields';
import {TermsFields, useTermsForm} from './forms/TermsFields';
import {LateTermsNotice} from './LateTermsNotice';
import {ProposalQueryScreen} from './ProposalQueryScreen';

function OfferEditor({proposal, now}: {proposal: Proposal; now: number}): ReactElement {
    const {id: proposalId, menuId, menu, cover, visibility} = proposal;
    const navigation = useNavigation();
    const submission = useCallable('sendProposal');
    const isLate = isPastCutoff(proposal, now);
    const form = useTermsForm(proposal, isLate);
    const choices = useOfferChoices(
        {visibility, menu: menuId && menu ? {id: menuId, title: menu.title, cover} : null},
        proposal.fundingPlan === 'split' && !isLate,
    );
    const sendProposal = form.handleSubmit(async terms => {
        if (
            await submission.run({proposalId, terms, visibility: choices.visibility, menuId: choices.menu?.id ?? null})
        ) {
            navigation.close();
            navigation.showToast(`Sent to ${getFirstName(proposal.hostName)}.`, 'positive');
        }
    });
    return (
        <Screen
            footer={
                <SubmitButton
                    label="Send proposal"
                    action={submission}
                    disabledReason={choices.disabledReason}
                    onPress={sendProposal}
                />
            }>
            <DinnerHeader proposal={proposal} />
            {isLate && <LateTermsNotice />}
            <TermsFields form={form} />
            <OfferFields choices={choices} isMenuLocked={!canReplaceMenu(proposal, now)} />
            <BriefCard proposal={proposal} />
            <DiscardGuard isDirty={form.formState.isDirty || choices.isDirty} />
        </Screen>
    );
}

function describeReduction(proposal: Proposal, revisedPriceCents = proposal.pricePerSeatCents): string {
    const refundCents = getPriceDropCents(proposal.pricePerSeatCents, revisedPriceCents);
    return refundCents > 0 && proposal.guestPaymentsCents > 0
        ? `This applies at once. Each guest who paid ${formatPrice(proposal.pricePerSeatCents)} gets ${formatCents(refundCents)} back.`
        : 'A lower price or total applies at once. A higher one needs the host’s approval.';
}

function RevisionEditor({proposal}: {proposal: Proposal}): ReactElement {
    const navigation = useNavigation();
    const submission = useCallable('reviseBookingTerms');
    const isLocked = isDepositLocked(proposal);
    const latestTerms = proposal.pendingRevision ?? proposal;
    const form = useTermsForm({...latestTerms, depositCents: (isLocked ? proposal : latestTerms).depositCents}, false);
    const {isDirty} = form.formState;
    const hostName = getFirstName(proposal.hostName);
    const needsAnswer = form.seatTerms !== null && needsReacceptance(proposal, form.seatTerms);
    const reviseTerms = form.handleSubmit(async terms => {
        if (await submission.run({proposalId: proposal.id, terms})) {
            navigation.close();
            navigation.showToast(needsAnswer ? `Sent to ${hostName}.` : 'The new terms are in force.', 'positive');
        }
    });
    const footer = (
        <SubmitButton
            label={needsAnswer ? `Ask ${hostName} to accept` : 'Apply new terms'}
            action={submission}
            disabledReason={
                !isDirty && `You can change these until ${formatDeadline(getEventCutoff(proposal.startsAt))}.`
            }
            onPress={reviseTerms}
        />
    );
    return (
        <Screen footer={footer}>
            <DinnerHeader proposal={proposal} />
            <TermsFields form={form} isDepositLocked={isLocked} />
            <Notice
                tone={needsAnswer ? 'warning' : 'neutral'}
                message={
                    needsAnswer
                        ? `This raises the price or the total, so the current terms stand until ${hostName} accepts. Guests who have paid won’t pay more.`
                        : describeReduction(proposal, form.seatTerms?.pricePerSeatCents)
                }
            />
            <DiscardGuard isDirty={isDirty} />
        </Screen>
    );
}

function ProposalEditor({proposal}: {proposal: Proposal}): ReactElement {
    const now = useNow();
    const isAccepted = proposal.status === 'accepted';
    useTopBarTitle(isAccepted ? 'Pricing' : 'Proposal');
    if (!canChangeTerms(proposal, now)) {
        const message = isAccepted
            ? 'The price and guest count lock 72 hours before the dinner.'
            : 'It was declined or cancelled.';
        return (
            <Screen>
                <GoneState title="This can’t be changed now." message={message} />
            </Screen>
        );
    }
    return isAccepted ? <RevisionEditor proposal={proposal} /> : <OfferEditor proposal={proposal} now={now} />;
}

export function ProposalEditorScreen({proposalId}: {proposalId: string}): ReactElement {
    return (
        <ProposalQueryScreen proposalId={proposalId}>
            {proposal => <ProposalEditor proposal={proposal} />}
        </ProposalQueryScreen>
    );
}

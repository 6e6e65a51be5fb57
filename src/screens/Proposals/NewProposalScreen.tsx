import {useState, type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {StepProgress} from '../../components/StepProgress';
import type {FundingPlan, Proposal} from '../../entities/proposal';
import type {DinnerDetails} from '../../entities/proposalForms';
import {useCallable, useClientId} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createConfirmedBookingsQuery} from '../../services/proposals';
import {formatDateWithYear} from '../../utils/formatDate';
import {formatArea, getFirstName, joinDetails} from '../../utils/formatText';
import {DinnerFields, useDinnerForm} from './forms/DinnerFields';
import {FundingPlanField} from './forms/FundingPlanField';
import {OfferFields, useOfferChoices} from './forms/OfferFields';
import {TermsFields, useTermsForm} from './forms/TermsFields';

const STEP_COUNT = 3;

const PLAN_DESCRIPTIONS: Record<FundingPlan, string> = {
    hostPays: 'The host pays for every seat.',
    split: 'Each guest pays for a seat, and the host covers the rest.',
};

function HostStep({onSelect}: {onSelect(previous: Proposal): void}): ReactElement {
    const query = useQuery(createConfirmedBookingsQuery());
    const latestByHost = query.data?.filter(
        (booking, index, all) => all.findIndex(({hostId}) => hostId === booking.hostId) === index,
    );
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={latestByHost}
                header={
                    latestByHost?.length ? (
                        <StepProgress
                            stepIndex={0}
                            stepCount={STEP_COUNT}
                            title="Who’s it for?"
                            description="Hosts who have booked you before."
                        />
                    ) : null
                }
                renderItem={booking => (
                    <ListRow
                        leading={<Avatar name={booking.hostName} />}
                        title={booking.hostName}
                        subtitle={joinDetails(booking.title, formatDateWithYear(booking.startsAt))}
                        onPress={() => onSelect(booking)}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="calendar"
                        title="No previous hosts yet."
                        message="Once a host has paid you a deposit, you can propose their next dinner."
                    />
                }
            />
        </Screen>
    );
}

function ProposalSteps({previous, onChangeHost}: {previous: Proposal; onChangeHost(): void}): ReactElement {
    const navigation = useNavigation();
    const proposalId = useClientId();
    const submission = useCallable('startProposal');
    const [details, setDetails] = useState<DinnerDetails | null>(null);
    const [chosenPlan, setChosenPlan] = useState(previous.fundingPlan);
    const dinnerForm = useDinnerForm();
    const fundingPlan = dinnerForm.isLate ? 'hostPays' : chosenPlan;
    const termsForm = useTermsForm(previous, dinnerForm.isLate);
    const choices = useOfferChoices({visibility: 'private', menu: null}, fundingPlan === 'split');
    const hostName = getFirstName(previous.hostName);
    const {isDirty} = dinnerForm.formState;

    if (!details) {
        return (
            <Screen key="dinner" footer={<Button label="Continue" onPress={dinnerForm.handleSubmit(setDetails)} />}>
                <StepProgress
                    stepIndex={1}
                    stepCount={STEP_COUNT}
                    title={`A dinner for ${hostName}`}
                    description={`At the same address in ${formatArea(previous)}, which ${hostName} can change.`}
                />
                <DinnerFields form={dinnerForm} noteLabel={`A note for ${hostName} (optional)`}>
                    <FundingPlanField
                        value={fundingPlan}
                        isLate={dinnerForm.isLate}
                        descriptions={PLAN_DESCRIPTIONS}
                        onChange={setChosenPlan}
                    />
                </DinnerFields>
                <DiscardGuard isDirty={isDirty} onPreviousStep={isDirty ? null : onChangeHost} />
            </Screen>
        );
    }
    const sendProposal = termsForm.handleSubmit(async terms => {
        const offer = {terms, visibility: choices.visibility, menuId: choices.menu?.id ?? null};
        if (await submission.run({...details, ...offer, proposalId, fundingPlan, previousProposalId: previous.id})) {
            navigation.replace('Proposals/Detail', {proposalId});
        }
    });
    return (
        <Screen
            key="terms"
            footer={
                <SubmitButton
                    label="Send proposal"
                    action={submission}
                    disabledReason={choices.disabledReason}
                    onPress={sendProposal}
                />
            }>
            <StepProgress stepIndex={2} stepCount={STEP_COUNT} title="Your terms" />
            <TermsFields form={termsForm} />
            <OfferFields choices={choices} />
            <DiscardGuard isDirty onPreviousStep={() => setDetails(null)} />
        </Screen>
    );
}

export function NewProposalScreen(): ReactElement {
    const [previous, setPrevious] = useState<Proposal | null>(null);
    if (previous) {
        return <ProposalSteps previous={previous} onChangeHost={() => setPrevious(null)} />;
    }
    return (
        <>
            <HostStep onSelect={setPrevious} />
            <DiscardGuard isDirty={false} />
        </>
    );
}

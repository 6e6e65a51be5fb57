import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {CertificationsNotice} from '../../components/CertificationsNotice';
import {DiscardGuard} from '../../components/DiscardGuard';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {StepProgress} from '../../components/StepProgress';
import {deriveCover} from '../../entities/cover';
import {planFormSchema, type MealPrepPlan, type PlanContent, type PlanFormValues} from '../../entities/mealPrepPlan';
import {useCallable, useClientId} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {createPlanQuery} from '../../services/mealPrep/planQueries';
import {formatDollarText} from '../../utils/formatMoney';
import {summarizeErrors} from '../../utils/summarizeErrors';
import {AvailabilityField, FoodFields, ScheduleFields, TermsFields} from './PlanFields';

const STEPS = [
    {name: 'food', title: 'What’s cooking?', fields: ['title', 'description']},
    {name: 'schedule', title: 'When and where?', fields: ['deliveryDays', 'slots']},
    {name: 'terms', title: 'Set your terms', fields: []},
] as const;

const FIELD_NAMES = {
    title: 'title',
    description: 'description',
    deliveryDays: 'days',
    slots: 'time slots',
    weeklyPriceCents: 'price',
};

function createEmptyValues(planId: string): PlanFormValues {
    return {
        title: '',
        description: '',
        cover: deriveCover(planId),
        weeklyPriceCents: '',
        noticeWeeks: 2,
        mode: 'delivery',
        deliveryDays: [],
        slots: [],
        isOpen: true,
    };
}

function useSavePlan(planId: string): {
    action: ReturnType<typeof useCallable<'saveMealPrepPlan'>>;
    savePlan(content: PlanContent): Promise<void>;
} {
    const navigation = useNavigation();
    const action = useCallable('saveMealPrepPlan');

    async function savePlan(content: PlanContent): Promise<void> {
        if (await action.run({planId, content})) {
            navigation.close();
            navigation.showToast(
                `${content.title} is ${content.isOpen ? 'open' : 'closed'} to new subscribers.`,
                'positive',
            );
        }
    }

    return {action, savePlan};
}

function NewPlanForm(): ReactElement {
    const planId = useClientId();
    const {action, savePlan} = useSavePlan(planId);
    const [stepIndex, setStepIndex] = useState(0);
    const [isUploading, setIsUploading] = useState(false);
    const {control, formState, trigger, handleSubmit} = useForm({
        resolver: zodResolver(planFormSchema),
        mode: 'onChange',
        defaultValues: createEmptyValues(planId),
    });
    const step = STEPS[stepIndex] ?? STEPS[0];

    async function showNextStep(): Promise<void> {
        if (await trigger(step.fields, {shouldFocus: true})) {
            setStepIndex(stepIndex + 1);
        }
    }

    const footer =
        step.name === 'terms' ? (
            <SubmitButton label="Publish plan" action={action} onPress={handleSubmit(savePlan)} />
        ) : (
            <Button label="Continue" isLoading={isUploading} onPress={showNextStep} />
        );
    return (
        <>
            <Screen key={step.name} footer={footer}>
                <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} title={step.title} />
                <CertificationsNotice requiredCount={4} />
                {step.name === 'food' && <FoodFields control={control} onUploadingChange={setIsUploading} />}
                {step.name === 'schedule' && <ScheduleFields control={control} />}
                {step.name === 'terms' && <TermsFields control={control} />}
            </Screen>
            <DiscardGuard
                isDirty={formState.isDirty}
                onPreviousStep={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null}
            />
        </>
    );
}

function EditPlanForm({plan}: {plan: MealPrepPlan}): ReactElement {
    const {action, savePlan} = useSavePlan(plan.id);
    const [isUploading, setIsUploading] = useState(false);
    const {control, formState, handleSubmit} = useForm({
        resolver: zodResolver(planFormSchema),
        defaultValues: {...plan, weeklyPriceCents: formatDollarText(plan.weeklyPriceCents)},
    });
    const errorSummary = summarizeErrors(formState.errors, FIELD_NAMES);
    const footer = (
        <SubmitButton
            label="Save changes"
            action={{...action, errorMessage: errorSummary ?? action.errorMessage}}
            disabledReason={isUploading && 'Uploading your photo…'}
            onPress={handleSubmit(savePlan)}
        />
    );
    return (
        <Screen footer={footer}>
            <CertificationsNotice requiredCount={4} />
            <DividedList isCard>
                <AvailabilityField control={control} />
            </DividedList>
            <FoodFields control={control} onUploadingChange={setIsUploading} />
            <Section title="When and where" description="Current subscribers keep their day and time.">
                <ScheduleFields control={control} />
            </Section>
            <Section title="Terms" description="Current subscribers keep the price and notice they agreed to.">
                <TermsFields control={control} />
            </Section>
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

/** A new plan is entered in steps; an existing one is edited on one page. */
export function PlanEditorScreen({planId}: {planId?: string}): ReactElement {
    const plan = useQuery(planId ? createPlanQuery(planId) : null);
    useTopBarTitle(planId ? 'Edit plan' : 'New plan');
    return planId ? <QueryScreen query={plan}>{data => <EditPlanForm plan={data} />}</QueryScreen> : <NewPlanForm />;
}

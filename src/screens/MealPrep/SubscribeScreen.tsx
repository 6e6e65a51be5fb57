import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StepProgress} from '../../components/StepProgress';
import {Text} from '../../components/Text';
import {EMPTY_ADDRESS} from '../../entities/address';
import {mealPrepErrors} from '../../entities/errors/mealPrep';
import {getFirstDeliveryDate} from '../../entities/mealPrepCalendar';
import type {MealPrepPlan} from '../../entities/mealPrepPlan';
import {subscriptionChoicesSchema, type SubscriptionChoices} from '../../entities/subscription';
import {useCallable, useClientId} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useSavedCard} from '../../hooks/useSavedCard';
import {useUser} from '../../hooks/useSession';
import {createPlanQuery} from '../../services/mealPrep/planQueries';
import {formatShortDate} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';
import {DeliveryTimeFields} from './DeliveryTimeFields';
import {VISIT_NOUNS} from './labels';
import {PlanRow} from './PlanCard';
import {SubscriberDetailsFields} from './SubscriberDetailsFields';
import {SubscribeReview} from './SubscribeReview';

const STEPS = [
    {name: 'time', title: 'Pick your day', fields: ['deliveryDay', 'slot']},
    {name: 'details', title: 'Where to?', fields: ['address', 'allergies']},
    {name: 'review', title: 'Look it over', fields: []},
] as const;

function getOnlyOption<Option>(options: Option[]): Option | undefined {
    return options.length === 1 ? options[0] : undefined;
}

function SubscribeForm({plan}: {plan: MealPrepPlan}): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const now = useNow();
    const subscriptionId = useClientId();
    const savedCard = useSavedCard(`Weekly charges for ${plan.title}`);
    const subscribe = useCallable('subscribeToMealPrep');
    const [stepIndex, setStepIndex] = useState(0);
    const {control, formState, trigger, getValues, handleSubmit} = useForm<SubscriptionChoices>({
        resolver: zodResolver(subscriptionChoicesSchema),
        mode: 'all',
        defaultValues: {
            deliveryDay: getOnlyOption(plan.deliveryDays),
            slot: getOnlyOption(plan.slots) ?? '',
            address: user.homeAddress ?? EMPTY_ADDRESS,
            allergies: user.allergies,
        },
    });
    const deliveryDay = useWatch({control, name: 'deliveryDay'});
    const step = STEPS[stepIndex] ?? STEPS[0];
    const chefName = getFirstName(plan.chefName);

    async function showNextStep(): Promise<void> {
        if (await trigger(step.fields, {shouldFocus: true})) {
            setStepIndex(stepIndex + 1);
        }
    }

    async function submitChoices(choices: SubscriptionChoices): Promise<void> {
        const {id: planId, weeklyPriceCents, noticeWeeks, mode} = plan;
        if (await subscribe.run({...choices, subscriptionId, planId, terms: {weeklyPriceCents, noticeWeeks, mode}})) {
            navigation.replace('MealPrep/Subscription', {subscriptionId});
        }
    }

    function renderFooter(): ReactElement {
        if (step.name !== 'review') {
            return <Button label="Continue" onPress={showNextStep} />;
        }
        if (savedCard.card === null) {
            return (
                <SubmitButton
                    icon="lock-outline"
                    label="Add a card to continue"
                    action={savedCard}
                    onPress={savedCard.changeCard}
                />
            );
        }
        return (
            <SubmitButton
                label={`Subscribe for ${formatPrice(plan.weeklyPriceCents)} a week`}
                action={subscribe}
                disabledReason={!plan.isOpen && mealPrepErrors['meal-plan-closed']}
                onPress={handleSubmit(submitChoices)}
            />
        );
    }

    return (
        <>
            <Screen key={step.name} footer={renderFooter()}>
                <StepProgress
                    stepIndex={stepIndex}
                    stepCount={STEPS.length}
                    title={step.title}
                    description={
                        step.name === 'details'
                            ? `${chefName} sees your town now, and your street address only after accepting.`
                            : undefined
                    }
                />
                {step.name === 'time' && (
                    <>
                        <DividedList isCard>
                            <PlanRow plan={plan} detail={<Text variant="secondary">{plan.chefName}</Text>} />
                        </DividedList>
                        <DeliveryTimeFields plan={plan} control={control} />
                        {deliveryDay && (
                            <Notice
                                tone="positive"
                                icon="calendar-check-outline"
                                message={`Your first ${VISIT_NOUNS[plan.mode]} can be ${formatShortDate(getFirstDeliveryDate(deliveryDay, now))}.`}
                            />
                        )}
                    </>
                )}
                {step.name === 'details' && <SubscriberDetailsFields chefName={plan.chefName} control={control} />}
                {step.name === 'review' && <SubscribeReview plan={plan} choices={getValues()} savedCard={savedCard} />}
            </Screen>
            <DiscardGuard
                isDirty={formState.isDirty}
                onPreviousStep={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null}
            />
        </>
    );
}

export function SubscribeScreen({planId}: {planId: string}): ReactElement {
    return <QueryScreen query={useQuery(createPlanQuery(planId))}>{plan => <SubscribeForm plan={plan} />}</QueryScreen>;
}

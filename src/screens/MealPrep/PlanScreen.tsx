import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ChefRow} from '../../components/ChefRow';
import {CoverImage} from '../../components/CoverImage';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {commonErrors} from '../../entities/errors/common';
import {mealPrepErrors} from '../../entities/errors/mealPrep';
import {formatSlot} from '../../entities/mealPrepCalendar';
import {PLAN_MODE_LABELS, type MealPrepPlan} from '../../entities/mealPrepPlan';
import {isActiveMember} from '../../entities/user';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createChefQuery} from '../../services/coreQueries';
import {createPlanQuery} from '../../services/mealPrep/planQueries';
import {createPlanSubscriptionQuery} from '../../services/mealPrep/subscriptionQueries';
import {RADIUS} from '../../styles/tokens';
import {formatPrice} from '../../utils/formatMoney';
import {formatArea, joinDetails} from '../../utils/formatText';
import {formatDeliveryDays, formatNotice, MODE_ICONS, VISIT_NOUNS} from './labels';

function PlanAction({plan, isAvailable}: {plan: MealPrepPlan; isAvailable: boolean}): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const isMember = isActiveMember(user);
    const [subscription] = useQuery(isMember ? createPlanSubscriptionQuery(plan.id) : null).data ?? [];
    if (plan.chefId === user.id) {
        return <Button label="Edit plan" onPress={() => navigation.open('MealPrep/PlanEditor', {planId: plan.id})} />;
    }
    if (subscription) {
        return (
            <Button
                label={subscription.status === 'pending' ? 'View your request' : 'View your subscription'}
                onPress={() => navigation.open('MealPrep/Subscription', {subscriptionId: subscription.id})}
            />
        );
    }
    return (
        <SubmitButton
            label={`Subscribe for ${formatPrice(plan.weeklyPriceCents)} a week`}
            disabledReason={
                (!isAvailable && mealPrepErrors['meal-plan-closed']) ||
                (!isMember && commonErrors['membership-required'])
            }
            onPress={() => navigation.open('MealPrep/Subscribe', {planId: plan.id})}
        />
    );
}

function PlanDetail({plan}: {plan: MealPrepPlan}): ReactElement {
    const navigation = useNavigation();
    const chef = useQuery(createChefQuery(plan.chefId), {isOptional: true}).data;
    return (
        <Screen footer={<PlanAction plan={plan} isAvailable={plan.isOpen && chef?.isListed !== false} />}>
            <Column gap={10}>
                <CoverImage cover={plan.cover} style={styles.cover} />
                <Row gap={6} wrap>
                    <Tag label={PLAN_MODE_LABELS[plan.mode]} icon={MODE_ICONS[plan.mode]} />
                    <Tag label={`Based in ${formatArea(plan)}`} tone="neutral" />
                </Row>
                <Text variant="display" role="heading">
                    {plan.title}
                </Text>
                {plan.description ? <Text color="onSurfaceVariant">{plan.description}</Text> : null}
            </Column>
            {chef && (
                <DividedList isCard>
                    <ChefRow chef={chef} onPress={() => navigation.open('Chefs/Kitchen', {chefId: chef.id})} />
                </DividedList>
            )}
            <Section title="How it works">
                <Column>
                    <ListRow
                        isCompact
                        icon="calendar-outline"
                        title={formatDeliveryDays(plan.deliveryDays)}
                        subtitle={joinDetails(...plan.slots.map(formatSlot))}
                    />
                    <ListRow
                        isCompact
                        icon="credit-card-outline"
                        title={`${formatPrice(plan.weeklyPriceCents)} a week, all in`}
                        subtitle={`Charged 48 hours before each ${VISIT_NOUNS[plan.mode]} day.`}
                    />
                    <ListRow
                        isCompact
                        icon="skip-next-outline"
                        title="Skip or pause freely"
                        subtitle="Until a week is charged, skipping it costs nothing."
                    />
                    <ListRow
                        isCompact
                        icon="calendar-remove-outline"
                        title={`Cancel with ${formatNotice(plan.noticeWeeks)}`}
                        subtitle="You see your last date before you confirm."
                    />
                </Column>
            </Section>
        </Screen>
    );
}

export function PlanScreen({planId}: {planId: string}): ReactElement {
    return (
        <QueryScreen
            query={useQuery(createPlanQuery(planId))}
            skeleton={<CardsSkeleton cardCount={1} />}
            gone={<GoneState title="This plan is no longer available." />}>
            {plan => <PlanDetail plan={plan} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.6, marginBottom: 6, borderRadius: RADIUS.card}});

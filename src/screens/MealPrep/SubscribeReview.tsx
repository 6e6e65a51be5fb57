import type {ReactElement} from 'react';
import {AmountRow, ValueRow} from '../../components/AmountRow';
import {Card, DividedList, Divider} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatAllergies} from '../../entities/allergies';
import {
    formatDeliveryTime,
    formatLastSkipTime,
    getFirstDeliveryDate,
    getSkipDeadline,
} from '../../entities/mealPrepCalendar';
import type {MealPrepPlan} from '../../entities/mealPrepPlan';
import type {SubscriptionChoices} from '../../entities/subscription';
import {useNow} from '../../hooks/useNow';
import {formatShortDate} from '../../utils/formatDate';
import {formatAddress, formatCount, getFirstName} from '../../utils/formatText';
import {MODE_ICONS, VISIT_NOUNS} from './labels';
import {PaymentMethodRow} from './PaymentMethodRow';
import type {SavedCard} from '../../hooks/useSavedCard';

interface SubscribeReviewProps {
    plan: MealPrepPlan;
    choices: SubscriptionChoices;
    savedCard: SavedCard;
}

export function SubscribeReview({plan, choices, savedCard}: SubscribeReviewProps): ReactElement {
    const firstDate = getFirstDeliveryDate(choices.deliveryDay, useNow());
    const skipDeadline = getSkipDeadline(firstDate);
    return (
        <Column gap={12}>
            <Card gap={8}>
                <Text variant="dish">{plan.title}</Text>
                <ValueRow label={`First ${VISIT_NOUNS[plan.mode]}`} value={formatShortDate(firstDate)} />
                <ValueRow label="First charge" value={formatShortDate(skipDeadline)} />
                <ValueRow label="Notice to cancel" value={formatCount(plan.noticeWeeks, 'week')} />
                <Divider />
                <AmountRow isTotal label="Each week" cents={plan.weeklyPriceCents} />
                <Text variant="secondary">
                    {`Nothing is charged today. These dates hold if ${getFirstName(plan.chefName)} accepts by ${formatLastSkipTime(skipDeadline)}; otherwise you start on a later week.`}
                </Text>
            </Card>
            <DividedList isCard>
                <PaymentMethodRow {...savedCard} />
                <ListRow
                    icon={MODE_ICONS[plan.mode]}
                    title={formatDeliveryTime(choices)}
                    subtitle={formatAddress(choices.address)}
                />
                <ListRow
                    icon="food-off-outline"
                    title="Allergies"
                    subtitle={formatAllergies(choices.allergies) || 'None listed'}
                />
            </DividedList>
            <Text variant="secondary">
                By subscribing, you agree to this charge for every week you don’t skip, until you cancel.
            </Text>
        </Column>
    );
}

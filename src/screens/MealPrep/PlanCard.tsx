import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverImage, CoverThumbnail} from '../../components/CoverImage';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {PLAN_MODE_LABELS, type MealPrepPlan} from '../../entities/mealPrepPlan';
import {RADIUS} from '../../styles/tokens';
import {formatPrice} from '../../utils/formatMoney';
import {formatArea, joinDetails} from '../../utils/formatText';
import {formatDeliveryDays} from './labels';

export function WeeklyPrice({cents}: {cents: number}): ReactElement {
    return (
        <Text variant="secondary">
            <Text variant="label">{formatPrice(cents)}</Text> a week
        </Text>
    );
}

export function PlanCard({plan, onPress}: {plan: MealPrepPlan; onPress(): void}): ReactElement {
    return (
        <Touchable onPress={onPress} style={styles.card}>
            <CoverImage cover={plan.cover} style={styles.cover} />
            <Text variant="overline" color="primary">
                {joinDetails(PLAN_MODE_LABELS[plan.mode], formatDeliveryDays(plan.deliveryDays))}
            </Text>
            <Text variant="heading">{plan.title}</Text>
            <Row wrap justify="space-between" style={styles.details}>
                <Text variant="secondary">{joinDetails(plan.chefName, formatArea(plan))}</Text>
                <WeeklyPrice cents={plan.weeklyPriceCents} />
            </Row>
        </Touchable>
    );
}

interface PlanRowProps {
    plan: MealPrepPlan;
    /** Defaults to the plan's mode and days. */
    detail?: ReactElement;
    onPress?(): void;
}

export function PlanRow({plan, detail, onPress}: PlanRowProps): ReactElement {
    const subtitle = (
        <Column gap={3}>
            {detail ?? (
                <Text variant="secondary">
                    {joinDetails(PLAN_MODE_LABELS[plan.mode], formatDeliveryDays(plan.deliveryDays))}
                </Text>
            )}
            <WeeklyPrice cents={plan.weeklyPriceCents} />
        </Column>
    );
    return (
        <ListRow
            leading={<CoverThumbnail cover={plan.cover} size={72} />}
            title={plan.title}
            subtitle={subtitle}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    card: {gap: 3},
    cover: {aspectRatio: 1.7, marginBottom: 9, borderRadius: RADIUS.card},
    details: {columnGap: 12},
});

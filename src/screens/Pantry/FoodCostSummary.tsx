import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {MenuContent} from '../../entities/menu';
import type {RecipeLines} from '../../entities/recipe';
import {calculateFoodCost} from '../../entities/shoppingList';
import {usePantry} from '../../hooks/usePantry';
import {formatCents, formatPrice} from '../../utils/formatMoney';
import {formatCount, formatList} from '../../utils/formatText';

interface FoodCostSummaryProps {
    menu: MenuContent;
    lines: RecipeLines;
    pricePerSeatCents: number;
}

export function FoodCostSummary({menu, lines, pricePerSeatCents}: FoodCostSummaryProps): ReactElement | null {
    const {data: ingredients} = usePantry();
    if (!ingredients) {
        return null;
    }
    const {list, perSeatCents, percentOfPrice} = calculateFoodCost({menu, lines, ingredients}, pricePerSeatCents);
    if (list.items.length === 0) {
        return (
            <Card>
                <ListRow
                    isCompact
                    icon="basket-outline"
                    title="Food cost"
                    subtitle="Add ingredients to your dishes to see what each seat costs you."
                />
            </Card>
        );
    }

    const uncostedCount = list.items.filter(item => !item.isCostComplete).length;
    const emptyDishCount = list.dishesWithoutLines.length;
    const omissions = [
        uncostedCount > 0 && `${formatCount(uncostedCount, 'ingredient')} without a cost`,
        emptyDishCount > 0 && `${formatCount(emptyDishCount, 'dish', 'dishes')} without ingredients`,
    ].filter(omission => omission !== false);
    return (
        <Card gap={8}>
            <Row justify="space-between" gap={8} wrap>
                <Text variant="overline">Food cost</Text>
                {omissions.length > 0 && <Tag tone="warning" label="Incomplete" />}
            </Row>
            <Row align="baseline" gap={6} wrap>
                <Text variant="display">{formatCents(perSeatCents)}</Text>
                <Text color="onSurfaceVariant">a seat</Text>
            </Row>
            {percentOfPrice !== null && (
                <>
                    <ProgressBar fraction={percentOfPrice / 100} />
                    <Text variant="secondary">{`${percentOfPrice}% of your ${formatPrice(pricePerSeatCents)} price`}</Text>
                </>
            )}
            {omissions.length > 0 && <Text variant="secondary">{`Leaves out ${formatList(omissions)}.`}</Text>}
        </Card>
    );
}

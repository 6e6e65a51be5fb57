import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {PantryChange} from '../../entities/pantryChange';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createPantryChangesQuery} from '../../services/pantryQueries';
import {formatRecentTime} from '../../utils/formatDate';
import {formatCount, formatList, joinDetails} from '../../utils/formatText';
import {CostChangeLine} from './CostChangeLine';
import {formatTruncatedNames} from './formatTruncatedNames';

const COLLAPSED_ROW_COUNT = 4;

interface EntryProps<Kind> {
    change: Extract<PantryChange, {kind: Kind}>;
    time: string;
    isExpanded: boolean;
}

function limitRows<Item>(rows: Item[], isExpanded: boolean): Item[] {
    return isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
}

function DeletionEntry({change, time, isExpanded}: EntryProps<'deletion'>): ReactElement {
    const {ingredientNames, dishes, dishCount} = change;
    return (
        <>
            <ListRow
                isCompact
                icon="trash-can-outline"
                title={`Deleted ${formatCount(ingredientNames.length, 'ingredient')}`}
                subtitle={joinDetails(time, dishCount > 0 && `${formatCount(dishCount, 'dish', 'dishes')} changed`)}
            />
            <Divider />
            <Text>{isExpanded ? formatList(ingredientNames) : formatTruncatedNames(ingredientNames)}</Text>
            {limitRows(dishes, isExpanded).map((dish, index) => (
                <Column key={index} gap={1}>
                    <Text variant="secondaryLabel">{dish.dishName}</Text>
                    <Text variant="secondary">
                        {joinDetails(dish.menuTitle, `Removed ${formatList(dish.ingredientNames)}`)}
                    </Text>
                </Column>
            ))}
        </>
    );
}

function ReceiptEntry({change: {costChanges}, time, isExpanded}: EntryProps<'receipt'>): ReactElement {
    return (
        <>
            <ListRow
                isCompact
                icon="receipt-text-outline"
                tone="positive"
                title={`${formatCount(costChanges.length, 'price')} from a receipt`}
                subtitle={time}
            />
            <Divider />
            {limitRows(costChanges, isExpanded).map((costChange, index) => (
                <Column key={index} gap={2}>
                    <Text>{costChange.name}</Text>
                    <CostChangeLine change={costChange} />
                </Column>
            ))}
        </>
    );
}

function countRows(change: PantryChange): number {
    return change.kind === 'receipt'
        ? change.costChanges.length
        : Math.max(change.dishes.length, change.ingredientNames.length);
}

export function ChangeLogScreen(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const query = useQuery(createPantryChangesQuery());
    const [expandedIds, setExpandedIds] = useState<string[]>([]);

    function renderChange(change: PantryChange): ReactElement {
        const entryProps = {time: formatRecentTime(change.createdAt, now), isExpanded: expandedIds.includes(change.id)};
        return (
            <Card>
                {change.kind === 'deletion' ? (
                    <DeletionEntry change={change} {...entryProps} />
                ) : (
                    <ReceiptEntry change={change} {...entryProps} />
                )}
                {!entryProps.isExpanded && countRows(change) > COLLAPSED_ROW_COUNT && (
                    <Button
                        isCompact
                        variant="secondary"
                        label="Show all"
                        onPress={() => setExpandedIds([...expandedIds, change.id])}
                    />
                )}
            </Card>
        );
    }

    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data}
                separator="small"
                renderItem={renderChange}
                getItemType={change => change.kind}
                empty={
                    <EmptyState
                        illustration="receipt"
                        title="No changes yet."
                        message="Deleted ingredients and prices from receipts are recorded here."
                        action={{label: 'Back to pantry', onPress: navigation.close}}
                    />
                }
            />
        </Screen>
    );
}

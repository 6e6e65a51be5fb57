import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CheckMark} from '../../components/CheckMark';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ShoppingItem} from '../../entities/shoppingList';
import {formatAmounts, formatUnit} from '../../utils/formatAmount';
import {formatItemCost} from '../../utils/formatShoppingList';
import {joinDetails} from '../../utils/formatText';

interface ShoppingItemRowProps {
    item: ShoppingItem;
    isChecked: boolean;
    onToggle(): void;
}

function describeMissingCost({ingredient, costCents}: ShoppingItem): string {
    if (ingredient.unitCostCents === null) {
        return 'No price yet';
    }
    return `${costCents === null ? 'Doesn’t' : 'Part doesn’t'} convert to “${formatUnit(ingredient.unit)}”`;
}

export function ShoppingItemRow({item, isChecked, onToggle}: ShoppingItemRowProps): ReactElement {
    const amounts = formatAmounts(item.amounts);
    const cost = formatItemCost(item);
    const color = isChecked ? 'onSurfaceVariant' : 'onSurface';
    return (
        <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
            <CheckMark isChecked={isChecked} />
            <Column fill gap={1}>
                <Text variant="label" color={color} style={isChecked && styles.checked}>
                    {item.name}
                </Text>
                {item.isCostComplete ? (
                    <Text variant="secondary" numberOfLines={1}>
                        {joinDetails(...item.dishNames)}
                    </Text>
                ) : (
                    <Text variant="secondary" color="warning">
                        {describeMissingCost(item)}
                    </Text>
                )}
            </Column>
            <Column align="flex-end" gap={1} style={styles.amount}>
                <Text variant="label" color={color} align="right">
                    {amounts}
                </Text>
                {cost ? <Text variant="secondary">{cost}</Text> : null}
            </Column>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 56, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12},
    checked: {textDecorationLine: 'line-through'},
    amount: {maxWidth: '38%'},
});

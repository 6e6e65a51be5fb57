import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CheckMark} from '../../components/CheckMark';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Ingredient} from '../../entities/ingredient';
import {formatUnitCost} from '../../utils/formatAmount';

interface IngredientRowProps {
    ingredient: Ingredient;
    /** Undefined while the list is not in selection mode. */
    isSelected: boolean | undefined;
    onOpen(ingredientId: string): void;
    onToggle(ingredientId: string): void;
}

export const IngredientRow = memo(function IngredientRowContent({
    ingredient,
    isSelected,
    onOpen,
    onToggle,
}: IngredientRowProps): ReactElement {
    const isSelecting = isSelected !== undefined;
    return (
        <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            onPress={() => (isSelecting ? onToggle : onOpen)(ingredient.id)}
            onLongPress={() => onToggle(ingredient.id)}
            style={styles.row}>
            {isSelecting && <CheckMark isChecked={isSelected} />}
            <Column fill>
                <Text variant="label">{ingredient.name}</Text>
            </Column>
            <Text color={ingredient.unitCostCents === null ? 'warning' : 'onSurfaceVariant'}>
                {formatUnitCost(ingredient)}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {minHeight: 54, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {ALLERGEN_LABELS} from '../../../entities/allergies';
import type {DishWithLines} from '../../../entities/menuDraft';
import {formatCount} from '../../../utils/formatText';

export function DishName({name}: {name: string}): ReactElement {
    return (
        <Text variant="dish" color={name.trim() ? 'onSurface' : 'error'}>
            {name.trim() || 'Name this dish'}
        </Text>
    );
}

export function DishRow({dish, lines, onPress}: DishWithLines & {onPress(): void}): ReactElement {
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <Column fill gap={2}>
                <DishName name={dish.name} />
                {dish.notes ? <Text variant="secondary">{dish.notes}</Text> : null}
                {dish.allergens.length + lines.length > 0 && (
                    <Row wrap gap={6} style={styles.tags}>
                        {dish.allergens.map(allergen => (
                            <Tag key={allergen} tone="warning" label={ALLERGEN_LABELS[allergen]} />
                        ))}
                        {lines.length > 0 && (
                            <Tag tone="neutral" icon="basket-outline" label={formatCount(lines.length, 'ingredient')} />
                        )}
                    </Row>
                )}
            </Column>
            <Icon name="chevron-right" color="onSurfaceVariant" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 52, paddingVertical: 12, paddingRight: 11, flexDirection: 'row', alignItems: 'center', gap: 8},
    tags: {marginTop: 6},
});

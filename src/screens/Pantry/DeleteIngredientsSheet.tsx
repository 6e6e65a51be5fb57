import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Ingredient} from '../../entities/ingredient';
import {useCallable, useClientId} from '../../hooks/useAction';
import {useIngredientUses} from '../../hooks/useIngredientUses';
import {useNavigation} from '../../hooks/useNavigation';
import {formatCount} from '../../utils/formatText';
import {DishUseList} from './DishUseList';
import {formatTruncatedNames} from './formatTruncatedNames';

interface DeleteIngredientsSheetProps {
    ingredients: Ingredient[];
    onClose(): void;
    onDeleted(): void;
}

/** Confirms a deletion with its count and the dishes that lose lines. Mount it to open it. */
export function DeleteIngredientsSheet({ingredients, onClose, onDeleted}: DeleteIngredientsSheetProps): ReactElement {
    const {showToast} = useNavigation();
    const changeId = useClientId();
    const ingredientIds = ingredients.map(ingredient => ingredient.id);
    const uses = useIngredientUses(ingredientIds);
    const deleteAction = useCallable('deleteIngredients');
    const count = formatCount(ingredients.length, 'ingredient');
    const pronoun = ingredients.length === 1 ? 'it' : 'them';

    async function deleteIngredients(): Promise<void> {
        if (await deleteAction.run({changeId, ingredientIds})) {
            onDeleted();
            showToast(`Deleted ${count}.`, 'positive');
        }
    }

    return (
        <ConfirmSheet
            isOpen
            isDestructive
            title={`Delete ${count}?`}
            message={formatTruncatedNames(ingredients.map(ingredient => ingredient.name))}
            confirmLabel={`Delete ${count}`}
            cancelLabel={`Keep ${pronoun}`}
            isDisabled={!uses.dishes}
            action={deleteAction}
            onConfirm={deleteIngredients}
            onClose={onClose}>
            <Column gap={2}>
                {uses.dishes?.length ? (
                    <>
                        <Text variant="title">{`${formatCount(uses.dishes.length, 'dish', 'dishes')} will lose ${pronoun}`}</Text>
                        <Text variant="secondary">Allergen tags stay as they are.</Text>
                    </>
                ) : null}
                <DishUseList uses={uses} emptyMessage={`No dish uses ${pronoun}.`} />
            </Column>
        </ConfirmSheet>
    );
}

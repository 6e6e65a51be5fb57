import {useState, type ReactElement, type ReactNode} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {Ingredient} from '../../entities/ingredient';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIngredientUses} from '../../hooks/useIngredientUses';
import {useNavigation} from '../../hooks/useNavigation';
import {usePantry} from '../../hooks/usePantry';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {DeleteIngredientsSheet} from './DeleteIngredientsSheet';
import {DishUseList} from './DishUseList';
import {IngredientFields} from './IngredientFields';
import {useIngredientForm} from './useIngredientForm';

interface IngredientScreenProps {
    /** Absent for a new ingredient. */
    ingredientId?: string;
    initialName?: string;
}

function UsageAndDeletion({ingredient}: {ingredient: Ingredient}): ReactElement {
    const navigation = useNavigation();
    const uses = useIngredientUses([ingredient.id]);
    const deleteSheet = useDisclosure();

    function finishDeletion(): void {
        deleteSheet.close();
        navigation.close();
    }
    return (
        <>
            <Section title="Used in">
                <DishUseList uses={uses} emptyMessage="No dish uses this yet. Add it to one in the menu builder." />
            </Section>
            <Button
                variant="destructiveText"
                icon="trash-can-outline"
                label="Delete ingredient"
                onPress={deleteSheet.open}
            />
            {deleteSheet.isOpen && (
                <DeleteIngredientsSheet
                    ingredients={[ingredient]}
                    onClose={deleteSheet.close}
                    onDeleted={finishDeletion}
                />
            )}
        </>
    );
}

function IngredientEditor(props: {
    pantry: Ingredient[];
    ingredient: Ingredient | null;
    initialName?: string;
}): ReactElement {
    const navigation = useNavigation();
    const {ingredient} = props;
    const {form, saveAction, submit} = useIngredientForm({...props, onSaved: navigation.close});
    return (
        <Screen
            footer={
                <SubmitButton
                    label={ingredient ? 'Save changes' : 'Add to pantry'}
                    action={saveAction}
                    onPress={submit}
                />
            }>
            <IngredientFields form={form} />
            {ingredient && <UsageAndDeletion ingredient={ingredient} />}
            <DiscardGuard isDirty={form.formState.isDirty} />
        </Screen>
    );
}

export function IngredientScreen({ingredientId, initialName}: IngredientScreenProps): ReactNode {
    const pantryQuery = usePantry();
    // Kept after it leaves the pantry, so that the screen does not flash "deleted" while its own deletion finishes.
    const [ingredient, setIngredient] = useState<Ingredient | null>(null);
    const storedIngredient = pantryQuery.data?.find(({id}) => id === ingredientId);
    if (storedIngredient && storedIngredient !== ingredient) {
        setIngredient(storedIngredient);
    }
    useTopBarTitle(ingredientId ? 'Ingredient' : 'New ingredient');

    return (
        <QueryScreen query={pantryQuery}>
            {pantry =>
                ingredientId && !ingredient ? (
                    <Screen>
                        <GoneState title="This ingredient was deleted." message="The change log shows when." />
                    </Screen>
                ) : (
                    <IngredientEditor pantry={pantry} ingredient={ingredient} initialName={initialName} />
                )
            }
        </QueryScreen>
    );
}

import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {MultiSelectChips, toOptions} from '../../components/Chip';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {ALLERGEN_LABELS} from '../../entities/allergies';
import {dishSchema, type Dish} from '../../entities/menu';
import type {DishWithLines} from '../../entities/menuDraft';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useTopBarTitle} from '../../hooks/useTopBar';
import type {RouteParams} from '../../navigation/routes';
import {formatCount} from '../../utils/formatText';
import {IngredientLinesField} from '../Pantry/IngredientLinesField';

/** Every change goes to the menu's draft at once, so leaving this screen in any way loses nothing. */
export function DishScreen({
    courseName,
    baseServings,
    initialValue,
    onChange,
    onRemove,
}: RouteParams<'Work/Dish'>): ReactElement {
    const navigation = useNavigation();
    const removalSheet = useDisclosure();
    const [value, setValue] = useState(initialValue);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    useTopBarTitle(courseName);
    const {dish, lines} = value;
    const isNew = initialValue.dish.name === '';
    const nameError = dishSchema.shape.name.safeParse(dish.name).error?.issues[0]?.message;

    function changeValue(changed: DishWithLines): void {
        setValue(changed);
        onChange(changed);
    }
    const setDishFields = (changes: Partial<Dish>): void => changeValue({lines, dish: {...dish, ...changes}});

    function submitDish(): void {
        setWasSubmitted(true);
        if (!nameError) {
            navigation.close();
        }
    }

    function confirmRemoval(): void {
        removalSheet.close();
        onRemove();
        navigation.close();
    }

    return (
        <Screen footer={<Button label="Done" onPress={submitDish} />} offlineDetail="your changes stay on this phone">
            <Column gap={16}>
                <TextField
                    label="Dish name"
                    placeholder="Grilled sardines"
                    autoFocus={isNew}
                    maxLength={80}
                    value={dish.name}
                    error={wasSubmitted ? nameError : null}
                    onChangeText={name => setDishFields({name})}
                />
                <TextField
                    label="Notes"
                    placeholder="Charred lemon, crushed potatoes"
                    hint="Printed under the dish on the menu."
                    maxLength={200}
                    value={dish.notes}
                    onChangeText={notes => setDishFields({notes})}
                />
            </Column>
            <Section title="Allergens" description="Tag everything it contains. Guests with a match get a warning.">
                <MultiSelectChips
                    options={toOptions(ALLERGEN_LABELS)}
                    value={dish.allergens}
                    onChange={allergens => setDishFields({allergens})}
                />
            </Section>
            <IngredientLinesField
                value={lines}
                baseServings={baseServings}
                onChange={changedLines => changeValue({dish, lines: changedLines})}
            />
            <Button
                variant="destructiveText"
                icon="trash-can-outline"
                label="Remove dish"
                onPress={removalSheet.open}
            />
            <ConfirmSheet
                title={`Remove ${dish.name.trim() || 'this dish'}?`}
                message={
                    lines.length > 0
                        ? `It leaves this menu with its ${formatCount(lines.length, 'ingredient')}. Your pantry stays the same.`
                        : 'It leaves this menu only.'
                }
                isOpen={removalSheet.isOpen}
                onClose={removalSheet.close}
                isDestructive
                confirmLabel="Remove"
                onConfirm={confirmRemoval}
            />
        </Screen>
    );
}

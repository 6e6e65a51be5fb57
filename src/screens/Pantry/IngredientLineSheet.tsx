import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {SingleSelectChips} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {Sheet} from '../../components/Sheet';
import {convertAmount} from '../../entities/convertAmount';
import type {Ingredient} from '../../entities/ingredient';
import {quantityTextSchema} from '../../entities/quantity';
import {lineUnitSchema, type IngredientLine} from '../../entities/recipe';
import {RECIPE_UNITS} from '../../entities/unit';
import {formatQuantity, formatUnit, formatUnitCost} from '../../utils/formatAmount';
import {IngredientFields} from './IngredientFields';
import {IngredientSearch} from './IngredientSearch';
import {useIngredientForm} from './useIngredientForm';

const OTHER_UNIT = '';
const UNIT_OPTIONS = [
    ...RECIPE_UNITS.map(unit => ({value: unit, label: formatUnit(unit)})),
    {value: OTHER_UNIT, label: 'Other'},
];

const amountFormSchema = z.object({qty: quantityTextSchema, unit: lineUnitSchema});

interface IngredientLineSheetProps {
    pantry: Ingredient[];
    /** The line to edit; null adds one. */
    line: IngredientLine | null;
    amountHint: string;
    onSave(line: IngredientLine): void;
    onClose(): void;
}

function AmountStep({
    ingredient,
    line,
    amountHint,
    onSave,
}: Pick<IngredientLineSheetProps, 'line' | 'amountHint' | 'onSave'> & {ingredient: Ingredient}): ReactElement {
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(amountFormSchema),
        defaultValues: {qty: line ? formatQuantity(line) : '', unit: line?.unit ?? ingredient.unit},
    });
    const {field: unit} = useController({control, name: 'unit'});
    const [isOtherUnit, setIsOtherUnit] = useState(!RECIPE_UNITS.some(known => known === unit.value));
    const isConvertible = convertAmount({qty: 1, unit: unit.value.trim().toLowerCase()}, ingredient.unit) !== null;
    const saveLine = handleSubmit(amount => onSave({ingredientId: ingredient.id, ...amount}));

    function selectUnit(selected: string): void {
        setIsOtherUnit(selected === OTHER_UNIT);
        unit.onChange(selected);
    }

    return (
        <Column gap={16}>
            <FormTextField
                control={control}
                name="qty"
                label="Amount"
                placeholder="1 1/2"
                hint={amountHint}
                keyboardType="numbers-and-punctuation"
                returnKeyType="done"
            />
            <Field label="Unit">
                <SingleSelectChips
                    options={UNIT_OPTIONS}
                    value={isOtherUnit ? OTHER_UNIT : unit.value}
                    onChange={selectUnit}
                />
            </Field>
            {isOtherUnit && (
                <FormTextField
                    control={control}
                    name="unit"
                    label="Your unit"
                    placeholder="sprig"
                    autoCapitalize="none"
                />
            )}
            {!isConvertible && ingredient.unitCostCents !== null && (
                <Notice
                    message={`You buy this at ${formatUnitCost(ingredient)}, so this amount goes on the shopping list without a cost.`}
                />
            )}
            <Button label={line ? 'Save amount' : 'Add to dish'} onPress={saveLine} />
        </Column>
    );
}

function CreateStep(props: {
    pantry: Ingredient[];
    initialName: string;
    onSaved(created: Ingredient): void;
}): ReactElement {
    const {form, saveAction, submit} = useIngredientForm({...props, ingredient: null});
    return (
        <Column gap={16}>
            <IngredientFields form={form} />
            <SubmitButton label="Add to pantry" action={saveAction} onPress={submit} />
        </Column>
    );
}

/** Picks or creates an ingredient, then asks for its amount. The steps share one sheet, which iOS cannot swap. */
export function IngredientLineSheet({pantry, onClose, ...amountProps}: IngredientLineSheetProps): ReactElement {
    const [ingredient, setIngredient] = useState(pantry.find(({id}) => id === amountProps.line?.ingredientId));
    const [newName, setNewName] = useState<string | null>(null);

    function renderStep(): ReactElement {
        if (ingredient) {
            return <AmountStep {...amountProps} ingredient={ingredient} />;
        }
        if (newName !== null) {
            return <CreateStep pantry={pantry} initialName={newName} onSaved={setIngredient} />;
        }
        return <IngredientSearch pantry={pantry} onSelect={setIngredient} onCreate={setNewName} />;
    }
    return (
        <Sheet
            isOpen
            title={ingredient?.name ?? (newName === null ? 'Add ingredient' : 'New ingredient')}
            onClose={onClose}>
            {renderStep()}
        </Sheet>
    );
}

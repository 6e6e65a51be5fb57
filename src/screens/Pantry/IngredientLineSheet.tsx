import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm, type Control} from 'react-hook-form';
import {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {SingleSelectChips} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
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

interface AmountFieldsProps {
    control: Control<z.input<typeof amountFormSchema>, unknown, z.output<typeof amountFormSchema>>;
    ingredient: Ingredient;
    amountHint: string;
}

function AmountFields({control, ingredient, amountHint}: AmountFieldsProps): ReactElement {
    const {field: unit} = useController({control, name: 'unit'});
    const [isOtherUnit, setIsOtherUnit] = useState(!RECIPE_UNITS.some(known => known === unit.value));
    const isConvertible = convertAmount({qty: 1, unit: unit.value.trim().toLowerCase()}, ingredient.unit) !== null;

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
        </Column>
    );
}

/**
 * Picks or creates an ingredient, then asks for its amount. Every step renders the same `Sheet` instance, because iOS
 * cannot replace one modal with another in a single frame.
 */
export function IngredientLineSheet({
    pantry,
    line,
    amountHint,
    onSave,
    onClose,
}: IngredientLineSheetProps): ReactElement {
    const [ingredient, setIngredient] = useState(pantry.find(({id}) => id === line?.ingredientId));
    const [isCreating, setIsCreating] = useState(false);
    const amountForm = useForm({
        resolver: zodResolver(amountFormSchema),
        defaultValues: {qty: line ? formatQuantity(line) : '', unit: line?.unit ?? OTHER_UNIT},
    });
    const creation = useIngredientForm({pantry, ingredient: null, onSaved: selectIngredient});

    function selectIngredient(selected: Ingredient): void {
        amountForm.setValue('unit', selected.unit);
        setIngredient(selected);
    }

    function startCreation(name: string): void {
        creation.form.setValue('name', name);
        setIsCreating(true);
    }

    if (ingredient) {
        const saveLine = amountForm.handleSubmit(amount => onSave({ingredientId: ingredient.id, ...amount}));
        return (
            <Sheet
                isOpen
                title={ingredient.name}
                onClose={onClose}
                footer={<Button label={line ? 'Save amount' : 'Add to dish'} onPress={saveLine} />}>
                <AmountFields control={amountForm.control} ingredient={ingredient} amountHint={amountHint} />
            </Sheet>
        );
    }
    if (isCreating) {
        return (
            <Sheet
                isOpen
                title="New ingredient"
                onClose={() => setIsCreating(false)}
                footer={<SubmitButton label="Add to pantry" action={creation.saveAction} onPress={creation.submit} />}>
                <IngredientFields form={creation.form} />
            </Sheet>
        );
    }
    return (
        <Sheet isOpen title="Add ingredient" onClose={onClose}>
            <IngredientSearch pantry={pantry} onSelect={selectIngredient} onCreate={startCreation} />
        </Sheet>
    );
}

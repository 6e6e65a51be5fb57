import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {ButtonField} from '../../components/form/SelectField';
import {FormTextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {convertAmount} from '../../entities/convertAmount';
import {findIngredientByName, ingredientNameSchema, type Ingredient} from '../../entities/ingredient';
import {dollarTextSchema, priceCentsSchema} from '../../entities/money';
import {quantityTextSchema} from '../../entities/quantity';
import type {PricedLine} from '../../entities/receiptReview';
import type {ReviewLine} from '../../entities/receiptScan';
import {purchaseUnitSchema} from '../../entities/unit';
import {formatQuantity, formatUnit} from '../../utils/formatAmount';
import {formatDollarText} from '../../utils/formatMoney';
import {IngredientSearch} from './IngredientSearch';
import {UnitChips} from './UnitChips';

const lineFormSchema = z.object({
    name: ingredientNameSchema,
    qty: quantityTextSchema,
    unit: purchaseUnitSchema,
    totalCents: dollarTextSchema.pipe(priceCentsSchema),
});

interface ReceiptLineSheetProps {
    pantry: Ingredient[];
    /** The line to correct; null adds one. */
    pricedLine: PricedLine | null;
    onSave(line: ReviewLine): void;
    onRemove(): void;
    onClose(): void;
}

function getDefaultValues(pricedLine: PricedLine | null): z.input<typeof lineFormSchema> {
    if (!pricedLine) {
        return {name: '', qty: '', unit: 'each', totalCents: ''};
    }
    const {line, ingredient, purchaseQty} = pricedLine;
    const amount =
        ingredient && purchaseQty === null
            ? {qty: '', unit: ingredient.unit}
            : {qty: formatQuantity(line), unit: line.unit};
    return {...amount, name: line.name, totalCents: formatDollarText(line.totalCents)};
}

/** Corrects any part of a receipt line. Choosing its ingredient is a step within the same sheet. */
export function ReceiptLineSheet({pantry, pricedLine, onSave, onRemove, onClose}: ReceiptLineSheetProps): ReactElement {
    const {printedText = '', packageCount = null} = pricedLine?.line ?? {};
    const [ingredient, setIngredient] = useState(pricedLine?.ingredient ?? null);
    const [isChoosing, setIsChoosing] = useState(!pricedLine);
    const {control, handleSubmit, setValue, setError} = useForm({
        resolver: zodResolver(lineFormSchema),
        defaultValues: getDefaultValues(pricedLine),
    });
    const {field: unit, fieldState: unitState} = useController({control, name: 'unit'});

    const saveLine = handleSubmit(values => {
        const pantryIngredient = ingredient ?? findIngredientByName(pantry, values.name);
        if (pantryIngredient && convertAmount(values, pantryIngredient.unit) === null) {
            setError('unit', {
                message: `Choose “${formatUnit(pantryIngredient.unit)}”, or a unit that converts to it.`,
            });
            return;
        }
        const ingredientId = pantryIngredient?.id ?? null;
        onSave({...values, printedText, packageCount, ingredientId, isIncluded: true, isDoubtful: false});
    });

    function selectIngredient(selected: Ingredient): void {
        setValue('name', selected.name);
        if (!pricedLine) {
            setValue('unit', selected.unit);
        }
        setIngredient(selected);
        setIsChoosing(false);
    }

    function startNewIngredient(name: string): void {
        setValue('name', name || (pricedLine?.ingredient ? '' : (pricedLine?.line.name ?? '')));
        setIngredient(null);
        setIsChoosing(false);
    }

    if (isChoosing) {
        return (
            <Sheet isOpen title="Which ingredient?" onClose={pricedLine ? () => setIsChoosing(false) : onClose}>
                <IngredientSearch pantry={pantry} onSelect={selectIngredient} onCreate={startNewIngredient} />
            </Sheet>
        );
    }
    return (
        <Sheet
            isOpen
            title={pricedLine ? 'Edit line' : 'Add a line'}
            onClose={onClose}
            footer={<Button label="Save line" onPress={saveLine} />}>
            {printedText ? <Text color="onSurfaceVariant">{`On the receipt: ${printedText}`}</Text> : null}
            <ButtonField
                label="Ingredient"
                icon="swap-horizontal"
                text={ingredient?.name ?? 'New ingredient'}
                placeholder="Choose"
                hint={printedText ? 'We’ll remember this match for your next receipt.' : undefined}
                onPress={() => setIsChoosing(true)}
            />
            {!ingredient && <FormTextField control={control} name="name" label="Name" />}
            <Row gap={12} align="flex-start">
                <Column fill>
                    <FormTextField
                        control={control}
                        name="qty"
                        label="Amount bought"
                        keyboardType="numbers-and-punctuation"
                    />
                </Column>
                <Column fill>
                    <FormTextField
                        control={control}
                        name="totalCents"
                        label="Price paid"
                        prefix="$"
                        keyboardType="decimal-pad"
                    />
                </Column>
            </Row>
            <UnitChips label="Unit" value={unit.value} error={unitState.error?.message} onChange={unit.onChange} />
            {pricedLine && <Button variant="destructiveText" isCompact label="Remove line" onPress={onRemove} />}
        </Sheet>
    );
}

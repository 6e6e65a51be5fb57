import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {FormTextField} from '../../components/form/TextField';
import {Column} from '../../components/Stack';
import {MAX_INGREDIENT_NAME_LENGTH} from '../../entities/ingredient';
import {formatUnit} from '../../utils/formatAmount';
import {UnitChips} from './UnitChips';
import type {IngredientForm} from './useIngredientForm';

export function IngredientFields({form: {control}}: Pick<IngredientForm, 'form'>): ReactElement {
    const {field: unit} = useController({control, name: 'unit'});
    return (
        <Column gap={16}>
            <FormTextField
                control={control}
                name="name"
                label="Name"
                placeholder="Unsalted butter"
                maxLength={MAX_INGREDIENT_NAME_LENGTH}
            />
            <UnitChips label="Sold by" value={unit.value} onChange={unit.onChange} />
            <FormTextField
                control={control}
                name="unitCost"
                label={unit.value === 'each' ? 'Price each' : `Price per ${formatUnit(unit.value)}`}
                hint="Don’t know it? Leave it blank and a receipt will fill it in."
                prefix="$"
                keyboardType="decimal-pad"
            />
        </Column>
    );
}

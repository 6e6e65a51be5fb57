import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {AppError} from '../../entities/errors';
import {
    findIngredientByName,
    ingredientFormSchema,
    ingredientNameSchema,
    MAX_PANTRY_SIZE,
    type Ingredient,
    type IngredientFormInput,
    type IngredientFormOutput,
} from '../../entities/ingredient';
import {useAction, useClientId, type Action} from '../../hooks/useAction';
import {saveIngredient} from '../../services/pantry';
import {formatDollarText} from '../../utils/formatMoney';

export interface IngredientForm {
    form: UseFormReturn<IngredientFormInput, unknown, IngredientFormOutput>;
    saveAction: Action<[IngredientFormOutput], Ingredient>;
    submit(): Promise<void>;
}

interface IngredientFormOptions {
    pantry: Ingredient[];
    /** Null creates an ingredient, called `initialName` to begin with. */
    ingredient: Ingredient | null;
    initialName?: string;
    onSaved(ingredient: Ingredient): void;
}

export function useIngredientForm({
    pantry,
    ingredient,
    initialName = '',
    onSaved,
}: IngredientFormOptions): IngredientForm {
    const newId = useClientId();
    const id = ingredient?.id ?? newId;
    const otherIngredients = pantry.filter(other => other.id !== id);
    const schema = ingredientFormSchema.extend({
        name: ingredientNameSchema.refine(
            name => !findIngredientByName(otherIngredients, name),
            'That’s already in your pantry. Use another name.',
        ),
    });
    const unitCostCents = ingredient?.unitCostCents ?? null;
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: {
            name: ingredient?.name ?? initialName,
            unit: ingredient?.unit ?? 'lb',
            unitCost: unitCostCents === null ? '' : formatDollarText(unitCostCents),
        },
    });

    const saveAction = useAction(async (client, {name, unit, unitCost}: IngredientFormOutput) => {
        if (otherIngredients.length >= MAX_PANTRY_SIZE) {
            throw new AppError('pantry-full', `The pantry has ingredientCount=${otherIngredients.length}`);
        }
        return saveIngredient(client, {id, name, unit, unitCostCents: unitCost});
    });
    const submit = form.handleSubmit(async values => {
        const result = await saveAction.run(values);
        if (result) {
            onSaved(result.value);
        }
    });
    return {form, saveAction, submit};
}

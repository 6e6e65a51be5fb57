import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {SingleSelectChips} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/TextField';
import {Column} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {MAX_COURSE_COUNT} from '../../../entities/menu';
import type {Brief} from '../../../entities/proposal';
import type {BriefFormValues} from '../../../entities/proposalForms';

type BriefControl = Control<BriefFormValues, unknown, Brief>;

const SUGGESTIONS = {
    occasion: ['Birthday', 'Anniversary', 'Holiday'],
    cuisine: ['Chef’s choice', 'Italian', 'Seafood'],
};

function SuggestedField({
    control,
    name,
    label,
}: {
    control: BriefControl;
    name: keyof typeof SUGGESTIONS;
    label: string;
}): ReactElement {
    const {field} = useController({control, name});
    const options = SUGGESTIONS[name].map(value => ({value, label: value}));
    return (
        <Column gap={4}>
            <FormTextField
                control={control}
                name={name}
                label={label}
                placeholder="Pick one or type your own"
                maxLength={60}
            />
            <SingleSelectChips options={options} value={field.value} onChange={field.onChange} />
        </Column>
    );
}

export function BriefFields({control}: {control: BriefControl}): ReactElement {
    const {field: courses} = useController({control, name: 'courses'});
    return (
        <Column gap={20}>
            <SuggestedField control={control} name="occasion" label="Occasion" />
            <SuggestedField control={control} name="cuisine" label="Cuisine" />
            <Stepper label="Courses" min={1} max={MAX_COURSE_COUNT} value={courses.value} onChange={courses.onChange} />
            <FormTextField
                control={control}
                name="budgetCents"
                label="Budget per seat"
                hint="A guide for the chef, who sets the final price."
                prefix="$"
                keyboardType="decimal-pad"
            />
            <FormTextField
                control={control}
                name="dietary"
                label="Dietary notes (optional)"
                placeholder="Allergies, diets, and anything nobody likes"
                multiline
                maxLength={500}
            />
        </Column>
    );
}

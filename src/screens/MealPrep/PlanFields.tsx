import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {MultiSelectChips} from '../../components/Chip';
import {CoverField} from '../../components/form/CoverField';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {RadioCard, SwitchRow} from '../../components/SelectionRows';
import {Column} from '../../components/Stack';
import {Stepper} from '../../components/Stepper';
import {DELIVERY_DAY_NAMES, DELIVERY_DAYS} from '../../entities/mealPrepCalendar';
import {MAX_NOTICE_WEEKS, type PlanContent, type PlanFormValues} from '../../entities/mealPrepPlan';
import {MODE_ICONS} from './labels';
import {SlotsField} from './SlotsField';

const DAY_OPTIONS = DELIVERY_DAYS.map(value => ({value, label: DELIVERY_DAY_NAMES[value].slice(0, 3)}));

const MODE_OPTIONS = [
    {mode: 'delivery', title: 'Delivered', subtitle: 'You cook in your kitchen and drop it off.'},
    {mode: 'home', title: 'Cooked at the home', subtitle: 'You cook in their kitchen.'},
] as const;

interface FieldsProps {
    control: Control<PlanFormValues, unknown, PlanContent>;
}

export function FoodFields({
    control,
    onUploadingChange,
}: FieldsProps & {onUploadingChange(isUploading: boolean): void}): ReactElement {
    const {field: cover} = useController({control, name: 'cover'});
    return (
        <Column gap={16}>
            <CoverField value={cover.value} onChange={cover.onChange} onUploadingChange={onUploadingChange} />
            <FormTextField
                control={control}
                name="title"
                label="Title"
                placeholder="Weeknight Suppers"
                autoCapitalize="words"
            />
            <FormTextField
                control={control}
                name="description"
                label="Description"
                placeholder="How many meals, how many servings, and what a typical week looks like"
                multiline
            />
        </Column>
    );
}

export function ScheduleFields({control}: FieldsProps): ReactElement {
    const {field: mode} = useController({control, name: 'mode'});
    const days = useController({control, name: 'deliveryDays'});
    const slots = useController({control, name: 'slots'});
    return (
        <Column gap={20}>
            <Column gap={8} role="radiogroup">
                {MODE_OPTIONS.map(option => (
                    <RadioCard
                        key={option.mode}
                        icon={MODE_ICONS[option.mode]}
                        title={option.title}
                        subtitle={option.subtitle}
                        isSelected={mode.value === option.mode}
                        onPress={() => mode.onChange(option.mode)}
                    />
                ))}
            </Column>
            <Field label="Days" error={days.fieldState.error?.message}>
                <MultiSelectChips options={DAY_OPTIONS} value={days.field.value} onChange={days.field.onChange} />
            </Field>
            <SlotsField
                value={slots.field.value}
                error={slots.fieldState.error?.message}
                onChange={slots.field.onChange}
            />
        </Column>
    );
}

export function TermsFields({control}: FieldsProps): ReactElement {
    const {field: noticeWeeks} = useController({control, name: 'noticeWeeks'});
    return (
        <Column gap={20}>
            <FormTextField
                control={control}
                name="weeklyPriceCents"
                label="Weekly price"
                prefix="$"
                keyboardType="decimal-pad"
                hint="All in, groceries included."
            />
            <Stepper
                label="Weeks of notice"
                description="What a subscriber gives you to cancel"
                value={noticeWeeks.value}
                min={1}
                max={MAX_NOTICE_WEEKS}
                onChange={noticeWeeks.onChange}
            />
        </Column>
    );
}

export function AvailabilityField({control}: FieldsProps): ReactElement {
    const {field: isOpen} = useController({control, name: 'isOpen'});
    return (
        <SwitchRow
            title="Open to new subscribers"
            subtitle="Closing it doesn’t affect anyone already subscribed."
            value={isOpen.value}
            onChange={isOpen.onChange}
        />
    );
}

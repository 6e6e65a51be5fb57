import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {SingleSelectChips} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {Column} from '../../components/Stack';
import {DELIVERY_DAY_NAMES, formatSlot, type DeliveryTime} from '../../entities/mealPrepCalendar';
import type {MealPrepPlan} from '../../entities/mealPrepPlan';

/** The day and slot of a form, limited to those that `plan` offers. */
export function DeliveryTimeFields<Values extends DeliveryTime>(props: {
    plan: MealPrepPlan;
    control: Control<Values>;
}): ReactElement {
    // react-hook-form cannot resolve field paths of a generic type.
    const control = props.control as unknown as Control<DeliveryTime>;
    const day = useController({control, name: 'deliveryDay'});
    const slot = useController({control, name: 'slot'});
    return (
        <Column gap={16}>
            <Field label="Day" error={day.fieldState.error?.message}>
                <SingleSelectChips
                    options={props.plan.deliveryDays.map(value => ({value, label: DELIVERY_DAY_NAMES[value]}))}
                    value={day.field.value}
                    onChange={day.field.onChange}
                />
            </Field>
            <Field label="Time slot" error={slot.fieldState.error?.message}>
                <SingleSelectChips
                    options={props.plan.slots.map(value => ({value, label: formatSlot(value)}))}
                    value={slot.field.value}
                    onChange={slot.field.onChange}
                />
            </Field>
        </Column>
    );
}

import type {ReactElement} from 'react';
import {useController, type Control, type FieldValues} from 'react-hook-form';
import {STATE_NAMES, type Address} from '../../entities/address';
import {SingleSelectChips, toOptions} from '../Chip';
import {Column, Row} from '../Stack';
import {Field} from './Field';
import {FormTextField} from './TextField';

/** The fields of a form's `address` value; validate it with `addressSchema`. */
export function AddressFields<Values extends FieldValues & {address: Address}, Output>(props: {
    control: Control<Values, unknown, Output>;
}): ReactElement {
    // react-hook-form cannot resolve field paths of a generic type.
    const control = props.control as unknown as Control<{address: Address}>;
    const {field: state} = useController({control, name: 'address.state'});
    return (
        <Column gap={16}>
            <FormTextField
                control={control}
                name="address.line1"
                label="Street address"
                autoComplete="street-address"
                autoCapitalize="words"
            />
            <Row gap={12} align="flex-start">
                <Column fill>
                    <FormTextField
                        control={control}
                        name="address.city"
                        label="City or town"
                        textContentType="addressCity"
                        autoCapitalize="words"
                    />
                </Column>
                <Column fill>
                    <FormTextField
                        control={control}
                        name="address.zip"
                        label="ZIP code"
                        autoComplete="postal-code"
                        keyboardType="numbers-and-punctuation"
                    />
                </Column>
            </Row>
            <Field label="State">
                <SingleSelectChips options={toOptions(STATE_NAMES)} value={state.value} onChange={state.onChange} />
            </Field>
        </Column>
    );
}

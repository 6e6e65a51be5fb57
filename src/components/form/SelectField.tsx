import type {ReactElement} from 'react';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Option} from '../Chip';
import {Icon, type IconName} from '../Icon';
import {OptionSheet} from '../OptionSheet';
import {Column} from '../Stack';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, useFieldStyles, type FieldProps} from './Field';

interface ButtonFieldProps extends FieldProps {
    /** Null shows `placeholder`. */
    text: string | null;
    placeholder: string;
    icon: IconName;
    isDisabled?: boolean;
    onPress(): void;
}

/** A field whose value is chosen in a picker. */
export function ButtonField({
    text,
    placeholder,
    icon,
    isDisabled,
    onPress,
    ...fieldProps
}: ButtonFieldProps): ReactElement {
    const styles = useFieldStyles();
    return (
        <Field {...fieldProps}>
            <Touchable
                aria-label={`${fieldProps.label}: ${text ?? placeholder}`}
                disabled={isDisabled}
                onPress={onPress}
                style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}>
                <Column fill>
                    <Text color={text && !isDisabled ? 'onSurface' : 'onSurfaceVariant'}>{text ?? placeholder}</Text>
                </Column>
                <Icon name={isDisabled ? 'lock-outline' : icon} size={20} color="onSurfaceVariant" />
            </Touchable>
        </Field>
    );
}

interface SelectFieldProps<Value> extends FieldProps {
    options: readonly Option<Value>[];
    value: Value | null;
    onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
    options,
    value,
    onChange,
    ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
    const sheet = useDisclosure();
    const text = options.find(option => option.value === value)?.label ?? null;
    return (
        <>
            <ButtonField {...fieldProps} text={text} placeholder="Choose" icon="chevron-down" onPress={sheet.open} />
            <OptionSheet
                title={fieldProps.label}
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}

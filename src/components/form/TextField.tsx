import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, useTheme} from '../../styles/theme';
import {FONTS} from '../../styles/tokens';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Field, useFieldStyles, type FieldProps} from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
    prefix?: string;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    isLabelHidden,
    hint,
    error,
    prefix,
    icon,
    trailing,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const {colors, isDark} = useTheme();
    const fieldStyles = useFieldStyles();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
            <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
                {icon && <Icon name={icon} color="onSurfaceVariant" />}
                {prefix ? <Text color="onSurfaceVariant">{prefix}</Text> : null}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.onSurfaceVariant}
                    selectionColor={colors.primary}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={2}
                    {...inputProps}
                    onFocus={() => setIsFocused(true)}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, inputProps.multiline && styles.multiline]}
                />
                {trailing}
            </View>
        </Field>
    );
}

export interface ControlledFieldProps<Values extends FieldValues, Value, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, Value>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: TextFieldProps & ControlledFieldProps<Values, string, Output>): ReactElement {
    const {field, fieldState} = useController({control, name});
    return (
        <TextField
            {...props}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
        />
    );
}

export function SearchField({
    label,
    value,
    onChangeText,
}: {
    label: string;
    value: string;
    onChangeText(text: string): void;
}): ReactElement {
    const clearButton = value ? (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
    ) : null;
    return (
        <TextField
            label={label}
            isLabelHidden
            placeholder={label}
            icon="magnify"
            value={value}
            onChangeText={onChangeText}
            autoCorrect={false}
            returnKeyType="search"
            trailing={clearButton}
        />
    );
}

const useStyles = createStylesHook(colors => ({
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingVertical: 12,
        paddingHorizontal: 0,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.onSurface,
    },
    multiline: {minHeight: 96, textAlignVertical: 'top'},
}));

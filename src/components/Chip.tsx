import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {FONTS, RADIUS, TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
    label: string;
    onPress(): unknown;
    role?: 'button' | 'checkbox' | 'radio';
    isSelected?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
}

export function Chip({
    label,
    onPress,
    role = 'button',
    isSelected = false,
    icon,
    trailingIcon,
}: ChipProps): ReactElement {
    const styles = useStyles();
    const color = isSelected ? 'onPrimary' : 'onSurface';
    const leadingIcon = isSelected && role !== 'button' ? 'check' : icon;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={onPress}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selected]}>
                {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
                <Text variant="secondary" color={color} style={styles.label}>
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
            </View>
        </Touchable>
    );
}

export interface Option<Value> {
    value: Value;
    label: string;
}

/** Converts a record of labels to options, in the record's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
    return (Object.keys(labels) as Value[]).map(value => ({value, label: labels[value]}));
}

interface ChipGroupProps<Value, Selection> {
    options: readonly Option<Value>[];
    value: Selection;
}

export function SingleSelectChips<Value extends string | number>({
    options,
    value,
    onChange,
}: ChipGroupProps<Value, Value | null | undefined> & {onChange(value: Value): void}): ReactElement {
    return (
        <Row wrap role="radiogroup" style={useStyles().group}>
            {options.map(option => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}

export function MultiSelectChips<Value extends string | number>({
    options,
    value,
    onChange,
}: ChipGroupProps<Value, Value[]> & {onChange(value: Value[]): void}): ReactElement {
    const toggleValue = (toggled: Value): void =>
        onChange(value.includes(toggled) ? value.filter(selected => selected !== toggled) : [...value, toggled]);
    return (
        <Row wrap style={useStyles().group}>
            {options.map(option => (
                <Chip
                    key={option.value}
                    role="checkbox"
                    label={option.label}
                    isSelected={value.includes(option.value)}
                    onPress={() => toggleValue(option.value)}
                />
            ))}
        </Row>
    );
}

const useStyles = createStylesHook(colors => ({
    target: {minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center'},
    chip: {
        minHeight: 36,
        paddingHorizontal: 14,
        paddingVertical: 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
    label: {fontFamily: FONTS.medium, flexShrink: 1},
    group: {columnGap: 8},
}));

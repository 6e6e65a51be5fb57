import type {ReactElement, ReactNode} from 'react';
import {Switch} from 'react-native-paper';
import {BRAND_COLORS} from '../styles/colors';
import {createStylesHook, useTheme} from '../styles/theme';
import {RADIUS, TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {IconTile, ListRow} from './ListRow';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ToggleProps {
    title: string;
    subtitle?: string;
    value: boolean;
    onChange(value: boolean): unknown;
    isDisabled?: boolean;
}

export function SwitchRow({title, subtitle, value, onChange, isDisabled}: ToggleProps): ReactElement {
    const {colors} = useTheme();
    const control = (
        <Switch
            aria-label={title}
            value={value}
            disabled={isDisabled}
            onValueChange={isOn => void onChange(isOn)}
            color={BRAND_COLORS.white}
            ios_backgroundColor={colors.outlineVariant}
            trackColor={{false: colors.outline, true: colors.primary}}
            thumbColor={BRAND_COLORS.white}
        />
    );
    return <ListRow title={title} subtitle={subtitle} trailing={control} />;
}

export function CheckboxRow({
    title,
    subtitle,
    value,
    onChange,
    isDisabled,
    trailing,
}: ToggleProps & {trailing?: ReactNode}): ReactElement {
    return (
        <Touchable
            role="checkbox"
            aria-label={title}
            aria-checked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={useStyles().row}>
            <Icon
                name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
                color={value ? 'primary' : 'outline'}
            />
            <Column fill gap={1}>
                <Text color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}>{title}</Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </Column>
            {trailing}
        </Touchable>
    );
}

interface RadioCardProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isSelected: boolean;
    isDisabled?: boolean;
    onPress(): void;
}

/** One of a few choices that each need a sentence of explanation. */
export function RadioCard({title, subtitle, icon, isSelected, isDisabled, onPress}: RadioCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.row, styles.card, isSelected && styles.selectedCard]}>
            {icon && <IconTile icon={icon} tone={isSelected ? 'positive' : 'neutral'} />}
            <Column fill gap={2}>
                <Text variant="label" color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}>
                    {title}
                </Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </Column>
            <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isSelected ? 'primary' : 'outline'}
            />
        </Touchable>
    );
}

const useStyles = createStylesHook(colors => ({
    row: {minHeight: TOUCH_TARGET, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12},
    card: {
        paddingVertical: 14,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1.5,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    selectedCard: {borderColor: colors.primary},
}));

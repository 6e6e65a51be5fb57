import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {BUTTON_HEIGHT, RADIUS, TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
    primary: {background: 'primary', foreground: 'onPrimary'},
    secondary: {background: 'surfaceVariant', foreground: 'onSurface'},
    /** Maximum contrast with the background, for a screen with a fixed theme. */
    inverse: {background: 'onSurface', foreground: 'background'},
    destructive: {background: 'error', foreground: 'onError'},
    text: {background: null, foreground: 'primary'},
    destructiveText: {background: null, foreground: 'error'},
} satisfies Record<string, {background: ColorName | null; foreground: ColorName}>;

export interface ButtonProps {
    label: string;
    /** Replaces `label` for screen readers, where several buttons share one. */
    accessibilityLabel?: string;
    onPress(): unknown;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    accessibilityLabel = label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isLoading,
    isDisabled,
    style,
}: ButtonProps): ReactElement {
    const {colors} = useTheme();
    const {background, foreground} = VARIANTS[variant];
    const color = isDisabled ? 'onSurfaceVariant' : foreground;
    const backgroundStyle = background && {backgroundColor: colors[isDisabled ? 'surfaceVariant' : background]};
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.button, isCompact && styles.compact, backgroundStyle, style]}>
            {isLoading ? (
                <Spinner color={color} />
            ) : (
                icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
            )}
            <Text variant={isCompact ? 'secondaryLabel' : 'title'} color={color} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        paddingHorizontal: 20,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: {minHeight: TOUCH_TARGET, paddingHorizontal: 14, gap: 6},
    label: {flexShrink: 1},
});

import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../styles/colors';
import {createStylesHook, LIGHT_THEME, ThemeContext, useTheme} from '../styles/theme';
import {TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Badge} from './Tag';
import {Touchable} from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): unknown;
    /** `floating` is a white disc for use on a picture. */
    variant?: 'plain' | 'filled' | 'floating';
    color?: ColorName;
    badgeCount?: number;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    color,
    badgeCount = 0,
    isDisabled,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    const theme = useTheme();
    return (
        <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
            <View style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}>
                <ThemeContext value={variant === 'floating' ? LIGHT_THEME : theme}>
                    <Icon name={icon} size={variant === 'plain' ? 25 : 22} color={color} />
                </ThemeContext>
                <View style={styles.badge}>
                    <Badge count={badgeCount} />
                </View>
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook(colors => ({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    filled: {backgroundColor: colors.surfaceVariant},
    floating: {backgroundColor: LIGHT_THEME.colors.surface},
    disabled: {opacity: 0.4},
    badge: {position: 'absolute', top: 0, right: 0},
}));

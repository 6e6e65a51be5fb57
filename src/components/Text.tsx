import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {TYPOGRAPHY, type TextVariant} from '../styles/tokens';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    /** Defaults to `onSurfaceVariant` for the `secondary` and `overline` variants, and to `onSurface` otherwise. */
    color?: ColorName;
    align?: TextStyle['textAlign'];
}

export function Text({variant = 'body', color, align, style, ...props}: TextProps): ReactElement {
    const {colors} = useTheme();
    const defaultColor = variant === 'secondary' || variant === 'overline' ? 'onSurfaceVariant' : 'onSurface';
    return (
        <NativeText
            maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
            {...props}
            style={[TYPOGRAPHY[variant], {color: colors[color ?? defaultColor], textAlign: align}, style]}
        />
    );
}

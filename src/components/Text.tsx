import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {TYPOGRAPHY, type TextVariant} from '../styles/tokens';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    /** Defaults to `onSurfaceVariant` for the `secondary` and `overline` variants, and to `onSurface` otherwise. */
    color?: ColorName;
    align?: TextStyle['textAlign'];
}

const COMPACT_DISPLAY_STYLE: TextStyle = {fontSize: 27, lineHeight: 32};

/** Smaller in a compact layout, where a title at full size would take most of the screen. */
function DisplayText({style, ...props}: NativeTextProps): ReactElement {
    const compactStyle = useIsCompact() && COMPACT_DISPLAY_STYLE;
    return <NativeText maxFontSizeMultiplier={1.4} {...props} style={[style, compactStyle]} />;
}

export function Text({variant = 'body', color, align, style, ...props}: TextProps): ReactElement {
    const {colors} = useTheme();
    const defaultColor = variant === 'secondary' || variant === 'overline' ? 'onSurfaceVariant' : 'onSurface';
    const textStyle = [TYPOGRAPHY[variant], {color: colors[color ?? defaultColor], textAlign: align}, style];
    return variant === 'display' ? (
        <DisplayText {...props} style={textStyle} />
    ) : (
        <NativeText maxFontSizeMultiplier={2} {...props} style={textStyle} />
    );
}

import type {ReactElement} from 'react';
import {BRAND_COLORS, DARK_COLORS} from '../styles/colors';
import {ThemeContext, type Theme} from '../styles/theme';
import {Card, type CardProps} from './Card';

/** For content on the brand's green, which is the same in light and dark. */
export const GREEN_THEME: Theme = {
    isDark: true,
    colors: {
        ...DARK_COLORS,
        background: BRAND_COLORS.green,
        surfaceVariant: BRAND_COLORS.greenRaised,
        onSurface: BRAND_COLORS.cream,
        onSurfaceVariant: BRAND_COLORS.cream,
        primary: BRAND_COLORS.cream,
        onPrimary: BRAND_COLORS.green,
        primaryContainer: BRAND_COLORS.greenRaised,
    },
};

const CARD_STYLE = {borderWidth: 0, backgroundColor: BRAND_COLORS.green};

/** The card for a screen's most important item. Its children get the green theme. */
export function GreenCard({style, ...props}: CardProps): ReactElement {
    return (
        <ThemeContext value={GREEN_THEME}>
            <Card {...props} style={[CARD_STYLE, style]} />
        </ThemeContext>
    );
}

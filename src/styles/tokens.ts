import type {TextStyle} from 'react-native';

export const FONTS = {
    serif: 'Fraunces-SemiBold',
    regular: 'Figtree-Regular',
    medium: 'Figtree-Medium',
    semibold: 'Figtree-SemiBold',
};

export const TYPOGRAPHY = {
    display: {fontFamily: FONTS.serif, fontSize: 32, lineHeight: 37, letterSpacing: -0.4},
    heading: {fontFamily: FONTS.serif, fontSize: 22, lineHeight: 27, letterSpacing: -0.2},
    dish: {fontFamily: FONTS.serif, fontSize: 19, lineHeight: 25},
    title: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22},
    label: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
    body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
    secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19},
    secondaryLabel: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19},
    caption: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
    overline: {
        fontFamily: FONTS.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SCREEN_PADDING = 20;
export const RADIUS = {control: 14, card: 18, sheet: 24, pill: 999};
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const MOTION_MS = {fast: 150, standard: 250};

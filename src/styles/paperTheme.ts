import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {FONTS} from './tokens';

const fonts = configureFonts({config: {fontFamily: FONTS.regular}});

export const LIGHT_PAPER_THEME: MD3Theme = {
    ...MD3LightTheme,
    fonts,
    colors: {...MD3LightTheme.colors, ...LIGHT_COLORS},
};
export const DARK_PAPER_THEME: MD3Theme = {...MD3DarkTheme, fonts, colors: {...MD3DarkTheme.colors, ...DARK_COLORS}};

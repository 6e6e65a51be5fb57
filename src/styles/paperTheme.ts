import type {MD3Theme} from 'react-native-paper';
// Paper's Babel plugin can rewrite only these names to single modules; any other import bundles the whole library.
import {configureFonts, DefaultTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';
import {FONTS} from './tokens';

function createPaperTheme(colors: Colors, dark: boolean): MD3Theme {
    const fonts = configureFonts({config: {fontFamily: FONTS.regular}});
    return {...DefaultTheme, dark, fonts, colors: {...DefaultTheme.colors, ...colors}};
}

export const LIGHT_PAPER_THEME = createPaperTheme(LIGHT_COLORS, false);
export const DARK_PAPER_THEME = createPaperTheme(DARK_COLORS, true);

import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export interface Theme {
    isDark: boolean;
    colors: Colors;
}

export const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
export const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `createStyles` for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (colors: Colors) => Styles,
): () => Styles {
    const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}

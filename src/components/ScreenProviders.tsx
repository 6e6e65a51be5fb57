import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {ScreenContext, type ScreenContextValue} from '../hooks/useClient';
import {DARK_PAPER_THEME, LIGHT_PAPER_THEME} from '../styles/paperTheme';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from '../styles/theme';
import {ErrorBoundary} from './ErrorBoundary';

/** Applies the system's light or dark setting. */
export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
    const isDark = useColorScheme() === 'dark';
    return (
        <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
            <PaperThemeProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}>{children}</PaperThemeProvider>
        </ThemeContext>
    );
}

/** Each screen is its own React root, so each gets these providers. */
export function ScreenProviders({
    client,
    router,
    screenId,
    children,
}: ScreenContextValue & {children: ReactNode}): ReactElement {
    const context = useMemo(() => ({client, router, screenId}), [client, router, screenId]);
    return (
        <ScreenContext value={context}>
            <ThemeProvider>
                <GestureHandlerRootView style={styles.root}>
                    <KeyboardProvider preload={false}>
                        <ErrorBoundary
                            onError={client.platform.crashReporter.captureError}
                            onClose={() => router.close(screenId)}>
                            {children}
                        </ErrorBoundary>
                    </KeyboardProvider>
                </GestureHandlerRootView>
            </ThemeProvider>
        </ScreenContext>
    );
}

const styles = StyleSheet.create({root: {flex: 1}});

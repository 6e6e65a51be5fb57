import {useRef, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext, type EdgeInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {ThemeProvider} from '../../src/components/ScreenProviders';
import {StatusBar, TabBar, TopBar} from './systemBars';
import {getVisibleScreen, type PreviewNavigator, type PreviewScreen} from './previewNavigator';

const NOTCHED_INSETS: EdgeInsets = {top: 47, bottom: 34, left: 0, right: 0};
const CLASSIC_INSETS: EdgeInsets = {top: 20, bottom: 0, left: 0, right: 0};
const MAX_CLASSIC_HEIGHT = 700;

interface ScreenFrameProps {
    navigator: PreviewNavigator;
    screen: PreviewScreen;
    insets: EdgeInsets;
    isVisible: boolean;
    isRoot: boolean;
    tabBar?: ReactElement | false;
}

/** Like the native navigator, it mounts a screen when first shown and keeps it mounted while it is covered. */
function ScreenFrame({navigator, screen, insets, isVisible, isRoot, tabBar}: ScreenFrameProps): ReactElement | null {
    const wasShown = useRef(false);
    wasShown.current ||= isVisible;
    if (!wasShown.current) {
        return null;
    }
    const screenInsets = {...insets, top: screen.title === null ? insets.top : 0, bottom: tabBar ? 0 : insets.bottom};
    return (
        <div
            data-testid={isVisible ? 'visible-screen' : undefined}
            inert={!isVisible}
            aria-hidden={!isVisible}
            style={isVisible ? FRAME_STYLE : HIDDEN_FRAME_STYLE}>
            {screen.title !== null && (
                <TopBar
                    screen={screen}
                    isRoot={isRoot}
                    topInset={insets.top}
                    onPress={event => navigator.pressButton(screen, event)}
                />
            )}
            <SafeAreaInsetsContext value={screenInsets}>
                <screen.Host screenId={screen.id} params={screen.params} />
            </SafeAreaInsetsContext>
            {tabBar}
        </div>
    );
}

export function Phone({navigator}: {navigator: PreviewNavigator}): ReactElement {
    const state = useStore(navigator.store);
    const insets = useWindowDimensions().height > MAX_CLASSIC_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
    const visibleScreen = getVisibleScreen(state);
    const tabBar = state.tabs.length > 0 && (
        <TabBar
            tabs={state.tabs}
            selectedIndex={state.selectedIndex}
            bottomInset={insets.bottom}
            onSelect={navigator.selectTab}
        />
    );
    return (
        <ThemeProvider>
            {state.roots.map(screen => (
                <ScreenFrame
                    key={screen.id}
                    {...{navigator, screen, insets, tabBar}}
                    isRoot
                    isVisible={screen === visibleScreen}
                />
            ))}
            {state.stack.map(screen => (
                <ScreenFrame
                    key={screen.id}
                    {...{navigator, screen, insets}}
                    isRoot={false}
                    isVisible={screen === visibleScreen}
                />
            ))}
            <StatusBar height={insets.top} isLight={Boolean(visibleScreen?.hasLightStatusBar)} />
            <SafeAreaInsetsContext value={insets}>
                {state.overlays.map(({id, params, Host}) => (
                    <View key={id} style={styles.overlay}>
                        <Host screenId={id} params={params} />
                    </View>
                ))}
            </SafeAreaInsetsContext>
        </ThemeProvider>
    );
}

const FRAME_STYLE = {position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column'} as const;
const HIDDEN_FRAME_STYLE = {...FRAME_STYLE, visibility: 'hidden', opacity: 0} as const;

const styles = StyleSheet.create({overlay: {...StyleSheet.absoluteFill, zIndex: 10000, pointerEvents: 'none'}});

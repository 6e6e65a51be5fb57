import type {ComponentType} from 'react';
import type {ImageRequireSource} from 'react-native';

export type Unsubscribe = () => void;

export interface ScreenOptions {
    /** The title of the native top bar. Null hides the bar, for a screen that draws its own header. */
    title: string | null;
    presentation: 'push' | 'modal';
    hasLightStatusBar: boolean;
}

export interface Destination {
    name: string;
    params: object;
    options: ScreenOptions;
}

export interface Tab {
    label: string;
    icon: ImageRequireSource;
    destination: Destination;
}

export interface ScreenHostProps {
    screenId: string;
    params: object;
}

export interface ScreenUpdate {
    title?: string;
    /** The button at the right of the top bar; null removes it. `label` is its text, or the name of its `icon`. */
    action?: {label: string; icon?: ImageRequireSource} | null;
    hasLightStatusBar?: boolean;
    /** While true, the back button and Android back emit `back` instead of closing, and swipe back is off. */
    isBackIntercepted?: boolean;
}

export type ScreenEvent = 'action' | 'back';

export interface Navigator {
    /** `loadHost` runs when the screen is first shown. The navigator supplies each screen's safe-area insets. */
    registerScreen(name: string, loadHost: () => ComponentType<ScreenHostProps>): void;
    /** Runs `listener` at launch, and again when Android recreates the activity. */
    onLaunch(listener: () => void): void;
    setRoot(destination: Destination): Promise<void>;
    setTabRoot(tabs: Tab[], selectedIndex: number): Promise<void>;
    /** Closes every modal and shows the root screen of the tab. */
    selectTab(index: number): Promise<void>;
    /** Opens `destination` above the visible screen. */
    open(destination: Destination): Promise<void>;
    replace(screenId: string, destination: Destination): Promise<void>;
    /** Closes a pushed screen, a modal or an overlay. Does nothing for a root screen. */
    close(screenId: string): Promise<void>;
    /** Shows a registered screen above everything else. Touches outside its content pass through. */
    showOverlay(name: string, params: object): void;
    updateScreen(screenId: string, update: ScreenUpdate): void;
    onScreenEvent(screenId: string, listener: (event: ScreenEvent) => void): Unsubscribe;
}

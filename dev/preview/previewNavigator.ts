import type {ComponentType} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
    Destination,
    Navigator,
    ScreenEvent,
    ScreenHostProps,
    ScreenOptions,
    ScreenUpdate,
    Tab,
} from '../../src/platform/Navigator';

export interface PreviewScreen extends Omit<ScreenOptions, 'title'>, Omit<ScreenUpdate, 'title' | 'hasLightStatusBar'> {
    id: string;
    name: string;
    title: string | null;
    params: object;
    Host: ComponentType<ScreenHostProps>;
}

export interface NavigationState {
    tabs: Tab[];
    /** One root screen for each tab, or a single one without tabs. */
    roots: PreviewScreen[];
    selectedIndex: number;
    /** Pushed screens and modals, which all cover the tab bar. */
    stack: PreviewScreen[];
    overlays: PreviewScreen[];
}

export interface PreviewNavigator extends Navigator {
    store: StoreApi<NavigationState>;
    pressButton(screen: PreviewScreen, event: ScreenEvent): void;
}

export function getVisibleScreen({stack, roots, selectedIndex}: NavigationState): PreviewScreen | undefined {
    return stack[stack.length - 1] ?? roots[selectedIndex];
}

export function createPreviewNavigator(): PreviewNavigator {
    const store = createStore<NavigationState>(() => ({
        tabs: [],
        roots: [],
        selectedIndex: 0,
        stack: [],
        overlays: [],
    }));
    const hostLoaders = new Map<string, () => ComponentType<ScreenHostProps>>();
    const listeners = new Set<{screenId: string; listener(event: ScreenEvent): void}>();
    let screenCount = 0;

    function createScreen({name, params, options}: Destination): PreviewScreen {
        const loadHost = hostLoaders.get(name);
        if (!loadHost) {
            throw new Error(`No screen is registered with name=${name}`);
        }
        screenCount += 1;
        return {...options, id: `screen-${screenCount}`, name, params, Host: loadHost()};
    }

    async function close(screenId: string): Promise<void> {
        const isKept = (screen: PreviewScreen): boolean => screen.id !== screenId;
        store.setState(({stack, overlays}) => ({stack: stack.filter(isKept), overlays: overlays.filter(isKept)}));
    }

    async function open(destination: Destination): Promise<void> {
        store.setState(({stack}) => ({stack: [...stack, createScreen(destination)]}));
    }

    return {
        store,
        open,
        close,
        registerScreen: (name, loadHost) => hostLoaders.set(name, loadHost),
        onLaunch: listener => listener(),
        setRoot: async destination =>
            store.setState({tabs: [], roots: [createScreen(destination)], selectedIndex: 0, stack: []}),
        setTabRoot: async (tabs, selectedIndex) =>
            store.setState({tabs, roots: tabs.map(tab => createScreen(tab.destination)), selectedIndex, stack: []}),
        selectTab: async selectedIndex => store.setState({selectedIndex, stack: []}),
        replace: (screenId, destination) => close(screenId).then(() => open(destination)),
        showOverlay(name, params) {
            const overlay = createScreen({
                name,
                params,
                options: {title: null, presentation: 'modal', hasLightStatusBar: false},
            });
            store.setState(({overlays}) => ({overlays: [...overlays, overlay]}));
        },
        updateScreen(screenId, update) {
            const changes = Object.fromEntries(Object.entries(update).filter(([, value]) => value !== undefined));
            const applyUpdate = (screen: PreviewScreen): PreviewScreen =>
                screen.id === screenId ? {...screen, ...changes} : screen;
            store.setState(({roots, stack}) => ({roots: roots.map(applyUpdate), stack: stack.map(applyUpdate)}));
        },
        onScreenEvent(screenId, listener) {
            const entry = {screenId, listener};
            listeners.add(entry);
            return () => listeners.delete(entry);
        },
        pressButton(screen, event) {
            if (event === 'back' && !screen.isBackIntercepted) {
                void close(screen.id);
            } else {
                listeners.forEach(({screenId, listener}) => screenId === screen.id && listener(event));
            }
        },
    };
}

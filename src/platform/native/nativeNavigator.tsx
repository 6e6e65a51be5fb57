import type {ComponentType, ReactElement} from 'react';
import {BackHandler} from 'react-native';
import {Navigation, type Layout} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Destination, Navigator, ScreenEvent, ScreenHostProps} from '../Navigator';
import {
    ACTION_BUTTON_ID,
    CLOSE_BUTTON_ID,
    createDefaultOptions,
    createScreenOptions,
    createTabsOptions,
    createUpdateOptions,
    OVERLAY_OPTIONS,
} from './navigationOptions';
import {ScreenStacks, type ScreenStack, type StackedScreen} from './screenStacks';

let componentCount = 0;

function createComponentId(): string {
    componentCount += 1;
    return `component-${componentCount}`;
}

function createScreen(
    {name, params, options}: Destination,
    isTabRoot = false,
): {screen: StackedScreen; layout: Layout} {
    const id = createComponentId();
    return {
        screen: {id, isClosed: false, isBackIntercepted: false},
        layout: {component: {id, name, passProps: {params}, options: createScreenOptions(options, isTabRoot)}},
    };
}

function createStack(destination: Destination, isTabRoot = false): {stack: ScreenStack; layout: Layout} {
    const id = createComponentId();
    const {screen, layout} = createScreen(destination, isTabRoot);
    return {stack: {id, screens: [screen]}, layout: {stack: {id, children: [layout]}}};
}

function createNativeScreen(
    Host: ComponentType<ScreenHostProps>,
): ComponentType<{componentId: string; params: object}> {
    return function NativeScreen({componentId, params}): ReactElement {
        // `box-none` lets touches pass through an overlay.
        return (
            <SafeAreaProvider pointerEvents="box-none">
                <Host screenId={componentId} params={params} />
            </SafeAreaProvider>
        );
    };
}

export function createNativeNavigator(): Navigator {
    const events = Navigation.events();
    const stacks = new ScreenStacks();
    const overlayIds = new Set<string>();
    const screenListeners = new Set<(screenId: string, event: ScreenEvent) => void>();
    let tabsId = '';
    let abortCommand: ((error: Error) => void) | undefined;

    /** Android never settles a command that it gets while it has no activity, so the next launch rejects it. */
    function abortOnLaunch(command: Promise<void>): Promise<void> {
        return new Promise((resolve, reject) => {
            abortCommand = reject;
            command.then(resolve, reject);
        });
    }

    function emitScreenEvent(screenId: string, event: ScreenEvent): void {
        screenListeners.forEach(listener => listener(screenId, event));
    }

    async function dismissAllModals(): Promise<void> {
        if (stacks.modals.length > 0) {
            stacks.modals = [];
            await Navigation.dismissAllModals();
        }
    }

    async function replaceRoot(root: Layout, rootStacks: ScreenStack[], selectedIndex: number): Promise<void> {
        // On iOS, `setRoot` forgets the presented modals without dismissing them.
        await dismissAllModals();
        stacks.roots = rootStacks;
        stacks.selectedIndex = selectedIndex;
        await Navigation.setRoot({root});
    }

    async function open(destination: Destination): Promise<void> {
        if (destination.options.presentation === 'modal') {
            const {stack, layout} = createStack(destination);
            stacks.modals.push(stack);
            await Navigation.showModal(layout);
            return;
        }
        const screens = stacks.getVisibleStack()?.screens;
        if (!screens?.[0]) {
            throw new Error(`Cannot open name=${destination.name} before a root is set`);
        }
        const {screen, layout} = createScreen(destination);
        screens.push(screen);
        await Navigation.push(screens[0].id, layout);
    }

    async function popClosedScreens({screens}: ScreenStack): Promise<void> {
        const lastOpenIndex = screens.map(screen => screen.isClosed).lastIndexOf(false);
        const lastOpenScreen = screens[lastOpenIndex];
        if (lastOpenScreen && screens.splice(lastOpenIndex + 1).length > 0) {
            await Navigation.popTo(lastOpenScreen.id);
        }
    }

    async function close(screenId: string): Promise<void> {
        const found = stacks.findScreen(screenId);
        if (overlayIds.delete(screenId)) {
            await Navigation.dismissOverlay(screenId);
        } else if (found && found.index > 0) {
            found.screen.isClosed = true;
            await popClosedScreens(found.stack);
        } else if (found && stacks.modals.includes(found.stack)) {
            stacks.removeModal(screenId);
            await Navigation.dismissModal(screenId);
        }
    }

    async function replace(screenId: string, destination: Destination): Promise<void> {
        await close(screenId);
        await open(destination);
    }

    async function selectTab(currentTabIndex: number): Promise<void> {
        await dismissAllModals();
        for (const stack of stacks.roots) {
            stack.screens.slice(1).forEach(screen => (screen.isClosed = true));
            await popClosedScreens(stack);
        }
        stacks.selectedIndex = currentTabIndex;
        Navigation.mergeOptions(tabsId, {bottomTabs: {currentTabIndex}});
    }

    events.registerComponentDidAppearListener(({componentId}) => stacks.selectTabOf(componentId));
    events.registerModalDismissedListener(({componentId}) => stacks.removeModal(componentId));
    events.registerScreenPoppedListener(({componentId}) => {
        const found = stacks.findScreen(componentId);
        if (found && found.index > 0) {
            found.stack.screens.splice(found.index, 1);
            void popClosedScreens(found.stack);
        }
    });
    events.registerNavigationButtonPressedListener(({componentId, buttonId}) => {
        if (buttonId === CLOSE_BUTTON_ID && !stacks.findScreen(componentId)?.screen.isBackIntercepted) {
            void close(componentId);
        } else {
            emitScreenEvent(componentId, buttonId === ACTION_BUTTON_ID ? 'action' : 'back');
        }
    });
    // The library's `hardwareBackButton` option has no effect on a root screen, such as onboarding.
    BackHandler.addEventListener('hardwareBackPress', () => {
        const screen = stacks.getVisibleStack()?.screens.at(-1);
        if (screen?.isBackIntercepted) {
            emitScreenEvent(screen.id, 'back');
        }
        return screen?.isBackIntercepted;
    });

    return {
        registerScreen: (name, loadHost) =>
            void Navigation.registerComponent(name, () => createNativeScreen(loadHost())),
        onLaunch(listener) {
            events.registerAppLaunchedListener(() => {
                abortCommand?.(new Error('The navigation command was aborted by a new launch'));
                Navigation.setDefaultOptions(createDefaultOptions());
                listener();
            });
        },
        setRoot(destination) {
            const {stack, layout} = createStack(destination);
            return abortOnLaunch(replaceRoot(layout, [stack], 0));
        },
        setTabRoot(tabs, selectedIndex) {
            const tabStacks = tabs.map(tab => ({...tab, ...createStack(tab.destination, true)}));
            const children = tabStacks.map(({label, icon, layout}) => ({
                stack: {...layout.stack, options: {bottomTab: {text: label, icon, testID: `tab-${label}`}}},
            }));
            tabsId = createComponentId();
            const root = {bottomTabs: {id: tabsId, children, options: createTabsOptions(selectedIndex)}};
            return abortOnLaunch(
                replaceRoot(
                    root,
                    tabStacks.map(({stack}) => stack),
                    selectedIndex,
                ),
            );
        },
        selectTab: index => abortOnLaunch(selectTab(index)),
        open: destination => abortOnLaunch(open(destination)),
        replace: (screenId, destination) => abortOnLaunch(replace(screenId, destination)),
        close: screenId => abortOnLaunch(close(screenId)),
        showOverlay(name, params) {
            const id = createComponentId();
            overlayIds.add(id);
            void Navigation.showOverlay({component: {id, name, passProps: {params}, options: OVERLAY_OPTIONS}});
        },
        updateScreen(screenId, update) {
            const screen = stacks.findScreen(screenId)?.screen;
            if (screen) {
                screen.isBackIntercepted = update.isBackIntercepted ?? screen.isBackIntercepted;
                Navigation.mergeOptions(screenId, createUpdateOptions(update));
            }
        },
        onScreenEvent(screenId, listener) {
            const screenListener = (id: string, event: ScreenEvent): void => void (id === screenId && listener(event));
            screenListeners.add(screenListener);
            return () => void screenListeners.delete(screenListener);
        },
    };
}

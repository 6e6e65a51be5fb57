import type {ReactElement} from 'react';
import {Navigation, type Layout, type Options} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Destination, Navigator} from '../Navigator';
import {
    ACTION_BUTTON_ID,
    CLOSE_BUTTON_ID,
    createDefaultOptions,
    createScreenOptions,
    createUpdateOptions,
} from './navigationOptions';

type ScreenKind = 'root' | 'push' | 'modal' | 'overlay';

export function createNativeNavigator(): Navigator {
    const screenKinds = new Map<string, ScreenKind>();
    const interceptingScreenIds = new Set<string>();
    let screenCount = 0;
    let tabScreenIds: string[] = [];
    let visibleScreenId = '';

    function createLayout(
        name: string,
        params: object,
        kind: ScreenKind,
        options: Options,
    ): Layout & {component: {id: string}} {
        screenCount += 1;
        const id = `screen-${screenCount}`;
        screenKinds.set(id, kind);
        return {component: {id, name, passProps: {params}, options}};
    }

    function createScreenLayout(
        {name, params, options}: Destination,
        kind: ScreenKind,
    ): ReturnType<typeof createLayout> {
        return createLayout(name, params, kind, {
            ...createScreenOptions(options),
            bottomTabs: {visible: kind === 'root'},
        });
    }

    async function replaceRoot(root: Layout): Promise<void> {
        await Navigation.setRoot({root});
    }

    async function open(destination: Destination): Promise<void> {
        if (destination.options.presentation === 'modal') {
            await Navigation.showModal({stack: {children: [createScreenLayout(destination, 'modal')]}});
        } else {
            await Navigation.push(visibleScreenId, createScreenLayout(destination, 'push'));
        }
    }

    async function close(screenId: string): Promise<void> {
        const kind = screenKinds.get(screenId);
        screenKinds.delete(screenId);
        if (kind === 'push') {
            await Navigation.pop(screenId);
        } else if (kind === 'modal') {
            await Navigation.dismissModal(screenId);
        } else if (kind === 'overlay') {
            await Navigation.dismissOverlay(screenId);
        }
    }

    Navigation.events().registerComponentDidAppearListener(({componentId}) => {
        if (screenKinds.get(componentId) !== 'overlay') {
            visibleScreenId = componentId;
        }
    });
    Navigation.events().registerNavigationButtonPressedListener(({componentId, buttonId}) => {
        if (buttonId === CLOSE_BUTTON_ID && !interceptingScreenIds.has(componentId)) {
            void close(componentId);
        }
    });

    return {
        registerScreen(name, loadHost) {
            Navigation.registerComponent(name, () => {
                const Host = loadHost();
                return function NativeScreen({
                    componentId,
                    params,
                }: {
                    componentId: string;
                    params: object;
                }): ReactElement {
                    return (
                        <SafeAreaProvider pointerEvents="box-none">
                            <Host screenId={componentId} params={params} />
                        </SafeAreaProvider>
                    );
                };
            });
        },
        onLaunch(listener) {
            Navigation.events().registerAppLaunchedListener(() => {
                Navigation.setDefaultOptions(createDefaultOptions());
                listener();
            });
        },
        setRoot: destination => replaceRoot({stack: {children: [createScreenLayout(destination, 'root')]}}),
        setTabRoot(tabs, currentTabIndex) {
            const layouts = tabs.map(({label, icon, destination}) => ({
                screen: createScreenLayout(destination, 'root'),
                options: {bottomTab: {text: label, icon, testID: `tab-${label}`}},
            }));
            tabScreenIds = layouts.map(({screen}) => screen.component.id);
            const children = layouts.map(({screen, options}) => ({stack: {children: [screen], options}}));
            return replaceRoot({bottomTabs: {id: 'tabs', children, options: {bottomTabs: {currentTabIndex}}}});
        },
        async selectTab(currentTabIndex) {
            await Navigation.dismissAllModals();
            await Promise.all(tabScreenIds.map(screenId => Navigation.popToRoot(screenId)));
            Navigation.mergeOptions('tabs', {bottomTabs: {currentTabIndex}});
        },
        open,
        async replace(screenId, destination) {
            if (screenKinds.get(screenId) === 'modal' && destination.options.presentation === 'modal') {
                screenKinds.delete(screenId);
                await Navigation.setStackRoot(screenId, createScreenLayout(destination, 'modal'));
            } else {
                await close(screenId);
                await open(destination);
            }
        },
        close,
        showOverlay(name, params) {
            const options: Options = {
                layout: {componentBackgroundColor: 'transparent'},
                overlay: {interceptTouchOutside: false},
            };
            void Navigation.showOverlay(createLayout(name, params, 'overlay', options));
        },
        updateScreen(screenId, update) {
            if (update.isBackIntercepted !== undefined) {
                interceptingScreenIds[update.isBackIntercepted ? 'add' : 'delete'](screenId);
            }
            Navigation.mergeOptions(screenId, createUpdateOptions(update));
        },
        onScreenEvent(screenId, listener) {
            const subscription = Navigation.events().registerNavigationButtonPressedListener(
                ({componentId, buttonId}) => {
                    if (componentId === screenId) {
                        listener(buttonId === ACTION_BUTTON_ID ? 'action' : 'back');
                    }
                },
            );
            return () => subscription.remove();
        },
    };
}

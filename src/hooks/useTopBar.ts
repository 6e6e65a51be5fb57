import {useEffect, useEffectEvent} from 'react';
import type {ScreenEvent} from '../platform/Navigator';
import {useTheme} from '../styles/theme';
import {useScreenContext} from './useClient';

const ACTION_ICONS = {
    more: require('../../assets/icons/more.png'),
    add: require('../../assets/icons/add.png'),
    share: require('../../assets/icons/share.png'),
};

export interface TopBarAction {
    label: string;
    icon?: keyof typeof ACTION_ICONS;
    onPress(): void;
}

function useScreenEvent(expectedEvent: ScreenEvent, handler: (() => void) | null | undefined): void {
    const {client, screenId} = useScreenContext();
    const handleEvent = useEffectEvent((event: ScreenEvent) => event === expectedEvent && handler?.());
    useEffect(() => client.platform.navigator.onScreenEvent(screenId, event => handleEvent(event)), [client, screenId]);
}

/** Replaces the title that the route declares, once `title` is defined. */
export function useTopBarTitle(title: string | undefined): void {
    const {client, screenId} = useScreenContext();
    useEffect(() => client.platform.navigator.updateScreen(screenId, {title}), [client, screenId, title]);
}

export function useTopBarAction(action: TopBarAction | null): void {
    const {client, screenId} = useScreenContext();
    const label = action?.label;
    const icon = action?.icon;
    useEffect(() => {
        if (!label) {
            return undefined;
        }
        const {navigator} = client.platform;
        navigator.updateScreen(screenId, {action: {label, icon: icon && ACTION_ICONS[icon]}});
        return () => navigator.updateScreen(screenId, {action: null});
    }, [client, screenId, label, icon]);
    useScreenEvent('action', action?.onPress);
}

/** While `onBack` is set, the back and close buttons and Android back call it instead of closing the screen. */
export function useBackInterceptor(onBack: (() => void) | null): void {
    const {client, screenId} = useScreenContext();
    const isBackIntercepted = onBack !== null;
    useEffect(() => {
        if (!isBackIntercepted) {
            return undefined;
        }
        const {navigator} = client.platform;
        navigator.updateScreen(screenId, {isBackIntercepted: true});
        // The screen can outlive the caller, as when an error or a gone state replaces a form.
        return () => navigator.updateScreen(screenId, {isBackIntercepted: false});
    }, [client, screenId, isBackIntercepted]);
    useScreenEvent('back', onBack);
}

/** Shows light status bar icons while `isOverPicture`, and those of the theme otherwise. */
export function useStatusBarOverPicture(isOverPicture: boolean): void {
    const {client, screenId} = useScreenContext();
    const hasLightStatusBar = useTheme().isDark || isOverPicture;
    useEffect(
        () => client.platform.navigator.updateScreen(screenId, {hasLightStatusBar}),
        [client, screenId, hasLightStatusBar],
    );
}

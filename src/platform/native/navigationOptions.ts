import {OptionsModalPresentationStyle, type Options} from 'react-native-navigation';
import {DARK_COLORS, LIGHT_COLORS, type ColorName} from '../../styles/colors';
import {FONTS} from '../../styles/tokens';
import type {ScreenOptions, ScreenUpdate} from '../Navigator';

export const ACTION_BUTTON_ID = 'action';
export const CLOSE_BUTTON_ID = 'close';

function getThemeColor(name: ColorName): {light: string; dark: string} {
    return {light: LIGHT_COLORS[name], dark: DARK_COLORS[name]};
}

export function createDefaultOptions(): Options {
    return {
        layout: {orientation: ['portrait'], componentBackgroundColor: getThemeColor('background')},
        modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
        topBar: {
            background: {color: getThemeColor('background')},
            noBorder: true,
            elevation: 0,
            title: {color: getThemeColor('onSurface'), fontFamily: FONTS.semibold, fontSize: 17, alignment: 'center'},
            backButton: {color: getThemeColor('onSurface'), showTitle: false},
            leftButtonColor: getThemeColor('onSurface'),
            rightButtonColor: getThemeColor('primary'),
        },
        bottomTabs: {
            backgroundColor: getThemeColor('surface'),
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            fontFamily: FONTS.medium,
            iconColor: getThemeColor('onSurfaceVariant'),
            textColor: getThemeColor('onSurfaceVariant'),
            selectedIconColor: getThemeColor('primary'),
            selectedTextColor: getThemeColor('primary'),
        },
    };
}

export function createScreenOptions({title, presentation, hasLightStatusBar}: ScreenOptions): Options {
    const closeButton = {
        id: CLOSE_BUTTON_ID,
        text: 'Close',
        accessibilityLabel: 'Close',
        icon: require('../../../assets/icons/close.png'),
    };
    return {
        topBar:
            title === null
                ? {visible: false}
                : {title: {text: title}, leftButtons: presentation === 'modal' ? [closeButton] : undefined},
        statusBar: hasLightStatusBar ? {style: 'light'} : {},
    };
}

export function createUpdateOptions({title, action, hasLightStatusBar, isBackIntercepted}: ScreenUpdate): Options {
    const options: Options = {topBar: {}};
    if (title !== undefined) {
        options.topBar = {title: {text: title}};
    }
    if (action !== undefined) {
        const rightButtons = action
            ? [{id: ACTION_BUTTON_ID, text: action.label, accessibilityLabel: action.label, icon: action.icon}]
            : [];
        options.topBar = {...options.topBar, rightButtons};
    }
    if (hasLightStatusBar !== undefined) {
        options.statusBar = {style: hasLightStatusBar ? 'light' : 'dark'};
    }
    if (isBackIntercepted !== undefined) {
        options.topBar = {...options.topBar, backButton: {popStackOnPress: !isBackIntercepted}};
        options.hardwareBackButton = {popStackOnPress: !isBackIntercepted, dismissModalOnPress: !isBackIntercepted};
        options.popGesture = !isBackIntercepted;
    }
    return options;
}

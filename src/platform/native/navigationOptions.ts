import {OptionsModalPresentationStyle, type Options} from 'react-native-navigation';
import {DARK_COLORS, LIGHT_COLORS, type ColorName} from '../../styles/colors';
import {FONTS} from '../../styles/tokens';
import type {ScreenOptions, ScreenUpdate} from '../Navigator';

export const ACTION_BUTTON_ID = 'action';
export const CLOSE_BUTTON_ID = 'close';

function getThemeColor(name: ColorName): {light: string; dark: string} {
    return {light: LIGHT_COLORS[name], dark: DARK_COLORS[name]};
}

/** Android derives the colour of a system bar's icons from its background, even from a transparent one. */
const TRANSPARENT_BAR_COLOR = {light: '#FFFFFF00', dark: '#00000000'};

export const OVERLAY_OPTIONS: Options = {
    layout: {componentBackgroundColor: 'transparent'},
    overlay: {interceptTouchOutside: false},
};

export function createDefaultOptions(): Options {
    return {
        layout: {orientation: ['portrait'], componentBackgroundColor: getThemeColor('background')},
        modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
        statusBar: {drawBehind: true, backgroundColor: TRANSPARENT_BAR_COLOR},
        navigationBar: {backgroundColor: TRANSPARENT_BAR_COLOR},
        topBar: {
            background: {color: getThemeColor('background')},
            noBorder: true,
            elevation: 0,
            title: {color: getThemeColor('onSurface'), fontFamily: FONTS.semibold, fontSize: 17, alignment: 'center'},
            // The iOS back menu pops several screens at once, past any that intercept back.
            backButton: {color: getThemeColor('onSurface'), showTitle: false, enableMenu: false},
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

export function createTabsOptions(currentTabIndex: number): Options {
    return {bottomTabs: {currentTabIndex}, hardwareBackButton: {bottomTabsOnPress: 'first'}};
}

export function createScreenOptions(
    {title, presentation, hasLightStatusBar}: ScreenOptions,
    isTabRoot: boolean,
): Options {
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
        bottomTabs: {visible: isTabRoot},
        // On Android the tab bar stays above the system's navigation bar; other screens draw behind it.
        navigationBar: isTabRoot ? {drawBehind: false, backgroundColor: getThemeColor('surface')} : {drawBehind: true},
    };
}

export function createUpdateOptions({title, action, hasLightStatusBar, isBackIntercepted}: ScreenUpdate): Options {
    const options: Options = {topBar: {}};
    if (title !== undefined) {
        options.topBar = {title: {text: title}};
    }
    if (action !== undefined) {
        const rightButtons = action
            ? [
                  {
                      id: ACTION_BUTTON_ID,
                      text: action.label,
                      accessibilityLabel: action.label,
                      icon: action.icon,
                      fontFamily: FONTS.semibold,
                      allCaps: false,
                  },
              ]
            : [];
        options.topBar = {...options.topBar, rightButtons};
    }
    if (hasLightStatusBar !== undefined) {
        options.statusBar = {style: hasLightStatusBar ? 'light' : 'dark'};
    }
    if (isBackIntercepted !== undefined) {
        options.topBar = {...options.topBar, backButton: {popStackOnPress: !isBackIntercepted}};
        options.popGesture = !isBackIntercepted;
    }
    return options;
}

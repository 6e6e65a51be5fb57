import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../styles/theme';
import {SCREEN_PADDING} from '../styles/tokens';
import {BottomBar} from './BottomBar';
import {OfflineBanner} from './OfflineBanner';

const FOCUSED_FIELD_MARGIN = 40;

interface ScreenProps {
    /** Fixed above the content. */
    header?: ReactNode;
    /** Shown in the bottom bar. */
    footer?: ReactNode;
    /** False if the content is a list or scrolls by itself; it then gets no padding. */
    isScrollable?: boolean;
    offlineDetail?: string;
    children?: ReactNode;
}

/** The frame of a screen: safe areas, offline banner, scrolling, keyboard avoidance and bottom bar. */
export function Screen({header, footer, isScrollable = true, offlineDetail, children}: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const paddingBottom = 24 + (footer ? 0 : insets.bottom);
    return (
        <View style={[styles.screen, {paddingTop: insets.top}]}>
            <OfflineBanner detail={offlineDetail} />
            {header}
            {isScrollable ? (
                <KeyboardAwareScrollView
                    bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, {paddingBottom}]}>
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
            {footer ? (
                <BottomBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</BottomBar>
            ) : null}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    content: {flexGrow: 1, gap: 24, paddingTop: 12, paddingHorizontal: SCREEN_PADDING},
}));

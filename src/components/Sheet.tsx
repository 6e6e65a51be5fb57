import {useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {hasPresentedSheet, registerSheet, waitForSheetDismissal} from '../navigation/sheetRegistry';
import {createStylesHook} from '../styles/theme';
import {MOTION_MS, RADIUS, SCREEN_PADDING} from '../styles/tokens';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';

export interface SheetProps {
    title: string;
    isOpen: boolean;
    onClose(): void;
    /** Stays visible below the scrolling content. */
    footer?: ReactNode;
    children?: ReactNode;
}

/** A sheet covers the bars, so it takes the window's insets and not the screen's. */
const BOTTOM_PADDING = Math.max(initialWindowMetrics?.insets.bottom ?? 0, 24);
const KEYBOARD_GAP = 12;

function SheetModal({title, onClose, footer, children}: SheetProps): ReactElement {
    const styles = useStyles();
    const closeSheet = useEffectEvent(onClose);
    useEffect(() => registerSheet(() => closeSheet()), []);
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={KEYBOARD_GAP - BOTTOM_PADDING}
                style={styles.backdrop}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <Animated.View
                    entering={SlideInDown.duration(MOTION_MS.standard)}
                    onAccessibilityEscape={onClose}
                    style={styles.sheet}>
                    <Row gap={8} style={styles.header}>
                        <Column fill>
                            <Text variant="heading" role="heading">
                                {title}
                            </Text>
                        </Column>
                        <IconButton icon="close" label="Close sheet" onPress={onClose} />
                    </Row>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

/** Presents the modal once the keyboard has been dismissed and any previous sheet is gone. */
function OpenSheet(props: SheetProps): ReactElement | null {
    const [isReady, setIsReady] = useState(false);
    useLayoutEffect(() => {
        Keyboard.dismiss();
        if (hasPresentedSheet()) {
            void waitForSheetDismissal().then(() => setIsReady(true));
        } else {
            setIsReady(true);
        }
    }, []);
    return isReady ? <SheetModal {...props} /> : null;
}

/**
 * A bottom sheet in a native modal. Its children are mounted only while it is open. Another sheet or a screen may be
 * opened as it closes; a system picker must first `waitForSheetDismissal`.
 */
export function Sheet(props: SheetProps): ReactElement | null {
    return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createStylesHook(colors => ({
    backdrop: {flex: 1, justifyContent: 'flex-end', paddingTop: 64, backgroundColor: colors.scrim},
    sheet: {
        flexShrink: 1,
        paddingBottom: BOTTOM_PADDING,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
    header: {paddingTop: 14, paddingBottom: 4, paddingLeft: SCREEN_PADDING, paddingRight: 10},
    content: {gap: 16, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 8},
    footer: {gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 12},
}));

import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {initialWindowMetrics} from 'react-native-safe-area-context';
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

/** A bottom sheet in a native modal. Its children are mounted only while it is open. */
export function Sheet({title, isOpen, onClose, footer, children}: SheetProps): ReactElement | null {
    const styles = useStyles();
    if (!isOpen) {
        return null;
    }
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <Animated.View entering={SlideInDown.duration(MOTION_MS.standard)} style={styles.sheet}>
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

import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../hooks/useSession';
import {createStylesHook} from '../styles/theme';
import {SCREEN_PADDING} from '../styles/tokens';
import {Button, type ButtonProps} from './Button';
import {Notice} from './Notice';
import {Text} from './Text';

const BAR_PADDING = 12;

/** Holds a screen's main action above the safe area and the keyboard. */
export function BottomBar({children, onLayout}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
    const styles = useStyles();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_PADDING);
    return (
        <KeyboardStickyView offset={{opened: paddingBottom - BAR_PADDING}}>
            <View onLayout={onLayout} style={[styles.bar, {paddingBottom}]}>
                {children}
            </View>
        </KeyboardStickyView>
    );
}

interface SubmitButtonProps extends Omit<ButtonProps, 'isLoading' | 'isDisabled'> {
    /** The action that `onPress` runs; its progress and its error are shown. */
    action?: {isPending: boolean; errorMessage: string | null};
    /** Disables the button and says why. */
    disabledReason?: string | null | false;
}

/** A button that sends something to the server, so it is disabled while offline. */
export function SubmitButton({action, disabledReason, ...buttonProps}: SubmitButtonProps): ReactElement {
    const reason = useIsOnline() ? disabledReason : 'You’re offline. Reconnect to continue.';
    return (
        <>
            <Notice tone="error" message={action?.errorMessage} />
            {reason ? (
                <Text variant="secondary" align="center">
                    {reason}
                </Text>
            ) : null}
            <Button {...buttonProps} isLoading={action?.isPending} isDisabled={Boolean(reason)} />
        </>
    );
}

const useStyles = createStylesHook(colors => ({
    bar: {
        gap: 8,
        paddingTop: BAR_PADDING,
        paddingHorizontal: SCREEN_PADDING,
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
}));

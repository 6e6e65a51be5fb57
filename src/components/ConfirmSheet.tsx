import type {ReactElement} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
    message?: string;
    /** Names the result: "Refund $170.00". */
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isDisabled?: boolean;
    /** The action that `onConfirm` runs; the sheet shows its progress and its error. */
    action?: {isPending: boolean; errorMessage: string | null};
    onConfirm(): unknown;
}

/** Hidden while the keyboard is up, which leaves a small phone no room for it and the focused field. */
function CancelButton({label, onPress}: {label: string; onPress(): void}): ReactElement | null {
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    return isKeyboardVisible ? null : <Button label={label} variant="secondary" onPress={onPress} />;
}

/** Asks before money moves or data is deleted. Put the exact amounts or counts in `children`. */
export function ConfirmSheet({
    message,
    confirmLabel,
    cancelLabel = 'Not now',
    isDestructive,
    isDisabled,
    action,
    onConfirm,
    children,
    ...sheetProps
}: ConfirmSheetProps): ReactElement {
    const footer = (
        <>
            <Notice tone="error" message={action?.errorMessage} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={action?.isPending}
                isDisabled={isDisabled}
                onPress={onConfirm}
            />
            <CancelButton label={cancelLabel} onPress={sheetProps.onClose} />
        </>
    );
    return (
        <Sheet {...sheetProps} footer={footer}>
            {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
            {children}
        </Sheet>
    );
}

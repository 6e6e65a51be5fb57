import type {ReactElement} from 'react';
import {useDisclosure} from '../hooks/useDisclosure';
import {useNavigation} from '../hooks/useNavigation';
import {useBackInterceptor} from '../hooks/useTopBar';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardGuardProps {
    isDirty: boolean;
    /** In a form with steps: set on every step but the first, so that back goes to the previous step. */
    onPreviousStep?: (() => void) | null;
    onDiscard?(): void;
}

/** Asks before the member leaves a screen with unsaved input. */
export function DiscardGuard({isDirty, onPreviousStep, onDiscard}: DiscardGuardProps): ReactElement {
    const navigation = useNavigation();
    const sheet = useDisclosure();
    useBackInterceptor(onPreviousStep ?? (isDirty ? sheet.open : null));

    function discardInput(): void {
        sheet.close();
        onDiscard?.();
        navigation.close();
    }
    return (
        <ConfirmSheet
            title="Discard your changes?"
            message="What you entered here hasn’t been saved."
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            isDestructive
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={discardInput}
        />
    );
}

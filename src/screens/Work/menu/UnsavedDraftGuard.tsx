import type {ReactElement} from 'react';
import {ActionSheet} from '../../../components/OptionSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import type {StoredDraft} from '../../../hooks/useStoredDraft';
import {useBackInterceptor} from '../../../hooks/useTopBar';

/** Asks whether to keep or discard unsaved edits when the chef leaves the screen. */
export function UnsavedDraftGuard({draft}: {draft: Pick<StoredDraft<unknown>, 'isDirty' | 'erase'>}): ReactElement {
    const navigation = useNavigation();
    const sheet = useDisclosure();
    useBackInterceptor(draft.isDirty ? sheet.open : null);

    function discardEdits(): void {
        draft.erase();
        navigation.close();
    }
    return (
        <ActionSheet
            title="Leave without saving?"
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            actions={[
                {
                    label: 'Finish later',
                    description: 'Your changes wait on this phone. Guests don’t see them.',
                    icon: 'clock-outline',
                    onPress: navigation.close,
                },
                {label: 'Discard changes', icon: 'trash-can-outline', isDestructive: true, onPress: discardEdits},
            ]}
        />
    );
}

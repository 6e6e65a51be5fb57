import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ActionSheet} from '../../../components/OptionSheet';
import {isChefDraft, isDinnerLive} from '../../../entities/dinner';
import type {DinnerEvent} from '../../../entities/event';
import type {Ticket} from '../../../entities/ticket';
import {useCallable} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import type {QueryResult} from '../../../hooks/useQuery';
import {useTopBarAction} from '../../../hooks/useTopBar';
import {CancelDinnerSheet} from './CancelDinnerSheet';

/** The top bar's options for a dinner, and their sheets. A host's dinner is cancelled from its booking instead. */
export function DinnerOptions({event, roster}: {event: DinnerEvent; roster: QueryResult<Ticket[]>}): ReactElement {
    const navigation = useNavigation();
    const actionSheet = useDisclosure();
    const cancellationSheet = useDisclosure();
    const deletionSheet = useDisclosure();
    const deletion = useCallable('deleteDinnerDraft');
    const canCancel = isDinnerLive(event, useNow()) && event.proposalId === null;
    const canDelete = isChefDraft(event);
    useTopBarAction(canCancel || canDelete ? {label: 'Dinner options', icon: 'more', onPress: actionSheet.open} : null);

    async function deleteDraft(): Promise<void> {
        if (await deletion.run({eventId: event.id})) {
            deletionSheet.close();
            navigation.close();
            navigation.showToast('Draft deleted.');
        }
    }

    return (
        <>
            <ActionSheet
                title={event.title}
                isOpen={actionSheet.isOpen}
                onClose={actionSheet.close}
                actions={[
                    canCancel && {
                        label: 'Cancel dinner',
                        description: 'You’ll see the refunds first',
                        icon: 'calendar-remove-outline',
                        isDestructive: true,
                        onPress: cancellationSheet.open,
                    },
                    canDelete && {
                        label: 'Delete draft',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: deletionSheet.open,
                    },
                ]}
            />
            <CancelDinnerSheet eventId={event.id} roster={roster} sheet={cancellationSheet} />
            <ConfirmSheet
                title="Delete this draft?"
                message="Nobody has seen it yet. The menu in your library stays."
                isOpen={deletionSheet.isOpen}
                onClose={deletionSheet.close}
                isDestructive
                confirmLabel="Delete draft"
                action={deletion}
                onConfirm={deleteDraft}
            />
        </>
    );
}

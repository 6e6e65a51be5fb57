import type {ReactElement} from 'react';
import {SubmitButton} from '../../../components/BottomBar';
import {useCallable} from '../../../hooks/useAction';
import {useCanPublish} from '../../../hooks/useCanPublish';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {PublishRefusalSheet} from '../PublishRefusalSheet';

export function PublishDinnerButton({eventId}: {eventId: string}): ReactElement {
    const navigation = useNavigation();
    const canPublish = useCanPublish();
    const refusalSheet = useDisclosure();
    const publishing = useCallable('publishDinner');

    async function publishDinner(): Promise<void> {
        if (await publishing.run({eventId})) {
            navigation.showToast('Your dinner is live in Discover.', 'positive');
        }
    }
    return (
        <>
            <SubmitButton
                label="Publish dinner"
                action={publishing}
                onPress={canPublish ? publishDinner : refusalSheet.open}
            />
            <PublishRefusalSheet sheet={refusalSheet} />
        </>
    );
}

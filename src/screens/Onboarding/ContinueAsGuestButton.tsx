import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useCallable} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';

export function ContinueAsGuestButton(): ReactElement {
    const sheet = useDisclosure();
    const continueAsGuest = useCallable('continueAsGuest');

    async function confirmChoice(): Promise<void> {
        if (await continueAsGuest.run({})) {
            sheet.close();
        }
    }
    return (
        <>
            <Button label="Join as a guest for now" variant="text" onPress={sheet.open} />
            <ConfirmSheet
                title="Join as a guest?"
                message="You won’t need a certificate to book dinners. Anything you’ve uploaded stays in review, and you can add more from your profile."
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                confirmLabel="Join as a guest"
                action={continueAsGuest}
                onConfirm={confirmChoice}
            />
        </>
    );
}

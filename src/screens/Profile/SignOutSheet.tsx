import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useAction} from '../../hooks/useAction';
import type {Disclosure} from '../../hooks/useDisclosure';
import {signOutMember} from '../../services/session';

export function SignOutSheet({sheet}: {sheet: Disclosure}): ReactElement {
    const signOut = useAction(signOutMember, {showsErrorToast: true});

    function confirmSignOut(): Promise<unknown> {
        sheet.close();
        return signOut.run();
    }
    return (
        <ConfirmSheet
            title="Sign out?"
            message="Everything you’ve saved stays in your account. You’ll need a new code to sign back in."
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            confirmLabel="Sign out"
            cancelLabel="Stay signed in"
            onConfirm={confirmSignOut}
        />
    );
}

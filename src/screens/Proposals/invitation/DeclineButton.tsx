import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {hasTicket, type Invitation} from '../../../entities/invitation';
import {useCallable} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatCents} from '../../../utils/formatMoney';
import {getFirstName} from '../../../utils/formatText';

export function DeclineButton({invitation}: {invitation: Invitation}): ReactElement {
    const sheet = useDisclosure();
    const refusal = useCallable('declineInvitation');
    const label = hasTicket(invitation) ? 'Give up my seat' : 'Decline';
    const refund = invitation.status === 'paid' ? ` We’ll refund your ${formatCents(invitation.paidCents)}.` : '';
    return (
        <>
            <Button isCompact variant="text" label="I can’t make it" onPress={sheet.open} />
            <ConfirmSheet
                isDestructive
                title="Can’t make it?"
                message={`We’ll tell ${getFirstName(invitation.hostName)}, who can give the seat to someone else.${refund}`}
                confirmLabel={label}
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                action={refusal}
                onConfirm={() => refusal.run({invitationId: invitation.id})}
            />
        </>
    );
}

import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ActionSheet} from '../../../components/OptionSheet';
import {Column, Row} from '../../../components/Stack';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {
    canReleaseSeat,
    getInviteeLabel,
    isInvitationOpen,
    occupiesSeat,
    type Invitation,
} from '../../../entities/invitation';
import {useCallable} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {formatCents} from '../../../utils/formatMoney';
import {getInvitationTag} from '../statusTags';

function describeRemoval(invitation: Invitation): string {
    if (invitation.status === 'paid') {
        return `We’ll refund their ${formatCents(invitation.paidCents)} and tell them. You cover the seat unless someone else takes it.`;
    }
    return occupiesSeat(invitation)
        ? 'Their invitation stops working, and the seat opens up.'
        : 'This only tidies your list.';
}

export function InvitationRow({invitation, now}: {invitation: Invitation; now: number}): ReactElement {
    const {id: invitationId, name, email, paidCents} = invitation;
    const navigation = useNavigation();
    const actionSheet = useDisclosure();
    const removalSheet = useDisclosure();
    const resending = useCallable('resendInvitation', {showsErrorToast: true});
    const reinviting = useCallable('inviteGuests', {showsErrorToast: true});
    const removal = useCallable('removeInvitation');
    const label = getInviteeLabel(invitation);
    const canRemove = canReleaseSeat(invitation, now);

    async function confirmSent(sending: Promise<unknown>): Promise<void> {
        if (await sending) {
            navigation.showToast(`Sent to ${label}.`, 'positive');
        }
    }

    async function removeGuest(): Promise<void> {
        if (await removal.run({invitationId})) {
            removalSheet.close();
            navigation.showToast(`${label} is off the list.`);
        }
    }
    return (
        <>
            <ListRow
                leading={<Avatar name={label} size={40} />}
                title={label}
                subtitle={
                    <Column gap={4}>
                        {label !== email && (
                            <Text variant="secondary" numberOfLines={1}>
                                {email}
                            </Text>
                        )}
                        <Row>
                            <Tag {...getInvitationTag(invitation, now)} />
                        </Row>
                    </Column>
                }
                trailing={canRemove && <Icon name="dots-horizontal" color="onSurfaceVariant" />}
                onPress={canRemove ? actionSheet.open : undefined}
            />
            <ActionSheet
                title={label}
                isOpen={actionSheet.isOpen}
                onClose={actionSheet.close}
                actions={[
                    isInvitationOpen(invitation) && {
                        label: 'Resend invitation',
                        icon: 'email-sync-outline',
                        onPress: () => confirmSent(resending.run({invitationId})),
                    },
                    !occupiesSeat(invitation) && {
                        label: 'Invite again',
                        icon: 'email-plus-outline',
                        onPress: () =>
                            confirmSent(reinviting.run({proposalId: invitation.proposalId, guests: [{name, email}]})),
                    },
                    {
                        label: 'Remove from the list',
                        icon: 'account-remove-outline',
                        isDestructive: true,
                        onPress: removalSheet.open,
                    },
                ]}
            />
            <ConfirmSheet
                isDestructive
                title={`Remove ${label}?`}
                message={describeRemoval(invitation)}
                confirmLabel={invitation.status === 'paid' ? `Remove and refund ${formatCents(paidCents)}` : 'Remove'}
                isOpen={removalSheet.isOpen}
                onClose={removalSheet.close}
                action={removal}
                onConfirm={removeGuest}
            />
        </>
    );
}

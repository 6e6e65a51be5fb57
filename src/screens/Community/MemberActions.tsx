import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {ActionSheet, type SheetAction} from '../../components/OptionSheet';
import type {ReportSubject} from '../../entities/report';
import {useCallable} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsOnline} from '../../hooks/useSession';
import {useTopBarAction} from '../../hooks/useTopBar';
import {getFirstName} from '../../utils/formatText';
import {ReportSheet} from './ReportSheet';

interface MemberProps {
    userId: string;
    name: string;
}

function useUnblockAction({userId, name}: MemberProps): {label: string; onPress(): unknown} {
    const unblockMember = useCallable('unblockMember', {showsErrorToast: true});
    return {
        label: unblockMember.isPending ? 'Unblocking…' : `Unblock ${getFirstName(name)}`,
        onPress: () => unblockMember.run({userId}),
    };
}

export function BlockedNotice(member: MemberProps): ReactElement {
    return (
        <Notice
            icon="cancel"
            message={`You blocked ${getFirstName(member.name)}, so you can’t message each other.`}
            action={useUnblockAction(member)}
        />
    );
}

/** Adds a top bar menu with `actions`, followed by Report and Block for the member `userId`. */
export function MemberActions({
    userId,
    name,
    isBlocked,
    actions = [],
}: MemberProps & {isBlocked: boolean; actions?: SheetAction[]}): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const menu = useDisclosure();
    const blockSheet = useDisclosure();
    const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
    const blockMember = useCallable('blockMember');
    const unblockAction = useUnblockAction({userId, name});
    const firstName = getFirstName(name);
    useTopBarAction({label: 'More', icon: 'more', onPress: menu.open});

    async function confirmBlock(): Promise<void> {
        if (await blockMember.run({userId})) {
            blockSheet.close();
            navigation.showToast(`${firstName} is blocked.`);
        }
    }
    return (
        <>
            <ActionSheet
                title={name}
                isOpen={menu.isOpen}
                onClose={menu.close}
                actions={[
                    ...actions,
                    {
                        label: `Report ${firstName}`,
                        icon: 'flag-outline',
                        onPress: () => setReportSubject({kind: 'member', userId}),
                    },
                    isBlocked
                        ? {...unblockAction, icon: 'account-check-outline'}
                        : {label: `Block ${firstName}`, icon: 'cancel', isDestructive: true, onPress: blockSheet.open},
                ]}
            />
            <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
            <ConfirmSheet
                title={`Block ${firstName}?`}
                message={`You won’t be able to message or follow each other, and you won’t see their reviews. Existing bookings stay as they are. We won’t notify ${firstName}.`}
                isOpen={blockSheet.isOpen}
                onClose={blockSheet.close}
                isDestructive
                isDisabled={!isOnline}
                confirmLabel={isOnline ? 'Block' : 'Reconnect to block'}
                action={blockMember}
                onConfirm={confirmBlock}
            />
        </>
    );
}

import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {InboxButton} from '../../components/InboxButton';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {TabHeader} from '../../components/TabHeader';
import {Text} from '../../components/Text';
import {useActivationToast} from '../../hooks/useActivationToast';
import {usePlatform} from '../../hooks/useClient';
import {useContactSupport} from '../../hooks/useContactSupport';
import {useUser} from '../../hooks/useSession';
import {AccountHeader} from './AccountHeader';
import {MembershipScreen} from './MembershipScreen';
import {StatusHero} from './StatusHero';

function BlockedStatus({status}: {status: 'rejected' | 'suspended'}): ReactElement {
    const {supportEmail} = usePlatform();
    const contactSupport = useContactSupport();
    return (
        <Screen
            header={<AccountHeader />}
            footer={<Button label="Email the club" icon="email-outline" onPress={contactSupport} />}>
            <Column fill gap={16} justify="center">
                <StatusHero status={status} />
                <Text variant="label" color="primary" align="center" selectable>
                    {supportEmail}
                </Text>
            </Column>
        </Screen>
    );
}

/** An applicant's Status tab, and the only screen of a rejected or suspended member. */
export function StatusScreen(): ReactElement {
    const user = useUser();
    useActivationToast();

    if (user.membership === 'rejected' || user.membership === 'suspended') {
        return <BlockedStatus status={user.membership} />;
    }
    return <MembershipScreen header={<TabHeader title="Status" actions={<InboxButton />} />} />;
}

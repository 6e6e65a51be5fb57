import type {ReactElement, ReactNode} from 'react';
import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {getMembershipStatus, type MembershipStatus} from '../../entities/membership';
import type {Verification} from '../../entities/verification';
import {useCertificationSummaries} from '../../hooks/useCertificationSummaries';
import {useContactSupport} from '../../hooks/useContactSupport';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createVerificationQuery} from '../../services/membership';
import {Checklist} from './Checklist';
import {getChecklistItems} from './checklistItems';
import {ContinueAsGuestButton} from './ContinueAsGuestButton';
import {StatusHero} from './StatusHero';

function ApplicationProgress({verification, header}: {verification: Verification; header: ReactNode}): ReactElement {
    const user = useUser();
    const navigation = useNavigation();
    const contactSupport = useContactSupport();
    const {data: summaries = null} = useCertificationSummaries();
    const status = getMembershipStatus(user, verification);
    const isChefApplicant = user.joinedAsChef && status !== 'active';

    const certificatesAction = {label: 'Manage certificates', onPress: () => navigation.open('Profile/Certificates')};
    const requiredActions: Partial<Record<MembershipStatus, ButtonProps>> = {
        idRejected: {
            label: 'Retake your ID',
            icon: 'camera-outline',
            onPress: () => navigation.open('Onboarding/RetakeId'),
        },
        awaitingCertification: certificatesAction,
    };
    const requiredAction = requiredActions[status];

    return (
        <Screen header={header} footer={requiredAction && <Button {...requiredAction} />}>
            <StatusHero status={status} />
            {status === 'idRejected' && (
                <Notice tone="error" title="What went wrong" message={verification.idRejectionReason} />
            )}
            <Checklist items={getChecklistItems(verification, isChefApplicant ? summaries : null)} />
            <Column gap={8}>
                {isChefApplicant && status !== 'awaitingCertification' && (
                    <Button {...certificatesAction} variant="secondary" />
                )}
                <Button
                    label="Browse dinners"
                    variant={requiredAction ? 'secondary' : 'primary'}
                    onPress={() => navigation.selectTab('discover')}
                />
                {status === 'awaitingCertification' && <ContinueAsGuestButton />}
                <Button label="Questions? Email the club" variant="text" onPress={contactSupport} />
            </Column>
        </Screen>
    );
}

/** The live progress of an application. `header` is set where the screen is a tab's root. */
export function MembershipScreen({header}: {header?: ReactNode}): ReactElement {
    const user = useUser();
    const query = useQuery(createVerificationQuery(user.id));
    return (
        <QueryScreen header={header} query={query} gone={<StatusHero status={getMembershipStatus(user, null)} />}>
            {verification => <ApplicationProgress verification={verification} header={header} />}
        </QueryScreen>
    );
}

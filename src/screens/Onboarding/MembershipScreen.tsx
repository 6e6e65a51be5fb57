import type {ReactElement, ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {getMembershipStatus} from '../../entities/membership';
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

function ApplicationProgress({verification}: {verification: Verification}): ReactElement {
    const user = useUser();
    const navigation = useNavigation();
    const contactSupport = useContactSupport();
    const {data: summaries = null} = useCertificationSummaries();
    const status = getMembershipStatus(user, verification);
    const isChefApplicant = user.joinedAsChef && status !== 'active';
    return (
        <>
            <StatusHero status={status} />
            {status === 'idRejected' && (
                <Column gap={12}>
                    <Notice tone="error" title="What went wrong" message={verification.idRejectionReason} />
                    <Button
                        label="Retake your ID"
                        icon="camera-outline"
                        onPress={() => navigation.open('Onboarding/RetakeId')}
                    />
                </Column>
            )}
            <Checklist items={getChecklistItems(verification, isChefApplicant ? summaries : null)} />
            <Column gap={8}>
                {isChefApplicant && (
                    <Button
                        label="Manage certificates"
                        variant={status === 'awaitingCertification' ? 'primary' : 'secondary'}
                        onPress={() => navigation.open('Profile/Certificates')}
                    />
                )}
                <Button
                    label="Browse dinners"
                    variant={status === 'pending' || status === 'active' ? 'primary' : 'secondary'}
                    onPress={() => navigation.selectTab('discover')}
                />
                {status === 'awaitingCertification' && <ContinueAsGuestButton />}
                <Button label="Questions? Email the club" variant="text" onPress={contactSupport} />
            </Column>
        </>
    );
}

/** The live progress of an application. `header` is set where the screen is a tab's root. */
export function MembershipScreen({header}: {header?: ReactNode}): ReactElement {
    const user = useUser();
    const query = useQuery(createVerificationQuery(user.id));
    return (
        <Screen header={header}>
            <QueryView query={query} gone={<StatusHero status={getMembershipStatus(user, null)} />}>
                {verification => <ApplicationProgress verification={verification} />}
            </QueryView>
        </Screen>
    );
}

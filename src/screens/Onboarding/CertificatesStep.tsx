import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {QueryView} from '../../components/QueryView';
import {RowsSkeleton} from '../../components/Skeleton';
import {useCallable} from '../../hooks/useAction';
import {useCertificationSummaries} from '../../hooks/useCertificationSummaries';
import {CertificateList} from '../Profile/CertificateList';
import {ContinueAsGuestButton} from './ContinueAsGuestButton';
import {StepScreen, type StepPosition} from './StepScreen';

export function CertificatesStep({position}: {position: StepPosition}): ReactElement {
    const query = useCertificationSummaries();
    const finish = useCallable('finishChefOnboarding');
    const hasUpload = query.data?.some(({submission, validity}) => submission !== null || validity !== 'none');
    return (
        <StepScreen
            position={position}
            title="Your certificates"
            description="One opens your kitchen. All four let you publish menus and dinners."
            footer={
                <SubmitButton
                    label="Submit application"
                    action={finish}
                    disabledReason={!hasUpload && 'Add at least one certificate.'}
                    onPress={() => finish.run({})}
                />
            }>
            <QueryView query={query} skeleton={<RowsSkeleton rowCount={4} />}>
                {summaries => <CertificateList summaries={summaries} />}
            </QueryView>
            <ContinueAsGuestButton />
        </StepScreen>
    );
}

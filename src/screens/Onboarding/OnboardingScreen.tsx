import {useState, type ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ONBOARDING_STEPS} from '../../entities/user';
import {useUser} from '../../hooks/useSession';
import {AgreementsStep} from './AgreementsStep';
import {CertificatesStep} from './CertificatesStep';
import {IdentityStep} from './IdentityStep';
import {ProfileStep} from './ProfileStep';
import {getStepCount, type StepPosition} from './StepScreen';

/** Shows the step that the server has stored, so the flow resumes on any device. */
export function OnboardingScreen(): ReactElement {
    const {onboardingStep, joinedAsChef} = useUser();
    const [isEditingDetails, setIsEditingDetails] = useState(false);
    const position: StepPosition = {
        stepIndex: ONBOARDING_STEPS.indexOf(onboardingStep),
        stepCount: getStepCount(joinedAsChef),
        onEditDetails: () => setIsEditingDetails(true),
    };

    switch (isEditingDetails ? 'profile' : onboardingStep) {
        case 'profile':
            return <ProfileStep onSaved={() => setIsEditingDetails(false)} />;
        case 'agreements':
            return <AgreementsStep position={position} />;
        case 'identity':
            return <IdentityStep position={position} />;
        case 'certificates':
            return <CertificatesStep position={position} />;
        case 'done':
            // Visible only until the router replaces this root.
            return <Screen />;
    }
}

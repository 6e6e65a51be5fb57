import type {ReactElement} from 'react';
import {CERTIFICATION_LABELS, CERTIFICATION_TYPES, getMissingCertificationTypes} from '../entities/certification';
import {commonErrors} from '../entities/errors/common';
import {useNavigation} from '../hooks/useNavigation';
import {useNow} from '../hooks/useNow';
import {useUser} from '../hooks/useSession';
import {formatList} from '../utils/formatText';
import {Notice} from './Notice';

/** Names the certifications that the signed-in chef lacks. Renders nothing if `requiredCount` of them are valid. */
export function CertificationsNotice({requiredCount}: {requiredCount: 1 | 4}): ReactElement | null {
    const navigation = useNavigation();
    const missingTypes = getMissingCertificationTypes(useUser().certifications, useNow());
    if (CERTIFICATION_TYPES.length - missingTypes.length >= requiredCount) {
        return null;
    }
    const missingLabels = formatList(missingTypes.map(type => CERTIFICATION_LABELS[type]));
    return (
        <Notice
            tone="warning"
            icon="certificate-outline"
            title={commonErrors['certifications-required']({requiredCount})}
            message={requiredCount === 1 ? 'Add or renew one to continue.' : `Still missing: ${missingLabels}.`}
            action={{label: 'Add certificates', onPress: () => navigation.open('Profile/Certificates')}}
        />
    );
}

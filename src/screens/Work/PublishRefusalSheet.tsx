import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {CERTIFICATION_LABELS, CERTIFICATION_TYPES, getMissingCertificationTypes} from '../../entities/certification';
import {commonErrors} from '../../entities/errors/common';
import type {Disclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';

/** Answers Publish for a chef who lacks certifications, with the status of each of the four. */
export function PublishRefusalSheet({sheet}: {sheet: Disclosure}): ReactElement {
    const navigation = useNavigation();
    const missingTypes = getMissingCertificationTypes(useUser().certifications, useNow());

    function openCertificates(): void {
        sheet.close();
        navigation.open('Profile/Certificates');
    }

    return (
        <ConfirmSheet
            title={commonErrors['certifications-required']({requiredCount: CERTIFICATION_TYPES.length})}
            message="You can keep working on drafts in the meantime."
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            confirmLabel="Add certificates"
            onConfirm={openCertificates}>
            <Column>
                {CERTIFICATION_TYPES.map(type => {
                    const isMissing = missingTypes.includes(type);
                    return (
                        <ListRow
                            key={type}
                            isCompact
                            icon={isMissing ? 'certificate-outline' : 'check-decagram'}
                            tone={isMissing ? 'warning' : 'positive'}
                            title={CERTIFICATION_LABELS[type]}
                            subtitle={isMissing ? 'Still needed' : 'Approved'}
                        />
                    );
                })}
            </Column>
        </ConfirmSheet>
    );
}

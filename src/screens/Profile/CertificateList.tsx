import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import {CERTIFICATION_LABELS, type CertificationSummary, type CertificationType} from '../../entities/certification';
import {useNavigation} from '../../hooks/useNavigation';
import {formatDateWithYear} from '../../utils/formatDate';

export const CERTIFICATE_DESCRIPTIONS: Record<CertificationType, string> = {
    foodProtectionManager: 'From an accredited exam, such as ServSafe',
    allergenAwareness: 'From a state-approved allergen course',
    foodPermit: 'From your board or department of health',
    liabilityInsurance: 'Your insurer’s certificate of coverage',
};

const CERTIFICATE_ICONS: Record<CertificationType, IconName> = {
    foodProtectionManager: 'thermometer-check',
    allergenAwareness: 'peanut-off-outline',
    foodPermit: 'file-certificate-outline',
    liabilityInsurance: 'umbrella-outline',
};

const VALIDITY_TAGS: Record<CertificationSummary['validity'], TagProps | null> = {
    none: null,
    valid: {label: 'Approved', tone: 'positive', icon: 'check'},
    expiring: {label: 'Expires soon', tone: 'warning', icon: 'clock-alert-outline'},
    expired: {label: 'Expired', tone: 'error', icon: 'alert-circle-outline'},
};

function getSubmissionTag({submission, validity}: CertificationSummary): TagProps | null {
    if (submission?.status === 'pending') {
        return {label: validity === 'none' ? 'In review' : 'Renewal in review', tone: 'warning', icon: 'clock-outline'};
    }
    return submission && {label: 'Not approved', tone: 'error', icon: 'close'};
}

function describeValidity({type, validity, expiresOn}: CertificationSummary): string {
    if (validity === 'none') {
        return CERTIFICATE_DESCRIPTIONS[type];
    }
    if (expiresOn === null) {
        return 'Doesn’t expire';
    }
    return `${validity === 'expired' ? 'Ended' : 'Valid through'} ${formatDateWithYear(expiresOn)}`;
}

function CertificateRow({summary}: {summary: CertificationSummary}): ReactElement {
    const navigation = useNavigation();
    const {type, validity, submission} = summary;
    const tags = [VALIDITY_TAGS[validity], getSubmissionTag(summary)].filter(tag => tag !== null);
    const details = (
        <Column gap={6}>
            <Text variant="secondary">{describeValidity(summary)}</Text>
            {tags.length > 0 && (
                <Row wrap gap={6}>
                    {tags.map(tag => (
                        <Tag key={tag.label} {...tag} />
                    ))}
                </Row>
            )}
            {submission?.rejectionReason ? (
                <Text variant="secondary" color="error">
                    {submission.rejectionReason}
                </Text>
            ) : null}
        </Column>
    );
    const addLabel = (
        <Text variant="secondaryLabel" color="primary">
            Add
        </Text>
    );
    return (
        <ListRow
            icon={CERTIFICATE_ICONS[type]}
            tone={validity === 'valid' ? 'positive' : 'neutral'}
            title={CERTIFICATION_LABELS[type]}
            subtitle={details}
            trailing={tags.length === 0 ? addLabel : undefined}
            onPress={() => navigation.open('Profile/UploadCertificate', {type})}
        />
    );
}

/** The four certificates with their status. Each row opens its upload form. */
export function CertificateList({summaries}: {summaries: CertificationSummary[]}): ReactElement {
    return (
        <DividedList isCard>
            {summaries.map(summary => (
                <CertificateRow key={summary.type} summary={summary} />
            ))}
        </DividedList>
    );
}

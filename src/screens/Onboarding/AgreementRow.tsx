import type {ReactElement} from 'react';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {AGREEMENT_TITLES, type AgreementKind} from '../../entities/agreement';
import {useNavigation} from '../../hooks/useNavigation';

const AGREEMENT_ICONS: Record<AgreementKind, IconName> = {
    membershipTerms: 'file-document-outline',
    safetyAndConduct: 'hand-heart-outline',
    backgroundCheckConsent: 'shield-check-outline',
};

/** Opens the text of an agreement. */
export function AgreementRow({kind, subtitle}: {kind: AgreementKind; subtitle?: string}): ReactElement {
    const navigation = useNavigation();
    return (
        <ListRow
            icon={AGREEMENT_ICONS[kind]}
            title={AGREEMENT_TITLES[kind]}
            subtitle={subtitle}
            onPress={() => navigation.open('Onboarding/Agreement', {kind})}
        />
    );
}

import type {ReactElement} from 'react';
import {Card, DividedList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {AGREEMENT_KINDS, type Agreement} from '../../entities/agreement';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createAgreementsQuery} from '../../services/membership';
import {formatDateWithYear, formatTime} from '../../utils/formatDate';
import {AgreementRow} from '../Onboarding/AgreementRow';

function SignedAgreements({agreements}: {agreements: Agreement[]}): ReactElement {
    const navigation = useNavigation();
    const orderedAgreements = AGREEMENT_KINDS.flatMap(kind => agreements.filter(agreement => agreement.kind === kind));
    const [signature] = orderedAgreements;
    if (!signature) {
        return (
            <EmptyState
                illustration="menu"
                title="No signed agreements."
                message="Anything you sign with the club is kept here."
                action={{
                    label: 'Read the terms',
                    onPress: () => navigation.open('Onboarding/Agreement', {kind: 'membershipTerms'}),
                }}
            />
        );
    }
    return (
        <>
            <Card gap={6}>
                <Text variant="overline">Signed by</Text>
                <Text variant="display">{signature.signedName}</Text>
                <Text variant="secondary">{`${formatDateWithYear(signature.signedAt)} at ${formatTime(signature.signedAt)}`}</Text>
            </Card>
            <DividedList isCard>
                {orderedAgreements.map(({id, kind, version}) => (
                    <AgreementRow key={id} kind={kind} subtitle={`Version ${version}`} />
                ))}
            </DividedList>
        </>
    );
}

export function SignedAgreementsScreen(): ReactElement {
    const query = useQuery(createAgreementsQuery());
    return (
        <Screen>
            <QueryView query={query} skeleton={<RowsSkeleton rowCount={AGREEMENT_KINDS.length} />}>
                {agreements => <SignedAgreements agreements={agreements} />}
            </QueryView>
        </Screen>
    );
}

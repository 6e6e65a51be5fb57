import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {CERTIFICATION_TYPES, getValidCertificationTypes} from '../../entities/certification';
import {useCertificationSummaries} from '../../hooks/useCertificationSummaries';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';
import {createStylesHook} from '../../styles/theme';
import {CertificateList} from './CertificateList';

const TYPE_COUNT = CERTIFICATION_TYPES.length;

function describeProgress(validCount: number, isChef: boolean): string {
    if (validCount === TYPE_COUNT) {
        return 'You can publish menus, dinners and meal prep plans. We’ll remind you 30 days before anything expires.';
    }
    if (validCount > 0) {
        return `You can send private proposals. Add ${TYPE_COUNT - validCount} more to publish menus, dinners and meal prep plans.`;
    }
    return isChef
        ? 'Your bookings stand. Renew a certificate to send new proposals.'
        : 'One approved certificate opens your kitchen. All four let you publish menus, dinners and meal prep plans.';
}

export function CertificatesScreen(): ReactElement {
    const styles = useStyles();
    const user = useUser();
    const query = useCertificationSummaries();
    const validCount = getValidCertificationTypes(user.certifications, useNow()).length;
    const isChef = user.roles.includes('chef');
    return (
        <Screen>
            <Column gap={10}>
                <Text variant="display" role="heading">
                    {isChef ? `${validCount} of ${TYPE_COUNT} approved` : 'Cook for the club'}
                </Text>
                <Row gap={6} aria-hidden>
                    {CERTIFICATION_TYPES.map((type, index) => (
                        <View key={type} style={[styles.segment, index < validCount && styles.filledSegment]} />
                    ))}
                </Row>
                <Text color="onSurfaceVariant">{describeProgress(validCount, isChef)}</Text>
            </Column>
            <QueryView query={query} skeleton={<RowsSkeleton rowCount={TYPE_COUNT} />}>
                {summaries => <CertificateList summaries={summaries} />}
            </QueryView>
            <Notice
                icon="lock-outline"
                message="Members see which certificates you hold and until when, never the files."
            />
        </Screen>
    );
}

const useStyles = createStylesHook(colors => ({
    segment: {flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.outlineVariant},
    filledSegment: {backgroundColor: colors.primary},
}));

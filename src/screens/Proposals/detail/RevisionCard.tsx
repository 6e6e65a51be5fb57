import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SubmitButton} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getEventCutoff} from '../../../entities/event';
import {getTotalCents, type Terms} from '../../../entities/proposal';
import {useCallable} from '../../../hooks/useAction';
import {useIsOnline} from '../../../hooks/useSession';
import {formatDeadline} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatMoney';
import {getFirstName} from '../../../utils/formatText';
import type {BookingView} from './bookingView';

const COMPARED_TERMS: {label: string; format(terms: Terms): string}[] = [
    {label: 'A seat', format: terms => formatPrice(terms.pricePerSeatCents)},
    {label: 'Guests', format: terms => String(terms.guestCount)},
    {label: 'Deposit', format: terms => formatPrice(terms.depositCents)},
    {label: 'Total', format: terms => formatPrice(getTotalCents(terms))},
];

function ComparisonRow({label, current, revised}: {label: string; current: string; revised: string}): ReactElement {
    const isChanged = current !== revised;
    return (
        <Row gap={8} accessible role="group" aria-label={`${label}: ${current} now, ${revised} proposed`}>
            <Text style={styles.cell}>{label}</Text>
            <Text align="right" color="onSurfaceVariant" style={[styles.cell, isChanged && styles.replaced]}>
                {current}
            </Text>
            <Text align="right" variant={isChanged ? 'label' : 'body'} style={styles.cell}>
                {revised}
            </Text>
        </Row>
    );
}

function RevisionButtons({proposal}: BookingView): ReactElement {
    const acceptance = useCallable('answerBookingRevision');
    const refusal = useCallable('answerBookingRevision', {showsErrorToast: true});
    const isOnline = useIsOnline();
    const reference = {proposalId: proposal.id, termsVersion: proposal.termsVersion};
    return (
        <Column gap={8}>
            <SubmitButton
                label="Accept new terms"
                action={acceptance}
                onPress={() => acceptance.run({...reference, isAccepted: true})}
            />
            <Button
                label="Keep current terms"
                variant="secondary"
                isLoading={refusal.isPending}
                isDisabled={!isOnline || acceptance.isPending}
                onPress={() => refusal.run({...reference, isAccepted: false})}
            />
        </Column>
    );
}

/** The terms in force beside those that wait for the host's answer. */
export function RevisionCard({revision, ...view}: BookingView & {revision: Terms}): ReactElement {
    const {proposal, party} = view;
    const revised = proposal.depositPaid ? {...revision, depositCents: proposal.depositCents} : revision;
    const deadline = formatDeadline(getEventCutoff(proposal.startsAt));
    const title =
        party === 'host'
            ? `${getFirstName(proposal.chefName)} proposed new terms`
            : `Waiting for ${getFirstName(proposal.hostName)}`;
    return (
        <Card>
            <Column gap={2}>
                <Text variant="title" role="heading">
                    {title}
                </Text>
                <Text variant="secondary">
                    {`The current terms stand unless these are accepted by ${deadline}. Guests who have paid won’t pay more.`}
                </Text>
            </Column>
            <Column gap={6}>
                <Row gap={8} aria-hidden>
                    <Column fill />
                    <Text variant="overline" align="right" style={styles.cell}>
                        Now
                    </Text>
                    <Text variant="overline" align="right" color="primary" style={styles.cell}>
                        Proposed
                    </Text>
                </Row>
                <Divider />
                {COMPARED_TERMS.map(({label, format}) => (
                    <ComparisonRow key={label} label={label} current={format(proposal)} revised={format(revised)} />
                ))}
            </Column>
            {party === 'host' && <RevisionButtons {...view} />}
        </Card>
    );
}

const styles = StyleSheet.create({cell: {flex: 1}, replaced: {textDecorationLine: 'line-through'}});

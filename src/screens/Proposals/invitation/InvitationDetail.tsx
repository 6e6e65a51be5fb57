import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SubmitButton} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {CoverImage} from '../../../components/CoverImage';
import {CompactAllergyFields} from '../../../components/form/AllergyFields';
import {ListRow} from '../../../components/ListRow';
import {MenuCard} from '../../../components/MenuCard';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getEventCutoff, getEventEnd, type DinnerEvent} from '../../../entities/event';
import {canReleaseSeat, hasTicket, type Invitation} from '../../../entities/invitation';
import {isPastCutoff} from '../../../entities/proposal';
import {useAction} from '../../../hooks/useAction';
import {useNavigation} from '../../../hooks/useNavigation';
import {useUser} from '../../../hooks/useSession';
import {acceptInvitation} from '../../../services/proposals';
import {RADIUS} from '../../../styles/tokens';
import {formatDeadline, formatLongDate, formatTimeRange} from '../../../utils/formatDate';
import {formatCents, formatPrice} from '../../../utils/formatMoney';
import {formatArea, getFirstName} from '../../../utils/formatText';
import {AllergyConflictNotice} from '../../Discover/CheckoutSections';
import {DeclineButton} from './DeclineButton';

interface InvitationDetailProps {
    invitation: Invitation;
    event: DinnerEvent;
    now: number;
}

function CostRow({invitation, event}: InvitationDetailProps): ReactElement {
    const deadline = formatDeadline(invitation.expiresAt);
    if (invitation.isHostPaid) {
        const subtitle = hasTicket(invitation) ? 'Nothing to pay' : `Answer by ${deadline}`;
        return (
            <ListRow
                isCompact
                icon="gift-outline"
                title={`${getFirstName(invitation.hostName)} is treating you`}
                subtitle={subtitle}
            />
        );
    }
    return hasTicket(invitation) ? (
        <ListRow
            isCompact
            icon="credit-card-check-outline"
            title={`You paid ${formatPrice(invitation.paidCents)}`}
            subtitle={`Refundable until ${deadline}`}
        />
    ) : (
        <ListRow
            isCompact
            icon="credit-card-outline"
            title={`Your share is ${formatPrice(event.pricePerSeatCents)}`}
            subtitle={`Pay by ${deadline}, and get a full refund if you cancel before then`}
        />
    );
}

function InvitationSummary(props: InvitationDetailProps): ReactElement {
    const {invitation, event, now} = props;
    const addressNote = isPastCutoff(event, now)
        ? 'The address is on your ticket'
        : `The address unlocks ${formatDeadline(getEventCutoff(event.startsAt))}`;
    return (
        <Column gap={16}>
            <CoverImage cover={event.cover} style={styles.cover} />
            <Column gap={4}>
                <Text variant="overline" color="primary">
                    {hasTicket(invitation) ? 'You’re going' : `${invitation.hostName} invited you`}
                </Text>
                <Text variant="display" role="heading">
                    {event.title}
                </Text>
                <Text color="onSurfaceVariant">{`Cooked by ${event.chefName}`}</Text>
            </Column>
            <Column>
                <ListRow
                    isCompact
                    icon="calendar-blank-outline"
                    title={formatLongDate(event.startsAt)}
                    subtitle={formatTimeRange(event.startsAt, getEventEnd(event))}
                />
                <ListRow isCompact icon="map-marker-outline" title={formatArea(event)} subtitle={addressNote} />
                <CostRow {...props} />
            </Column>
        </Column>
    );
}

export function InvitationDetail(props: InvitationDetailProps): ReactElement {
    const {invitation, event, now} = props;
    const {menu} = event;
    const navigation = useNavigation();
    const [allergies, setAllergies] = useState(useUser().allergies);
    const acceptance = useAction(acceptInvitation);
    const isSeated = hasTicket(invitation);
    const chefName = getFirstName(event.chefName);
    const ticketId = invitation.id;

    async function submitAcceptance(): Promise<void> {
        const result = await acceptance.run({
            invitationId: invitation.id,
            allergies,
            expectedShareCents: event.pricePerSeatCents,
        });
        if (result?.value) {
            navigation.open('Bookings/Ticket', {ticketId, isNew: true});
        }
    }
    const footer = (
        <>
            {isSeated ? (
                <Button
                    icon="ticket-confirmation-outline"
                    label="View ticket"
                    onPress={() => navigation.open('Bookings/Ticket', {ticketId})}
                />
            ) : (
                <SubmitButton
                    icon={invitation.isHostPaid ? 'check' : 'lock-outline'}
                    label={
                        invitation.isHostPaid
                            ? 'Accept invitation'
                            : `Accept and pay ${formatCents(event.pricePerSeatCents)}`
                    }
                    action={acceptance}
                    disabledReason={invitation.isPaymentProcessing && 'Your bank is confirming it. We’ll let you know.'}
                    onPress={submitAcceptance}
                />
            )}
            {canReleaseSeat(invitation, now) && <DeclineButton invitation={invitation} />}
        </>
    );
    return (
        <Screen footer={footer}>
            <InvitationSummary {...props} />
            {!isSeated && (
                <Section variant="title" title="Your allergies" description={`Only ${chefName} sees this.`}>
                    <CompactAllergyFields value={allergies} onChange={setAllergies} />
                    <AllergyConflictNotice event={event} allergens={allergies.allergens} />
                </Section>
            )}
            <Section title="The menu" description={menu?.title ?? `${chefName} is still working on it.`}>
                {menu && <MenuCard menu={menu} allergens={allergies.allergens} />}
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.7, borderRadius: RADIUS.card}});

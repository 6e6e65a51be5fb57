import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {DividedList} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {proposalsErrors} from '../../entities/errors/proposals';
import {getAvailableSeatCount, getEventCutoff, type DinnerEvent} from '../../entities/event';
import {hasTicket, occupiesSeat, type Invitation} from '../../entities/invitation';
import {
    getProposalEventId,
    isBookingConfirmed,
    isPastCutoff,
    isProposalClosed,
    type Proposal,
} from '../../entities/proposal';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createEventQuery} from '../../services/coreQueries';
import {createGuestListQuery} from '../../services/proposals';
import {formatDeadline} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';
import {BalanceCard} from './BalanceCard';
import {CompanionRow} from './guests/CompanionRow';
import {InvitationRow} from './guests/InvitationRow';
import {InviteSection} from './guests/InviteSection';
import {SeatSummary} from './guests/SeatSummary';
import {useGuestDraft} from './guests/useGuestDraft';
import {ProposalQueryScreen} from './ProposalQueryScreen';

interface GuestListProps {
    proposal: Proposal;
    event: DinnerEvent;
    invitations: Invitation[];
}

function describeInvitations(proposal: Proposal, now: number): string {
    if (isPastCutoff(proposal, now)) {
        return 'The open seats are yours now, so anyone you invite comes free.';
    }
    const deadline = formatDeadline(getEventCutoff(proposal.startsAt));
    return proposal.fundingPlan === 'split'
        ? `Each guest pays ${formatPrice(proposal.pricePerSeatCents)} by ${deadline}.`
        : `You’re treating. Guests answer by ${deadline}.`;
}

function GuestList({proposal, event, invitations}: GuestListProps): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const sending = useCallable('inviteGuests');
    const draft = useGuestDraft([useUser().email ?? '', ...invitations.filter(occupiesSeat).map(({email}) => email)]);
    const {guests} = draft;
    const isOpen = now < proposal.startsAt;
    const isDirty = guests.length > 0 || draft.text.trim() !== '';
    const availableSeatCount = getAvailableSeatCount(event, now);
    const publicSeatCount = event.seatsSold - 1 - proposal.companionCount - invitations.filter(hasTicket).length;

    async function sendInvitations(): Promise<void> {
        const result =
            draft.commitText() && guests.length > 0 && (await sending.run({proposalId: proposal.id, guests}));
        if (result) {
            draft.clear();
            navigation.showToast(`${formatCount(result.value.invitedCount, 'invitation')} sent.`, 'positive');
        }
    }
    const footer = (
        <SubmitButton
            icon="send-outline"
            label={guests.length > 0 ? `Send ${formatCount(guests.length, 'invitation')}` : 'Send invitations'}
            action={sending}
            disabledReason={
                guests.length > availableSeatCount && proposalsErrors['booking-seats-unavailable']({availableSeatCount})
            }
            onPress={sendInvitations}
        />
    );
    return (
        <Screen footer={isOpen && isDirty && footer}>
            <SeatSummary proposal={proposal} event={event} availableSeatCount={availableSeatCount} />
            {event.visibility === 'public' && !isPastCutoff(proposal, now) && availableSeatCount > 0 && (
                <Notice
                    icon="earth"
                    message="Open seats are on sale in Discover. Invite guests or add companions to keep theirs."
                />
            )}
            {isOpen && (availableSeatCount > 0 || isDirty) && (
                <InviteSection draft={draft} description={describeInvitations(proposal, now)} />
            )}
            <Section title="Your table">
                <DividedList isCard>
                    <CompanionRow proposal={proposal} availableSeatCount={availableSeatCount} isEditable={isOpen} />
                    {invitations.map(invitation => (
                        <InvitationRow key={invitation.id} invitation={invitation} now={now} />
                    ))}
                    {event.visibility === 'public' && publicSeatCount > 0 && (
                        <ListRow
                            icon="earth"
                            title={`${formatCount(publicSeatCount, 'seat')} sold in Discover`}
                            onPress={() => navigation.open('Discover/Event', {eventId: event.id})}
                        />
                    )}
                </DividedList>
            </Section>
            <Section title="Your balance">
                <BalanceCard proposal={proposal} party="host" />
            </Section>
            <DiscardGuard isDirty={isDirty} />
        </Screen>
    );
}

function ConfirmedGuestList({proposal}: {proposal: Proposal}): ReactElement {
    const eventQuery = useQuery(createEventQuery(getProposalEventId(proposal.id)));
    const invitationsQuery = useQuery(createGuestListQuery(proposal.id));
    return (
        <QueryScreen query={eventQuery}>
            {event => (
                <QueryScreen query={invitationsQuery}>
                    {invitations => <GuestList proposal={proposal} event={event} invitations={invitations} />}
                </QueryScreen>
            )}
        </QueryScreen>
    );
}

function UnavailableGuestList({proposal}: {proposal: Proposal}): ReactElement {
    return (
        <Screen>
            {isProposalClosed(proposal) ? (
                <GoneState title="This dinner was cancelled." message="Your guests have been told." />
            ) : (
                <GoneState title="Not just yet." message={proposalsErrors['booking-unconfirmed']} />
            )}
        </Screen>
    );
}

export function GuestListScreen({proposalId}: {proposalId: string}): ReactElement {
    return (
        <ProposalQueryScreen proposalId={proposalId}>
            {proposal =>
                isBookingConfirmed(proposal) ? (
                    <ConfirmedGuestList proposal={proposal} />
                ) : (
                    <UnavailableGuestList proposal={proposal} />
                )
            }
        </ProposalQueryScreen>
    );
}

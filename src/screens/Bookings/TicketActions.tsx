import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getAvailableSeatCount, getEventCutoff, type DinnerEvent} from '../../entities/event';
import {hasEventEnded, isOpenForTickets, isTicketRefundable, type Ticket} from '../../entities/ticket';
import {useCallable} from '../../hooks/useAction';
import {useAddToCalendar} from '../../hooks/useAddToCalendar';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import type {VenueState} from '../../hooks/useVenue';
import {formatDeadline} from '../../utils/formatDate';
import type {RefundPreview} from './RefundSheet';

interface TicketActionsProps {
    ticket: Ticket;
    event: DinnerEvent;
    venue: VenueState;
    isNew: boolean;
    onRefundPreview(preview: RefundPreview): void;
}

function describeRefundTerms(ticket: Ticket, event: DinnerEvent, now: number): string {
    const cutoff = getEventCutoff(event.startsAt);
    if (now < cutoff) {
        return `${ticket.amountCents > 0 ? 'Full refund' : 'You can cancel'} until ${formatDeadline(cutoff)}.`;
    }
    return isTicketRefundable(ticket, event, now)
        ? 'The chef added an allergen to the menu, so you can get a refund until the dinner starts.'
        : 'This ticket is final, because the dinner is less than 72 hours away.';
}

function RefundAction({ticket, event, onRefundPreview}: TicketActionsProps): ReactElement {
    const now = useNow();
    const preview = useCallable('previewTicketRefund', {showsErrorToast: true});

    async function previewRefund(): Promise<void> {
        const result = await preview.run({ticketId: ticket.id});
        if (result) {
            onRefundPreview(result.value);
        }
    }

    return (
        <Column>
            {isTicketRefundable(ticket, event, now) && (
                <Button
                    variant="text"
                    label={ticket.amountCents > 0 ? 'Get a refund' : 'Give up my seat'}
                    isLoading={preview.isPending}
                    onPress={previewRefund}
                />
            )}
            <Text variant="secondary" align="center">
                {describeRefundTerms(ticket, event, now)}
            </Text>
        </Column>
    );
}

/** What the holder can do next: prepare for the dinner, review it afterward, or find another after a refund. */
export function TicketActions(props: TicketActionsProps): ReactElement {
    const {ticket, event, venue, isNew} = props;
    const navigation = useNavigation();
    const now = useNow();
    const isOnline = useIsOnline();
    const addToCalendar = useAddToCalendar(event, venue.address);
    const {id: eventId, proposalId} = event;

    if (ticket.status === 'held') {
        return <Button variant="secondary" label="Done" onPress={navigation.close} />;
    }
    if (ticket.status === 'refunded' || event.status === 'cancelled') {
        return <Button label="Find another dinner" onPress={() => navigation.selectTab('discover')} />;
    }
    if (hasEventEnded(event, now)) {
        return (
            <Button
                icon="star-outline"
                label="Review this dinner"
                onPress={() => navigation.open('Community/Review', {eventId})}
            />
        );
    }
    const isHost = venue.isOrganizer && proposalId !== null && ticket.friendName === null;
    const canBringFriend = isOpenForTickets(event, now) && getAvailableSeatCount(event, now) > 0;
    return (
        <Column gap={10}>
            <Button icon="calendar-plus" label="Add to Calendar" onPress={addToCalendar} />
            {isNew && <Button variant="secondary" label="Done" onPress={navigation.close} />}
            {canBringFriend && isOnline && (
                <Button
                    variant={isNew ? 'text' : 'secondary'}
                    icon="account-plus-outline"
                    label="Bring a friend"
                    onPress={() => navigation.open('Discover/Checkout', {eventId, isForFriend: true})}
                />
            )}
            {isHost && (
                <Button
                    variant="secondary"
                    label="Manage your booking"
                    onPress={() => navigation.open('Proposals/Detail', {proposalId})}
                />
            )}
            {!isNew && !isHost && <RefundAction {...props} />}
        </Column>
    );
}

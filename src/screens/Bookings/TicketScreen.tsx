import {useState, type ReactElement} from 'react';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {CardsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import {hasEventEnded, type Ticket} from '../../entities/ticket';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useVenue} from '../../hooks/useVenue';
import {createEventQuery} from '../../services/coreQueries';
import {createTicketQuery} from '../../services/tickets';
import {ThemeContext, useTheme} from '../../styles/theme';
import {formatCents} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';
import {isEventShareable, ShareSheet} from '../Discover/ShareSheet';
import {VenueRow} from '../Discover/VenueRow';
import {RefundSheet, type RefundPreview} from './RefundSheet';
import {TicketActions} from './TicketActions';
import {TicketCard} from './TicketCard';
import {TicketFrame} from './TicketFrame';
import {AllergiesRow, AttendeesRow} from './TicketRows';

interface TicketDetailProps {
    ticket: Ticket;
    event: DinnerEvent;
    isNew: boolean;
}

function getHeadline({ticket, event, isNew}: TicketDetailProps, now: number): string {
    if (event.status === 'cancelled') {
        return 'Dinner cancelled';
    }
    if (ticket.status === 'held') {
        return 'Almost there';
    }
    if (ticket.status === 'refunded') {
        const headline = ticket.amountCents > 0 ? 'Ticket refunded' : 'Ticket cancelled';
        return isNew ? 'We couldn’t seat you' : headline;
    }
    if (hasEventEnded(event, now)) {
        return 'How was it?';
    }
    return ticket.friendName ? `${getFirstName(ticket.friendName)} is coming!` : 'You’re going!';
}

/** Explains a ticket that gives no seat. */
function UnpaidRow({ticket, isNew}: TicketDetailProps): ReactElement {
    if (ticket.status === 'held') {
        return (
            <ListRow
                isCompact
                icon="clock-outline"
                tone="warning"
                title="Confirming your payment"
                subtitle="Don’t pay again."
            />
        );
    }
    if (ticket.amountCents === 0) {
        return <ListRow isCompact icon="ticket-outline" title="This ticket is no longer valid" />;
    }
    const reason = isNew ? 'The seats were gone by the time your payment went through. ' : '';
    return (
        <ListRow
            isCompact
            icon="cash-refund"
            title={`${formatCents(ticket.amountCents)} back to your card`}
            subtitle={`${reason}It can take a few days to appear.`}
        />
    );
}

function TicketDetail(props: TicketDetailProps): ReactElement {
    const {ticket, event, isNew} = props;
    const systemTheme = useTheme();
    const now = useNow();
    const isPaid = ticket.status === 'paid';
    const venue = useVenue(event, isPaid);
    const shareSheet = useDisclosure();
    const [refundPreview, setRefundPreview] = useState<RefundPreview | null>(null);
    return (
        <>
            <TicketFrame onShare={isEventShareable(event) ? shareSheet.open : undefined}>
                <Text variant="display" align="center" role="heading">
                    {getHeadline(props, now)}
                </Text>
                <ThemeContext value={systemTheme}>
                    <TicketCard {...props}>
                        {isPaid ? (
                            <>
                                {ticket.checkedInAt !== null && (
                                    <ListRow isCompact icon="check-circle" tone="positive" title="Checked in" />
                                )}
                                <VenueRow event={event} venue={venue} hasPaidTicket />
                                <AttendeesRow event={event} hasEnded={hasEventEnded(event, now)} />
                                {now < event.startsAt && <AllergiesRow ticket={ticket} event={event} />}
                            </>
                        ) : (
                            <UnpaidRow {...props} />
                        )}
                    </TicketCard>
                </ThemeContext>
                <TicketActions
                    ticket={ticket}
                    event={event}
                    venue={venue}
                    isNew={isNew}
                    onRefundPreview={setRefundPreview}
                />
            </TicketFrame>
            <ShareSheet event={event} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
            {refundPreview && (
                <RefundSheet ticketId={ticket.id} preview={refundPreview} onClose={() => setRefundPreview(null)} />
            )}
        </>
    );
}

export function TicketScreen({ticketId, isNew = false}: {ticketId: string; isNew?: boolean}): ReactElement {
    const ticketQuery = useQuery(createTicketQuery(ticketId));
    const ticket = ticketQuery.data;
    const eventQuery = useQuery(ticket ? createEventQuery(ticket.eventId) : null);
    if (ticket && eventQuery.data) {
        return <TicketDetail ticket={ticket} event={eventQuery.data} isNew={isNew} />;
    }
    return (
        <TicketFrame>
            <QueryView<unknown>
                query={ticket ? eventQuery : ticketQuery}
                skeleton={<CardsSkeleton cardCount={1} />}
                gone={
                    <GoneState
                        title="This ticket is no longer available."
                        message="Your other tickets are in Bookings."
                    />
                }>
                {() => null}
            </QueryView>
        </TicketFrame>
    );
}

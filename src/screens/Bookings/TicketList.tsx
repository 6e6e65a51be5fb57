import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {QueryList} from '../../components/QueryList';
import type {TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import {getEventCutoff, type DinnerEvent} from '../../entities/event';
import {hasEventEnded, UPCOMING_TICKET_GRACE_MS, type Ticket} from '../../entities/ticket';
import {useClient} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createEventQuery} from '../../services/coreQueries';
import {cacheTicket, createPastTicketsQuery, createUpcomingTicketsQuery} from '../../services/tickets';
import {formatArea, formatCount, joinDetails} from '../../utils/formatText';
import {UnavailableEventRow} from '../Discover/UnavailableEventRow';
import {NextTicketCard} from './NextTicketCard';

type ListItem = {id: string; kind: 'title'; title: string} | {id: string; kind: 'next' | 'ticket'; ticket: Ticket};

function getTicketTag(ticket: Ticket, event: DinnerEvent, now: number): TagProps | undefined {
    if (event.status === 'cancelled') {
        return {label: 'Dinner cancelled', tone: 'error'};
    }
    if (ticket.status === 'refunded') {
        return {label: ticket.amountCents > 0 ? 'Refunded' : 'Cancelled', tone: 'neutral'};
    }
    if (!hasEventEnded(event, now) && now >= getEventCutoff(event.startsAt)) {
        return {label: 'Address ready', icon: 'map-marker'};
    }
    return undefined;
}

function TicketRow({ticket, isNext}: {ticket: Ticket; isNext: boolean}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const now = useNow();
    const query = useQuery(createEventQuery(ticket.eventId), {isOptional: true});
    const event = query.data;
    if (!event) {
        return <UnavailableEventRow query={query} />;
    }

    async function openTicket(): Promise<void> {
        await cacheTicket(client, ticket);
        navigation.open('Bookings/Ticket', {ticketId: ticket.id});
    }

    const party = ticket.friendName ? `For ${ticket.friendName}` : formatCount(ticket.seats, 'seat');
    const Item = isNext && event.status === 'published' ? NextTicketCard : EventRow;
    return (
        <Item
            event={event}
            subtitle={joinDetails(ticket.isGroup ? `Group of ${ticket.seats}` : party, formatArea(event))}
            tag={getTicketTag(ticket, event, now)}
            onPress={openTicket}
        />
    );
}

function createSection(title: string, tickets: Ticket[], firstKind: 'next' | 'ticket' = 'ticket'): ListItem[] {
    const rows = tickets.map((ticket, index) => ({id: ticket.id, kind: index === 0 ? firstKind : 'ticket', ticket}));
    return rows.length > 0 ? [{id: title, kind: 'title', title}, ...rows] : [];
}

/** A cached list can hold a ticket that has since moved to the past one, so the two are merged and split again. */
function createListItems(upcoming: Ticket[], past: Ticket[], now: number): ListItem[] {
    const tickets = [...new Map([...upcoming, ...past].map(ticket => [ticket.id, ticket])).values()];
    const isPast = (ticket: Ticket): boolean => ticket.startsAt + UPCOMING_TICKET_GRACE_MS <= now;
    return [
        ...createSection(
            'Upcoming',
            tickets.filter(ticket => !isPast(ticket) && ticket.status === 'paid'),
            'next',
        ),
        ...createSection(
            'Refunded',
            tickets.filter(ticket => !isPast(ticket) && ticket.status === 'refunded'),
        ),
        ...createSection(
            'Past',
            tickets.filter(isPast).sort((first, second) => second.startsAt - first.startsAt),
        ),
    ];
}

function renderListItem(item: ListItem): ReactElement {
    return item.kind === 'title' ? (
        <Text variant="heading" role="heading" style={SECTION_TITLE_STYLE}>
            {item.title}
        </Text>
    ) : (
        <TicketRow ticket={item.ticket} isNext={item.kind === 'next'} />
    );
}

/** Pages through the upcoming tickets, and then through the past ones. */
export function TicketList(): ReactElement {
    const {selectTab} = useNavigation();
    const now = useNow();
    const upcoming = useQuery(createUpcomingTicketsQuery());
    const past = useQuery(upcoming.hasMore ? null : createPastTicketsQuery());
    const pagedQuery = upcoming.data === undefined || upcoming.hasMore ? upcoming : past;

    function refreshLists(): void {
        upcoming.refresh();
        past.refresh();
    }

    return (
        <QueryList
            query={{...pagedQuery, refresh: refreshLists}}
            items={upcoming.data && createListItems(upcoming.data, past.data ?? [], now)}
            renderItem={renderListItem}
            getItemType={item => item.kind}
            separator="none"
            empty={
                <EmptyState
                    illustration="ticket"
                    title="No tickets yet."
                    message="When you buy seats at a dinner, your ticket lands here."
                    action={{label: 'Find a dinner', onPress: () => selectTab('discover')}}
                />
            }
        />
    );
}

const SECTION_TITLE_STYLE = {paddingTop: 14};

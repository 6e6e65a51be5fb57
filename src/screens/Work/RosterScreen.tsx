import {useState, type ReactElement} from 'react';
import {toOptions} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {RowsSkeleton} from '../../components/Skeleton';
import {isChefDraft, isCheckInOpen, isDinnerLive} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {listBuyerIds} from '../../entities/roster';
import type {Ticket} from '../../entities/ticket';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createRosterQuery} from '../../services/dinners';
import {OwnDinnerScreen} from './OwnDinnerScreen';
import {AllergySummary} from './roster/AllergySummary';
import {DinnerHeader} from './roster/DinnerHeader';
import {DinnerMenuSection} from './roster/DinnerMenuSection';
import {DinnerOptions} from './roster/DinnerOptions';
import {GuestList} from './roster/GuestList';
import {PublishDinnerButton} from './roster/PublishDinnerButton';
import {SendUpdateButton} from './roster/SendUpdateButton';
import {SentUpdates} from './roster/SentUpdates';

const SEGMENT_LABELS = {guests: 'Guests', menu: 'Menu', updates: 'Updates'};
type Segment = keyof typeof SEGMENT_LABELS;

/** The guest list comes first during check-in, and the allergies while the chef is still planning. */
function GuestSections({event, tickets}: {event: DinnerEvent; tickets: Ticket[]}): ReactElement {
    const now = useNow();
    if (tickets.length === 0) {
        return isDinnerLive(event, now) ? (
            <EmptyState
                illustration="ticket"
                title="No guests yet."
                message="Names and allergies appear here as seats fill."
            />
        ) : (
            <EmptyState illustration="ticket" title="No seats were sold." />
        );
    }
    const guestList = <GuestList key="guests" event={event} tickets={tickets} />;
    const allergies = <AllergySummary key="allergies" tickets={tickets} menu={event.menu} />;
    return <>{isCheckInOpen(event, now) ? [guestList, allergies] : [allergies, guestList]}</>;
}

function Roster({event}: {event: DinnerEvent}): ReactElement {
    const now = useNow();
    const roster = useQuery(createRosterQuery(event.id));
    const [selectedSegment, setSelectedSegment] = useState<Segment>('guests');
    const hasGuestList = event.status === 'published' || event.status === 'completed';
    const segment = hasGuestList ? selectedSegment : 'menu';
    const recipientCount = listBuyerIds(roster.data ?? []).length;

    function renderFooter(): ReactElement | null {
        if (isChefDraft(event)) {
            return <PublishDinnerButton eventId={event.id} />;
        }
        const canSendUpdate = isDinnerLive(event, now) && recipientCount > 0;
        return canSendUpdate ? <SendUpdateButton event={event} recipientCount={recipientCount} /> : null;
    }

    return (
        <Screen footer={renderFooter()}>
            <DinnerHeader event={event} />
            {hasGuestList && (
                <SegmentedControl<Segment>
                    options={toOptions(SEGMENT_LABELS)}
                    value={segment}
                    onChange={setSelectedSegment}
                />
            )}
            {segment === 'guests' && (
                <QueryView query={roster} skeleton={<RowsSkeleton rowCount={3} />}>
                    {tickets => <GuestSections event={event} tickets={tickets} />}
                </QueryView>
            )}
            {segment === 'menu' && <DinnerMenuSection event={event} />}
            {segment === 'updates' && <SentUpdates eventId={event.id} />}
            <DinnerOptions event={event} roster={roster} />
        </Screen>
    );
}

export function RosterScreen({eventId}: {eventId: string}): ReactElement {
    return <OwnDinnerScreen eventId={eventId}>{event => <Roster event={event} />}</OwnDinnerScreen>;
}

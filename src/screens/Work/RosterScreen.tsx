import {useState, type ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {CertificationsNotice} from '../../components/CertificationsNotice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {RowsSkeleton} from '../../components/Skeleton';
import {isChefDraft, isCheckInOpen, isDinnerLive} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {listBuyerIds} from '../../entities/roster';
import type {Ticket} from '../../entities/ticket';
import {useCallable} from '../../hooks/useAction';
import {useCanPublish} from '../../hooks/useCanPublish';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createRosterQuery} from '../../services/dinners';
import {OwnDinnerScreen} from './OwnDinnerScreen';
import {AllergySummary} from './roster/AllergySummary';
import {DinnerHeader} from './roster/DinnerHeader';
import {DinnerMenuSection} from './roster/DinnerMenuSection';
import {DinnerOptions} from './roster/DinnerOptions';
import {GuestList} from './roster/GuestList';
import {SendUpdateButton} from './roster/SendUpdateButton';
import {SentUpdates} from './roster/SentUpdates';

function PublishButton({eventId}: {eventId: string}): ReactElement {
    const navigation = useNavigation();
    const canPublish = useCanPublish();
    const [triedPublishing, setTriedPublishing] = useState(false);
    const publishing = useCallable('publishDinner');

    async function publishDinner(): Promise<void> {
        setTriedPublishing(true);
        if (canPublish && (await publishing.run({eventId}))) {
            navigation.showToast('Your dinner is live in Discover.', 'positive');
        }
    }
    return (
        <>
            {triedPublishing && <CertificationsNotice requiredCount={4} />}
            <SubmitButton label="Publish dinner" action={publishing} onPress={publishDinner} />
        </>
    );
}

/** The guest list comes first during check-in, and the allergies while the chef is still planning. */
function GuestSections({event, tickets}: {event: DinnerEvent; tickets: Ticket[]}): ReactElement {
    const now = useNow();
    if (tickets.length === 0) {
        const description = isDinnerLive(event, now)
            ? 'No tickets yet. Guests and their allergies appear here as seats fill.'
            : 'No seats were sold.';
        return <Section title="Guests" description={description} />;
    }
    const guestList = <GuestList key="guests" event={event} tickets={tickets} />;
    const allergies = <AllergySummary key="allergies" tickets={tickets} menu={event.menu} />;
    return <>{isCheckInOpen(event, now) ? [guestList, allergies] : [allergies, guestList]}</>;
}

function Roster({event}: {event: DinnerEvent}): ReactElement {
    const now = useNow();
    const roster = useQuery(createRosterQuery(event.id));
    const recipientCount = listBuyerIds(roster.data ?? []).length;
    const hasGuestList = event.status === 'published' || event.status === 'completed';
    const footer = isChefDraft(event) ? (
        <PublishButton eventId={event.id} />
    ) : (
        isDinnerLive(event, now) &&
        recipientCount > 0 && <SendUpdateButton event={event} recipientCount={recipientCount} />
    );
    return (
        <Screen footer={footer}>
            <DinnerHeader event={event} />
            {hasGuestList && (
                <QueryView query={roster} skeleton={<RowsSkeleton rowCount={3} />}>
                    {tickets => <GuestSections event={event} tickets={tickets} />}
                </QueryView>
            )}
            <DinnerMenuSection event={event} />
            <SentUpdates eventId={event.id} />
            <DinnerOptions event={event} roster={roster} />
        </Screen>
    );
}

export function RosterScreen({eventId}: {eventId: string}): ReactElement {
    return <OwnDinnerScreen eventId={eventId}>{event => <Roster event={event} />}</OwnDinnerScreen>;
}

import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {getEventCutoff, type DinnerEvent} from '../../entities/event';
import {hasEventEnded} from '../../entities/ticket';
import {useDirections} from '../../hooks/useDirections';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import type {VenueState} from '../../hooks/useVenue';
import {formatDeadline, formatShortDate} from '../../utils/formatDate';
import {formatArea} from '../../utils/formatText';

interface VenueRowProps {
    event: DinnerEvent;
    venue: VenueState;
    hasPaidTicket: boolean;
}

/** A row's secondary line, followed by the name of the action that pressing the row performs. */
export function ActionSubtitle({text, actionLabel}: {text: string; actionLabel: string}): ReactElement {
    return (
        <Text variant="secondary">
            {`${text} · `}
            <Text variant="secondaryLabel" color="primary">
                {actionLabel}
            </Text>
        </Text>
    );
}

function describeHiddenAddress({event, venue, hasPaidTicket}: VenueRowProps, now: number, isOnline: boolean): string {
    const cutoff = getEventCutoff(event.startsAt);
    if (event.status === 'cancelled' || hasEventEnded(event, now)) {
        return '';
    }
    if (venue.isRevealed) {
        return isOnline ? 'Getting the address…' : 'Reconnect to get the address';
    }
    if (hasPaidTicket) {
        // A no-break space keeps "PM" on the line of its time.
        return `The address unlocks ${formatDeadline(cutoff).replace(/ (?=[AP]M$)/, '\u00A0')}`;
    }
    return now < cutoff
        ? `Ticket holders see the address on ${formatShortDate(cutoff)}`
        : 'The address comes with your ticket';
}

/** The street address with Directions if the member has it, and otherwise the city and when the address unlocks. */
export function VenueRow(props: VenueRowProps): ReactElement {
    const openDirections = useDirections();
    const subtitle = describeHiddenAddress(props, useNow(), useIsOnline());
    const {address} = props.venue;
    if (!address) {
        const icon = props.hasPaidTicket && subtitle ? 'lock-clock' : 'map-marker-outline';
        return <ListRow isCompact icon={icon} title={formatArea(props.event)} subtitle={subtitle} />;
    }
    return (
        <ListRow
            isCompact
            icon="map-marker"
            tone="positive"
            title={address.line1}
            subtitle={<ActionSubtitle text={`${formatArea(address)} ${address.zip}`} actionLabel="Directions" />}
            onPress={() => openDirections(address)}
        />
    );
}

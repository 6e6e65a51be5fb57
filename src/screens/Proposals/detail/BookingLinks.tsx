import type {ReactElement} from 'react';
import {DividedList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {getHostTicketId, isBookingConfirmed, isProposalClosed} from '../../../entities/proposal';
import {useDirections} from '../../../hooks/useDirections';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useQuery} from '../../../hooks/useQuery';
import {createBookingVenueQuery} from '../../../services/proposals';
import {formatArea, getFirstName} from '../../../utils/formatText';
import {AddressSheet} from './AddressSheet';
import type {BookingView} from './bookingView';

function AddressRow({proposal, party}: BookingView): ReactElement {
    const openDirections = useDirections();
    const sheet = useDisclosure();
    const isConfirmed = isBookingConfirmed(proposal);
    const source = party === 'host' || isConfirmed ? createBookingVenueQuery(proposal.id) : null;
    const address = useQuery(source, {isOptional: true}).data?.address;
    const isPending = !isConfirmed && !isProposalClosed(proposal);
    const area = formatArea(proposal);
    if (!address) {
        const subtitle = isPending && party === 'chef' ? 'You’ll see the address once the deposit is paid' : '';
        return <ListRow icon="map-marker-outline" title={area} subtitle={subtitle} />;
    }
    if (isProposalClosed(proposal)) {
        return <ListRow icon="map-marker-outline" title={address.line1} subtitle={area} />;
    }
    if (isConfirmed) {
        return (
            <ListRow
                icon="map-marker-outline"
                title={address.line1}
                subtitle={`${area} · Directions`}
                onPress={() => openDirections(address)}
            />
        );
    }
    return (
        <>
            <ListRow
                icon="map-marker-outline"
                title={address.line1}
                subtitle={`${area} · ${getFirstName(proposal.chefName)} sees the street once the deposit is paid`}
                onPress={sheet.open}
            />
            {sheet.isOpen && <AddressSheet proposalId={proposal.id} address={address} onClose={sheet.close} />}
        </>
    );
}

/** The address, and the screens that a confirmed booking leads to. */
export function BookingLinks(view: BookingView): ReactElement {
    const {proposal, party} = view;
    const navigation = useNavigation();
    const eventId = isBookingConfirmed(proposal) ? proposal.eventId : null;
    return (
        <DividedList isCard>
            <AddressRow {...view} />
            {eventId && party === 'host' && (
                <ListRow
                    icon="account-multiple-outline"
                    title="Your guests"
                    subtitle="Invitations and companions"
                    onPress={() => navigation.open('Proposals/GuestList', {proposalId: proposal.id})}
                />
            )}
            {eventId && party === 'host' && (
                <ListRow
                    icon="ticket-confirmation-outline"
                    title="Your ticket"
                    subtitle="Allergies and calendar"
                    onPress={() => navigation.open('Bookings/Ticket', {ticketId: getHostTicketId(proposal.id)})}
                />
            )}
            {eventId && (
                <ListRow
                    icon="silverware-fork-knife"
                    title="Dinner page"
                    subtitle="What the guests see"
                    onPress={() => navigation.open('Discover/Event', {eventId})}
                />
            )}
            {party === 'host' && (
                <ListRow
                    icon="chef-hat"
                    title={`${getFirstName(proposal.chefName)}’s kitchen`}
                    subtitle="Menus, reviews and certificates"
                    onPress={() => navigation.open('Chefs/Kitchen', {chefId: proposal.chefId})}
                />
            )}
        </DividedList>
    );
}

import {AppError} from '../../../src/entities/errors';
import {DEFAULT_DURATION_MINUTES, type DinnerEvent} from '../../../src/entities/event';
import {getOtherParty, getParty, getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import {formatPrice} from '../../../src/utils/formatMoney';
import {formatArea, getFirstName} from '../../../src/utils/formatText';
import {getEvents, getParticipants, getVenues} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {assertNoStreetAddress} from '../events/guards';
import {appendReason} from './cancellation';
import {
    assertChefActive,
    assertNotStarted,
    assertStatus,
    notifyParty,
    runProposalTransaction,
    saveProposal,
} from './proposalStore';
import {assertTermsVersion} from './terms';

function createDraftEvent(proposal: Proposal, now: number): DinnerEvent {
    const {chefId, chefName, visibility, title, cover, menuId, menu, startsAt, city, state} = proposal;
    return {
        chefId,
        chefName,
        visibility,
        title,
        cover,
        menuId,
        menu,
        startsAt,
        city,
        state,
        id: getProposalEventId(proposal.id),
        proposalId: proposal.id,
        status: 'draft',
        description: '',
        durationMinutes: DEFAULT_DURATION_MINUTES,
        pricePerSeatCents: proposal.pricePerSeatCents,
        capacity: proposal.guestCount,
        seatsSold: 0,
        ticketSalesCents: 0,
        // The host's own seat, which becomes a ticket when the deposit is paid.
        seatsReserved: 1,
        holds: {},
        attendeeInitials: [],
        allergenAddedAt: null,
        createdAt: now,
    };
}

export const acceptProposal: CallableHandler<'acceptProposal'> = (context, {proposalId, termsVersion}) =>
    runProposalTransaction(context, {proposalId, parties: ['host']}, async (transaction, proposal) => {
        const {now} = transaction;
        assertStatus(proposal, 'sent');
        assertNotStarted(proposal, now);
        assertTermsVersion(proposal, termsVersion, now);
        await assertChefActive(transaction, proposal);
        const event = createDraftEvent(proposal, now);
        transaction.set(getEvents(transaction).doc(event.id), event);
        transaction.set(getParticipants(transaction, event.id).doc(proposal.hostId), {id: proposal.hostId});
        saveProposal(transaction, {...proposal, status: 'accepted', eventId: event.id, acceptedAt: now});
        notifyParty(transaction, proposal, 'chef', {
            title: `${getFirstName(proposal.hostName)} accepted your proposal`,
            body: `${proposal.title} is confirmed once the ${formatPrice(proposal.depositCents)} deposit is paid.`,
        });
        return {};
    });

export const declineProposal: CallableHandler<'declineProposal'> = (context, {proposalId, reason}) =>
    runProposalTransaction(context, {proposalId, parties: ['host', 'chef']}, async (transaction, proposal) => {
        assertStatus(proposal, 'requested', 'sent');
        const party = getParty(proposal, context.user.id);
        saveProposal(transaction, {
            ...proposal,
            status: 'declined',
            closedAt: transaction.now,
            closedBy: party,
            closeReason: reason,
        });
        const isAuthor = (party === 'host') === (proposal.status === 'requested');
        const subject = proposal.status === 'requested' ? 'request' : 'proposal';
        notifyParty(transaction, proposal, getOtherParty(party), {
            title: `${getFirstName(context.user.name)} ${isAuthor ? 'withdrew the' : 'declined your'} ${subject}`,
            body: appendReason(`${proposal.title} won’t go ahead, and nothing was charged.`, reason),
        });
        return {};
    });

export const changeBookingAddress: CallableHandler<'changeBookingAddress'> = (context, {proposalId, address}) =>
    runProposalTransaction(context, {proposalId, parties: ['host']}, async (transaction, proposal) => {
        assertStatus(proposal, 'requested', 'sent', 'accepted');
        if (proposal.depositPaid) {
            throw new AppError('booking-address-locked', `proposalId=${proposalId} has depositPaid=true`);
        }
        assertNoStreetAddress([proposal.title, address.city], address);
        const area = {city: address.city, state: address.state};
        await transaction.update(getVenues(transaction).doc(getProposalEventId(proposalId)), {address});
        if (proposal.eventId) {
            await transaction.update(getEvents(transaction).doc(proposal.eventId), area);
        }
        saveProposal(transaction, {...proposal, ...area});
        if (formatArea(area) !== formatArea(proposal)) {
            notifyParty(transaction, proposal, 'chef', {
                title: `${getFirstName(proposal.hostName)} moved the dinner`,
                body: `${proposal.title} is now in ${formatArea(area)}.`,
            });
        }
        return {};
    });

import type {Address} from '../../../src/entities/address';
import {
    DINNER_ID_PREFIX,
    getTakenSeatCount,
    resolveDinnerStart,
    type DinnerDetails,
} from '../../../src/entities/dinner';
import {AppError} from '../../../src/entities/errors';
import {getEventCutoff, getEventEnd, type DinnerEvent} from '../../../src/entities/event';
import {listBuyerIds} from '../../../src/entities/roster';
import {getClubDate, getClubTimeOfDay} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {formatTime} from '../../../src/utils/formatDate';
import {formatAddress} from '../../../src/utils/formatText';
import {assertParty} from '../core/access';
import {getEvents, getTickets, getVenues} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {copyMenuToEvent} from './copyMenuToEvent';
import {swapMenu} from './eventMenu';
import {
    assertEditable,
    assertNewId,
    assertNoStreetAddress,
    assertNotHosted,
    assertOwnCover,
    listMenuTexts,
} from './guards';
import {listPaidTickets, notifyGuests} from './ticketHolders';

type ListingFields = Pick<
    DinnerEvent,
    'title' | 'description' | 'cover' | 'durationMinutes' | 'pricePerSeatCents' | 'city' | 'state'
>;

function getListingFields(details: DinnerDetails): ListingFields {
    const {title, description, cover, durationMinutes, pricePerSeatCents, address} = details;
    return {title, description, cover, durationMinutes, pricePerSeatCents, city: address.city, state: address.state};
}

function requireStart(details: DinnerDetails, now: number): number {
    const {startsAt, errorCode} = resolveDinnerStart(details, now);
    if (errorCode !== null) {
        throw new AppError(errorCode, `A dinner cannot start at date=${details.date}, timeOfDay=${details.timeOfDay}`);
    }
    return startsAt;
}

async function createDraft(
    transaction: Transaction,
    chef: User,
    {eventId, menuId, details}: {eventId: string; menuId: string | null; details: DinnerDetails},
): Promise<void> {
    assertNewId(eventId, DINNER_ID_PREFIX);
    if (!menuId) {
        throw new AppError('invalid-input', 'A new dinner requires a menuId', {reason: 'Choose a menu.'});
    }
    transaction.set(getEvents(transaction).doc(eventId), {
        ...getListingFields(details),
        ...(await copyMenuToEvent(transaction, {chefId: chef.id, menuId, eventId, requiresPublished: true})),
        id: eventId,
        chefId: chef.id,
        chefName: chef.name,
        proposalId: null,
        visibility: 'public',
        status: 'draft',
        startsAt: requireStart(details, transaction.now),
        capacity: details.capacity,
        seatsSold: 0,
        ticketSalesCents: 0,
        seatsReserved: 0,
        holds: {},
        attendeeInitials: [],
        allergenAddedAt: null,
        createdAt: transaction.now,
    });
    transaction.set(getVenues(transaction).doc(eventId), {id: eventId, readerIds: [chef.id], address: details.address});
}

/** A refunded ticket counts as a sale, and so does a hold, whose buyer may be paying. */
async function assertNoSale(transaction: Transaction, event: DinnerEvent): Promise<void> {
    const refundedTickets = await transaction.list(
        getTickets(transaction).where('eventId', '==', event.id).where('status', '==', 'refunded').limit(1),
    );
    if (getTakenSeatCount(event, transaction.now) > 0 || refundedTickets.length > 0) {
        throw new AppError('dinner-terms-frozen', `eventId=${event.id} has a sale, so startsAt and city are frozen`);
    }
}

async function changeCapacity(transaction: Transaction, event: DinnerEvent, capacity: number): Promise<void> {
    const minCapacity = getTakenSeatCount(event, transaction.now);
    if (capacity < minCapacity) {
        throw new AppError('dinner-capacity-too-low', `capacity=${capacity} is below minCapacity=${minCapacity}`, {
            minCapacity,
        });
    }
    await changeSeats(transaction, event.id, () => ({capacity}));
}

/** Returns a sentence for each change that affects a ticket holder's plans. */
function describeChanges(event: DinnerEvent, previousAddress: Address, details: DinnerDetails, now: number): string[] {
    const isVenueRevealed = now >= getEventCutoff(event.startsAt);
    const hasMoved = formatAddress(previousAddress) !== formatAddress(details.address);
    const endTime = formatTime(getEventEnd({...event, durationMinutes: details.durationMinutes}));
    return [
        details.title !== event.title && `The dinner is now called ${details.title}.`,
        details.durationMinutes !== event.durationMinutes && `It now ends at ${endTime}.`,
        isVenueRevealed && hasMoved && 'The address has changed.',
    ].filter(sentence => sentence !== false);
}

async function updateDinner(
    transaction: Transaction,
    event: DinnerEvent,
    details: DinnerDetails,
): Promise<DinnerEvent> {
    const {address} = details;
    const keepsStart =
        details.date === getClubDate(event.startsAt) && details.timeOfDay === getClubTimeOfDay(event.startsAt);
    const keepsArea = address.city.toLowerCase() === event.city.toLowerCase() && address.state === event.state;
    if (!keepsStart || !keepsArea) {
        await assertNoSale(transaction, event);
    }
    if (details.capacity !== event.capacity) {
        await changeCapacity(transaction, event, details.capacity);
    }
    const updated = await transaction.update(getEvents(transaction).doc(event.id), {
        ...getListingFields(details),
        startsAt: keepsStart ? event.startsAt : requireStart(details, transaction.now),
    });
    const venueReference = getVenues(transaction).doc(event.id);
    const venue = await transaction.require(venueReference);
    transaction.set(venueReference, {...venue, address});

    const changes = describeChanges(event, venue.address, details, transaction.now);
    if (changes.length > 0) {
        notifyGuests(transaction, updated, listBuyerIds(await listPaidTickets(transaction, event.id)), {
            topic: 'tickets',
            title: `A change to ${event.title}`,
            body: changes.join(' '),
            updatesCalendar: true,
        });
    }
    return updated;
}

export const saveDinner: CallableHandler<'saveDinner'> = async (context, input) => {
    const {eventId, menuId, details} = input;
    await assertOwnCover(context, details.cover);
    return runTransaction(context, eventId, async transaction => {
        const reference = getEvents(transaction).doc(eventId);
        const existing = await transaction.get(reference);
        if (existing) {
            assertParty(context.user, existing.chefId);
            assertNotHosted(existing);
            assertEditable(existing, transaction.now);
            const updated = await updateDinner(transaction, existing, details);
            if (menuId && menuId !== existing.menuId) {
                await swapMenu(transaction, updated, menuId);
            }
        } else {
            await createDraft(transaction, context.user, input);
        }
        // Members without a ticket read these too, so the check also applies after the cutoff.
        const {title, description, city, menu} = await transaction.require(reference);
        assertNoStreetAddress([title, description, city, ...(menu ? listMenuTexts(menu) : [])], details.address);
        return {};
    });
};

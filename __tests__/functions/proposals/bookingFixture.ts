import {
    createConfirmedBooking,
    createInvitations,
    readProposal,
    SAMPLE_TERMS,
    seatGuests,
    startShare,
    type BookingOptions,
} from '../../../dev/seed/bookingBuilders';
import {createChef, createMember, createRandomId, SAMPLE_MENU} from '../../../dev/seed/builders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getEvents, getMenus} from '../../../functions/src/core/collections';
import {deriveCover} from '../../../src/entities/cover';
import {getEventCutoff} from '../../../src/entities/event';
import type {Menu} from '../../../src/entities/menu';
import {getProposalEventId, type Party, type Proposal, type Terms} from '../../../src/entities/proposal';
import {setUpTestServer, type TestServer} from '../../support/testServer';

export const PARTIES = {hostId: 'host', chefId: 'chef'};

/** Each test starts with the members `host` and `chef`. A booking is 12 × $85 with a $250 deposit, split. */
export function setUpBookingServer(onReady: (server: TestServer) => unknown) {
    setUpTestServer(async server => {
        await Promise.all([createMember(server, {id: 'host'}), createChef(server, {id: 'chef'})]);
        await onReady(server);
    });
}

export function confirmBooking(server: TestServer, overrides: Partial<BookingOptions> = {}) {
    return createConfirmedBooking(server, {...PARTIES, ...overrides});
}

export function createGuests(server: TestServer, count: number) {
    return Promise.all(Array.from({length: count}, () => createMember(server, {name: 'Jun Li'})));
}

export async function createMenu(server: TestServer, overrides: Partial<Menu> = {}) {
    const id = createRandomId();
    const menu = {
        ...SAMPLE_MENU,
        id,
        chefId: 'chef',
        cover: deriveCover(id),
        pricePerSeatCents: 7000,
        published: true,
        updatedAt: 0,
    };
    await getMenus(server)
        .doc(id)
        .set({...menu, ...overrides});
    return id;
}

export function readEvent(server: TestServer, {id}: Proposal) {
    return requireDocument(getEvents(server).doc(getProposalEventId(id)));
}

export async function listNotificationTitles(server: TestServer, userId: string) {
    return (await server.listNotifications(userId)).map(({title}) => title);
}

export function moveToCutoff(server: TestServer, {startsAt}: Proposal, offsetMs = 0) {
    server.setTime(getEventCutoff(startsAt) + offsetMs);
}

export async function runJobAtCutoff(server: TestServer, booking: Proposal, offsetMs = 0) {
    moveToCutoff(server, booking, offsetMs);
    await server.runJob('advanceBookings');
    return readProposal(server, booking.id);
}

export async function reviseTerms(server: TestServer, {id}: Proposal, changes: Partial<Terms>) {
    await server.call('chef', 'reviseBookingTerms', {proposalId: id, terms: {...SAMPLE_TERMS, ...changes}});
    return readProposal(server, id);
}

export async function answerRevision(server: TestServer, {id, termsVersion}: Proposal, isAccepted = true) {
    await server.call('host', 'answerBookingRevision', {proposalId: id, termsVersion, isAccepted});
    return readProposal(server, id);
}

export async function cancelBooking(server: TestServer, {id}: Proposal, party: Party, expectedRetainedCents = 0) {
    await server.call(party, 'cancelBooking', {proposalId: id, reason: '', expectedRetainedCents});
    return readProposal(server, id);
}

export async function seatPayingGuests(server: TestServer, booking: Proposal, count: number) {
    const guests = await createGuests(server, count);
    await seatGuests(server, booking, guests);
    return guests;
}

export async function startOneShare(server: TestServer, booking: Proposal) {
    const [guest] = await createGuests(server, 1);
    const [invitation] = await createInvitations(server, booking, [guest!]);
    return {guestId: guest!.id, session: (await startShare(server, invitation!, guest!))!};
}

/** Returns the change in what the gateway holds of the host's money during `operation`. */
export async function measureHostCents(server: TestServer, operation: () => Promise<unknown>) {
    const previousCents = server.getGatewayNetCents('host');
    await operation();
    return server.getGatewayNetCents('host') - previousCents;
}

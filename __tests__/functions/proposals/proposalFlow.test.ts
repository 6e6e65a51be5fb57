import {
    acceptOffer,
    createAcceptedBooking,
    createRequest,
    createSentProposal,
    payDeposit,
    readProposal,
    SAMPLE_TERMS,
    sendOffer,
    startDeposit,
} from '../../../dev/seed/bookingBuilders';
import {createChef, createMember, SAMPLE_ADDRESS} from '../../../dev/seed/builders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getVenues} from '../../../functions/src/core/collections';
import {getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import {DAY_MS, HOUR_MS} from '../../../src/entities/time';
import {TEST_START, type TestServer} from '../../support/testServer';
import {
    confirmBooking,
    createMenu,
    listNotificationTitles,
    moveToCutoff,
    PARTIES,
    readEvent,
    runJobAtCutoff,
    setUpBookingServer,
} from './bookingFixture';

let server: TestServer;
setUpBookingServer(ready => (server = ready));

const readVenue = ({id}: Proposal) => requireDocument(getVenues(server).doc(getProposalEventId(id)));

describe('a request', () => {
    it('keeps the street address out of the proposal and the notification', async () => {
        const request = await createRequest(server, PARTIES);

        expect(JSON.stringify([request, await server.listNotifications('chef')])).not.toContain(SAMPLE_ADDRESS.line1);
    });

    it('is created once when it is retried', async () => {
        await createRequest(server, {...PARTIES, proposalId: 'request1'});
        await createRequest(server, {...PARTIES, proposalId: 'request1'});

        expect(await listNotificationTitles(server, 'chef')).toEqual(['Dana would like to book you']);
    });

    it('cannot take the id of another member’s proposal', async () => {
        const other = await createMember(server);
        await createRequest(server, {...PARTIES, proposalId: 'request1'});

        const result = createRequest(server, {...PARTIES, hostId: other.id, proposalId: 'request1'});

        await expect(result).rejects.toMatchObject({code: 'not-allowed'});
    });

    it('copies the chosen menu and its list price', async () => {
        const request = await createRequest(server, {...PARTIES, menuId: await createMenu(server)});

        expect(request).toMatchObject({pricePerSeatCents: 7000, menu: {title: 'Sunday Supper'}});
    });

    it('refuses an unpublished menu', async () => {
        const result = createRequest(server, {...PARTIES, menuId: await createMenu(server, {published: false})});

        await expect(result).rejects.toMatchObject({code: 'proposal-menu-unavailable'});
    });

    it.each([
        ['a past time', {startsAt: TEST_START}, 'proposal-date-invalid'],
        ['a time over a year away', {startsAt: TEST_START + 366 * DAY_MS}, 'proposal-date-invalid'],
        ['an address outside the service area', {address: {...SAMPLE_ADDRESS, zip: '10001'}}, 'invalid-input'],
        ['a single guest', {guestCount: 1}, 'invalid-input'],
        ['the chef’s own kitchen', {hostId: 'chef'}, 'proposal-own-kitchen'],
        ['an unknown chef', {chefId: 'missing'}, 'proposal-chef-unavailable'],
    ])('refuses %s', async (_, overrides, code) => {
        await expect(createRequest(server, {...PARTIES, ...overrides})).rejects.toMatchObject({code});
    });
});

describe('an offer', () => {
    it('refuses a deposit above the total', async () => {
        const result = createSentProposal(server, {
            ...PARTIES,
            offer: {terms: {...SAMPLE_TERMS, depositCents: 102_001}},
        });

        await expect(result).rejects.toMatchObject({code: 'deposit-exceeds-total'});
    });

    it('is public only on the split plan', async () => {
        const result = createSentProposal(server, {...PARTIES, fundingPlan: 'hostPays', offer: {visibility: 'public'}});

        await expect(result).rejects.toMatchObject({code: 'proposal-public-needs-split'});
    });

    it('is public only with four certifications', async () => {
        await createChef(server, {id: 'chef', certifications: [{type: 'foodPermit', expiresOn: null}]});

        const result = createSentProposal(server, {...PARTIES, offer: {visibility: 'public'}});

        await expect(result).rejects.toMatchObject({code: 'certifications-required'});
    });

    it('creates a draft event when the host accepts it', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);

        expect(await readEvent(server, booking)).toMatchObject({
            status: 'draft',
            capacity: 12,
            pricePerSeatCents: 8500,
        });
    });

    it('cannot be accepted at $85 after the chef revised it to $95', async () => {
        const stale = await createSentProposal(server, PARTIES);
        await sendOffer(server, stale, {terms: {...SAMPLE_TERMS, pricePerSeatCents: 9500}});

        await expect(acceptOffer(server, stale)).rejects.toMatchObject({code: 'booking-terms-changed'});
    });

    it('tells the chef when the host declines', async () => {
        const {id: proposalId} = await createSentProposal(server, PARTIES);

        await server.call('host', 'declineProposal', {proposalId, reason: ''});

        expect(await listNotificationTitles(server, 'chef')).toContain('Dana declined your proposal');
    });

    it('can be started by the chef for a previous host', async () => {
        const previous = await confirmBooking(server);

        await startProposal(previous);

        expect(await readProposal(server, 'proposal2')).toMatchObject({
            status: 'sent',
            hostId: 'host',
            startedBy: 'chef',
        });
    });

    it('cannot be started for a host who never paid a deposit', async () => {
        const previous = await createAcceptedBooking(server, PARTIES);

        await expect(startProposal(previous)).rejects.toMatchObject({code: 'proposal-host-unavailable'});
    });

    function startProposal({id: previousProposalId, startsAt}: Proposal) {
        const dinner = {title: 'Encore', note: '', startsAt, fundingPlan: 'split'} as const;
        const offer = {terms: SAMPLE_TERMS, visibility: 'private', menuId: null} as const;
        return server.call('chef', 'startProposal', {...dinner, ...offer, proposalId: 'proposal2', previousProposalId});
    }
});

describe('the menu', () => {
    it('can be attached first inside 72 hours', async () => {
        const proposal = await createSentProposal(server, PARTIES);
        moveToCutoff(server, proposal);

        await server.call('chef', 'attachProposalMenu', {proposalId: proposal.id, menuId: await createMenu(server)});

        expect(await listNotificationTitles(server, 'host')).toContain('Inês added the menu');
    });

    it('cannot be swapped from the cutoff', async () => {
        const proposal = await createSentProposal(server, {...PARTIES, menuId: await createMenu(server)});
        moveToCutoff(server, proposal);

        const result = server.call('chef', 'attachProposalMenu', {
            proposalId: proposal.id,
            menuId: await createMenu(server),
        });

        await expect(result).rejects.toMatchObject({code: 'proposal-menu-locked'});
    });

    it('follows the event’s menu after confirmation', async () => {
        const booking = await confirmBooking(server);

        await server.call('chef', 'swapEventMenu', {
            eventId: booking.eventId!,
            menuId: await createMenu(server, {title: 'Clambake'}),
        });

        expect(await readProposal(server, booking.id)).toMatchObject({menu: {title: 'Clambake'}});
    });
});

describe('the address', () => {
    it('is hidden from the chef until the deposit is paid', async () => {
        expect(await readVenue(await createAcceptedBooking(server, PARTIES))).toMatchObject({readerIds: ['host']});
    });

    it('is shown to the chef once the deposit is paid', async () => {
        expect(await readVenue(await confirmBooking(server))).toMatchObject({readerIds: ['host', 'chef']});
    });

    it('moves the event when the host changes it', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);

        await server.call('host', 'changeBookingAddress', {
            proposalId: booking.id,
            address: {...SAMPLE_ADDRESS, city: 'Bristol'},
        });

        expect(await readEvent(server, booking)).toMatchObject({city: 'Bristol'});
    });
});

describe('late terms', () => {
    const LATE_REQUEST = {...PARTIES, startsAt: TEST_START + 71 * HOUR_MS};

    it('make a request inside 72 hours host-pays', async () => {
        expect(await createRequest(server, LATE_REQUEST)).toMatchObject({fundingPlan: 'hostPays', hasLateTerms: true});
    });

    it('refuse a deposit below the total', async () => {
        await expect(createSentProposal(server, LATE_REQUEST)).rejects.toMatchObject({code: 'proposal-late-terms'});
    });

    it('replace the terms of a booking with no deposit at the cutoff, and charge nothing', async () => {
        const booking = await createAcceptedBooking(server, {...PARTIES, offer: {visibility: 'public'}});

        const late = await runJobAtCutoff(server, booking);

        expect(late).toMatchObject({
            termsVersion: 2,
            depositCents: 102_000,
            fundingPlan: 'hostPays',
            visibility: 'private',
        });
        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('refuse the old deposit before the job has run', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);
        moveToCutoff(server, booking);

        await expect(startDeposit(server, booking)).rejects.toMatchObject({code: 'booking-terms-changed'});
    });

    it('leave nothing to settle once the total is paid', async () => {
        const late = await runJobAtCutoff(server, await createAcceptedBooking(server, PARTIES));

        expect(await payDeposit(server, late)).toMatchObject({balanceStatus: 'settled', hostPaymentsCents: 102_000});
    });

    it('end in cancellation if the booking is unconfirmed at its start', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);

        expect(await runJobAtCutoff(server, booking, 72 * HOUR_MS)).toMatchObject({
            status: 'cancelled',
            closedBy: null,
        });
    });
});

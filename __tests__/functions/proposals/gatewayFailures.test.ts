import {
    createAcceptedBooking,
    createInvitations,
    payDeposit,
    readProposal,
    SAMPLE_TERMS,
    seatGuests,
    startShare,
} from '../../../dev/seed/bookingBuilders';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import type {TestServer} from '../../support/testServer';
import {
    cancelBooking,
    confirmBooking,
    createGuests,
    PARTIES,
    runJobAtCutoff,
    setUpBookingServer,
} from './bookingFixture';
import {injectGatewayFailure, InjectedFailure} from './gatewayFailure';

beforeAll(silenceErrorLog);

let server: TestServer;
setUpBookingServer(ready => (server = ready));

/** The one guest's $85 and the $100 deposit exceed the $170 total, so settlement refunds the host $15. */
const REFUNDING_OFFER = {terms: {...SAMPLE_TERMS, guestCount: 2, depositCents: 10_000}};

async function runJobsOnTwoWorkers() {
    const jobNames = ['advanceBookings', 'reconcilePayments'];
    await Promise.all([...jobNames, ...jobNames].map(server.runJob));
}

async function confirmBookingWithGuest() {
    const booking = await confirmBooking(server, {offer: REFUNDING_OFFER});
    await seatGuests(server, booking, await createGuests(server, 1));
    return booking;
}

async function prepareSharePayment() {
    const booking = await confirmBooking(server);
    const [guest] = await createGuests(server, 1);
    const [invitation] = await createInvitations(server, booking, [guest!]);
    return {booking, payShare: async () => server.pay(guest!.id, (await startShare(server, invitation!, guest!))!)};
}

describe.each(['before', 'after'] as const)('a failure %s the gateway acts', timing => {
    it('in creating the deposit lets the host retry and pay once', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);
        injectGatewayFailure(server, 'createCharge', timing);
        await expect(payDeposit(server, booking)).rejects.toThrow(InjectedFailure);

        await payDeposit(server, booking);

        expect(server.getGatewayNetCents()).toBe(25_000);
    });

    it('in confirming the deposit is repaired by the jobs', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);
        injectGatewayFailure(server, 'getCharge', timing);
        await expect(payDeposit(server, booking)).rejects.toThrow(InjectedFailure);

        await runJobsOnTwoWorkers();

        expect(await readProposal(server, booking.id)).toMatchObject({depositPaid: true, hostPaymentsCents: 25_000});
    });

    it('in creating a share lets the guest retry and pay once', async () => {
        const {payShare} = await prepareSharePayment();
        injectGatewayFailure(server, 'createCharge', timing);
        await expect(payShare()).rejects.toThrow(InjectedFailure);

        await payShare();

        expect(server.getGatewayNetCents()).toBe(33_500);
    });

    it('in confirming a share is repaired by the jobs', async () => {
        const {booking, payShare} = await prepareSharePayment();
        injectGatewayFailure(server, 'getCharge', timing);
        await expect(payShare()).rejects.toThrow(InjectedFailure);

        await runJobsOnTwoWorkers();

        expect(await readProposal(server, booking.id)).toMatchObject({guestPaymentsCents: 8500});
    });

    it('in the settlement charge ends in one charge', async () => {
        const booking = await confirmBooking(server);
        injectGatewayFailure(server, 'chargeSavedCard', timing);
        expect(await runJobAtCutoff(server, booking)).toMatchObject({balanceStatus: 'processing'});

        await runJobsOnTwoWorkers();

        expect(server.getGatewayNetCents()).toBe(102_000);
    });

    it('in the settlement refund ends in one refund', async () => {
        const booking = await confirmBookingWithGuest();
        injectGatewayFailure(server, 'refundCharge', timing);
        await runJobAtCutoff(server, booking);

        await runJobsOnTwoWorkers();

        expect(server.getGatewayNetCents()).toBe(17_000);
    });

    it('in a cancellation refund ends with everything refunded', async () => {
        const booking = await confirmBookingWithGuest();
        injectGatewayFailure(server, 'refundCharge', timing);
        await cancelBooking(server, booking, 'host');

        await runJobsOnTwoWorkers();

        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('in a cancellation charge leaves the chef exactly the deposit', async () => {
        const booking = await confirmBookingWithGuest();
        await runJobAtCutoff(server, booking);
        injectGatewayFailure(server, 'chargeSavedCard', timing);
        await cancelBooking(server, booking, 'host', 10_000);

        await runJobsOnTwoWorkers();

        expect(server.getGatewayNetCents()).toBe(10_000);
    });

    it('in the settlement charge is refunded if the chef cancels meanwhile', async () => {
        const booking = await confirmBooking(server);
        injectGatewayFailure(server, 'chargeSavedCard', timing);
        await runJobAtCutoff(server, booking);
        await cancelBooking(server, booking, 'chef');

        await runJobsOnTwoWorkers();

        expect(server.getGatewayNetCents()).toBe(0);
    });
});

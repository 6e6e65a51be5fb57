import {APPROVED_CARD, PROCESSING_DURATION_MS} from '../../../dev/functions/fakePaymentGateway';
import {createAcceptedBooking, readProposal, startDeposit} from '../../../dev/seed/bookingBuilders';
import {createChef} from '../../../dev/seed/builders';
import type {Proposal} from '../../../src/entities/proposal';
import type {TestServer} from '../../support/testServer';
import {
    cancelBooking,
    listNotificationTitles,
    PARTIES,
    readEvent,
    reviseTerms,
    runJobAtCutoff,
    setUpBookingServer,
} from './bookingFixture';

let server: TestServer;
let booking: Proposal;
setUpBookingServer(async ready => {
    server = ready;
    booking = await createAcceptedBooking(server, PARTIES);
});

const readBooking = () => readProposal(server, booking.id);

it.each([
    ['approve', {depositPaid: true, depositStatus: 'paid'}],
    ['decline', {depositPaid: false, depositStatus: 'failed'}],
    ['process', {depositPaid: false, depositStatus: 'processing'}],
] as const)('records the gateway outcome %s', async (outcome, expected) => {
    await server.pay('host', await startDeposit(server, booking), outcome);

    expect(await readBooking()).toMatchObject(expected);
});

it('stays unpaid if the host confirms without paying', async () => {
    const {paymentId} = await startDeposit(server, booking);

    await server.call('host', 'confirmPayment', {paymentId});

    expect(await readBooking()).toMatchObject({depositPaid: false, depositStatus: 'unpaid'});
});

it('is not marked failed when the host closes the sheet', async () => {
    const {paymentId} = await startDeposit(server, booking);

    await server.call('host', 'cancelPayment', {paymentId});

    expect(await readBooking()).toMatchObject({depositStatus: 'unpaid'});
});

it('publishes the event and seats the host', async () => {
    await server.pay('host', await startDeposit(server, booking));

    expect(await readEvent(server, booking)).toMatchObject({status: 'published', seatsSold: 1, seatsReserved: 0});
});

it('saves the card for the balance', async () => {
    await server.pay('host', await startDeposit(server, booking));

    expect(await server.paymentGateway.getSavedCard('host')).toEqual(APPROVED_CARD);
});

it('notifies once when one deposit is confirmed twice', async () => {
    const session = await startDeposit(server, booking);

    await Promise.all([server.pay('host', session), server.pay('host', session)]);

    const titles = await listNotificationTitles(server, 'chef');
    expect(titles.filter(title => title.includes('deposit'))).toEqual(['Dana paid the $250.00 deposit']);
});

it('opens one charge when Pay is tapped twice', async () => {
    const [first, second] = await Promise.all([startDeposit(server, booking), startDeposit(server, booking)]);

    expect(second.paymentId).toBe(first.paymentId);
});

it('can be paid after a declined card', async () => {
    await server.pay('host', await startDeposit(server, booking), 'decline');

    await server.pay('host', await startDeposit(server, booking));

    expect(await readBooking()).toMatchObject({depositPaid: true});
});

it('cannot be paid again while it is processing', async () => {
    await server.pay('host', await startDeposit(server, booking), 'process');

    await expect(startDeposit(server, booking)).rejects.toMatchObject({code: 'booking-payment-processing'});
});

it('cannot be paid to a chef who has been suspended', async () => {
    await createChef(server, {id: 'chef', membership: 'suspended'});

    await expect(startDeposit(server, booking)).rejects.toMatchObject({code: 'proposal-chef-unavailable'});
});

it('is paid without the host once a slow bank answers', async () => {
    await server.pay('host', await startDeposit(server, booking), 'process');
    server.advanceTime(PROCESSING_DURATION_MS);

    await server.runJob('reconcilePayments');

    expect(await readBooking()).toMatchObject({depositPaid: true});
});

it('is refunded if it succeeds after the booking was cancelled', async () => {
    const session = await startDeposit(server, booking);
    await cancelBooking(server, booking, 'chef');

    await server.pay('host', session);

    expect(await readBooking()).toMatchObject({status: 'cancelled', depositPaid: false, depositStatus: 'refunded'});
    expect(server.getGatewayNetCents()).toBe(0);
});

it('is refunded if it succeeds after late terms replaced it', async () => {
    const session = await startDeposit(server, booking);
    await runJobAtCutoff(server, booking);

    await server.pay('host', session);

    expect(server.getGatewayNetCents()).toBe(0);
});

it('keeps one of two deposits that were started under different terms', async () => {
    const first = await startDeposit(server, booking);
    const second = await startDeposit(server, await reviseTerms(server, booking, {pricePerSeatCents: 8000}));

    await server.pay('host', first);
    await server.pay('host', second);

    expect(await readBooking()).toMatchObject({depositStatus: 'paid'});
    expect(server.getGatewayNetCents()).toBe(25_000);
});

import {DECLINED_CARD} from '../../../dev/functions/fakePaymentGateway';
import {
    createInvitations,
    listInvitations,
    readProposal,
    seatGuests,
    startShare,
} from '../../../dev/seed/bookingBuilders';
import {getProposals} from '../../../functions/src/proposals/collections';
import type {Proposal} from '../../../src/entities/proposal';
import {DAY_MS} from '../../../src/entities/time';
import type {TestServer} from '../../support/testServer';
import {
    answerRevision,
    cancelBooking,
    confirmBooking,
    createGuests,
    listNotificationTitles,
    moveToCutoff,
    readEvent,
    reviseTerms,
    runJobAtCutoff,
    setUpBookingServer,
} from './bookingFixture';

let server: TestServer;
let booking: Proposal;
setUpBookingServer(async ready => {
    server = ready;
    booking = await confirmBooking(server);
});

async function seatPayingGuests(count: number) {
    const guests = await createGuests(server, count);
    await seatGuests(server, booking, guests);
    return guests;
}

async function startOneShare() {
    const [guest] = await createGuests(server, 1);
    const [invitation] = await createInvitations(server, booking, [guest!]);
    return {guestId: guest!.id, session: (await startShare(server, invitation!, guest!))!};
}

/** Returns the change in what the gateway holds of the host's money during `operation`. */
async function measureHostCents(operation: () => Promise<unknown>) {
    const previousCents = server.getGatewayNetCents('host');
    await operation();
    return server.getGatewayNetCents('host') - previousCents;
}

const settleBooking = () => runJobAtCutoff(server, booking);

describe('settlement of 12 × $85 with a $250 deposit', () => {
    it('charges a host who pays for everyone $770', async () => {
        await cancelBooking(server, booking, 'host');
        booking = await confirmBooking(server, {fundingPlan: 'hostPays'});
        await seatPayingGuests(1);

        expect(await measureHostCents(settleBooking)).toBe(77_000);
    });

    it('charges $90 when 8 of 11 have paid', async () => {
        await seatPayingGuests(8);

        expect(await measureHostCents(settleBooking)).toBe(9000);
    });

    it('refunds $165 when all 11 have paid', async () => {
        await seatPayingGuests(11);

        expect(await measureHostCents(settleBooking)).toBe(-16_500);
    });

    it('charges $180 when the price rose to $95 after 5 had paid and 3 paid later', async () => {
        await seatPayingGuests(5);
        await answerRevision(server, await reviseTerms(server, booking, {pricePerSeatCents: 9500}));
        await seatPayingGuests(3);

        expect(await measureHostCents(settleBooking)).toBe(18_000);
    });

    it('charges $50 when the price fell to $75 after 8 had paid', async () => {
        await seatPayingGuests(8);
        await reviseTerms(server, booking, {pricePerSeatCents: 7500});

        expect(await measureHostCents(settleBooking)).toBe(5000);
    });

    it('does not run before the cutoff', async () => {
        expect(await measureHostCents(() => runJobAtCutoff(server, booking, -1))).toBe(0);
    });

    it('charges once when two workers run it', async () => {
        expect(await measureHostCents(() => Promise.all([settleBooking(), settleBooking()]))).toBe(77_000);
    });

    it('expires an invitation that is unpaid', async () => {
        await startOneShare();

        await settleBooking();

        expect(await listInvitations(server, booking.id)).toMatchObject([{status: 'expired'}]);
    });

    it('refunds a share that succeeds afterwards', async () => {
        const {guestId, session} = await startOneShare();
        await settleBooking();

        await server.pay(guestId, session);

        expect(server.getGatewayNetCents(guestId)).toBe(0);
    });

    it('nets to the total when a share succeeds at the same time', async () => {
        const {guestId, session} = await startOneShare();

        await Promise.all([server.pay(guestId, session), settleBooking()]);

        expect(server.getGatewayNetCents()).toBe(102_000);
    });

    it('is not held up by another booking that fails', async () => {
        await getProposals(server)
            .doc('corrupt1')
            .set({...booking, id: 'corrupt1', nextActionAt: 0});

        await expect(settleBooking()).rejects.toThrow('failedCount=1');

        expect(await readProposal(server, booking.id)).toMatchObject({balanceStatus: 'settled'});
    });
});

describe('the reminder a day before the cutoff', () => {
    it('tells the host the running balance and who has not paid, once', async () => {
        await startOneShare();

        await runJobAtCutoff(server, booking, -DAY_MS);
        await runJobAtCutoff(server, booking, -1);

        const reminders = (await server.listNotifications('host')).filter(({topic}) => topic === 'reminders');
        expect(reminders.map(({body}) => body)).toEqual([
            'As things stand, on Mon, Jan 18 at 12:00 PM we’ll charge your card $770.00. We’re still waiting for Jun Li.',
        ]);
    });

    it('reaches a guest who has not paid', async () => {
        const {guestId} = await startOneShare();

        await runJobAtCutoff(server, booking, -DAY_MS);

        expect(await listNotificationTitles(server, guestId)).toContain('Your seat at Dana’s 40th is waiting');
    });
});

describe('a balance that the saved card cannot pay', () => {
    beforeEach(async () => {
        await server.paymentGateway.setSavedCard('host', DECLINED_CARD);
        booking = await settleBooking();
    });

    it('leaves the dinner confirmed with the balance due', () => {
        expect(booking).toMatchObject({status: 'accepted', depositPaid: true, balanceStatus: 'due'});
    });

    it('is reported to both sides', async () => {
        expect(await listNotificationTitles(server, 'host')).toContain('Balance due: $770.00');
        expect(await listNotificationTitles(server, 'chef')).toContain('Dana’s balance is due');
    });

    it('is settled by Pay now', async () => {
        await server.pay('host', await server.call('host', 'startBalancePayment', {proposalId: booking.id}));

        expect(await readProposal(server, booking.id)).toMatchObject({
            balanceStatus: 'settled',
            hostPaymentsCents: 102_000,
        });
    });

    it('is refunded if Pay now succeeds after a cancellation', async () => {
        const session = await server.call('host', 'startBalancePayment', {proposalId: booking.id});
        await cancelBooking(server, booking, 'host', 25_000);

        await server.pay('host', session);

        expect(server.getGatewayNetCents()).toBe(25_000);
    });
});

describe('cancellation', () => {
    it('refunds $930 when the host cancels before the cutoff with 8 guests paid', async () => {
        await seatPayingGuests(8);
        const capturedCents = server.getGatewayNetCents();

        await cancelBooking(server, booking, 'host');

        expect([capturedCents, server.getGatewayNetCents()]).toEqual([93_000, 0]);
    });

    it('refunds 8 guests $680 and the host $90 after settlement, and the chef keeps $250', async () => {
        await seatPayingGuests(8);
        await settleBooking();

        expect(await measureHostCents(() => cancelBooking(server, booking, 'host', 25_000))).toBe(-9000);
        expect(server.getGatewayNetCents()).toBe(25_000);
    });

    it('charges the host the $165 that settlement had refunded', async () => {
        await seatPayingGuests(11);
        await settleBooking();

        expect(await measureHostCents(() => cancelBooking(server, booking, 'host', 25_000))).toBe(16_500);
    });

    it('leaves the chef the deposit after the cutoff even if settlement has not run', async () => {
        await seatPayingGuests(1);
        moveToCutoff(server, booking);

        await cancelBooking(server, booking, 'host', 25_000);
        await server.runJob('advanceBookings');

        expect(server.getGatewayNetCents()).toBe(25_000);
    });

    it('refunds everything when the chef cancels after settlement', async () => {
        await seatPayingGuests(1);
        await settleBooking();

        expect(await cancelBooking(server, booking, 'chef')).toMatchObject({depositStatus: 'refunded'});
        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('is refused if the cutoff passed after the preview', async () => {
        moveToCutoff(server, booking);

        await expect(cancelBooking(server, booking, 'host', 0)).rejects.toMatchObject({code: 'booking-refund-changed'});
    });

    it('cancels the event and frees every seat', async () => {
        await startOneShare();

        await cancelBooking(server, booking, 'chef');

        expect(await readEvent(server, booking)).toMatchObject({status: 'cancelled', seatsSold: 0, seatsReserved: 0});
    });

    it('tells a paying guest', async () => {
        const [guest] = await seatPayingGuests(1);

        await cancelBooking(server, booking, 'host');

        expect(await listNotificationTitles(server, guest!.id)).toContain('Dana’s 40th is cancelled');
    });
});

describe('a revision', () => {
    it.each([
        ['a higher price', {pricePerSeatCents: 9500}],
        ['more guests', {guestCount: 13}],
        ['a higher price with a lower total', {pricePerSeatCents: 9000, guestCount: 10}],
        ['a lower price with a higher total', {pricePerSeatCents: 8000, guestCount: 14}],
    ])('with %s stays pending as a whole', async (_, changes) => {
        const revised = await reviseTerms(server, booking, changes);

        expect(revised).toMatchObject({pricePerSeatCents: 8500, guestCount: 12, pendingRevision: changes});
    });

    it('with fewer guests applies at once', async () => {
        await reviseTerms(server, booking, {guestCount: 10});

        expect(await readEvent(server, booking)).toMatchObject({capacity: 10});
    });

    it('leaves the old terms when the host declines it', async () => {
        const answered = await answerRevision(
            server,
            await reviseTerms(server, booking, {pricePerSeatCents: 9500}),
            false,
        );

        expect(answered).toMatchObject({pricePerSeatCents: 8500, pendingRevision: null});
    });

    it('cannot be accepted once another has replaced it', async () => {
        const stale = await reviseTerms(server, booking, {pricePerSeatCents: 9000});
        await reviseTerms(server, booking, {pricePerSeatCents: 9500});

        await expect(answerRevision(server, stale)).rejects.toMatchObject({code: 'booking-terms-changed'});
    });

    it('expires unanswered at the cutoff', async () => {
        await reviseTerms(server, booking, {pricePerSeatCents: 9500});

        expect(await settleBooking()).toMatchObject({pendingRevision: null, hostPaymentsCents: 102_000});
    });

    it('refunds the difference of a share that was started at the higher price', async () => {
        const {guestId, session} = await startOneShare();
        await reviseTerms(server, booking, {pricePerSeatCents: 7500});

        await server.pay(guestId, session);

        expect(server.getGatewayNetCents(guestId)).toBe(7500);
    });

    it('cannot go below the host and the open invitations', async () => {
        await createInvitations(server, booking, await createGuests(server, 4));

        await expect(reviseTerms(server, booking, {guestCount: 4})).rejects.toMatchObject({
            code: 'booking-guest-count-low',
            details: {minGuestCount: 5},
        });
    });

    it.each([
        ['change a paid deposit', {depositCents: 20_000}, 'deposit-locked'],
        ['bring the total below the deposit', {pricePerSeatCents: 2000}, 'deposit-exceeds-total'],
    ])('cannot %s', async (_, changes, code) => {
        await expect(reviseTerms(server, booking, changes)).rejects.toMatchObject({code});
    });
});

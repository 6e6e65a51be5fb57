import {DECLINED_CARD} from '../../../dev/functions/fakePaymentGateway';
import {listInvitations, readProposal} from '../../../dev/seed/bookingBuilders';
import {getProposals} from '../../../functions/src/proposals/collections';
import type {Proposal} from '../../../src/entities/proposal';
import {DAY_MS} from '../../../src/entities/time';
import type {TestServer} from '../../support/testServer';
import {
    answerRevision,
    cancelBooking,
    confirmBooking,
    listNotificationTitles,
    measureHostCents,
    reviseTerms,
    runJobAtCutoff,
    seatPayingGuests,
    setUpBookingServer,
    startOneShare,
} from './bookingFixture';

let server: TestServer;
let booking: Proposal;
setUpBookingServer(async ready => {
    server = ready;
    booking = await confirmBooking(server);
});

const settleBooking = () => runJobAtCutoff(server, booking);

describe('settlement of 12 × $85 with a $250 deposit', () => {
    it('charges a host who pays for everyone $770', async () => {
        await cancelBooking(server, booking, 'host');
        booking = await confirmBooking(server, {fundingPlan: 'hostPays'});
        await seatPayingGuests(server, booking, 1);

        expect(await measureHostCents(server, settleBooking)).toBe(77_000);
    });

    it('charges $90 when 8 of 11 have paid', async () => {
        await seatPayingGuests(server, booking, 8);

        expect(await measureHostCents(server, settleBooking)).toBe(9000);
    });

    it('refunds $165 when all 11 have paid', async () => {
        await seatPayingGuests(server, booking, 11);

        expect(await measureHostCents(server, settleBooking)).toBe(-16_500);
    });

    it('charges $180 when the price rose to $95 after 5 had paid and 3 paid later', async () => {
        await seatPayingGuests(server, booking, 5);
        await answerRevision(server, await reviseTerms(server, booking, {pricePerSeatCents: 9500}));
        await seatPayingGuests(server, booking, 3);

        expect(await measureHostCents(server, settleBooking)).toBe(18_000);
    });

    it('charges $50 when the price fell to $75 after 8 had paid', async () => {
        await seatPayingGuests(server, booking, 8);
        await reviseTerms(server, booking, {pricePerSeatCents: 7500});

        expect(await measureHostCents(server, settleBooking)).toBe(5000);
    });

    it('does not run before the cutoff', async () => {
        expect(await measureHostCents(server, () => runJobAtCutoff(server, booking, -1))).toBe(0);
    });

    it('charges once when two workers run it', async () => {
        expect(await measureHostCents(server, () => Promise.all([settleBooking(), settleBooking()]))).toBe(77_000);
    });

    it('expires an invitation that is unpaid', async () => {
        await startOneShare(server, booking);

        await settleBooking();

        expect(await listInvitations(server, booking.id)).toMatchObject([{status: 'expired'}]);
    });

    it('refunds a share that succeeds afterwards', async () => {
        const {guestId, session} = await startOneShare(server, booking);
        await settleBooking();

        await server.pay(guestId, session);

        expect(server.getGatewayNetCents(guestId)).toBe(0);
    });

    it('nets to the total when a share succeeds at the same time', async () => {
        const {guestId, session} = await startOneShare(server, booking);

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
        await startOneShare(server, booking);

        await runJobAtCutoff(server, booking, -DAY_MS);
        await runJobAtCutoff(server, booking, -1);

        const reminders = (await server.listNotifications('host')).filter(({topic}) => topic === 'reminders');
        expect(reminders.map(({body}) => body)).toEqual([
            'As things stand, on Mon, Jan 18 at 12:00 PM we’ll charge your card $770.00. We’re still waiting for Jun Li.',
        ]);
    });

    it('reaches a guest who has not paid', async () => {
        const {guestId} = await startOneShare(server, booking);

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

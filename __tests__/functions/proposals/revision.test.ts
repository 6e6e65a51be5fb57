import {createInvitations} from '../../../dev/seed/bookingBuilders';
import type {Proposal} from '../../../src/entities/proposal';
import type {TestServer} from '../../support/testServer';
import {
    answerRevision,
    confirmBooking,
    createGuests,
    readEvent,
    reviseTerms,
    runJobAtCutoff,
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
        const {guestId, session} = await startOneShare(server, booking);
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

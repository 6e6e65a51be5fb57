import type {Proposal} from '../../../src/entities/proposal';
import type {TestServer} from '../../support/testServer';
import {
    cancelBooking,
    confirmBooking,
    listNotificationTitles,
    measureHostCents,
    moveToCutoff,
    readEvent,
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

describe('cancellation', () => {
    it('refunds $930 when the host cancels before the cutoff with 8 guests paid', async () => {
        await seatPayingGuests(server, booking, 8);
        const capturedCents = server.getGatewayNetCents();

        await cancelBooking(server, booking, 'host');

        expect([capturedCents, server.getGatewayNetCents()]).toEqual([93_000, 0]);
    });

    it('refunds 8 guests $680 and the host $90 after settlement, and the chef keeps $250', async () => {
        await seatPayingGuests(server, booking, 8);
        await settleBooking();

        expect(await measureHostCents(server, () => cancelBooking(server, booking, 'host', 25_000))).toBe(-9000);
        expect(server.getGatewayNetCents()).toBe(25_000);
    });

    it('charges the host the $165 that settlement had refunded', async () => {
        await seatPayingGuests(server, booking, 11);
        await settleBooking();

        expect(await measureHostCents(server, () => cancelBooking(server, booking, 'host', 25_000))).toBe(16_500);
    });

    it('leaves the chef the deposit after the cutoff even if settlement has not run', async () => {
        await seatPayingGuests(server, booking, 1);
        moveToCutoff(server, booking);

        await cancelBooking(server, booking, 'host', 25_000);
        await server.runJob('advanceBookings');

        expect(server.getGatewayNetCents()).toBe(25_000);
    });

    it('refunds everything when the chef cancels after settlement', async () => {
        await seatPayingGuests(server, booking, 1);
        await settleBooking();

        expect(await cancelBooking(server, booking, 'chef')).toMatchObject({depositStatus: 'refunded'});
        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('is refused if the cutoff passed after the preview', async () => {
        moveToCutoff(server, booking);

        await expect(cancelBooking(server, booking, 'host', 0)).rejects.toMatchObject({code: 'booking-refund-changed'});
    });

    it('cancels the event and frees every seat', async () => {
        await startOneShare(server, booking);

        await cancelBooking(server, booking, 'chef');

        expect(await readEvent(server, booking)).toMatchObject({status: 'cancelled', seatsSold: 0, seatsReserved: 0});
    });

    it('tells a paying guest', async () => {
        const [guest] = await seatPayingGuests(server, booking, 1);

        await cancelBooking(server, booking, 'host');

        expect(await listNotificationTitles(server, guest!.id)).toContain('Dana’s 40th is cancelled');
    });
});

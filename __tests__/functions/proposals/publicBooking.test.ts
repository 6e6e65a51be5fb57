import {readProposal} from '../../../dev/seed/bookingBuilders';
import {createMember, createRandomId} from '../../../dev/seed/builders';
import {NO_ALLERGIES} from '../../../src/entities/allergies';
import {getHostTicketId, type Proposal} from '../../../src/entities/proposal';
import {MINUTE_MS} from '../../../src/entities/time';
import type {TestServer} from '../../support/testServer';
import {confirmBooking, moveToCutoff, reviseTerms, runJobAtCutoff, setUpBookingServer} from './bookingFixture';

let server: TestServer;
let booking: Proposal;
setUpBookingServer(async ready => {
    server = ready;
    [booking] = await Promise.all([
        confirmBooking(server, {offer: {visibility: 'public'}}),
        createMember(server, {id: 'buyer'}),
    ]);
});

async function startCheckout(buyerId = 'buyer') {
    const seats = {eventId: booking.eventId!, seatCount: 2};
    await server.call(buyerId, 'holdSeats', seats);
    return server.call(buyerId, 'startTicketPayment', {
        ...seats,
        ticketId: createRandomId(),
        expectedTotalCents: 17_000,
        allergies: NO_ALLERGIES,
        friendName: null,
    });
}

it('adds a sale in Discover to the running balance', async () => {
    await server.pay('buyer', await startCheckout());

    expect(await readProposal(server, booking.id)).toMatchObject({guestPaymentsCents: 17_000});
});

it('charges the host only for the seats that did not sell', async () => {
    await server.pay('buyer', await startCheckout());

    await runJobAtCutoff(server, booking);

    expect(server.getGatewayNetCents('host')).toBe(85_000);
});

it('refunds a buyer $10 a seat when the price falls to $75', async () => {
    await server.pay('buyer', await startCheckout());

    await reviseTerms(server, booking, {pricePerSeatCents: 7500});

    expect(server.getGatewayNetCents('buyer')).toBe(15_000);
});

it('does not sell the seats of the host’s companions', async () => {
    await server.call('host', 'setCompanionCount', {proposalId: booking.id, companionCount: 10});

    await expect(startCheckout()).rejects.toMatchObject({code: 'seats-unavailable'});
});

it('refunds a checkout that finishes after settlement', async () => {
    moveToCutoff(server, booking, -MINUTE_MS);
    const session = await startCheckout();
    await runJobAtCutoff(server, booking);

    await server.pay('buyer', session);

    expect(server.getGatewayNetCents('buyer')).toBe(0);
});

it('refuses to refund the host’s own ticket', async () => {
    const refund = server.call('host', 'refundTicket', {ticketId: getHostTicketId(booking.id)});

    await expect(refund).rejects.toMatchObject({code: 'host-ticket'});
});

it('lets the host refund seats that they bought in Discover', async () => {
    const {subjectId: ticketId} = await server.pay('host', await startCheckout('host'));

    expect(await server.call('host', 'refundTicket', {ticketId})).toMatchObject({refundCents: 17_000});
});

it('sells no seat of a private booking', async () => {
    booking = await confirmBooking(server);

    await expect(startCheckout()).rejects.toMatchObject({name: 'AppError'});
});

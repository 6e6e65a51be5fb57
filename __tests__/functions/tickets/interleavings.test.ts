import fc from 'fast-check';
import {createMember} from '../../../dev/seed/builders';
import {AppError} from '../../../src/entities/errors';
import type {PaymentSession} from '../../../src/entities/payment';
import {HOUR_MS, MINUTE_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

const CAPACITY = 5;

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

const actionArbitrary = fc.record({
    kind: fc.oneof(
        {weight: 30, arbitrary: fc.constantFrom('hold', 'release', 'start', 'buy', 'pay', 'fail', 'expire', 'refund')},
        {weight: 8, arbitrary: fc.constant('buy')},
        {weight: 1, arbitrary: fc.constant('cancel')},
    ),
    userId: fc.constantFrom('ann', 'bo', 'cy'),
    seatCount: fc.integer({min: 1, max: 3}),
});

/** The actions of one round run concurrently. */
const roundsArbitrary = fc.array(fc.array(actionArbitrary, {minLength: 1, maxLength: 4}), {
    minLength: 6,
    maxLength: 10,
});

function createActions(sale: Sale) {
    const {eventId} = sale;
    const sessions = new Map<string, PaymentSession>();
    async function completePayment(userId: string, outcome: 'approve' | 'decline') {
        const session = sessions.get(userId);
        return session && server.pay(userId, session, outcome);
    }
    return {
        hold: sale.hold,
        release: (userId: string) => server.call(userId, 'releaseSeats', {eventId}),
        start: async (userId: string, seatCount: number) =>
            sessions.set(userId, await sale.startPayment(userId, {seatCount})),
        buy: (userId: string, seatCount: number) => sale.buy(userId, {seatCount}),
        pay: (userId: string) => completePayment(userId, 'approve'),
        fail: (userId: string) => completePayment(userId, 'decline'),
        expire: async () => server.advanceTime(11 * MINUTE_MS),
        async refund(userId: string) {
            const ticket = (await sale.listTickets()).find(
                ({buyerId, status}) => buyerId === userId && status === 'paid',
            );
            return ticket && server.call(userId, 'refundTicket', {ticketId: ticket.id});
        },
        cancel: sale.cancel,
    };
}

function ignoreRefusal(error: unknown) {
    if (!(error instanceof AppError)) {
        throw error;
    }
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

it('never exceeds the capacity, and nets payments to the paid tickets, in any interleaving', async () => {
    await createMember(server, {id: 'cy'});
    const property = fc.asyncProperty(roundsArbitrary, async rounds => {
        const sale = await createSale(server, {capacity: CAPACITY});
        const actions = createActions(sale);
        const initialCents = server.getGatewayNetCents();

        for (const round of rounds) {
            await Promise.all(
                round.map(({kind, userId, seatCount}) => actions[kind](userId, seatCount).catch(ignoreRefusal)),
            );
            expect(await sale.getAvailableSeatCount()).toBeGreaterThanOrEqual(0);
        }
        server.advanceTime(HOUR_MS);
        await server.runJob('reconcilePayments');

        const event = await sale.getEvent();
        const paidTickets = (await sale.listTickets()).filter(ticket => ticket.status === 'paid');
        expect(event.seatsSold).toBe(sum(paidTickets.map(ticket => ticket.seats)));
        expect(event.seatsSold).toBeLessThanOrEqual(event.status === 'cancelled' ? 0 : CAPACITY);
        expect(server.getGatewayNetCents() - initialCents).toBe(sum(paidTickets.map(ticket => ticket.amountCents)));
    });

    await fc.assert(property, {seed: 2027, numRuns: 15});
});

import {WriteBatch} from 'firebase-admin/firestore';
import {HOUR_MS} from '../../../src/entities/time';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

type Step = 'commit' | 'createCharge' | 'getCharge' | 'refundCharge';
type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

let server: TestServer;
let sale: Sale;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server);
    silenceErrorLog();
});
afterEach(() => jest.restoreAllMocks());

/** Makes call number `callNumber` of `step` throw, before or after it takes effect. */
function injectFailure(step: Step, callNumber: number, timing: 'before' | 'after') {
    const target = (step === 'commit' ? WriteBatch.prototype : server.paymentGateway) as unknown as Record<
        Step,
        AsyncMethod
    >;
    const original = target[step];
    const injection = {hasFired: false};
    const spy = jest.spyOn(target, step).mockImplementation(async function (this: unknown, ...args) {
        if (spy.mock.calls.length !== callNumber) {
            return original.apply(this, args);
        }
        if (timing === 'after') {
            await original.apply(this, args);
        }
        injection.hasFired = true;
        throw new Error(`Injected failure ${timing} step=${step}`);
    });
    return injection;
}

/** Lets the jobs finish what the failure interrupted, with no action by the member. */
async function getRecoveredState() {
    await server.runJob('reconcilePayments');
    server.advanceTime(HOUR_MS);
    await server.runJob('reconcilePayments');
    const unfinished = await server.firestore.collection('payments').where('status', '==', 'pending').get();
    return {
        netCents: server.getGatewayNetCents(),
        availableSeatCount: await sale.getAvailableSeatCount(),
        ticketStatuses: (await sale.listTickets()).map(ticket => ticket.status),
        unfinishedPaymentCount: unfinished.size,
    };
}

const NOT_BOUGHT = {netCents: 0, availableSeatCount: 12, ticketStatuses: [], unfinishedPaymentCount: 0};
const BOUGHT = {netCents: 17000, availableSeatCount: 10, ticketStatuses: ['paid'], unfinishedPaymentCount: 0};
const REFUNDED = {...NOT_BOUGHT, ticketStatuses: ['refunded']};

it.each([
    ['before', 'the commit of the hold', 'commit', 1, NOT_BOUGHT],
    ['after', 'the commit of the hold', 'commit', 1, NOT_BOUGHT],
    ['before', 'the commit of the charge', 'commit', 2, NOT_BOUGHT],
    ['after', 'the commit of the charge', 'commit', 2, NOT_BOUGHT],
    ['before', 'creating the charge', 'createCharge', 1, NOT_BOUGHT],
    ['after', 'creating the charge', 'createCharge', 1, NOT_BOUGHT],
    ['before', 'reading the outcome', 'getCharge', 1, BOUGHT],
    ['after', 'reading the outcome', 'getCharge', 1, BOUGHT],
    ['before', 'the commit of the ticket', 'commit', 3, BOUGHT],
    ['after', 'the commit of the ticket', 'commit', 3, BOUGHT],
] as const)('recovers a purchase that fails %s %s', async (timing, _, step, callNumber, expectedState) => {
    injectFailure(step, callNumber, timing);

    const purchase = sale.hold('ann', 2).then(() => sale.buy('ann', {seatCount: 2}));

    await expect(purchase).rejects.toThrow('Injected failure');
    expect(await getRecoveredState()).toEqual(expectedState);
});

it.each([
    ['before', 'the commit of the refund', 'commit', 1, BOUGHT],
    ['after', 'the commit of the refund', 'commit', 1, REFUNDED],
    ['before', 'sending the refund', 'refundCharge', 1, REFUNDED],
    ['after', 'sending the refund', 'refundCharge', 1, REFUNDED],
    ['before', 'recording the refund as sent', 'commit', 2, REFUNDED],
    ['after', 'recording the refund as sent', 'commit', 2, REFUNDED],
] as const)('recovers a refund that fails %s %s', async (timing, _, step, callNumber, expectedState) => {
    const ticketId = await sale.buy('ann', {seatCount: 2});
    const injection = injectFailure(step, callNumber, timing);

    await Promise.allSettled([server.call('ann', 'refundTicket', {ticketId})]);

    expect(injection.hasFired).toBe(true);
    expect(await getRecoveredState()).toEqual(expectedState);
});

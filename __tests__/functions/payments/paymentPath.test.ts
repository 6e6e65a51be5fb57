import {createMember} from '../../../dev/seed/builders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getPayments} from '../../../functions/src/core/collections';
import type {ServerContext} from '../../../functions/src/core/context';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {addCharge, openPaymentSession} from '../../../functions/src/payments/charges';
import {addRefund} from '../../../functions/src/payments/refunds';
import {MINUTE_MS} from '../../../src/entities/time';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const TERMS = {
    purpose: 'ticket',
    subjectId: 'ticket',
    groupId: 'event',
    payerId: 'dana',
    chefId: 'ines',
    description: 'Supper',
    amountCents: 8500,
    method: 'sheet',
} as const;

let server: TestServer;
let handledStatuses: string[];
setUpTestServer(async testServer => {
    server = testServer;
    handledStatuses = [];
    server.chargeHandlers = {
        ticket: async (transaction, {status}) => transaction.afterCommit(async () => handledStatuses.push(status)),
    };
    await createMember(server, {id: 'dana'});
});

const storeCharge = (context: ServerContext = server) =>
    runTransaction(context, 'event', transaction => addCharge(transaction, 'owed', TERMS));
const startCharge = async () => openPaymentSession(server, await storeCharge());
const refundCharge = (maxCents?: number) =>
    runTransaction(server, 'event', transaction => addRefund(transaction, 'owed-1', maxCents));

it('keeps one charge for an obligation that is requested concurrently', async () => {
    await Promise.all([startCharge(), startCharge(), startCharge()]);

    expect(await listDocuments(getPayments(server))).toMatchObject([{id: 'owed-1', status: 'pending'}]);
});

it('starts a new charge after a declined one', async () => {
    await server.pay('dana', await startCharge(), 'decline');

    expect(await startCharge()).toMatchObject({paymentId: 'owed-2'});
});

it('does not believe a confirmation that the gateway does not report', async () => {
    const {paymentId} = await startCharge();

    expect(await server.call('dana', 'confirmPayment', {paymentId})).toMatchObject({status: 'pending'});
});

it('applies a charge once, however often it is confirmed', async () => {
    const session = await startCharge();

    await Promise.all([server.pay('dana', session), server.pay('dana', session), server.runJob('reconcilePayments')]);

    expect(handledStatuses).toEqual(['succeeded']);
});

it('refuses to confirm the payment of another member', async () => {
    const {paymentId} = await startCharge();
    await createMember(server, {id: 'marcus'});

    await expect(server.call('marcus', 'confirmPayment', {paymentId})).rejects.toMatchObject({code: 'not-allowed'});
});

it('reconciles a charge that a slow bank approves later', async () => {
    await server.pay('dana', await startCharge(), 'process');
    server.advanceTime(MINUTE_MS);

    await server.runJob('reconcilePayments');

    expect(handledStatuses).toEqual(['processing', 'succeeded']);
});

it('cancels a payment sheet that was abandoned for 30 minutes', async () => {
    await startCharge();
    server.advanceTime(30 * MINUTE_MS);

    await server.runJob('reconcilePayments');

    expect(await listDocuments(getPayments(server))).toMatchObject([{status: 'failed', failure: 'cancelled'}]);
});

it('never refunds more than is left of a charge', async () => {
    await server.pay('dana', await startCharge());

    expect([await refundCharge(1000), await refundCharge(), await refundCharge()]).toEqual([1000, 7500, 0]);
});

it('retries a refund that failed at the gateway', async () => {
    await server.pay('dana', await startCharge());
    silenceErrorLog();
    jest.spyOn(server.paymentGateway, 'refundCharge').mockRejectedValueOnce(new Error('The gateway is down'));
    await refundCharge();
    expect(server.getGatewayNetCents()).toBe(8500);

    await server.runJob('reconcilePayments');

    expect(server.getGatewayNetCents()).toBe(0);
});

it('refuses a charge if no vendor is configured', async () => {
    await expect(storeCharge({...server, paymentGateway: null})).rejects.toMatchObject({code: 'payments-unavailable'});
});

import {deleteApp} from 'firebase-admin/app';
import {createDevDependencies} from '../../dev/functions/devDependencies';
import {createFakePaymentGateway, type FakeCharge} from '../../dev/functions/fakePaymentGateway';
import {createFakePurchaseVerifier} from '../../dev/functions/fakePurchaseVerifier';
import {createMemoryState} from '../../dev/functions/fakeState';
import {createRandomId} from '../../dev/seed/builders';
import {createSeedContext} from '../../dev/seed/seedContext';
import {clearFirestore} from '../../dev/stack/emulators';
import {getPortOffset} from '../../dev/stack/runScript';
import {listDocuments} from '../../functions/src/core/collection';
import {getNotifications} from '../../functions/src/core/collections';
import type {Email, Sms} from '../../functions/src/core/senders';
import {FEATURES} from '../../functions/src/features';

/** Monday, January 11, 2027, at noon Eastern. */
export const TEST_START = Date.parse('2027-01-11T12:00:00-05:00');

function createTestServer(projectId: string) {
    let now = TEST_START;
    const clock = {now: () => now};
    const fakeRecords = new Map<string, unknown>();
    const sentEmails: Email[] = [];
    const sentSms: Sms[] = [];
    const context = createSeedContext({
        ...createDevDependencies(getPortOffset(), clock, projectId),
        emailSender: {sendEmail: async email => void sentEmails.push(email)},
        smsSender: {sendSms: async sms => void sentSms.push(sms)},
        paymentGateway: createFakePaymentGateway(createMemoryState(fakeRecords), clock),
        purchaseVerifier: createFakePurchaseVerifier(createMemoryState(fakeRecords), clock),
    });
    return Object.assign(context, {
        sentEmails,
        sentSms,
        setTime: (time: number | string) => void (now = new Date(time).getTime()),
        advanceTime: (durationMs: number) => void (now += durationMs),
        runJob: (name: string) => FEATURES.jobs[name]!.run(context),
        runTrigger: (name: string, params: {id: string} & Record<string, string>) =>
            FEATURES.triggers[name]!.handle(context, params),
        listNotifications: (userId: string) => listDocuments(getNotifications(context).where('userId', '==', userId)),
        /** Returns what the gateway has captured from `userId`, or from everyone, net of refunds. */
        getGatewayNetCents: (userId?: string) =>
            [...fakeRecords]
                .filter(([path]) => path.startsWith('devCharges/'))
                .map(([, charge]) => charge as FakeCharge)
                .filter(charge => charge.state.status === 'succeeded' && (!userId || charge.userId === userId))
                .flatMap(charge => [charge.amountCents, ...Object.values(charge.refundCentsByKey).map(cents => -cents)])
                .reduce((sum, cents) => sum + cents, 0),
    });
}

export type TestServer = ReturnType<typeof createTestServer>;

/**
 * Gives each test of the file an empty database, a stopped clock and fresh fakes. Handlers run in this process, under
 * a project id for which no trigger fires.
 */
export function setUpTestServer(onReady: (server: TestServer) => unknown) {
    const projectId = `demo-test-${createRandomId().slice(0, 12)}`;
    let server: TestServer;
    beforeEach(async () => {
        server = createTestServer(projectId);
        await onReady(server);
    });
    afterEach(() => clearFirestore(getPortOffset(), projectId));
    afterAll(async () => {
        await server.firestore.terminate();
        await deleteApp(server.auth.app);
    });
}

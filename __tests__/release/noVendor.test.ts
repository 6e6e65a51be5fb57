import {deleteApp} from 'firebase-admin/app';
import {createFakePurchaseToken} from '../../dev/fakes/fakePurchaseToken';
import {createAcceptedBooking, createConfirmedBooking, createInvitations} from '../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember, SAMPLE_ADDRESS} from '../../dev/seed/builders';
import {createPlan} from '../../dev/seed/mealPrepBuilders';
import type {Dependencies} from '../../functions/src/core/context';
import {invokeCallable} from '../../functions/src/core/invokeCallable';
import {createProductionDependencies} from '../../functions/src/productionDependencies';
import {NO_ALLERGIES as allergies} from '../../src/entities/allergies';
import type {CallableName, CallableRequest} from '../../src/entities/callables';
import {readDocumentVersions} from '../support/listAllDocuments';
import {setUpTestServer, type TestServer} from '../support/testServer';

/** The adapters are created and never used. */
const SETTINGS = {
    HMAC_SECRET: 'unused',
    SMTP_URL: 'smtp://127.0.0.1',
    SMS_GATEWAY_URL: 'https://127.0.0.1',
    SMS_GATEWAY_TOKEN: 'unused',
};

const PARTIES = {hostId: 'member', chefId: 'chef'};

let production: Dependencies;
let server: TestServer;

beforeAll(() => {
    Object.assign(process.env, SETTINGS);
    production = createProductionDependencies();
});
afterAll(() => deleteApp(production.auth.app));
setUpTestServer(ready => {
    server = ready;
    return Promise.all([createMember(server, {id: 'member'}), createChef(server, {id: 'chef'})]);
});

/** Calls `name` with the vendors of the production entry point. Returns the refusal and the documents that changed. */
async function callWithoutVendors<Name extends CallableName>(userId: string, name: Name, data: CallableRequest<Name>) {
    const {paymentGateway, purchaseVerifier} = production;
    const context = {...server, paymentGateway, purchaseVerifier, ipAddress: '127.0.0.1'};
    const before = await readDocumentVersions(server);
    const code = await invokeCallable(context, {name, userId, data}).then(
        () => null,
        error => error.code,
    );
    const after = await readDocumentVersions(server);
    return {code, changedPaths: Object.keys({...before, ...after}).filter(path => before[path] !== after[path])};
}

it('refuses a ticket and holds no seat', async () => {
    const {id: eventId} = await createEvent(server, {id: 'chef', name: 'Inês Medeiros'});
    const order = {ticketId: 'newTicket', eventId, seatCount: 2, expectedTotalCents: 17_000};

    const outcome = await callWithoutVendors('member', 'startTicketPayment', {...order, allergies, friendName: null});

    expect(outcome).toEqual({code: 'payments-unavailable', changedPaths: []});
});

it('refuses a deposit and leaves the booking unconfirmed', async () => {
    const {id: proposalId, termsVersion} = await createAcceptedBooking(server, PARTIES);

    const outcome = await callWithoutVendors('member', 'startDepositPayment', {proposalId, termsVersion});

    expect(outcome).toEqual({code: 'payments-unavailable', changedPaths: []});
});

it('refuses a guest’s share and leaves the invitation open', async () => {
    const guest = await createMember(server, {id: 'guest'});
    const [invitation] = await createInvitations(server, await createConfirmedBooking(server, PARTIES), [guest]);
    const answer = {invitationId: invitation!.id, allergies, expectedShareCents: 8500};

    const outcome = await callWithoutVendors('guest', 'acceptInvitation', answer);

    expect(outcome).toEqual({code: 'payments-unavailable', changedPaths: []});
});

it('refuses a meal prep subscription', async () => {
    const plan = await createPlan(server, {id: 'chef'});

    const outcome = await callWithoutVendors('member', 'subscribeToMealPrep', {
        subscriptionId: 'newSubscription',
        planId: plan.id,
        terms: plan,
        deliveryDay: 'wed',
        slot: '17:00-19:00',
        address: SAMPLE_ADDRESS,
        allergies,
    });

    expect(outcome).toEqual({code: 'payments-unavailable', changedPaths: []});
});

it('refuses to save a card', async () => {
    const outcome = await callWithoutVendors('member', 'startCardSetup', {setupId: 'newSetup'});

    expect(outcome).toEqual({code: 'payments-unavailable', changedPaths: []});
});

it('refuses a chef plan, even with a token of the fake store', async () => {
    const purchaseToken = createFakePurchaseToken({purchaseId: 'one', planId: 'chef-pro-yearly', willRenew: true});

    const outcome = await callWithoutVendors('chef', 'verifyChefPurchase', {purchaseToken});

    expect(outcome).toEqual({code: 'billing-unavailable', changedPaths: []});
});

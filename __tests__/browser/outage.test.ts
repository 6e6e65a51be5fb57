import type {Route} from 'playwright-core';
import type {PhonePage} from '../../dev/browser/PhonePage';
import {getPorts} from '../../dev/environment';
import {createChef, createEvent, createMember} from '../../dev/seed/builders';
import {getPortOffset} from '../../dev/stack/runScript';
import {listDocuments} from '../../functions/src/core/collection';
import {getPayments, getTickets} from '../../functions/src/core/collections';
import {getMessages} from '../../functions/src/threads/collections';
import {MEMBER_PHONE, receiveCode, requestPhoneCode} from '../support/browserSignIn';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';
import {createProposalThread, PROPOSAL_THREAD} from '../support/threadFixture';

const UNREACHABLE_MESSAGE = 'We couldn’t reach Tableleaf. Check your connection and try again.';
const QUERY_TIMEOUT_MS = 15_000;
const DINNER_CARD = /Sunday Supper.*\$85/;

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

let phone: PhonePage;
afterEach(() => phone.page.close());

/** Fails this page's requests to an emulator, except those that match `keptPattern`. The emulator keeps running. */
async function startOutage(emulator: 'functions' | 'firestore', keptPattern?: RegExp) {
    const port = String(getPorts(getPortOffset())[emulator]);
    await phone.page.route(
        url => url.port === port && !keptPattern?.test(url.pathname),
        route => route.abort('connectionrefused'),
    );
}

function endOutage() {
    return phone.page.unrouteAll();
}

function readField(label: string) {
    return phone.getActiveArea().getByRole('textbox', {name: label, exact: true}).inputValue();
}

describe('sign-in', () => {
    beforeEach(async () => {
        await createMember(server, {phone: MEMBER_PHONE});
        await createEvent(server, await createChef(server));
        phone = await openPhone(null);
    });

    it('keeps the phone number and the code while the functions are unreachable', async () => {
        await startOutage('functions');
        await requestPhoneCode(phone);
        await phone.waitForText(UNREACHABLE_MESSAGE);
        expect(await readField('Phone number')).toBe('(617) 555-0142');
        await endOutage();
        await phone.tap(/Try again|Text me a code/);

        const code = await receiveCode(phone, server);
        await startOutage('functions');
        await phone.fill('6-digit code', code);
        await phone.waitForText(UNREACHABLE_MESSAGE);
        expect(await readField('6-digit code')).toBe(code);
        await endOutage();
        await phone.tap('Try again');

        await phone.tap(DINNER_CARD);
    });

    it('needs no new code if Firestore is unreachable after the code is accepted', async () => {
        await requestPhoneCode(phone);
        const code = await receiveCode(phone, server);
        await phone.page.clock.install();
        await startOutage('firestore');

        await phone.fill('6-digit code', code);
        await phone.page.waitForFunction(() => window.tableleaf.client.session.getState().status === 'loading');
        await phone.page.clock.fastForward(QUERY_TIMEOUT_MS);

        await phone.waitForText('We couldn’t load your account.');
        await endOutage();
        await phone.tap('Try again');
        await phone.tap(DINNER_CARD);
    });
});

describe('checkout', () => {
    beforeEach(async () => {
        await createMember(server, {id: 'dana'});
        await createEvent(server, await createChef(server));
        phone = await openPhone('dana');
        await phone.tap(DINNER_CARD);
        await phone.tap('Buy seats');
        await phone.tap('Increase Seats');
        await phone.waitForText(/Your seats are held for/);
    });

    it('keeps the seats and the allergies while the functions are unreachable', async () => {
        await phone.tap('Add');
        await phone.tap('Eggs');
        await phone.tap('Done');
        await startOutage('functions');

        await phone.tap('Pay $170.00');

        await phone.waitForText(UNREACHABLE_MESSAGE);
        await endOutage();
        await phone.tap(/Try again|Pay \$170\.00/);
        await phone.tap('Confirm $170.00');
        await phone.waitForText('You’re going!');
        expect(await listDocuments(getTickets(server))).toMatchObject([
            {seats: 2, status: 'paid', allergies: {allergens: ['eggs']}},
        ]);
    });

    it('charges once if the functions become unreachable after the card is submitted', async () => {
        await phone.tap('Pay $170.00');
        await phone.waitForText('Pay with card');
        // The fake payment sheet reaches its gateway through `devControl`; a vendor's would not use the functions.
        await startOutage('functions', /devControl/);

        await phone.tap('Confirm $170.00');

        await phone.waitForText('We’re still confirming your payment.');
        await endOutage();
        await phone.waitForText('You’re going!');
        expect(await listDocuments(getPayments(server))).toMatchObject([{amountCents: 17_000, status: 'succeeded'}]);
    });
});

it('starts no payment for a seat count whose hold fails after Pay was tapped', async () => {
    await createMember(server, {id: 'dana'});
    await createEvent(server, await createChef(server));
    phone = await openPhone('dana');
    await phone.tap(DINNER_CARD);
    await phone.tap('Buy seats');
    await phone.waitForText(/Your seat is held for/);
    const heldRoutes: Route[] = [];
    await phone.page.route('**/holdSeats', route => void heldRoutes.push(route));
    await Promise.all([phone.page.waitForRequest('**/holdSeats'), phone.tap('Increase Seats')]);
    await phone.tap('Pay $170.00');
    const paymentRequest = phone.page.waitForRequest('**/startTicketPayment');

    await heldRoutes[0]!.abort('connectionrefused');

    await phone.waitForText(UNREACHABLE_MESSAGE);
    await phone.tap('Pay $85.00');
    expect((await paymentRequest).postDataJSON()).toMatchObject({data: {seatCount: 1}});
});

it('keeps a message while Firestore is unreachable, and sends it once on Retry', async () => {
    await createProposalThread(server);
    phone = await openPhone('dana');
    await phone.open('Threads/Proposal', {proposalId: PROPOSAL_THREAD.id});
    await phone.fill('Message', 'Is 4:30 early enough?');
    await startOutage('firestore');

    await phone.tap('Send');

    await phone.waitForText('Not sent.');
    await phone.waitForText('Is 4:30 early enough?');
    await endOutage();
    await phone.tap('Retry');
    await phone.page.getByText(/Not sent\.|Sending…/).waitFor({state: 'hidden'});
    expect(await listDocuments(getMessages(server, PROPOSAL_THREAD))).toMatchObject([{body: 'Is 4:30 early enough?'}]);
});

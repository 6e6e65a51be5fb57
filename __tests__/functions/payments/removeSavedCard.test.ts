import {APPROVED_CARD} from '../../../dev/functions/fakePaymentGateway';
import {
    createAcceptedBooking,
    createConfirmedBooking,
    createRequest,
    startDeposit,
} from '../../../dev/seed/bookingBuilders';
import {createChef, createMember} from '../../../dev/seed/builders';
import {createPlan, requestSubscription} from '../../../dev/seed/mealPrepBuilders';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const PARTIES = {hostId: 'dana', chefId: 'ines'};

let server: TestServer;
let member: User;
setUpTestServer(async testServer => {
    server = testServer;
    [member] = await Promise.all([createMember(server, {id: 'dana'}), createChef(server, {id: 'ines'})]);
    await server.paymentGateway.setSavedCard('dana', APPROVED_CARD);
});

const removeCard = () => server.call('dana', 'removeSavedCard', {});
const subscribe = async () => requestSubscription(server, member, await createPlan(server, {id: 'ines'}));

async function hostPastDinner() {
    await createConfirmedBooking(server, PARTIES);
    server.advanceTime(11 * DAY_MS);
    await server.runJob('advanceBookings');
}

async function startSlowDeposit() {
    await server.pay('dana', await startDeposit(server, await createAcceptedBooking(server, PARTIES)), 'process');
}

it.each([
    ['nothing booked', async () => undefined],
    ['only a request', () => createRequest(server, PARTIES)],
    ['a past, settled dinner', hostPastDinner],
])('removes the card of a member with %s', async (_, arrange) => {
    await arrange();

    await removeCard();

    expect(await server.call('dana', 'getSavedCard', {})).toEqual({card: null});
});

it.each([
    ['a subscription', subscribe, 'Weeknight Suppers'],
    ['a confirmed booking', () => createConfirmedBooking(server, PARTIES), 'Dana’s 40th'],
    ['a deposit that is still at the bank', startSlowDeposit, 'Dana’s 40th'],
])('refuses while %s depends on the card', async (_, arrange, title) => {
    await arrange();

    await expect(removeCard()).rejects.toMatchObject({code: 'saved-card-in-use', details: {title}});
});

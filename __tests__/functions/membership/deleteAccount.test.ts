import {APPROVED_CARD} from '../../../dev/functions/fakePaymentGateway';
import {createApplication} from '../../../dev/seed/applicants';
import {
    createConfirmedBooking,
    createInvitations,
    createRequest,
    listInvitations,
} from '../../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {createPlan, requestSubscription} from '../../../dev/seed/mealPrepBuilders';
import {getDocument, listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getAttendees, getEvents, getPayments, getUsers} from '../../../functions/src/core/collections';
import {suspendMember} from '../../../functions/src/membership/backOffice/members';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
let member: User;
let chef: User;
setUpTestServer(async testServer => {
    server = testServer;
    [member, chef] = await Promise.all([createMember(server), createChef(server)]);
});

const deleteAccount = (userId = member.id) => server.call(userId, 'deleteAccount', {});
const getUser = (userId = member.id) => getDocument(getUsers(server).doc(userId));
const listCommitmentKinds = async ({id}: User) =>
    (await server.call(id, 'listCommitments', {})).commitments.map(({kind}) => kind);
const buyTicket = async () => createPaidTicket(server, await createEvent(server, chef), member);
const getParties = () => ({hostId: member.id, chefId: chef.id});

async function attendDinner() {
    const ticket = await buyTicket();
    server.advanceTime(11 * DAY_MS);
    return ticket;
}

it.each([
    ['an upcoming dinner', buyTicket, ['ticket'], ['publicDinner']],
    ['a past dinner', attendDinner, [], []],
    ['a request', () => createRequest(server, getParties()), ['privateDinner'], ['privateDinner']],
    ['a confirmed booking', () => createConfirmedBooking(server, getParties()), ['privateDinner'], ['privateDinner']],
    [
        'a subscription',
        async () => requestSubscription(server, member, await createPlan(server, chef)),
        ['subscription'],
        ['subscriber'],
    ],
])('lists the commitments of the member and the chef of %s', async (_, arrange, memberKinds, chefKinds) => {
    await arrange();

    expect([await listCommitmentKinds(member), await listCommitmentKinds(chef)]).toEqual([memberKinds, chefKinds]);
});

it('counts a charge that is still at the bank as a commitment', async () => {
    const {paymentId} = await attendDinner();

    await getPayments(server).doc(paymentId!).update({status: 'processing'});

    expect(await listCommitmentKinds(member)).toEqual(['payment']);
});

it('refuses while the member has a commitment', async () => {
    await buyTicket();

    await expect(deleteAccount()).rejects.toMatchObject({code: 'account-has-commitments'});
});

it('keeps the amount of a payment and drops its card', async () => {
    await attendDinner();

    await deleteAccount();

    expect(await listDocuments(getPayments(server))).toMatchObject([
        {amountCents: 8500, status: 'succeeded', card: null},
    ]);
});

it('leaves an anonymous seat on a past dinner', async () => {
    const {eventId} = await attendDinner();

    await deleteAccount();

    expect(await listDocuments(getAttendees(server, eventId))).toMatchObject([
        {displayName: 'Ex-member', seatCount: 1},
    ]);
});

it('removes the saved card at the gateway', async () => {
    await server.paymentGateway.setSavedCard(member.id, APPROVED_CARD);

    await deleteAccount();

    expect(await server.paymentGateway.getSavedCard(member.id)).toBeNull();
});

it('returns the seat of an unanswered invitation to its host', async () => {
    const host = await createMember(server, {name: 'Marcus Okafor'});
    const proposal = await createConfirmedBooking(server, {hostId: host.id, chefId: chef.id});
    await createInvitations(server, proposal, [member]);

    await deleteAccount();

    expect(await listInvitations(server, proposal.id)).toMatchObject([{status: 'declined', email: ''}]);
    expect((await requireDocument(getEvents(server).doc(proposal.eventId!))).seatsReserved).toBe(0);
});

it('deletes an applicant’s ID, certificate and signatures', async () => {
    const applicantId = await createApplication(server, {role: 'chef'});

    await deleteAccount(applicantId);

    const collectionIds = (await server.firestore.listCollections()).map(({id}) => id);
    expect(collectionIds.sort()).toEqual(['chefs', 'identifierOwners', 'profiles', 'rateLimits', 'users']);
});

it('lets a suspended member delete their account', async () => {
    await suspendMember({...server, operator: 'test'}, member.id, 'Spam');

    await deleteAccount();

    expect(await getUser()).toBeNull();
});

it('completes on a retry after a step failed', async () => {
    await attendDinner();
    jest.spyOn(server.paymentGateway, 'removeSavedCard').mockRejectedValueOnce(new Error('Gateway outage'));
    await expect(deleteAccount()).rejects.toThrow('Gateway outage');

    await deleteAccount();

    expect(await getUser()).toBeNull();
});

import {createMember, createRandomId} from '../../../dev/seed/builders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getOutgoingEmails} from '../../../functions/src/core/collections';
import {DAY_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
setUpTestServer(testServer => createMember((server = testServer), {id: 'dana'}));

const inviteFriend = (email: string, invitationId = createRandomId()) =>
    server.call('dana', 'inviteFriend', {invitationId, name: 'Ann Lindqvist', email});
const inviteFriends = (count: number) =>
    Promise.allSettled(Array.from({length: count}, (_, index) => inviteFriend(`friend${index}@example.com`)));
const listEmails = () => listDocuments(getOutgoingEmails(server));

it('emails the normalized address in the member’s name', async () => {
    await inviteFriend(' Ann@Example.com ');

    expect(await listEmails()).toMatchObject([{to: 'ann@example.com', title: 'Dana Kim invited you to Tableleaf'}]);
});

it('sends one email when the request is retried', async () => {
    await inviteFriend('ann@example.com', 'invitation1');
    await inviteFriend('ann@example.com', 'invitation1');

    expect(await listEmails()).toHaveLength(1);
});

it('sends one email when two requests for an address overlap', async () => {
    await Promise.allSettled([inviteFriend('ann@example.com'), inviteFriend('ANN@example.com')]);

    expect(await listEmails()).toHaveLength(1);
});

it('refuses the same address within 30 days', async () => {
    await inviteFriend('ann@example.com');
    server.advanceTime(30 * DAY_MS - 1);

    await expect(inviteFriend('ann@example.com')).rejects.toMatchObject({code: 'friend-already-invited'});
});

it('sends 10 of 12 concurrent invitations', async () => {
    await inviteFriends(12);

    expect(await listEmails()).toHaveLength(10);
});

it('allows more invitations 24 hours after reaching the limit', async () => {
    await inviteFriends(10);
    server.advanceTime(DAY_MS);

    await expect(inviteFriend('ann@example.com')).resolves.toEqual({});
});

it.each([
    ['Dana@example.com', 'friend-is-self'],
    ['ann', 'invalid-input'],
    ['ann@example.com, bo@example.com', 'invalid-input'],
    ['ann@example.com\nBcc: bo@example.com', 'invalid-input'],
])('refuses %j with %s', async (email, code) => {
    await expect(inviteFriend(email)).rejects.toMatchObject({code});
});

import {createPlan, startSubscription} from '../../../dev/seed/mealPrepBuilders';
import {createMessage} from '../../../dev/seed/threads';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getMealPrepActivities} from '../../../functions/src/mealPrep/collections';
import {getMessages, getThreadStates} from '../../../functions/src/threads/collections';
import type {ThreadKey} from '../../../src/entities/thread';
import {MINUTE_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, TEST_START, type TestServer} from '../../support/testServer';
import {createProposalThread, postMessage, PROPOSAL_THREAD} from '../../support/threadFixture';

let server: TestServer;
let parties: {dana: User; ines: User};
setUpTestServer(async testServer => {
    server = testServer;
    parties = await createProposalThread(server);
});

const getState = (userId: string) => requireDocument(getThreadStates(server, PROPOSAL_THREAD).doc(userId));
const runTrigger = (id: string) => server.runTrigger('deliverProposalMessage', {parentId: 'proposal1', id});
const listMessageNotifications = async (userId: string) =>
    (await server.listNotifications(userId)).filter(({topic}) => topic === 'messages');

it('notifies the other party with a link to the thread', async () => {
    await postMessage(server, 'ines', 'No almonds.');

    expect(await listMessageNotifications('dana')).toMatchObject([
        {title: 'Inês sent a message', body: 'No almonds.', route: 'proposal-thread/proposal1'},
    ]);
});

it('counts a message as unread for its recipient only', async () => {
    await postMessage(server, 'ines', 'No almonds.');

    expect([await getState('dana'), await getState('ines')]).toMatchObject([{unreadCount: 1}, {unreadCount: 0}]);
});

it('counts and notifies once when the trigger repeats', async () => {
    const messageId = await createMessage(server, PROPOSAL_THREAD, {senderId: 'ines', body: 'Hello'});

    await Promise.all([runTrigger(messageId), runTrigger(messageId)]);
    await runTrigger(messageId);

    expect(await getState('dana')).toMatchObject({unreadCount: 1});
    expect(await listMessageNotifications('dana')).toHaveLength(1);
});

it('keeps the latest message as the preview when triggers arrive out of order', async () => {
    const olderId = await createMessage(server, PROPOSAL_THREAD, {
        senderId: 'ines',
        body: 'First',
        sentAt: TEST_START - 1,
    });
    await postMessage(server, 'ines', 'Second');

    await runTrigger(olderId);

    expect(await getState('dana')).toMatchObject({unreadCount: 2, lastMessage: {body: 'Second'}});
});

it('keeps sentAt as a timestamp, so the order of the thread holds', async () => {
    const messageId = await postMessage(server, 'ines', 'Hello');

    const {sentAt} = await requireDocument(getMessages(server, PROPOSAL_THREAD).doc(messageId));
    expect(sentAt.toDate().toISOString()).toBe('2027-01-11T17:00:00.000Z');
});

it.each([
    [4, 1],
    [5, 2],
])('with a second unread message after %i minutes, has notified %i times', async (minutes, expectedCount) => {
    await postMessage(server, 'ines', 'First');
    server.advanceTime(minutes * MINUTE_MS);

    await postMessage(server, 'ines', 'Second');

    expect(await listMessageNotifications('dana')).toHaveLength(expectedCount);
});

it('notifies again at once after the recipient has read the thread', async () => {
    await postMessage(server, 'ines', 'First');
    await getThreadStates(server, PROPOSAL_THREAD).doc('dana').update({unreadCount: 0});

    await postMessage(server, 'ines', 'Second');

    expect(await listMessageNotifications('dana')).toHaveLength(2);
});

it('shortens a long message without splitting an emoji', async () => {
    await postMessage(server, 'ines', '🥟'.repeat(200));

    expect(await listMessageNotifications('dana')).toMatchObject([{body: `${'🥟'.repeat(140)}…`}]);
});

describe('in a subscription', () => {
    let thread: ThreadKey;
    beforeEach(async () => {
        const plan = await createPlan(server, parties.ines);
        thread = {kind: 'subscription', id: await startSubscription(server, parties.dana, plan, {id: 'subscription1'})};
    });

    it('links the notification to the subscription’s thread', async () => {
        const id = await createMessage(server, thread, {senderId: 'dana', body: 'More soup'});

        await server.runTrigger('deliverSubscriptionMessage', {parentId: thread.id, id});

        expect(await listMessageNotifications('ines')).toMatchObject([{route: 'subscription-thread/subscription1'}]);
    });

    it.each([
        ['dana', ['“More soup”']],
        ['ines', []],
    ])('after a message from %s, the activity feed has %j', async (senderId, expectedDetails) => {
        await postMessage(server, senderId, 'More soup', thread);

        const activities = await listDocuments(getMealPrepActivities(server).where('kind', '==', 'message'));
        expect(activities.map(activity => activity.detail)).toEqual(expectedDetails);
    });
});

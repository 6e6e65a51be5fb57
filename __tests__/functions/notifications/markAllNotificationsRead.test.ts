import {createMember} from '../../../dev/seed/builders';
import {addNotification} from '../../../functions/src/core/notify';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
setUpTestServer(async testServer => {
    server = testServer;
    await createMember(server, {id: 'dana'});
});

function addNotifications(userId: string, count: number) {
    return runTransaction(server, userId, async transaction => {
        for (let index = 0; index < count; index += 1) {
            addNotification(transaction, {userId, topic: 'messages', title: 'Hello', body: '', route: null});
        }
    });
}

async function countUnread(userId: string) {
    return (await server.listNotifications(userId)).filter(notification => !notification.isRead).length;
}

it('marks more than one page of notifications', async () => {
    await addNotifications('dana', 201);

    await server.call('dana', 'markAllNotificationsRead', {});

    expect(await countUnread('dana')).toBe(0);
});

it('leaves the notifications of other members unread', async () => {
    await addNotifications('marcus', 2);

    await server.call('dana', 'markAllNotificationsRead', {});

    expect(await countUnread('marcus')).toBe(2);
});

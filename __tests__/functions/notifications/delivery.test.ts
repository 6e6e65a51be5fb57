import {createMember} from '../../../dev/seed/builders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getOutgoingEmails, getUsers} from '../../../functions/src/core/collections';
import {addNotification, addOutgoingEmail} from '../../../functions/src/core/notify';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {getDeliveries} from '../../../functions/src/notifications/deliverOnce';
import type {NotificationTopic} from '../../../src/entities/notification';
import {HOUR_MS, MINUTE_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const CONTENT = {title: 'You’re going', body: 'Two seats.', route: 'ticket/t1'} as const;

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

/** Notifies a member with an email address and an opted-in phone, and returns a function that runs the trigger. */
async function notifyMember(topic: NotificationTopic, overrides: Partial<User> = {}) {
    await createMember(server, {id: 'dana', phone: '+16175550101', smsOptIn: true, ...overrides});
    await runTransaction(server, 'dana', async transaction =>
        addNotification(transaction, {...CONTENT, userId: 'dana', topic}),
    );
    const [notification] = await server.listNotifications('dana');
    return () => server.runTrigger('deliverNotification', {id: notification!.id});
}

const countMessages = () => ({emailCount: server.sentEmails.length, smsCount: server.sentSms.length});

it('addresses the email and the SMS to the member', async () => {
    const deliver = await notifyMember('tickets');

    await deliver();

    expect(server.sentEmails).toMatchObject([{to: 'dana@example.com', subject: 'You’re going'}]);
    expect(server.sentSms).toEqual([
        {to: '+16175550101', text: `Tableleaf: You’re going\nTwo seats.\n${server.config.httpBaseUrl}/open/ticket/t1`},
    ]);
});

it.each<[NotificationTopic, Partial<User>, number, number]>([
    ['reminders', {}, 1, 1],
    ['chefUpdates', {}, 1, 1],
    ['bookings', {}, 1, 0],
    ['messages', {}, 1, 0],
    ['tickets', {smsOptIn: false}, 1, 0],
    ['tickets', {phone: null}, 1, 0],
    ['tickets', {email: null}, 0, 1],
    ['tickets', {mutedEmailTopics: ['tickets']}, 0, 1],
    ['account', {mutedEmailTopics: ['account']}, 1, 0],
])('delivers %s to a member with %j as %i email and %i SMS', async (topic, overrides, emailCount, smsCount) => {
    const deliver = await notifyMember(topic, overrides);

    await deliver();

    expect(countMessages()).toEqual({emailCount, smsCount});
});

it('sends once when the trigger repeats', async () => {
    const deliver = await notifyMember('tickets');

    await deliver();
    await deliver();

    expect(countMessages()).toEqual({emailCount: 1, smsCount: 1});
});

it('sends once when the trigger runs concurrently', async () => {
    const deliver = await notifyMember('tickets');

    await Promise.allSettled([deliver(), deliver(), deliver()]);

    expect(countMessages()).toEqual({emailCount: 1, smsCount: 1});
});

it('retries only the channel that failed', async () => {
    const deliver = await notifyMember('tickets');
    jest.spyOn(server.emailSender, 'sendEmail').mockRejectedValueOnce(new Error('SMTP is down'));
    await expect(deliver()).rejects.toThrow('SMTP is down');

    await deliver();

    expect(countMessages()).toEqual({emailCount: 1, smsCount: 1});
});

it('takes over from a worker that stopped while sending', async () => {
    const deliver = await notifyMember('bookings');
    await new Promise<void>(resolve => {
        jest.spyOn(server.emailSender, 'sendEmail').mockImplementationOnce(() => new Promise(() => resolve()));
        void deliver();
    });
    await expect(deliver()).rejects.toThrow('is leased');
    server.advanceTime(2 * MINUTE_MS);

    await deliver();

    expect(server.sentEmails).toHaveLength(1);
});

it('stops after 12 failed attempts', async () => {
    silenceErrorLog();
    const deliver = await notifyMember('bookings');
    const sendEmail = jest.spyOn(server.emailSender, 'sendEmail').mockRejectedValue(new Error('No such mailbox'));
    for (let attempt = 1; attempt <= 12; attempt += 1) {
        await expect(deliver()).rejects.toThrow();
    }

    await deliver();

    expect(sendEmail).toHaveBeenCalledTimes(12);
});

it('sends nothing that is more than a day old', async () => {
    const deliver = await notifyMember('tickets');
    server.advanceTime(25 * HOUR_MS);

    await deliver();

    expect(countMessages()).toEqual({emailCount: 0, smsCount: 0});
});

it('sends nothing to a deleted account', async () => {
    const deliver = await notifyMember('tickets');
    await getUsers(server).doc('dana').delete();

    await deliver();

    expect(countMessages()).toEqual({emailCount: 0, smsCount: 0});
});

it.each([
    [23, 2],
    [25, 0],
])('after %i hours keeps %i delivery records', async (hourCount, expectedCount) => {
    const deliver = await notifyMember('tickets');
    await deliver();
    server.advanceTime(hourCount * HOUR_MS);

    await server.runJob('purgeDeliveries');

    expect(await listDocuments(getDeliveries(server))).toHaveLength(expectedCount);
});

it('sends an outgoing email once to an address that has no account', async () => {
    await runTransaction(server, 'dana', async transaction =>
        addOutgoingEmail(transaction, {...CONTENT, to: 'ann@example.com', senderId: 'dana'}),
    );
    const [message] = await listDocuments(getOutgoingEmails(server));

    await server.runTrigger('deliverOutgoingEmail', {id: message!.id});
    await server.runTrigger('deliverOutgoingEmail', {id: message!.id});

    expect(server.sentEmails).toMatchObject([{to: 'ann@example.com'}]);
});

it('deletes an outgoing email, which can hold an invitation code, once it is sent', async () => {
    await runTransaction(server, 'dana', async transaction =>
        addOutgoingEmail(transaction, {...CONTENT, to: 'ann@example.com', senderId: 'dana'}),
    );
    const [message] = await listDocuments(getOutgoingEmails(server));

    await server.runTrigger('deliverOutgoingEmail', {id: message!.id});

    expect(await listDocuments(getOutgoingEmails(server))).toEqual([]);
});

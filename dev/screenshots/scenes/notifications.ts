import {getNotifications, getUsers} from '../../../functions/src/core/collections';
import {messageContentSchema, type Notification} from '../../../src/entities/notification';
import {HOUR_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import type {SeedContext} from '../../seed/seedContext';
import type {Scene} from '../scene';

type SampleNotification = Pick<Notification, 'topic' | 'title' | 'body' | 'isRead'> & {ageHours: number};

const SAMPLE_NOTIFICATIONS: SampleNotification[] = [
    {
        topic: 'messages',
        title: 'Theo replied',
        body: '“Happy to do the duck. Is anyone at the table avoiding dairy?”',
        isRead: false,
        ageHours: 0.4,
    },
    {
        topic: 'chefUpdates',
        title: 'A note from Inês about Littlenecks & Vinho Verde',
        body: 'Parking is easiest on the east side of the street. Come hungry!',
        isRead: false,
        ageHours: 2,
    },
    {
        topic: 'tickets',
        title: 'You’re going to Mussels by Candlelight',
        body: '2 seats in Salem, MA. The address arrives three days before.',
        isRead: true,
        ageHours: 25,
    },
    {
        topic: 'mealPrep',
        title: 'This week’s meals were delivered',
        body: 'Priya left them at your door.',
        isRead: true,
        ageHours: 96,
    },
    {
        topic: 'account',
        title: 'Welcome to Tableleaf',
        body: 'Your membership is active. There’s room at the table.',
        isRead: true,
        ageHours: 400,
    },
];

async function addSampleNotifications(server: SeedContext, userId: string): Promise<void> {
    const batch = server.firestore.batch();
    for (const {ageHours, ...sample} of SAMPLE_NOTIFICATIONS) {
        const reference = getNotifications(server).doc();
        const createdAt = server.clock.now() - ageHours * HOUR_MS;
        batch.set(reference, {
            ...messageContentSchema.parse({...sample, route: null}),
            ...sample,
            id: reference.id,
            userId,
            createdAt,
        });
    }
    await batch.commit();
}

async function openSettings(phone: PhonePage, channel: string): Promise<void> {
    await phone.open('Notifications/Settings');
    await phone.tap(channel);
}

const INBOX = {route: 'Notifications/Inbox', userId: 'nora'} as const;
const SETTINGS = {route: 'Notifications/Settings', userId: 'nora'} as const;

export const notificationsScenes: Scene[] = [
    {...INBOX, name: 'inbox-empty', prepare: phone => phone.open('Notifications/Inbox')},
    {
        ...INBOX,
        name: 'inbox',
        async prepare(phone, server) {
            await addSampleNotifications(server, 'nora');
            await phone.open('Notifications/Inbox');
            await phone.waitForText('2 unread');
        },
    },
    {
        ...INBOX,
        name: 'inbox-offline',
        async prepare(phone) {
            await phone.open('Notifications/Inbox');
            await phone.waitUntilLoaded();
            await phone.setDevice({isOnline: false});
        },
    },
    {
        ...SETTINGS,
        name: 'settings-push',
        async prepare(phone) {
            await openSettings(phone, 'Push');
            await phone.tap('New dinners');
        },
    },
    {
        ...SETTINGS,
        name: 'settings-push-denied',
        async prepare(phone) {
            await phone.setDevice({deniedPermissions: ['notifications']});
            await openSettings(phone, 'Push');
        },
    },
    {...SETTINGS, name: 'settings-email', prepare: phone => openSettings(phone, 'Email')},
    {
        ...SETTINGS,
        name: 'settings-text',
        async prepare(phone) {
            await openSettings(phone, 'Text');
            await phone.tap('Text messages');
        },
    },
    {
        ...SETTINGS,
        name: 'settings-no-email',
        async prepare(phone, server) {
            await getUsers(server).doc('nora').update({email: null});
            await openSettings(phone, 'Email');
        },
    },
];

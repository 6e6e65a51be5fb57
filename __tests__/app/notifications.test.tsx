import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {waitForPendingWrites} from 'firebase/firestore';
import {signInWithoutCode} from '../../dev/emulatorBackend';
import {createChef, createEvent, createMember, createPaidTicket} from '../../dev/seed/builders';
import {listDocuments, requireDocument} from '../../functions/src/core/collection';
import {getNotifications, getTickets, getUsers} from '../../functions/src/core/collections';
import {messageContentSchema, type Notification} from '../../src/entities/notification';
import {MINUTE_MS} from '../../src/entities/time';
import {signOutMember} from '../../src/services/session';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press} from '../support/testApp';

const server = setUpEmulatorServer();

/** The payment history stands for any linked item. */
const TAP = {id: 'first', title: 'Hello', body: '', route: 'payments/all'} as const;

function createNotification(id: string, overrides: Partial<Notification> = {}) {
    const content = messageContentSchema.parse({title: `Title of ${id}`, body: 'Body', route: null});
    const notification = {
        ...content,
        id,
        userId: 'dana',
        topic: 'messages',
        createdAt: Date.now(),
        isRead: false,
    } as const;
    return getNotifications(server)
        .doc(id)
        .set({...notification, ...overrides});
}

async function createTicketHolder() {
    const member = await createMember(server, {id: 'dana'});
    return createPaidTicket(server, await createEvent(server, await createChef(server)), member);
}

const listUnreadIds = async () =>
    (await listDocuments(getNotifications(server).where('isRead', '==', false))).map(({id}) => id);

async function toggleSwitch(label: string, value: boolean) {
    fireEvent(await waitFor(() => getVisibleScreen().getByRole('switch', {name: label})), 'valueChange', value);
}

describe('the inbox', () => {
    beforeEach(async () => {
        await createMember(server, {id: 'dana'});
        await createNotification('first', {route: TAP.route});
        await createNotification('second');
    });

    it('marks a tapped notification as read and opens its route', async () => {
        await launchApp({userId: 'dana'});
        await press('Inbox, 2 unread');

        await press(/Title of first/);

        await findText('Payments');
        await waitFor(async () => expect(await listUnreadIds()).toEqual(['second']));
    });

    it('marks everything as read', async () => {
        const app = await launchApp({userId: 'dana'});
        await app.open('Notifications/Inbox');

        await press('Mark all read');

        expect(await findText('All caught up')).toBeOnTheScreen();
    });
});

describe('a tapped notification', () => {
    beforeEach(() => createMember(server, {id: 'dana'}));

    it('opens its item, and is marked as read, when the tap launches the app', async () => {
        await createNotification('first');

        await launchApp({userId: 'dana', device: {tappedNotification: TAP}});

        await findText('Payments');
        await waitFor(async () => expect(await listUnreadIds()).toEqual([]));
    });

    it('opens its item once, after sign-in, when the member was signed out', async () => {
        const app = await launchApp({userId: null, device: {tappedNotification: TAP}});
        const open = jest.spyOn(app.client.platform.navigator, 'open');

        await act(() => signInWithoutCode(app.client.platform.backend, 'dana'));

        await findText('Payments');
        expect(open).toHaveBeenCalledTimes(1);
    });
});

describe('the device', () => {
    it('shows each new notification once, and none that is old, muted or already scheduled', async () => {
        await createMember(server, {id: 'dana', mutedPushTopics: ['mealPrep', 'account']});
        await createNotification('old', {createdAt: Date.now() - MINUTE_MS});
        const app = await launchApp({userId: 'dana'});
        const listShownIds = () => app.device.getState().notifications.map(({id}) => id);
        await createNotification('muted', {topic: 'mealPrep'});
        await createNotification('scheduled', {topic: 'reminders', route: 'event/supper'});
        await createNotification('message');
        await waitFor(() => expect(listShownIds()).toEqual(['message']));

        await app.returnToForeground();
        await createNotification('account', {topic: 'account'});

        await waitFor(() => expect(listShownIds()).toEqual(['account', 'message']));
    });

    it('gets reminders that name the dinner until its ticket is refunded', async () => {
        const ticket = await createTicketHolder();
        const {device} = await launchApp({userId: 'dana'});
        await waitFor(() =>
            expect(device.getState().reminders[0]?.body).toBe(
                'Sunday Supper is three days away. Open your ticket for the address and directions.',
            ),
        );

        await getTickets(server).doc(ticket.id).update({status: 'refunded'});

        await waitFor(() => expect(device.getState().reminders).toEqual([]));
    });

    it('loses its reminders when the member turns them off', async () => {
        await createTicketHolder();
        const app = await launchApp({userId: 'dana'});
        await waitFor(() => expect(app.device.getState().reminders).toHaveLength(2));
        await app.open('Notifications/Settings');

        await toggleSwitch('Reminders', false);
        await waitForPendingWrites(app.client.platform.backend.firestore);

        await waitFor(() => expect(app.device.getState().reminders).toEqual([]));
    });

    it('keeps nothing after sign-out', async () => {
        await createTicketHolder();
        const {client, device} = await launchApp({userId: 'dana', device: {notifications: [TAP]}});
        await waitFor(() => expect(device.getState().reminders).toHaveLength(2));

        await act(() => signOutMember(client));

        await waitFor(() => expect(device.getState()).toMatchObject({notifications: [], reminders: []}));
    });
});

describe('the settings', () => {
    it('lead to the device’s settings when permission is denied', async () => {
        await createMember(server, {id: 'dana'});
        const app = await launchApp({userId: 'dana', device: {deniedPermissions: ['notifications']}});
        await app.open('Notifications/Settings');

        await press('Open Settings');

        expect(app.device.getState().openedUrls).toEqual(['app-settings:']);
    });

    it('save the SMS opt-in', async () => {
        await createMember(server, {id: 'dana', phone: '+16175550101'});
        const app = await launchApp({userId: 'dana'});
        await app.open('Notifications/Settings');
        await press('Text');

        await toggleSwitch('Text messages', true);

        await waitForPendingWrites(app.client.platform.backend.firestore);
        expect(await requireDocument(getUsers(server).doc('dana'))).toMatchObject({smsOptIn: true});
    });

    it('ask for a phone number before the SMS opt-in', async () => {
        await createMember(server, {id: 'dana', phone: null});
        const app = await launchApp({userId: 'dana'});
        await app.open('Notifications/Settings');

        await press('Text');

        expect(await screen.findByRole('button', {name: 'Add a phone number'})).toBeOnTheScreen();
    });
});

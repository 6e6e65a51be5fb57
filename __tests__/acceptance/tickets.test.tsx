import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createChef, createEvent, createMember, createPaidTicket} from '../../dev/seed/builders';
import {requireDocument} from '../../functions/src/core/collection';
import {getEvents} from '../../functions/src/core/collections';
import type {DinnerEvent} from '../../src/entities/event';
import {DAY_MS, HOUR_MS} from '../../src/entities/time';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, pressTab, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

const DINNER_CARD = 'Sunday Supper';

async function createDinner(overrides: Partial<DinnerEvent> = {}) {
    const [member, chef] = await Promise.all([createMember(server), createChef(server)]);
    const event = await createEvent(server, chef, overrides);
    return {member, event, userId: member.id, eventId: event.id};
}

async function openCheckout(overrides?: Partial<DinnerEvent>) {
    const dinner = await createDinner(overrides);
    await launchApp({userId: dinner.userId});
    await press(DINNER_CARD);
    await press('Buy seats');
    await findText(/held for/);
    return dinner;
}

async function payWith(card: RegExp) {
    await press(/^Pay \$/);
    await press(card);
    await press(/^Confirm \$/);
}

const waitForHoldCount = (eventId: string, expectedCount: number) =>
    waitFor(async () =>
        expect(Object.keys((await requireDocument(getEvents(server).doc(eventId))).holds)).toHaveLength(expectedCount),
    );

async function readDeviceStorage() {
    return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

describe('checkout', () => {
    it('acceptance check 3: with 2 seats left, 3 is rejected and 2 gives a paid Group ticket', async () => {
        await openCheckout({seatsSold: 10});

        await press('Increase Seats');
        await findText('$85 × 2 seats');
        await press('Increase Seats');
        await findText('Only 2 seats are left.');
        await payWith(/4242/);

        await findText('You’re going!');
        expect(getVisibleScreen().getByText('Group')).toBeOnTheScreen();
        expect(getVisibleScreen().getByText('$170')).toBeOnTheScreen();
    });

    it('shows a declined payment and releases the seats', async () => {
        const {eventId} = await openCheckout();

        await payWith(/Mastercard/);

        await findText('Your card was declined. You haven’t been charged. We released your seats.');
        await waitForHoldCount(eventId, 0);
    });

    it('shows the ticket once a slow bank confirms', async () => {
        await openCheckout();
        await payWith(/3220/);
        await findText('Your bank is confirming the payment.');

        await server.advanceTime(10_000);

        expect(await findText('You’re going!')).toBeOnTheScreen();
    });

    it('releases the hold when the buyer leaves', async () => {
        const {eventId, userId} = await createDinner();
        const app = await launchApp({userId});
        await app.open('Discover/Checkout', {eventId});
        await waitForHoldCount(eventId, 1);

        await act(async () => app.router.selectTab('discover'));

        await waitForHoldCount(eventId, 0);
    });

    it('buys a ticket for a friend', async () => {
        const {event, member, userId} = await createDinner();
        await createPaidTicket(server, event, member);
        await launchApp({userId});
        await press(DINNER_CARD);

        await press('Bring a friend');
        await typeText('Your friend’s name', 'Sasha Brandt');
        await payWith(/4242/);

        expect(await findText('Sasha is coming!')).toBeOnTheScreen();
    });
});

it('refunds a ticket after showing the amount', async () => {
    const {event, member, userId} = await createDinner();
    const ticket = await createPaidTicket(server, event, member, {seats: 2});
    const app = await launchApp({userId});
    await app.open('Bookings/Ticket', {ticketId: ticket.id});

    await press('Get a refund');
    await press('Refund $170.00');

    expect(await findText('Ticket refunded')).toBeOnTheScreen();
});

it('filters Discover by state', async () => {
    const {event, userId} = await createDinner();
    await createEvent(server, {id: event.chefId, name: event.chefName}, {title: 'Salem Supper', state: 'MA'});
    await launchApp({userId});
    await findText('Sunday Supper');

    await press('MA & RI');
    await press('Massachusetts');

    await findText('Salem Supper');
    expect(getVisibleScreen().queryByText('Sunday Supper')).toBeNull();
});

describe('the venue', () => {
    async function launchWithTicket(startsIn: number) {
        const {event, member, userId, eventId} = await createDinner({startsAt: Date.now() + startsIn});
        await createPaidTicket(server, event, member);
        return {app: await launchApp({userId}), event, userId, eventId};
    }

    it('acceptance check 4: shows the city 5 days before, and the address at 71 hours', async () => {
        const {app} = await launchWithTicket(5 * DAY_MS);
        await press(DINNER_CARD);
        await findText(/^The address unlocks/);
        expect(getVisibleScreen().getByText('Providence, RI')).toBeOnTheScreen();
        expect(screen.queryByText(/Transit/)).toBeNull();

        await server.advanceTime(49 * HOUR_MS);
        await app.returnToForeground();

        expect(await findText('48 Transit Street')).toBeOnTheScreen();
    });

    it('stays hidden when the device clock is a week ahead', async () => {
        const {app, eventId} = await launchWithTicket(9 * DAY_MS);
        await app.open('Discover/Event', {eventId});
        await findText(/^The address unlocks/);

        await act(async () => app.client.connectivity.setState({clockOffsetMs: 7 * DAY_MS}));

        await waitFor(() => expect(app.client.connectivity.getState().clockOffsetMs).toBeLessThan(HOUR_MS));
        expect(await findText(/^The address unlocks/)).toBeOnTheScreen();
        expect(await readDeviceStorage()).not.toContain('Transit');
    });

    it('shows on a ticket that is first opened offline', async () => {
        const {app} = await launchWithTicket(DAY_MS);
        await findText('Sunday Supper');
        await waitFor(async () => expect(await readDeviceStorage()).toContain('Transit'));
        await app.setDevice({isOnline: false});

        await pressTab('Bookings');
        await press('1 seat · Providence, RI');

        expect(await findText('48 Transit Street')).toBeOnTheScreen();
    });

    it('is erased from the device when the dinner is cancelled', async () => {
        const {event, eventId} = await launchWithTicket(2 * DAY_MS);
        await waitFor(async () => expect(await readDeviceStorage()).toContain('Transit'));

        await server.call(event.chefId, 'cancelDinner', {eventId, reason: '', expectedRefundCents: 8500});

        await waitFor(async () => expect(await readDeviceStorage()).not.toContain('Transit'));
    });
});

describe('offline', () => {
    it('acceptance check 10: shows cached dinners with the banner, and disables Buy', async () => {
        const {userId} = await createDinner();
        await launchApp({userId});
        await findText('Sunday Supper');

        await launchApp({userId, device: {isOnline: false}});

        await findText(/^Offline · showing dinners from/);
        await press(DINNER_CARD);
        expect(await screen.findByRole('button', {name: 'Buy seats'})).toBeDisabled();
    });

    it('shows a saved dinner', async () => {
        const {userId} = await createDinner();
        const app = await launchApp({userId});
        await press('Save Sunday Supper');
        await screen.findByRole('button', {name: 'Remove Sunday Supper from Saved'});
        await app.setDevice({isOnline: false});

        await press('Saved');

        expect(await findText('Inês Medeiros · Providence, RI')).toBeOnTheScreen();
    });
});

describe('Event Detail', () => {
    it.each([
        ['is denied', async () => 'denied' as const, /Allow calendar access in Settings/],
        [
            'fails to save',
            () => Promise.reject(new Error('No writable calendar')),
            /couldn’t save this to your calendar/,
        ],
    ])('explains, with no success message, a calendar that %s', async (_, addEntry, expectedMessage) => {
        const {userId} = await createDinner();
        const crashReporter = {start: jest.fn(), setUserId: jest.fn(), captureError: jest.fn()};
        await launchApp({userId, platform: {calendar: {addEntry}, crashReporter}});
        await press(DINNER_CARD);

        await press(/Add to Calendar/);

        await screen.findByText(expectedMessage);
        expect(screen.queryByText('Added to your calendar.')).toBeNull();
    });

    it('shares a tile and a link whose page shows the title', async () => {
        const {userId} = await createDinner();
        const {device} = await launchApp({userId});
        await press(DINNER_CARD);

        await press('Share');
        await press('Messages');

        await waitFor(() => expect(device.getState().shares).toMatchObject([{imageUri: expect.any(String)}]));
        const link = device.getState().shares[0]!.message.split(' ').at(-1)!;
        expect(await (await fetch(link)).text()).toContain('<meta property="og:title" content="Sunday Supper">');
    });
});

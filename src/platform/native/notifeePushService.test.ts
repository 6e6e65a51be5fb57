import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createNotifeePushService} from './notifeePushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const PAYLOAD = {id: 'n1', title: 'Theo replied', body: 'Duck & <plums>', route: 'proposal-thread/p1'} as const;
const NOTIFICATION = {id: 'n1', title: PAYLOAD.title, body: PAYLOAD.body, data: {route: PAYLOAD.route}};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: NOTIFICATION}};

const push = createNotifeePushService();
const mockedNotifee = jest.mocked(notifee);

function setPermission(current: AuthorizationStatus, answer: AuthorizationStatus) {
    mockedNotifee.getNotificationSettings.mockResolvedValue({authorizationStatus: current} as never);
    mockedNotifee.requestPermission.mockResolvedValue({authorizationStatus: answer} as never);
}

async function subscribeToTaps(initialNotification: object | null = null) {
    const handler = jest.fn();
    mockedNotifee.getInitialNotification.mockResolvedValue(
        (initialNotification && {notification: initialNotification}) as never,
    );
    push.onOpen(handler);
    await new Promise(setImmediate);
    return handler;
}

beforeEach(async () => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'ios');
    await AsyncStorage.clear();
});

describe('register', () => {
    it.each([
        [AuthorizationStatus.AUTHORIZED, 'granted'],
        [AuthorizationStatus.DENIED, 'denied'],
    ])('maps the answer %i to %s', async (answer, expected) => {
        setPermission(AuthorizationStatus.NOT_DETERMINED, answer);

        expect(await push.register()).toBe(expected);
    });

    it('prompts once, for concurrent calls and after a refusal', async () => {
        setPermission(AuthorizationStatus.DENIED, AuthorizationStatus.DENIED);

        await Promise.all([push.register(), push.register()]);
        await push.register();

        expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    });

    it('notices a permission that was granted in the device’s settings', async () => {
        setPermission(AuthorizationStatus.DENIED, AuthorizationStatus.DENIED);
        await push.register();

        setPermission(AuthorizationStatus.AUTHORIZED, AuthorizationStatus.DENIED);

        expect(await push.register()).toBe('granted');
    });

    it('can be called again after a failure', async () => {
        setPermission(AuthorizationStatus.AUTHORIZED, AuthorizationStatus.AUTHORIZED);
        mockedNotifee.getNotificationSettings.mockRejectedValueOnce(new Error('Failed'));
        await expect(push.register()).rejects.toThrow('Failed');

        expect(await push.register()).toBe('granted');
    });
});

describe('onOpen', () => {
    it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('delivers a tap from %s', async method => {
        const handler = await subscribeToTaps();

        await mockedNotifee[method].mock.lastCall![0](PRESS_EVENT);

        expect(handler.mock.calls).toEqual([[PAYLOAD]]);
    });

    it('delivers the tap that launched the app once, although it is reported twice', async () => {
        const handler = await subscribeToTaps(NOTIFICATION);

        mockedNotifee.onForegroundEvent.mock.lastCall![0](PRESS_EVENT);

        expect(handler.mock.calls).toEqual([[PAYLOAD]]);
    });

    it('ignores a dismissal', async () => {
        const handler = await subscribeToTaps();

        mockedNotifee.onForegroundEvent.mock.lastCall![0]({...PRESS_EVENT, type: EventType.DISMISSED});

        expect(handler).not.toHaveBeenCalled();
    });

    it('drops a route that this version does not know', async () => {
        const handler = await subscribeToTaps({...NOTIFICATION, data: {route: 'unknown/1'}});

        expect(handler).toHaveBeenCalledWith({...PAYLOAD, route: null});
    });
});

it('reports a notification that is delivered in the foreground', () => {
    const handler = jest.fn();
    push.onReceive(handler);

    mockedNotifee.onForegroundEvent.mock.lastCall![0]({...PRESS_EVENT, type: EventType.DELIVERED});

    expect(handler).toHaveBeenCalledWith(PAYLOAD);
});

it.each([
    ['ios', 'Duck & <plums>'],
    ['android', 'Duck &amp; &lt;plums>'],
] as const)('shows a member’s text as text on %s', async (os, body) => {
    jest.replaceProperty(Platform, 'OS', os);

    await push.show(PAYLOAD);

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({...NOTIFICATION, body}));
});

it('replaces the scheduled reminders with those that are still ahead', async () => {
    await push.scheduleReminders([
        {...PAYLOAD, firesAt: Date.UTC(2020, 0)},
        {...PAYLOAD, firesAt: Date.UTC(2100, 0)},
    ]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
    expect(mockedNotifee.createTriggerNotification.mock.calls).toMatchObject([
        [NOTIFICATION, {timestamp: 4102444800000}],
    ]);
});

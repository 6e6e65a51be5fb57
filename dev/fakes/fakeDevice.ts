import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CalendarEntry} from '../../src/entities/notification';
import type {PushPayload, Reminder} from '../../src/platform/PushService';
import type {ShareRequest} from '../../src/platform/ShareService';

export const PERMISSIONS = ['camera', 'contacts', 'calendar', 'notifications'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** The switches that the preview page and tests set, and what the app has asked the device to do. */
export interface FakeDeviceState {
    isOnline: boolean;
    deniedPermissions: Permission[];
    notifications: PushPayload[];
    reminders: Reminder[];
    calendarEntries: CalendarEntry[];
    shares: ShareRequest[];
    clipboardText: string;
    openedUrls: string[];
    /** Setting these delivers a link, or a tap on a notification, to the app. */
    incomingLink: {url: string} | null;
    tappedNotification: PushPayload | null;
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(): FakeDevice {
    return createStore<FakeDeviceState>(() => ({
        isOnline: true,
        deniedPermissions: [],
        notifications: [],
        reminders: [],
        calendarEntries: [],
        shares: [],
        clipboardText: '',
        openedUrls: [],
        incomingLink: null,
        tappedNotification: null,
    }));
}

export function isDenied(device: FakeDevice, permission: Permission): boolean {
    return device.getState().deniedPermissions.includes(permission);
}

/** Runs `listener` with the current value of `key`, and again on each change. */
export function watchDevice<Key extends keyof FakeDeviceState>(
    device: FakeDevice,
    key: Key,
    listener: (value: FakeDeviceState[Key]) => void,
): () => void {
    listener(device.getState()[key]);
    return device.subscribe((state, previous) => state[key] !== previous[key] && listener(state[key]));
}

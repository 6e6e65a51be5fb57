import type {Contact} from '../../src/platform/ContactsService';
import type {Platform} from '../../src/platform/Platform';
import {isDenied, watchDevice, type FakeDevice} from './fakeDevice';
import {createFakePushService} from './fakePushService';

const SAMPLE_CONTACTS: Contact[] = [
    {id: 'ann', name: 'Ann Lindqvist', emails: ['ann@example.com']},
    {id: 'bo', name: 'Bo Tran', emails: ['bo@example.com']},
    {id: 'carmen', name: 'Carmen Ruiz', emails: ['carmen@example.com', 'c.ruiz@work.example']},
    {id: 'dana', name: 'Dana Kim', emails: ['dana@example.com']},
    {id: 'eli', name: 'Eli Navarro', emails: []},
    {id: 'jun', name: 'Jun Li', emails: ['jun@example.com']},
    {id: 'marcus', name: 'Marcus Okafor', emails: ['marcus@example.com']},
    {id: 'unnamed', name: '', emails: ['pat.oneil@example.com']},
    {id: 'ann-work', name: 'Ann L. (work)', emails: ['Ann@Example.com']},
];

const TRANSPARENT_PIXEL_URI = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

type DeviceServices = Pick<
    Platform,
    'supportEmail' | 'connectivity' | 'links' | 'push' | 'contacts' | 'calendar' | 'share' | 'crashReporter'
>;

/** Stand-ins for the preview and tests. Each one reads its switches from `device` and records its calls there. */
export function createFakeDeviceServices(device: FakeDevice): DeviceServices {
    const openUrl = async (url: string): Promise<void> =>
        device.setState(({openedUrls}) => ({openedUrls: [url, ...openedUrls]}));
    return {
        supportEmail: 'hello@tableleaf.example',
        crashReporter: {
            start: () => undefined,
            setUserId: () => undefined,
            captureError: error => console.error(error),
        },
        connectivity: {subscribe: listener => watchDevice(device, 'isOnline', listener)},
        links: {
            onOpen: handler => watchDevice(device, 'incomingLink', link => link && handler(link.url)),
            openUrl,
            openDirections: address => openUrl(`maps:?daddr=${encodeURIComponent(address)}`),
            openSettings: () => openUrl('app-settings:'),
        },
        push: createFakePushService(device),
        contacts: {
            listContacts: async () =>
                isDenied(device, 'contacts') ? {status: 'denied'} : {status: 'granted', contacts: SAMPLE_CONTACTS},
        },
        calendar: {
            async addEntry(entry) {
                if (isDenied(device, 'calendar')) {
                    return 'denied';
                }
                device.setState(({calendarEntries}) => ({calendarEntries: [entry, ...calendarEntries]}));
                return 'added';
            },
        },
        share: {
            share: async request => device.setState(({shares}) => ({shares: [request, ...shares]})),
            copyText: clipboardText => device.setState({clipboardText}),
            captureView: async () => TRANSPARENT_PIXEL_URI,
        },
    };
}

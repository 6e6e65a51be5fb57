import type {PushService} from '../../src/platform/PushService';
import {isDenied, watchDevice, type FakeDevice} from './fakeDevice';

export function createFakePushService(device: FakeDevice): PushService {
    return {
        register: async () => (isDenied(device, 'notifications') ? 'denied' : 'granted'),
        onOpen: handler => watchDevice(device, 'tappedNotification', payload => payload && handler(payload)),
        onReceive: handler =>
            device.subscribe(({notifications: [latest]}, previous) => {
                if (latest && latest !== previous.notifications[0]) {
                    handler(latest);
                }
            }),
        async show(payload) {
            if (!isDenied(device, 'notifications')) {
                device.setState(({notifications}) => ({notifications: [payload, ...notifications]}));
            }
        },
        scheduleReminders: async reminders => device.setState({reminders}),
        clear: async () => device.setState({notifications: [], reminders: []}),
    };
}

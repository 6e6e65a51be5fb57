import {isTopicMuted, type Notification} from '../../entities/notification';
import type {Unsubscribe} from '../../platform/Navigator';
import type {Client} from '../client';
import {observeQuery} from '../query/observeQuery';
import {createUnreadNotificationsQuery} from './inbox';

/** `watchReminders` schedules these on the device, so showing the server's copy would repeat them. */
function isDinnerReminder({topic, route}: Notification): boolean {
    return topic === 'reminders' && Boolean(route?.startsWith('event/'));
}

/** Shows each notification that `userId` gets from now on, once. Earlier ones are counted on the inbox button. */
export function watchInbox(client: Client, userId: string): Unsubscribe {
    const {push, crashReporter} = client.platform;
    const startedAtDeviceTime = Date.now();
    const handledIds = new Set<string>();
    let isActive = true;

    function isNew({id, createdAt}: Notification): boolean {
        return !handledIds.has(id) && createdAt >= startedAtDeviceTime + client.connectivity.getState().clockOffsetMs;
    }

    async function showNotification({id, title, body, route}: Notification): Promise<void> {
        if ((await push.register()) === 'granted' && isActive) {
            await push.show({id, title, body, route});
        }
    }

    const source = {...createUnreadNotificationsQuery(), isCached: false};
    const handle = observeQuery(client, userId, source, ({data = []}) => {
        const mutedTopics = client.session.getState().user?.mutedPushTopics ?? [];
        for (const notification of data.filter(isNew).reverse()) {
            handledIds.add(notification.id);
            if (!isTopicMuted(notification.topic, mutedTopics) && !isDinnerReminder(notification)) {
                showNotification(notification).catch(crashReporter.captureError);
            }
        }
    });

    return () => {
        isActive = false;
        handle.unsubscribe();
    };
}

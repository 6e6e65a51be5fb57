import notifee, {
    AndroidImportance,
    AndroidStyle,
    AuthorizationStatus,
    EventType,
    TriggerType,
    type Event,
    type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState, Platform} from 'react-native';
import {linkPathSchema} from '../../entities/link';
import {BRAND_COLORS} from '../../styles/colors';
import type {PushPayload, PushService} from '../PushService';

/** Android reports the same status before the first prompt as after a refusal, so the app records that it asked. */
const HAS_PROMPTED_KEY = 'push:hasPrompted';

async function requestPermissionOnce(): Promise<'granted' | 'denied'> {
    let {authorizationStatus} = await notifee.getNotificationSettings();
    const canPrompt = AppState.currentState !== 'background' && !(await AsyncStorage.getItem(HAS_PROMPTED_KEY));
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED && canPrompt) {
        ({authorizationStatus} = await notifee.requestPermission());
        await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    }
    return authorizationStatus < AuthorizationStatus.AUTHORIZED ? 'denied' : 'granted';
}

/** Android renders a notification's text as HTML. */
function escapeAndroidText(text: string): string {
    return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>') : text;
}

async function createNotification({id, title, body, route}: PushPayload): Promise<Notification> {
    const channelId = await notifee.createChannel({
        id: 'updates',
        name: 'Updates and reminders',
        importance: AndroidImportance.HIGH,
    });
    const text = escapeAndroidText(body);
    return {
        id,
        title: escapeAndroidText(title),
        body: text,
        data: route ? {route} : {},
        android: {
            channelId,
            smallIcon: 'ic_notification',
            color: BRAND_COLORS.green,
            pressAction: {id: 'default'},
            ...(text && {style: {type: AndroidStyle.BIGTEXT, text}}),
        },
        ios: {sound: 'default'},
    };
}

function toPayload({id = '', title = '', body = '', data}: Notification): PushPayload {
    return {id, title, body, route: linkPathSchema.safeParse(data?.route).data ?? null};
}

export function createNotifeePushService(): PushService {
    let registration: Promise<'granted' | 'denied'> | null = null;

    return {
        register: () => (registration ??= requestPermissionOnce().finally(() => (registration = null))),
        onOpen(handler) {
            // The tap that launches the app is reported both as the initial notification and as an event.
            const openedIds = new Set<string | undefined>();
            let isSubscribed = true;

            function handleTap(notification: Notification | undefined): void {
                if (notification && isSubscribed && !openedIds.has(notification.id)) {
                    openedIds.add(notification.id);
                    handler(toPayload(notification));
                }
            }
            async function handleEvent({type, detail}: Event): Promise<void> {
                if (type === EventType.PRESS) {
                    handleTap(detail.notification);
                }
            }

            notifee.onBackgroundEvent(handleEvent);
            const unsubscribe = notifee.onForegroundEvent(handleEvent);
            void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
            return () => {
                isSubscribed = false;
                unsubscribe();
            };
        },
        onReceive: handler =>
            notifee.onForegroundEvent(({type, detail: {notification}}) => {
                if (type === EventType.DELIVERED && notification) {
                    handler(toPayload(notification));
                }
            }),
        async show(payload) {
            await notifee.displayNotification(await createNotification(payload));
        },
        async scheduleReminders(reminders) {
            await notifee.cancelTriggerNotifications();
            // Notifee throws for a time that has passed on the device's clock.
            for (const reminder of reminders.filter(({firesAt}) => firesAt > Date.now())) {
                await notifee.createTriggerNotification(await createNotification(reminder), {
                    type: TriggerType.TIMESTAMP,
                    timestamp: reminder.firesAt,
                });
            }
        },
        clear: () => notifee.cancelAllNotifications(),
    };
}

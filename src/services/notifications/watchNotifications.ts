import {getAccessLevel, isActiveMember, type User} from '../../entities/user';
import type {Unsubscribe} from '../../platform/Navigator';
import type {Session} from '../../stores/sessionStore';
import type {Client} from '../client';
import {REMINDER_ID_PREFIX} from './createReminders';
import {markNotificationRead} from './inbox';
import {watchInbox} from './watchInbox';
import {watchReminders} from './watchReminders';

/** Runs `watch` for the signed-in user for as long as `isEligible` holds. */
function watchEligibleUser(
    client: Client,
    isEligible: (user: User) => boolean,
    watch: (client: Client, userId: string) => Unsubscribe,
): Unsubscribe {
    let watchedUserId: string | null = null;
    let stopWatching: Unsubscribe | null = null;
    const unsubscribe = client.session.subscribe(({user}) => {
        const userId = user && isEligible(user) ? user.id : null;
        if (userId !== watchedUserId) {
            stopWatching?.();
            watchedUserId = userId;
            stopWatching = userId ? watch(client, userId) : null;
        }
    });
    return () => {
        unsubscribe();
        stopWatching?.();
    };
}

/** Marks a tapped notification as read, which waits for the session if the tap launched the app. */
function watchTaps(client: Client, openLink: (link: string) => void): Unsubscribe {
    let tappedId: string | null = null;

    function markTappedRead({user}: Session): void {
        if (user && tappedId) {
            void markNotificationRead(client, tappedId);
            tappedId = null;
        }
    }

    const unsubscribeFromSession = client.session.subscribe(markTappedRead);
    const unsubscribeFromTaps = client.platform.push.onOpen(payload => {
        tappedId = payload.id.startsWith(REMINDER_ID_PREFIX) ? null : payload.id;
        markTappedRead(client.session.getState());
        if (payload.route) {
            openLink(payload.route);
        }
    });
    return () => {
        unsubscribeFromSession();
        unsubscribeFromTaps();
    };
}

/** Connects the member's inbox and tickets to the device's notifications. Call it before the session is restored. */
export function watchNotifications(client: Client, openLink: (link: string) => void): Unsubscribe {
    const {push, crashReporter} = client.platform;
    const subscriptions = [
        watchEligibleUser(client, user => getAccessLevel(user) !== 'blocked', watchInbox),
        watchEligibleUser(client, isActiveMember, watchReminders),
        watchTaps(client, openLink),
        client.session.subscribe(({status, user}) => {
            if (status === 'signedOut' || (user && getAccessLevel(user) === 'blocked')) {
                push.clear().catch(crashReporter.captureError);
            }
        }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

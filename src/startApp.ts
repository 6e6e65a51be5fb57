import {registerScreens} from './navigation/registerScreens';
import {createRouter, type Router} from './navigation/router';
import type {Platform} from './platform/Platform';
import {createClient, type Client} from './services/client';
import {watchConnectivity} from './services/connectivity';
import {watchNotifications} from './services/notifications/watchNotifications';
import {watchSession} from './services/session';

export interface RunningApp {
    client: Client;
    router: Router;
    stop(): void;
}

export function startApp(platform: Platform): RunningApp {
    platform.crashReporter.start();
    const client = createClient(platform);
    const router = createRouter(client);
    registerScreens(client, router);
    const subscriptions = [
        router.start(),
        watchConnectivity(client),
        watchNotifications(client, router.openLink),
        watchSession(client),
        platform.links.onOpen(router.openLink),
    ];
    return {client, router, stop: () => subscriptions.forEach(unsubscribe => unsubscribe())};
}

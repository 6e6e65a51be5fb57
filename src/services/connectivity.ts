import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../platform/Navigator';
import {callFunction} from './callFunction';
import type {Client} from './client';

function syncClock(client: Client): void {
    // On failure the previous offset stays; the next response from any callable corrects it.
    callFunction(client, 'syncClock', {}).catch(() => undefined);
}

/** Restarts every query. */
export function refreshAllQueries(client: Client): void {
    client.connectivity.setState(({foregroundCount}) => ({foregroundCount: foregroundCount + 1}));
}

/** Mirrors the connection and the app's foreground state into the connectivity store. */
export function watchConnectivity(client: Client): Unsubscribe {
    const {backend, connectivity, crashReporter} = client.platform;
    const unsubscribe = connectivity.subscribe(isOnline => {
        if (isOnline !== client.connectivity.getState().isOnline) {
            // Firestore would otherwise wait out its reconnection backoff.
            (isOnline ? enableNetwork : disableNetwork)(backend.firestore).catch(crashReporter.captureError);
            client.connectivity.setState({isOnline});
        }
        syncClock(client);
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            refreshAllQueries(client);
            syncClock(client);
        }
    });
    return () => {
        unsubscribe();
        appStateSubscription.remove();
    };
}

import {Linking, Platform} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {SECOND_MS} from '../../entities/time';
import type {LinkService} from '../LinkService';

/** On iOS the link that launches the app arrives twice: as the initial URL, and as an event after the first render. */
const DUPLICATE_WINDOW_MS = 5 * SECOND_MS;

export const nativeLinks: LinkService = {
    onOpen(handler) {
        let lastLink = {url: '', receivedAt: 0};

        function handleUrl(url: string | null): void {
            if (url && (url !== lastLink.url || Date.now() - lastLink.receivedAt > DUPLICATE_WINDOW_MS)) {
                lastLink = {url, receivedAt: Date.now()};
                handler(url);
            }
        }

        const subscriptions = [
            Linking.addEventListener('url', ({url}) => handleUrl(url)),
            // Android can start a new activity, with a new initial URL, while the JavaScript keeps running.
            Navigation.events().registerAppLaunchedListener(() => void Linking.getInitialURL().then(handleUrl)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    },
    openUrl: url => Linking.openURL(url),
    openDirections(address) {
        const baseUrl =
            Platform.OS === 'ios'
                ? 'https://maps.apple.com/?daddr='
                : 'https://www.google.com/maps/dir/?api=1&destination=';
        return Linking.openURL(baseUrl + encodeURIComponent(address));
    },
    openSettings: () => Linking.openSettings(),
};

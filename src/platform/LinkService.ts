import type {Unsubscribe} from './Navigator';

export interface LinkService {
    /** Runs `handler` for each link that opens the app, including the one that launched it. */
    onOpen(handler: (url: string) => void): Unsubscribe;
    openUrl(url: string): Promise<void>;
    /** Opens the device's maps app with directions to `address`. */
    openDirections(address: string): Promise<void>;
    /** Opens this app's page in the device's settings. */
    openSettings(): Promise<void>;
}

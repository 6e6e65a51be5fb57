import type {Unsubscribe} from './Navigator';

export interface ConnectivityService {
    /** Runs `listener` with the current state, and again on each change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

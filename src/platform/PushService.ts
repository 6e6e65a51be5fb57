import type {LinkPath} from '../entities/link';
import type {Unsubscribe} from './Navigator';

export interface PushPayload {
    id: string;
    title: string;
    body: string;
    route: LinkPath | null;
}

export interface Reminder extends PushPayload {
    firesAt: number;
}

export interface PushService {
    /** Asks for permission to notify if the member has not decided yet. */
    register(): Promise<'granted' | 'denied'>;
    /** Runs `handler` when a notification is tapped, including the tap that launched the app. */
    onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
    /** Runs `handler` when a notification is delivered while the app is open. */
    onReceive(handler: (payload: PushPayload) => void): Unsubscribe;
    show(payload: PushPayload): Promise<void>;
    /** Replaces every scheduled reminder. */
    scheduleReminders(reminders: Reminder[]): Promise<void>;
    /** Removes every shown and scheduled notification. */
    clear(): Promise<void>;
}

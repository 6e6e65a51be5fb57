import type {CalendarEntry} from '../entities/notification';

export interface CalendarService {
    /** Asks for permission if needed. Rejects if saving fails. */
    addEntry(entry: CalendarEntry): Promise<'added' | 'denied'>;
}

import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type {CalendarService} from '../CalendarService';
import {requestAccess} from './permissions';

/** Without an id, the library saves to calendar 1 on Android, which may be missing or read-only. */
async function findWritableCalendarId(): Promise<string> {
    const calendars = (await CalendarEvents.findCalendars()).filter(calendar => calendar.allowsModifications);
    const calendar = calendars.find(({isPrimary}) => isPrimary) ?? calendars[0];
    if (!calendar) {
        throw new Error('The device has no writable calendar');
    }
    return calendar.id;
}

export const nativeCalendar: CalendarService = {
    async addEntry({title, startsAt, endsAt, location, notes}) {
        // The library's own permission request fails on iOS 17 and later.
        if ((await requestAccess('calendar')) !== 'granted') {
            return 'denied';
        }
        await CalendarEvents.saveEvent(title, {
            startDate: new Date(startsAt).toISOString(),
            endDate: new Date(endsAt).toISOString(),
            location,
            ...(Platform.OS === 'ios' ? {notes} : {description: notes, calendarId: await findWritableCalendarId()}),
        });
        return 'added';
    },
};

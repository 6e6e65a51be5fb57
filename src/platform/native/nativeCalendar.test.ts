import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import {request} from 'react-native-permissions';
import {nativeCalendar} from './nativeCalendar';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-calendar-events', () => ({saveEvent: jest.fn(), findCalendars: jest.fn()}));

const ENTRY = {
    uid: 'e1',
    title: 'Supper',
    startsAt: Date.parse('2027-03-15T19:00:00-04:00'),
    endsAt: Date.parse('2027-03-15T22:00:00-04:00'),
    location: 'Salem, MA',
    notes: 'Two seats',
};

beforeEach(() => {
    jest.restoreAllMocks();
    jest.mocked(CalendarEvents.saveEvent).mockReset();
    jest.mocked(request).mockResolvedValue('granted');
});

it('saves the entry with UTC times', async () => {
    expect(await nativeCalendar.addEntry(ENTRY)).toBe('added');

    expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Supper', {
        startDate: '2027-03-15T23:00:00.000Z',
        endDate: '2027-03-16T02:00:00.000Z',
        location: 'Salem, MA',
        notes: 'Two seats',
    });
});

it.each(['denied', 'blocked'] as const)('saves nothing when permission is %s', async status => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await nativeCalendar.addEntry(ENTRY)).toBe('denied');
    expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
});

it('rejects when permission is granted but saving fails', async () => {
    jest.mocked(CalendarEvents.saveEvent).mockRejectedValue(new Error('No calendar has been set'));

    await expect(nativeCalendar.addEntry(ENTRY)).rejects.toThrow('No calendar has been set');
});

describe('on Android', () => {
    const HOLIDAYS = {id: '1', isPrimary: true, allowsModifications: false};

    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    it('saves to the primary writable calendar', async () => {
        jest.mocked(CalendarEvents.findCalendars).mockResolvedValue([
            HOLIDAYS,
            {id: '2', isPrimary: false, allowsModifications: true},
            {id: '3', isPrimary: true, allowsModifications: true},
        ] as never);

        await nativeCalendar.addEntry(ENTRY);

        expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Supper', expect.objectContaining({calendarId: '3'}));
    });

    it('rejects when no calendar is writable', async () => {
        jest.mocked(CalendarEvents.findCalendars).mockResolvedValue([HOLIDAYS] as never);

        await expect(nativeCalendar.addEntry(ENTRY)).rejects.toThrow('no writable calendar');
    });
});

import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import {requestAccess} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
] as const)('maps the status %s to %s', async (status, expected) => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await requestAccess('contacts')).toBe(expected);
});

it.each([
    ['ios', ['ios.permission.CALENDARS']],
    ['android', ['android.permission.WRITE_CALENDAR', 'android.permission.READ_CALENDAR']],
] as const)('asks for full calendar access on %s', async (os, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.mocked(request).mockClear().mockResolvedValue('granted');

    await requestAccess('calendar');

    expect(jest.mocked(request).mock.calls.flat()).toEqual(expectedPermissions);
});

import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

type Capability = 'camera' | 'contacts' | 'calendar';

/**
 * Prompts for `capability` if the system still allows a prompt. A blocked permission gives `denied`, and access to
 * only some contacts gives `granted`.
 */
export async function requestAccess(capability: Capability): Promise<'granted' | 'denied' | 'unavailable'> {
    const {IOS, ANDROID} = PERMISSIONS;
    const permissions = {
        camera: {ios: [IOS.CAMERA], android: [ANDROID.CAMERA]},
        contacts: {ios: [IOS.CONTACTS], android: [ANDROID.READ_CONTACTS]},
        calendar: {ios: [IOS.CALENDARS], android: [ANDROID.WRITE_CALENDAR, ANDROID.READ_CALENDAR]},
    }[capability];

    for (const permission of Platform.OS === 'ios' ? permissions.ios : permissions.android) {
        const status = await request(permission);
        if (status !== RESULTS.GRANTED && status !== RESULTS.LIMITED) {
            return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
        }
    }
    return 'granted';
}

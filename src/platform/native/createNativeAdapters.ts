import type {Platform} from '../Platform';
import {NativeAreaMap} from './NativeAreaMap';
import {nativeCalendar} from './nativeCalendar';
import {nativeConnectivity} from './nativeConnectivity';
import {nativeContacts} from './nativeContacts';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {nativeImagePicker} from './nativeImagePicker';
import {nativeLinks} from './nativeLinks';
import {createNativeNavigator} from './nativeNavigator';
import {nativeShare} from './nativeShare';
import {createNotifeePushService} from './notifeePushService';
import {createSentryCrashReporter} from './sentryCrashReporter';

type NativeAdapters = Omit<Platform, 'backend' | 'supportEmail' | 'paymentSheet' | 'billing'>;

/** What the debug and release builds share. Metro's inline requires load each library when it is first called. */
export function createNativeAdapters(sentryDsn?: string): NativeAdapters {
    return {
        navigator: createNativeNavigator(),
        crashReporter: createSentryCrashReporter(sentryDsn),
        connectivity: nativeConnectivity,
        links: nativeLinks,
        push: createNotifeePushService(),
        contacts: nativeContacts,
        calendar: nativeCalendar,
        share: nativeShare,
        imagePicker: nativeImagePicker,
        AreaMap: NativeAreaMap,
        DateTimePicker: NativeDateTimePicker,
    };
}

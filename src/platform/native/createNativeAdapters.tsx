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

/** What the debug and release builds share. */
export function createNativeAdapters(sentryDsn?: string): NativeAdapters {
    return {
        navigator: createNativeNavigator(),
        crashReporter: createSentryCrashReporter(sentryDsn),
        connectivity: nativeConnectivity,
        links: nativeLinks,
        push: createNotifeePushService(),
        // Metro loads a named import at its first use, so these wrappers keep their libraries out of the launch.
        contacts: {listContacts: () => nativeContacts.listContacts()},
        calendar: {addEntry: entry => nativeCalendar.addEntry(entry)},
        share: {
            share: request => nativeShare.share(request),
            copyText: text => nativeShare.copyText(text),
            captureView: view => nativeShare.captureView(view),
        },
        imagePicker: {pickImage: request => nativeImagePicker.pickImage(request)},
        AreaMap: props => <NativeAreaMap {...props} />,
        DateTimePicker: props => <NativeDateTimePicker {...props} />,
    };
}

import type {ComponentType} from 'react';
import type {Backend} from '../services/backend';
import type {BillingService} from './BillingService';
import type {CalendarService} from './CalendarService';
import type {ConnectivityService} from './ConnectivityService';
import type {ContactsService} from './ContactsService';
import type {CrashReporter} from './CrashReporter';
import type {ImagePickerService} from './ImagePickerService';
import type {LinkService} from './LinkService';
import type {AreaMapProps, DateTimePickerProps} from './nativeViews';
import type {Navigator} from './Navigator';
import type {PaymentSheet} from './PaymentSheet';
import type {PushService} from './PushService';
import type {ShareService} from './ShareService';

/** Everything that differs between a release build, a debug build, the preview and tests. */
export interface Platform {
    backend: Backend;
    supportEmail: string;
    navigator: Navigator;
    crashReporter: CrashReporter;
    connectivity: ConnectivityService;
    links: LinkService;
    push: PushService;
    contacts: ContactsService;
    calendar: CalendarService;
    share: ShareService;
    imagePicker: ImagePickerService;
    /** Null until a vendor is configured; payments are then refused. */
    paymentSheet: PaymentSheet | null;
    /** Null until a vendor is configured; purchases are then refused. */
    billing: BillingService | null;
    AreaMap: ComponentType<AreaMapProps>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
}

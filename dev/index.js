import {NativeModules} from 'react-native';
import {createAuthPersistence} from '../src/platform/native/authPersistence';
import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';
import {startApp} from '../src/startApp';
import {createEmulatorBackend} from './emulatorBackend';
import {createFakeBillingService} from './fakes/fakeBillingService';
import {createFakePaymentSheet} from './fakes/fakePaymentSheet';

// The Firebase emulators run beside Metro: at 10.0.2.2 for Android's emulator, and at localhost otherwise.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const backend = createEmulatorBackend(createAuthPersistence(), hostname, 0);
const adapters = createNativeAdapters();

startApp({
    ...adapters,
    backend,
    supportEmail: 'hello@tableleaf.example',
    paymentSheet: createFakePaymentSheet(adapters.navigator, backend),
    billing: createFakeBillingService(adapters.navigator, backend),
});

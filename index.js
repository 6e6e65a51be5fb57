import Config from 'react-native-config';
import {createAuthPersistence} from './src/platform/native/authPersistence';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';
import {parseReleaseConfig} from './src/platform/native/releaseConfig';
import {createBackend} from './src/services/backend';
import {startApp} from './src/startApp';

const config = parseReleaseConfig(Config);

startApp({
    ...createNativeAdapters(config.sentryDsn),
    backend: createBackend(config.firebase, createAuthPersistence(), config.httpBaseUrl),
    supportEmail: config.supportEmail,
    paymentSheet: null,
    billing: null,
});

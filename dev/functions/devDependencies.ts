import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createOcrTextRecognizer} from '../../functions/src/adapters/ocrTextRecognizer';
import {createSmtpEmailSender} from '../../functions/src/adapters/smtpEmailSender';
import type {Clock, Dependencies} from '../../functions/src/core/context';
import {getFunctionsUrl, getPorts, LOOPBACK_HOST, PROJECT_ID} from '../environment';
import {createFakePaymentGateway, type FakePaymentGateway} from './fakePaymentGateway';
import {createFakePurchaseVerifier} from './fakePurchaseVerifier';
import {createFirestoreState} from './fakeState';
import {addToInbox} from './inbox';

export interface DevDependencies extends Dependencies {
    paymentGateway: FakePaymentGateway;
}

/** Points the Admin SDK, and any child process, at the emulators. */
export function setEmulatorEnvironment(portOffset: number): void {
    const ports = getPorts(portOffset);
    Object.assign(process.env, {
        PORT_OFFSET: String(portOffset),
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
    });
}

export function createDevDependencies(
    portOffset: number,
    clock: Clock = {now: Date.now},
    projectId = PROJECT_ID,
): DevDependencies {
    setEmulatorEnvironment(portOffset);
    const app = getApps().find(({name}) => name === projectId) ?? initializeApp({projectId}, projectId);
    const firestore = getFirestore(app);
    const fakeState = createFirestoreState(firestore);
    return {
        firestore,
        auth: getAuth(app),
        clock,
        config: {
            hmacSecret: 'development-only',
            httpBaseUrl: getFunctionsUrl(portOffset),
            supportEmail: 'hello@tableleaf.example',
            dailyCodeLimit: 2000,
            hourlyCodeLimitPerIp: 200,
        },
        emailSender: createSmtpEmailSender({
            url: `smtp://${LOOPBACK_HOST}:${getPorts(portOffset).smtp}`,
            from: 'Tableleaf <hello@tableleaf.example>',
        }),
        smsSender: {sendSms: ({to, text}) => addToInbox(firestore, {channel: 'sms', to, subject: '', text, html: ''})},
        textRecognizer: createOcrTextRecognizer(),
        paymentGateway: createFakePaymentGateway(fakeState, clock),
        purchaseVerifier: createFakePurchaseVerifier(fakeState, clock),
    };
}

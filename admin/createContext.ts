import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Dependencies, ServerContext} from '../functions/src/core/context';
import {createServerContext} from '../functions/src/features';

/** Fails on first use, because only the deployed functions have the secrets for `name`. */
function createUnavailable<Name extends keyof Dependencies>(name: Name): Dependencies[Name] {
    return new Proxy(
        {},
        {
            get() {
                throw new Error(`The back office has no dependency name=${name}`);
            },
        },
    ) as Dependencies[Name];
}

/**
 * Connects with the operator's Application Default Credentials, or to the emulator if FIRESTORE_EMULATOR_HOST is set.
 * The back office only writes documents: the deployed functions deliver its notifications and send its refunds.
 */
export function createContext(projectId: string): ServerContext {
    if (process.env.FIRESTORE_EMULATOR_HOST) {
        // The emulator needs no credentials, so the SDK must not search for a metadata server.
        process.env.METADATA_SERVER_DETECTION = 'none';
    }
    const app = initializeApp({projectId});
    return createServerContext({
        firestore: getFirestore(app),
        auth: getAuth(app),
        clock: {now: Date.now},
        config: createUnavailable('config'),
        emailSender: createUnavailable('emailSender'),
        smsSender: createUnavailable('smsSender'),
        textRecognizer: createUnavailable('textRecognizer'),
        paymentGateway: null,
        purchaseVerifier: null,
    });
}

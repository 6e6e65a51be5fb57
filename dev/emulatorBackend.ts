import {connectAuthEmulator, signInWithCustomToken, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createBackend, type Backend} from '../src/services/backend';
import {getFunctionsUrl, getPorts, PROJECT_ID} from './environment';

export function createEmulatorBackend(persistence: Persistence, host: string, portOffset: number): Backend {
    const ports = getPorts(portOffset);
    const backend = createBackend(
        {projectId: PROJECT_ID, apiKey: 'emulator'},
        persistence,
        getFunctionsUrl(portOffset, host),
    );
    connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
    connectFirestoreEmulator(backend.firestore, host, ports.firestore);
    connectFunctionsEmulator(backend.functions, host, ports.functions);
    return backend;
}

/** Only the Auth emulator accepts an unsigned token. */
export async function signInWithoutCode(backend: Backend, userId: string): Promise<void> {
    await signInWithCustomToken(backend.auth, JSON.stringify({uid: userId}));
}

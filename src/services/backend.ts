import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface Backend {
    auth: Auth;
    firestore: Firestore;
    functions: Functions;
    /** Where the HTTP functions (images, share pages) are served, without a trailing slash. */
    httpBaseUrl: string;
}

export function createBackend(options: FirebaseOptions, persistence: Persistence, httpBaseUrl: string): Backend {
    const app = initializeApp(options);
    return {
        auth: initializeAuth(app, {persistence}),
        firestore: getFirestore(app),
        functions: getFunctions(app),
        httpBaseUrl,
    };
}

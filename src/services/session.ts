import AsyncStorage from '@react-native-async-storage/async-storage';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {userSchema, type User} from '../entities/user';
import type {Unsubscribe} from '../platform/Navigator';
import type {Session} from '../stores/sessionStore';
import {clearUserStorage} from '../stores/userStorage';
import type {Client} from './client';
import {clearPendingLink} from './pendingLink';
import {defineDocumentQuery} from './query/documentQuery';
import {observeQuery, type QueryHandle, type QueryState} from './query/observeQuery';

/** Firebase Auth contacts its server before it reports a restored user; this key lets cached screens show first. */
const LAST_USER_ID_KEY = 'session:userId';

function toSession(userId: string, {data: user, error}: QueryState<User | null>): Session {
    if (user) {
        return {status: 'signedIn', userId, user};
    }
    return {status: error ? 'unavailable' : 'loading', userId, user: null};
}

export async function signOutMember(client: Client): Promise<void> {
    await Promise.all([clearPendingLink(), signOut(client.platform.backend.auth)]);
}

/** Keeps the session store equal to the Firebase Auth user and their user document. */
export function watchSession(client: Client): Unsubscribe {
    const {backend, crashReporter} = client.platform;
    let currentUserId: string | null | undefined;
    let userQuery: QueryHandle | undefined;

    function startSession(userId: string): void {
        client.session.setState({status: 'loading', userId, user: null}, true);
        AsyncStorage.setItem(LAST_USER_ID_KEY, userId).catch(crashReporter.captureError);
        userQuery = observeQuery(client, userId, defineDocumentQuery(`users/${userId}`, userSchema), state => {
            if (state.data === null) {
                // The account was deleted.
                signOutMember(client).catch(crashReporter.captureError);
            } else {
                client.session.setState(toSession(userId, state), true);
            }
        });
    }

    function endSession(): void {
        userQuery?.unsubscribe();
        client.session.setState({status: 'signedOut', user: null}, true);
        Promise.all([AsyncStorage.removeItem(LAST_USER_ID_KEY), clearUserStorage()]).catch(crashReporter.captureError);
    }

    function changeUser(userId: string | null): void {
        if (userId === currentUserId) {
            return;
        }
        if (currentUserId || !userId) {
            endSession();
        }
        currentUserId = userId;
        crashReporter.setUserId(userId);
        if (userId) {
            startSession(userId);
        }
    }

    AsyncStorage.getItem(LAST_USER_ID_KEY).then(lastUserId => {
        if (lastUserId && currentUserId === undefined) {
            changeUser(lastUserId);
        }
    }, crashReporter.captureError);
    const unsubscribeFromAuth = onAuthStateChanged(backend.auth, authUser => changeUser(authUser?.uid ?? null));

    return () => {
        unsubscribeFromAuth();
        userQuery?.unsubscribe();
    };
}

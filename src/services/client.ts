import {collection, doc} from 'firebase/firestore';
import {AppError} from '../entities/errors';
import type {Platform} from '../platform/Platform';
import {createConnectivityStore, type ConnectivityStore} from '../stores/connectivityStore';
import {createSessionStore, getSessionUserId, type SessionStore} from '../stores/sessionStore';
import {createUserStorage, type UserStorage} from '../stores/userStorage';

/** The first parameter of every service function. */
export interface Client {
    platform: Platform;
    session: SessionStore;
    connectivity: ConnectivityStore;
}

export function createClient(platform: Platform): Client {
    return {platform, session: createSessionStore(), connectivity: createConnectivityStore()};
}

/** Returns the server's time, as estimated from its latest response. */
export function getNow(client: Client): number {
    return Date.now() + client.connectivity.getState().clockOffsetMs;
}

export function requireUserId(client: Client): string {
    const userId = getSessionUserId(client.session.getState());
    if (!userId) {
        throw new AppError('signed-out', 'No user is signed in');
    }
    return userId;
}

export function getUserStorage(client: Client, userId: string): UserStorage {
    return createUserStorage(userId, () => getSessionUserId(client.session.getState()) === userId);
}

export function assertOnline(client: Client): void {
    if (!client.connectivity.getState().isOnline) {
        throw new AppError('offline', 'The device has no connection');
    }
}

/** Returns a new random document id. */
export function createId(client: Client): string {
    return doc(collection(client.platform.backend.firestore, 'ids')).id;
}

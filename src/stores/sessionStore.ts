import {createStore, type StoreApi} from 'zustand/vanilla';
import type {User} from '../entities/user';

export type Session =
    | {status: 'launching' | 'signedOut'; user: null}
    /** Signed in, but the user document has not arrived and is not cached. */
    | {status: 'loading' | 'unavailable'; user: null; userId: string}
    | {status: 'signedIn'; user: User; userId: string};

export type SessionStore = StoreApi<Session>;

export function createSessionStore(): SessionStore {
    return createStore<Session>(() => ({status: 'launching', user: null}));
}

export function getSessionUserId(session: Session): string | null {
    return 'userId' in session ? session.userId : null;
}

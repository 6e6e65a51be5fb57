import {useRef} from 'react';
import {useStore} from 'zustand';
import type {User} from '../entities/user';
import type {Session} from '../stores/sessionStore';
import {useClient} from './useClient';

export function useSession(): Session {
    return useStore(useClient().session);
}

/** Returns the signed-in user. After sign-out it keeps the last one, until the new root replaces the screen. */
export function useUser(): User {
    const {user} = useSession();
    const lastUser = useRef(user);
    lastUser.current = user ?? lastUser.current;
    if (!lastUser.current) {
        throw new Error('useUser was called on a screen that has no signed-in user');
    }
    return lastUser.current;
}

export function useIsOnline(): boolean {
    return useStore(useClient().connectivity, connectivity => connectivity.isOnline);
}

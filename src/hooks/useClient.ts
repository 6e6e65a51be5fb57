import {createContext, useContext} from 'react';
import type {Router} from '../navigation/router';
import type {Platform} from '../platform/Platform';
import type {Client} from '../services/client';

export interface ScreenContextValue {
    client: Client;
    router: Router;
    screenId: string;
}

export const ScreenContext = createContext<ScreenContextValue | null>(null);

export function useScreenContext(): ScreenContextValue {
    const value = useContext(ScreenContext);
    if (!value) {
        throw new Error('ScreenContext is missing; render the component inside ScreenProviders');
    }
    return value;
}

export function useClient(): Client {
    return useScreenContext().client;
}

export function usePlatform(): Platform {
    return useClient().platform;
}

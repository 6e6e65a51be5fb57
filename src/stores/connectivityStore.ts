import {createStore, type StoreApi} from 'zustand/vanilla';

export interface Connectivity {
    isOnline: boolean;
    /** Increases each time the app returns to the foreground; every query then restarts. */
    foregroundCount: number;
    /** The server's time minus the device's. */
    clockOffsetMs: number;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function createConnectivityStore(): ConnectivityStore {
    return createStore<Connectivity>(() => ({isOnline: true, foregroundCount: 0, clockOffsetMs: 0}));
}

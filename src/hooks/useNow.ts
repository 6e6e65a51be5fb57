import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {SECOND_MS} from '../entities/time';
import {useClient} from './useClient';

/** Returns the server's time, updated every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
    const {connectivity} = useClient();
    const clockOffsetMs = useStore(connectivity, state => state.clockOffsetMs);
    const foregroundCount = useStore(connectivity, state => state.foregroundCount);
    const [deviceTime, setDeviceTime] = useState(Date.now);

    useEffect(() => {
        const updateTime = (): void => setDeviceTime(Date.now());
        const interval = setInterval(updateTime, intervalMs);
        if (foregroundCount > 0) {
            updateTime();
        }
        return () => clearInterval(interval);
    }, [intervalMs, foregroundCount]);

    return deviceTime + clockOffsetMs;
}

import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useClient} from '../../hooks/useClient';

/** Asks for permission if the member has not decided, and checks again on each return from the device's settings. */
export function usePushPermission(): 'granted' | 'denied' | null {
    const {platform, connectivity} = useClient();
    const foregroundCount = useStore(connectivity, state => state.foregroundCount);
    const [permission, setPermission] = useState<'granted' | 'denied' | null>(null);
    useEffect(() => {
        platform.push.register().then(setPermission, platform.crashReporter.captureError);
    }, [platform, foregroundCount]);
    return permission;
}

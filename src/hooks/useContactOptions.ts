import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createContactOptions, type ContactOption} from '../entities/contactOption';
import {useClient} from './useClient';
import {useUser} from './useSession';

export type ContactOptionsState =
    {status: 'loading' | 'denied' | 'failed'} | {status: 'granted'; options: ContactOption[]};

/** Reads the device's contacts, and again on each return to the foreground, which may follow a change in Settings. */
export function useContactOptions(): ContactOptionsState {
    const {platform, connectivity} = useClient();
    const ownEmail = useUser().email;
    const foregroundCount = useStore(connectivity, current => current.foregroundCount);
    const [state, setState] = useState<ContactOptionsState>({status: 'loading'});

    useEffect(() => {
        platform.contacts.listContacts().then(
            result =>
                setState(
                    result.status === 'granted'
                        ? {status: 'granted', options: createContactOptions(result.contacts, ownEmail)}
                        : result,
                ),
            error => {
                platform.crashReporter.captureError(error);
                setState({status: 'failed'});
            },
        );
    }, [platform, ownEmail, foregroundCount]);
    return state;
}

import {useEffect} from 'react';
import {isActiveMember} from '../entities/user';
import {useScreenContext} from './useClient';

/**
 * Welcomes an applicant whose membership becomes active. It listens to the store, because the router can replace the
 * calling screen before that screen renders the change.
 */
export function useActivationToast(): void {
    const {client, router} = useScreenContext();
    useEffect(
        () =>
            client.session.subscribe(({user}, {user: previousUser}) => {
                if (user && previousUser && isActiveMember(user) && !isActiveMember(previousUser)) {
                    router.showToast('You’re in. Welcome to the table!', 'positive');
                }
            }),
        [client, router],
    );
}

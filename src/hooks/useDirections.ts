import type {Address} from '../entities/address';
import {formatAddress} from '../utils/formatText';
import {useScreenContext} from './useClient';

/** Returns a function that opens the device's maps app with directions. */
export function useDirections(): (address: Address) => Promise<void> {
    const {client, router} = useScreenContext();
    return address =>
        client.platform.links
            .openDirections(formatAddress(address))
            .catch(() => router.showToast('We couldn’t open a maps app on this phone.', 'error'));
}

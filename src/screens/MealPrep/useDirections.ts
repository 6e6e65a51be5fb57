import type {Address} from '../../entities/address';
import {useAction} from '../../hooks/useAction';
import {formatAddress} from '../../utils/formatText';

/** Returns a function that opens the device's maps app with directions. */
export function useDirections(): (address: Address) => unknown {
    return useAction((client, address: Address) => client.platform.links.openDirections(formatAddress(address)), {
        showsErrorToast: true,
    }).run;
}

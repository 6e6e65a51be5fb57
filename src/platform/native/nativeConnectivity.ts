import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../ConnectivityService';

export const nativeConnectivity: ConnectivityService = {
    subscribe(listener) {
        // `isInternetReachable` is false on networks that block its probe; request timeouts cover a dead connection.
        NetInfo.configure({reachabilityShouldRun: () => false});
        // `isConnected` is null while it is unknown.
        return NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
    },
};

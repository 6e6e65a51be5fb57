import NetInfo from '@react-native-community/netinfo';
import {nativeConnectivity} from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

it.each([
    [{isConnected: true, isInternetReachable: false}, true],
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: false, isInternetReachable: false}, false],
])('reports %j as isOnline=%s', (state, expected) => {
    const listener = jest.fn();
    nativeConnectivity.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as never);

    expect(listener).toHaveBeenCalledWith(expected);
});

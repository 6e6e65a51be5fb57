import {Linking, Platform} from 'react-native';
import {mockNativeComponents} from 'react-native-navigation/Mock';
import {nativeLinks} from './nativeLinks';

const LINK = 'tableleaf://event/e1';

mockNativeComponents();
jest.useFakeTimers();

async function launchWithUrl(url: string | null) {
    const handler = jest.fn();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    nativeLinks.onOpen(handler);
    await jest.advanceTimersByTimeAsync(0);
    return handler;
}

const emitUrl = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall![1]({url});

it('delivers a link that arrives while the app is open', async () => {
    const handler = await launchWithUrl(null);

    emitUrl(LINK);

    expect(handler.mock.calls).toEqual([[LINK]]);
});

it('delivers the link that launched the app once, although iOS repeats it', async () => {
    const handler = await launchWithUrl(LINK);

    emitUrl(LINK);

    expect(handler.mock.calls).toEqual([[LINK]]);
});

it('delivers the same link again when it is tapped later', async () => {
    const handler = await launchWithUrl(LINK);
    jest.advanceTimersByTime(6000);

    emitUrl(LINK);

    expect(handler).toHaveBeenCalledTimes(2);
});

it.each([
    ['ios', 'https://maps.apple.com/?daddr=1%20A%26B%20St%20%232'],
    ['android', 'https://www.google.com/maps/dir/?api=1&destination=1%20A%26B%20St%20%232'],
] as const)('opens directions on %s', async (os, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await nativeLinks.openDirections('1 A&B St #2');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

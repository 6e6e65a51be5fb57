import Clipboard from '@react-native-clipboard/clipboard';
import type {View} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {nativeShare} from './nativeShare';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));
jest.mock('react-native-share', () => ({
    open: jest.fn(),
    shareSingle: jest.fn(),
    Social: {Email: 'email', Sms: 'sms'},
}));

const CONTENT = {title: 'Supper', message: 'Join me', imageUri: 'file:///tile.jpg'};

beforeEach(() => jest.resetAllMocks());

it.each([
    ['messages', 'sms'],
    ['mail', 'email'],
] as const)('opens the composer for %s with the tile attached', async (channel, social) => {
    jest.mocked(Share.shareSingle).mockResolvedValue({success: true, message: ''});

    await nativeShare.share({...CONTENT, channel});

    expect(Share.shareSingle).toHaveBeenCalledWith(
        expect.objectContaining({social, message: 'Join me', url: 'file:///tile.jpg'}),
    );
});

it('opens the share sheet when the device cannot send mail', async () => {
    jest.mocked(Share.shareSingle).mockRejectedValue(new Error('Mail services are not available.'));

    await nativeShare.share({...CONTENT, channel: 'mail'});

    expect(Share.open).toHaveBeenCalledTimes(1);
});

it('does not treat a dismissed share sheet as a failure', async () => {
    await nativeShare.share({...CONTENT, channel: 'any'});

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({failOnCancel: false}));
});

it('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('No activity'));

    await expect(nativeShare.share({...CONTENT, channel: 'any'})).rejects.toThrow('No activity');
});

it.each(['/tmp/tile.jpg', 'file:///tmp/tile.jpg'])('returns a file URI for a capture at %s', async location => {
    jest.mocked(captureRef).mockResolvedValue(location);

    expect(await nativeShare.captureView({} as View)).toBe('file:///tmp/tile.jpg');
});

it('copies text to the clipboard', () => {
    nativeShare.copyText('https://tableleaf.example');

    expect(Clipboard.setString).toHaveBeenCalledWith('https://tableleaf.example');
});

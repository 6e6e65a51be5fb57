import Clipboard from '@react-native-clipboard/clipboard';
import Share, {Social} from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {ShareService} from '../ShareService';

export const nativeShare: ShareService = {
    async share({channel, title, message, imageUri}) {
        const content = {title, subject: title, message, ...(imageUri && {url: imageUri, type: 'image/jpeg'})};
        const openShareSheet = (): Promise<unknown> => Share.open({...content, failOnCancel: false});
        if (channel === 'any') {
            await openShareSheet();
            return;
        }
        // A device without a messaging app or a mail account rejects; its share sheet lists what it does have.
        await Share.shareSingle({...content, social: channel === 'mail' ? Social.Email : Social.Sms}).catch(
            openShareSheet,
        );
    },
    copyText: text => Clipboard.setString(text),
    async captureView(view) {
        const location = await captureRef(view, {format: 'jpg', quality: 0.9, result: 'tmpfile'});
        // iOS returns a path, and Android a URI.
        return location.startsWith('/') ? `file://${location}` : location;
    },
};

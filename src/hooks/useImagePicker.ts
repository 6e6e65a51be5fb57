import {useState} from 'react';
import type {ImageSource, PickedImage} from '../platform/ImagePickerService';
import {UPLOAD_MAX_EDGE} from '../services/images';
import {usePlatform} from './useClient';

const FAILURE_MESSAGES = {
    denied: {
        camera: 'Tableleaf can’t use your camera. Allow it in Settings, or choose a photo you already have.',
        library: 'Tableleaf can’t see your photos. Allow it in Settings, or take a new photo.',
    },
    unavailable: {
        camera: 'The camera isn’t available right now. Choose a photo you already have.',
        library: 'Your photos couldn’t be opened. Try again, or take a new photo.',
    },
};

export interface ImagePickerFailure {
    source: ImageSource;
    status: 'denied' | 'unavailable';
    /** `message` and `action` are the props of a `Notice`. */
    message: string;
    action?: {label: string; onPress(): unknown};
}

export interface ImagePicker {
    /** Never rejects. Resolves to null if the member cancelled or the attempt failed. */
    pickImage(source: ImageSource): Promise<PickedImage | null>;
    /** Why the latest attempt failed; null after a pick or a cancellation. */
    failure: ImagePickerFailure | null;
}

/** Takes or chooses a photo of at most `maxEdge` pixels, and explains a denied or unavailable source. */
export function useImagePicker(maxEdge = UPLOAD_MAX_EDGE): ImagePicker {
    const {imagePicker, links, crashReporter} = usePlatform();
    const [failure, setFailure] = useState<ImagePickerFailure | null>(null);

    async function pickImage(source: ImageSource): Promise<PickedImage | null> {
        setFailure(null);
        const result = await imagePicker.pickImage({source, maxEdge}).catch(error => {
            crashReporter.captureError(error);
            return {status: 'unavailable'} as const;
        });
        if (result.status === 'picked') {
            return result.image;
        }
        const {status} = result;
        if (status !== 'cancelled') {
            const action = status === 'denied' ? {label: 'Open Settings', onPress: links.openSettings} : undefined;
            setFailure({source, status, message: FAILURE_MESSAGES[status][source], action});
        }
        return null;
    }

    return {pickImage, failure};
}

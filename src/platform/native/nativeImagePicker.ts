import {launchCamera, launchImageLibrary, type ImagePickerResponse} from 'react-native-image-picker';
import type {ImagePickerResult, ImagePickerService} from '../ImagePickerService';
import {requestAccess} from './permissions';

const JPEG_QUALITY = 0.8;

function toPickerResult({didCancel, errorCode, assets}: ImagePickerResponse): ImagePickerResult {
    if (didCancel) {
        return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
        return {status: 'denied'};
    }
    if (errorCode === 'camera_unavailable') {
        return {status: 'unavailable'};
    }
    const {uri, base64} = assets?.[0] ?? {};
    if (!uri || !base64) {
        throw new Error(`The image picker returned no image; errorCode=${errorCode}`);
    }
    return {status: 'picked', image: {uri, base64}};
}

export const nativeImagePicker: ImagePickerService = {
    async pickImage({source, maxEdge}) {
        const options = {
            mediaType: 'photo',
            maxWidth: maxEdge,
            maxHeight: maxEdge,
            quality: JPEG_QUALITY,
            includeBase64: true,
            // Converts HEIC, which the server cannot decode, to JPEG.
            assetRepresentationMode: 'compatible',
        } as const;
        if (source === 'library') {
            // The system's photo picker needs no permission.
            return toPickerResult(await launchImageLibrary(options));
        }
        const access = await requestAccess('camera');
        return access === 'granted' ? toPickerResult(await launchCamera(options)) : {status: access};
    },
};

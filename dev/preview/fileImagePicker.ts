import type {ImagePickerResult, ImagePickerService} from '../../src/platform/ImagePickerService';
import {isDenied, type FakeDevice} from '../fakes/fakeDevice';

function chooseFile(): Promise<ImagePickerResult> {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
        const reader = new FileReader();
        reader.onload = () => {
            const uri = String(reader.result);
            resolve({status: 'picked', image: {uri, base64: uri.slice(uri.indexOf(',') + 1)}});
        };
        input.onchange = () => reader.readAsDataURL(input.files?.[0] as File);
        input.oncancel = () => resolve({status: 'cancelled'});
        input.click();
    });
}

/** The browser's file chooser stands in for both the camera and the photo library. */
export function createFileImagePicker(device: FakeDevice): ImagePickerService {
    return {
        pickImage: async ({source}) =>
            source === 'camera' && isDenied(device, 'camera') ? {status: 'denied'} : chooseFile(),
    };
}

import {AppError} from '../entities/errors';
import {imageUploadSchema, type ImagePurpose} from '../entities/image';
import type {PickedImage} from '../platform/ImagePickerService';
import {callFunction} from './callFunction';
import {createId, type Client} from './client';

export const UPLOAD_MAX_EDGE = 2000;

/** Stores `image` on the server and returns its id. */
export async function uploadImage(client: Client, purpose: ImagePurpose, {base64}: PickedImage): Promise<string> {
    if (!imageUploadSchema.safeParse(base64).success) {
        throw new AppError(base64 ? 'image-too-large' : 'image-invalid', `The image has base64Length=${base64.length}`);
    }
    return (await callFunction(client, 'uploadImage', {imageId: createId(client), purpose, base64})).imageId;
}

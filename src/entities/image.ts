import {z} from 'zod';

export const imagePurposeSchema = z.enum(['cover', 'avatar', 'identity', 'certificate']);
export type ImagePurpose = z.infer<typeof imagePurposeSchema>;

export type ImageSize = 'full' | 'thumbnail';

export const MAX_UPLOAD_BYTES = 12_000_000;

export const imageUploadSchema = z
    .string()
    .min(1)
    .max((MAX_UPLOAD_BYTES / 3) * 4, 'That photo is too large. Choose one under 12 MB.');

export function isPublicImagePurpose(purpose: ImagePurpose): boolean {
    return purpose === 'cover' || purpose === 'avatar';
}

/** Returns the address of a cover or avatar. `httpBaseUrl` is where the HTTP functions are served. */
export function createImageUrl(httpBaseUrl: string, imageId: string, size: ImageSize): string {
    return `${httpBaseUrl}/image/${imageId}/${size}`;
}

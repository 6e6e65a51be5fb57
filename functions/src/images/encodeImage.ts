import {AppError} from '../../../src/entities/errors';
import type {ImagePurpose} from '../../../src/entities/image';

const MAX_FULL_BYTES = 900_000;
const MAX_PIXEL_COUNT = 110_000_000;
const THUMBNAIL_EDGE = 240;
const MAX_EDGES: Record<ImagePurpose, number> = {cover: 1400, avatar: 600, identity: 1800, certificate: 1800};
const JPEG_QUALITIES = [82, 60, 35];
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** Returns upright JPEG renditions of `bytes`. Re-encoding drops all metadata, including EXIF and GPS. */
export async function encodeImage(bytes: Buffer, purpose: ImagePurpose): Promise<{full: Buffer; thumbnail: Buffer}> {
    // Loaded on first use, so that the other functions start without the native library.
    const {default: sharp} = await import('sharp');
    const rejectAsInvalid = (): never => {
        throw new AppError('image-invalid', `The upload of byteCount=${bytes.length} is not a decodable photo`);
    };
    const render = (input: Buffer, edge: number, quality: number): Promise<Buffer> =>
        sharp(input, {autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT})
            .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
            .flatten({background: 'white'})
            .jpeg({quality})
            .toBuffer()
            .catch(rejectAsInvalid);

    if (bytes.length === 0) {
        rejectAsInvalid();
    }
    const {format, width, height} = await sharp(bytes, {limitInputPixels: false}).metadata().catch(rejectAsInvalid);
    if (!ACCEPTED_FORMATS.includes(format)) {
        rejectAsInvalid();
    }
    if (width * height > MAX_PIXEL_COUNT) {
        throw new AppError('image-too-large', `width=${width} height=${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
    }
    for (const quality of JPEG_QUALITIES) {
        const full = await render(bytes, MAX_EDGES[purpose], quality);
        if (full.length <= MAX_FULL_BYTES) {
            return {full, thumbnail: await render(full, THUMBNAIL_EDGE, quality)};
        }
    }
    throw new AppError('image-too-large', `The image exceeds ${MAX_FULL_BYTES} bytes at every quality`);
}

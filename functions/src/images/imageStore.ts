import {z} from 'zod';
import {AppError} from '../../../src/entities/errors';
import {idSchema, instantSchema} from '../../../src/entities/fields';
import {imagePurposeSchema, type ImagePurpose} from '../../../src/entities/image';
import {defineCollection, getDocument} from '../core/collection';
import type {ServerContext} from '../core/context';
import {encodeImage} from './encodeImage';

const bytesSchema = z.custom<Buffer>(Buffer.isBuffer);

/** `images/{id}`: never readable by a client. Public purposes are served by the `image` function. */
export const getImages = defineCollection(
    'images',
    z.object({
        id: idSchema,
        ownerId: idSchema,
        purpose: imagePurposeSchema,
        full: bytesSchema,
        thumbnail: bytesSchema,
        createdAt: instantSchema,
    }),
);

interface ImageIdentity {
    id: string;
    ownerId: string;
    purpose: ImagePurpose;
}

/** Throws unless the image `id` exists, belongs to `ownerId` and was uploaded for `purpose`. */
export async function assertOwnImage(context: ServerContext, {id, ownerId, purpose}: ImageIdentity): Promise<void> {
    const [snapshot] = await context.firestore.getAll(getImages(context).doc(id), {fieldMask: ['ownerId', 'purpose']});
    if (snapshot?.get('ownerId') !== ownerId || snapshot.get('purpose') !== purpose) {
        throw new AppError(
            'not-allowed',
            `imageId=${id} is not an image of ownerId=${ownerId} with purpose=${purpose}`,
        );
    }
}

/** Re-encodes and stores `bytes`. An image is immutable, so storing the same id again keeps the first upload. */
export async function storeImage(context: ServerContext, identity: ImageIdentity, bytes: Buffer): Promise<void> {
    const reference = getImages(context).doc(identity.id);
    if (await getDocument(reference)) {
        return assertOwnImage(context, identity);
    }
    await reference.create({
        ...identity,
        ...(await encodeImage(bytes, identity.purpose)),
        createdAt: context.clock.now(),
    });
}

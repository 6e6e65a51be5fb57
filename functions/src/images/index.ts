import {z} from 'zod';
import {idSchema} from '../../../src/entities/fields';
import {isPublicImagePurpose} from '../../../src/entities/image';
import {DAY_MS} from '../../../src/entities/time';
import {getDocument} from '../core/collection';
import type {CallableHandler, Feature, HttpHandler} from '../core/feature';
import {enforceRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import {getImages, storeImage} from './imageStore';

const DAILY_UPLOAD_LIMIT = 60;

const imagePathSchema = z.tuple([idSchema, z.enum(['full', 'thumbnail'])]);

const uploadImage: CallableHandler<'uploadImage'> = async (context, {imageId, purpose, base64}) => {
    const ownerId = context.user.id;
    await runTransaction(context, ownerId, transaction =>
        enforceRateLimit(transaction, {key: `images-${ownerId}`, maxCount: DAILY_UPLOAD_LIMIT, windowMs: DAY_MS}),
    );
    await storeImage(context, {id: imageId, ownerId, purpose}, Buffer.from(base64, 'base64'));
    return {imageId};
};

/** Serves `/<imageId>/<size>`. ID and certificate images get the same answer as a missing image. */
const serveImage: HttpHandler = async (context, request, response) => {
    const {data: path} = imagePathSchema.safeParse(request.path.split('/').slice(-2));
    const image = path && (await getDocument(getImages(context).doc(path[0])));
    if (!path || !image || !isPublicImagePurpose(image.purpose)) {
        response.sendStatus(404);
        return;
    }
    response.set({'cache-control': 'public, max-age=31536000, immutable', 'access-control-allow-origin': '*'});
    response.type('jpeg').send(image[path[1]]);
};

export const imagesFeature: Feature = {
    callables: {uploadImage},
    callableOptions: {uploadImage: {memory: '1GiB', concurrency: 4}},
    httpHandlers: {image: serveImage},
};

import {z} from 'zod';
import {clientIdSchema, idSchema} from '../fields';
import {imagePurposeSchema, imageUploadSchema} from '../image';
import {MINUTE_MS} from '../time';
import {defineCallables} from './defineCallable';

export const imagesCallables = defineCallables({
    uploadImage: {
        access: 'applicant',
        input: z.object({imageId: clientIdSchema, purpose: imagePurposeSchema, base64: imageUploadSchema}),
        output: z.object({imageId: idSchema}),
        timeoutMs: MINUTE_MS,
    },
});

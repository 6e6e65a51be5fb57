import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

/** `profiles/{userId}`: what other members see. */
export const profileSchema = z.object({
    id: idSchema,
    /** First name and last initial. */
    displayName: z.string(),
    photoId: idSchema.nullable(),
    town: z.string(),
    bio: z.string(),
    joinedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

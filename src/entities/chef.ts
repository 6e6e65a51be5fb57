import {z} from 'zod';
import {stateSchema} from './address';
import {approvedCertificationSchema} from './certification';
import {coverSchema, deriveCover} from './cover';
import {idSchema} from './fields';
import type {User} from './user';

/** `chefs/{userId}`: the kitchen page. */
export const chefSchema = z.object({
    id: idSchema,
    name: z.string(),
    photoId: idSchema.nullable(),
    cover: coverSchema,
    bio: z.string(),
    cuisines: z.array(z.string()),
    town: z.string(),
    state: stateSchema,
    certifications: z.array(approvedCertificationSchema),
    reviewCount: z.number().int(),
    ratingSum: z.number().int(),
    /** False while the chef is suspended. */
    isListed: z.boolean(),
});
export type Chef = z.infer<typeof chefSchema>;

export function createKitchenPage(user: User): Chef {
    return {
        id: user.id,
        name: user.name,
        photoId: user.photoId,
        cover: deriveCover(user.id),
        bio: '',
        cuisines: [],
        town: user.homeAddress?.city ?? '',
        state: user.state ?? 'MA',
        certifications: user.certifications,
        reviewCount: 0,
        ratingSum: 0,
        isListed: true,
    };
}

import {z} from 'zod';
import {STATE_NAMES, stateSchema} from './address';
import {approvedCertificationSchema, getValidCertificationTypes, type ApprovedCertification} from './certification';
import {coverSchema, deriveCover} from './cover';
import {createOptionalTextSchema, createRequiredTextSchema, idSchema} from './fields';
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

export const MAX_CHEF_BIO_LENGTH = 600;
export const MAX_CUISINE_COUNT = 5;
export const MAX_CUISINE_LENGTH = 30;

/** The part of the kitchen page that the chef edits. */
export const kitchenDetailsSchema = z.object({
    cover: coverSchema,
    bio: createOptionalTextSchema(MAX_CHEF_BIO_LENGTH),
    cuisines: z
        .array(createRequiredTextSchema(MAX_CUISINE_LENGTH, 'Name the cuisine.'))
        .min(1, 'Add at least one cuisine.')
        .max(MAX_CUISINE_COUNT, `Choose up to ${MAX_CUISINE_COUNT} cuisines.`),
    town: createRequiredTextSchema(60, 'Enter your city or town.'),
    state: stateSchema,
});
export type KitchenDetails = z.infer<typeof kitchenDetailsSchema>;

export const CHEF_SEARCH_KEYS: (keyof Chef)[] = ['name', 'cuisines', 'town'];

/** "4.9", or null for a chef with no approved review. */
export function formatAverageRating({ratingSum, reviewCount}: Pick<Chef, 'ratingSum' | 'reviewCount'>): string | null {
    return reviewCount > 0 ? (ratingSum / reviewCount).toFixed(1) : null;
}

/** "Providence, RI", or "Rhode Island" for a chef who has not entered a town. */
export function formatChefArea({town, state}: Pick<Chef, 'town' | 'state'>): string {
    return town ? `${town}, ${state}` : STATE_NAMES[state];
}

/** Returns one entry for each valid type. Of a certification and its renewal, that is the one that expires last. */
export function listValidCertifications(
    {certifications}: Pick<Chef, 'certifications'>,
    now: number,
): ApprovedCertification[] {
    return getValidCertificationTypes(certifications, now).map(type => {
        const expiryDates = certifications.filter(entry => entry.type === type).map(entry => entry.expiresOn);
        return {type, expiresOn: expiryDates.includes(null) ? null : (expiryDates.sort().pop() ?? null)};
    });
}

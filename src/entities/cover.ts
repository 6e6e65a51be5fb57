import {z} from 'zod';
import {idSchema} from './fields';

export const COVER_DISHES = [
    'mussels',
    'pasta',
    'roast',
    'oysters',
    'tacos',
    'curry',
    'dumplings',
    'salad',
    'tart',
    'ramen',
    'paella',
    'steak',
    'pizza',
] as const;
export type CoverDish = (typeof COVER_DISHES)[number];

export const COVER_CLOTHS = ['forest', 'navy', 'wine', 'mustard', 'terracotta', 'plum'] as const;
export type CoverCloth = (typeof COVER_CLOTHS)[number];

/** A photo from the image store if `imageId` is set, and otherwise the illustration of `dish` on `cloth`. */
export const coverSchema = z.object({
    imageId: idSchema.nullable(),
    dish: z.enum(COVER_DISHES),
    cloth: z.enum(COVER_CLOTHS),
});
export type Cover = z.infer<typeof coverSchema>;

/** Picks the same element of `options` for the same `key` on every device. */
export function selectByHash<Option>(options: readonly Option[], key: string): Option {
    const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_003, 7);
    return options[hash % options.length] as Option;
}

export function deriveCover(id: string): Cover {
    return {imageId: null, dish: selectByHash(COVER_DISHES, id), cloth: selectByHash(COVER_CLOTHS, id)};
}

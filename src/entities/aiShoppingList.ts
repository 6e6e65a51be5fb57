import {z} from 'zod';
import {idSchema} from './fields';
import {ingredientLineSchema} from './recipe';

/** In the order of a walk through a store. */
export const AISLES = [
    'produce',
    'bakery',
    'meat',
    'seafood',
    'dairy',
    'dryGoods',
    'canned',
    'condiments',
    'spices',
    'drinks',
    'frozen',
] as const;
export const aisleSchema = z.enum(AISLES);
export type Aisle = z.infer<typeof aisleSchema>;

export const AISLE_LABELS: Record<Aisle, string> = {
    produce: 'Produce',
    bakery: 'Bakery',
    meat: 'Meat',
    seafood: 'Seafood',
    dairy: 'Dairy & eggs',
    dryGoods: 'Dry goods & baking',
    canned: 'Cans & jars',
    condiments: 'Oils & condiments',
    spices: 'Spices',
    drinks: 'Drinks',
    frozen: 'Frozen',
};

/** Lines proposed for a dish that has none, scaled to the base servings of that dish's menu. */
export const dishSuggestionSchema = z.object({
    dishId: idSchema,
    sourceDishName: z.string(),
    sourceMenuTitle: z.string(),
    lines: z.array(ingredientLineSchema.extend({name: z.string()})),
});
export type DishSuggestion = z.infer<typeof dishSuggestionSchema>;

export const aiShoppingListSchema = z.object({
    /** By ingredient id. An ingredient that the classifier cannot assign to an aisle is absent. */
    aisles: z.record(z.string(), aisleSchema),
    suggestions: z.array(dishSuggestionSchema),
});
export type AiShoppingList = z.infer<typeof aiShoppingListSchema>;

export interface AisleGroup<Item> {
    /** Null for the items that have no aisle, which come last. */
    aisle: Aisle | null;
    items: Item[];
}

export function groupByAisle<Item extends {id: string}>(
    items: Item[],
    aisles: AiShoppingList['aisles'],
): AisleGroup<Item>[] {
    const aislesById = new Map(Object.entries(aisles));
    return [...AISLES, null]
        .map(aisle => ({aisle, items: items.filter(item => (aislesById.get(item.id) ?? null) === aisle)}))
        .filter(group => group.items.length > 0);
}

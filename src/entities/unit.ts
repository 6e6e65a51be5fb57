import {z} from 'zod';

/** The units in which an ingredient is priced. */
export const PURCHASE_UNITS = ['lb', 'oz', 'kg', 'l', 'gal', 'qt', 'fl oz', 'each', 'dozen', 'bunch'] as const;
export const purchaseUnitSchema = z.enum(PURCHASE_UNITS);
export type PurchaseUnit = z.infer<typeof purchaseUnitSchema>;

/** The units offered for a dish line. A line may also have any other unit, which converts only to itself. */
// prettier-ignore
export const RECIPE_UNITS = [
    'each', 'dozen', 'bunch', 'oz', 'lb', 'g', 'kg', 'tsp', 'tbsp', 'cup', 'fl oz', 'pt', 'qt', 'gal', 'ml', 'l',
] as const;
export type RecipeUnit = (typeof RECIPE_UNITS)[number];

export interface Amount {
    qty: number;
    unit: string;
}

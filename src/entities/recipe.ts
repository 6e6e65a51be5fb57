import {z} from 'zod';
import {idSchema} from './fields';

export const ingredientLineSchema = z.object({
    ingredientId: idSchema,
    qty: z.number().positive().max(100_000),
    unit: z.string().max(20),
});
export type IngredientLine = z.infer<typeof ingredientLineSchema>;

/** Ingredient lines by dish id. */
export const recipeLinesSchema = z.record(idSchema, z.array(ingredientLineSchema).max(40));
export type RecipeLines = z.infer<typeof recipeLinesSchema>;

/** `recipes/{id}`: the chef-only ingredient lines of the menu or event with the same id. */
export const recipeSchema = z.object({
    id: idSchema,
    chefId: idSchema,
    lines: recipeLinesSchema,
    ingredientIds: z.array(idSchema),
});
export type Recipe = z.infer<typeof recipeSchema>;

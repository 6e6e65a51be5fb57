import {z} from 'zod';
import {createRequiredTextSchema, idSchema} from './fields';
import {quantitySchema} from './quantity';

export const MAX_LINES_PER_DISH = 40;

export const lineUnitSchema = createRequiredTextSchema(20, 'Enter a unit.').toLowerCase();

export const ingredientLineSchema = z.object({
    ingredientId: idSchema,
    qty: quantitySchema,
    unit: lineUnitSchema,
});
export type IngredientLine = z.infer<typeof ingredientLineSchema>;

/** Ingredient lines by dish id. Readers skip a line whose ingredient or dish no longer exists. */
export const recipeLinesSchema = z.record(idSchema, z.array(ingredientLineSchema).max(MAX_LINES_PER_DISH));
export type RecipeLines = z.infer<typeof recipeLinesSchema>;

/** `recipes/{id}`: the chef-only ingredient lines of the menu or event with the same id. */
export const recipeSchema = z.object({
    id: idSchema,
    chefId: idSchema,
    lines: recipeLinesSchema,
    ingredientIds: z.array(idSchema),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** Returns the lines of `dishId`. A dish id such as "constructor" must not reach the object's prototype. */
export function getDishLines(lines: RecipeLines, dishId: string): IngredientLine[] {
    const dishLines = lines[dishId];
    return Array.isArray(dishLines) ? dishLines : [];
}

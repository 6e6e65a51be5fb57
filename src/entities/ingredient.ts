import {z} from 'zod';
import {centsSchema, createRequiredTextSchema, idSchema, instantSchema} from './fields';
import {dollarTextSchema, MAX_AMOUNT_CENTS} from './money';
import {purchaseUnitSchema} from './unit';

export const MAX_PANTRY_SIZE = 2000;
export const MAX_INGREDIENT_NAME_LENGTH = 80;

export const ingredientNameSchema = createRequiredTextSchema(MAX_INGREDIENT_NAME_LENGTH, 'Name the ingredient.');
export const ingredientCentsSchema = centsSchema.max(MAX_AMOUNT_CENTS, 'Enter $100,000 or less.');

/** `pantries/{chefId}/ingredients/{id}` */
export const ingredientSchema = z.object({
    id: idSchema,
    name: z.string(),
    unit: purchaseUnitSchema,
    /** The price of one `unit`; null until the chef enters or scans one. */
    unitCostCents: centsSchema.nullable(),
    updatedAt: instantSchema,
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** Returns the lower-case words of `text`, without accents, punctuation or plural endings. */
export function getNameWords(text: string): string[] {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .toLowerCase()
        .split(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/)
        .filter(Boolean)
        .map(word => word.replace(/ies$/, 'y').replace(/(o|ch|sh|ss|x)es$|([^s])s$/, '$1$2'));
}

/** Two names with the same key are the same ingredient: "Jalapeños" and "jalapeno". */
export function getNameKey(name: string): string {
    return getNameWords(name).join(' ') || name.trim();
}

export function findIngredientByName(ingredients: Ingredient[], name: string): Ingredient | undefined {
    const key = getNameKey(name);
    return ingredients.find(ingredient => getNameKey(ingredient.name) === key);
}

export function sortByName<Item extends {name: string}>(items: Item[]): Item[] {
    return items
        .map(item => ({item, key: getNameKey(item.name)}))
        .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
        .map(({item}) => item);
}

export function indexById<Item extends {id: string}>(items: Item[]): Map<string, Item> {
    return new Map(items.map(item => [item.id, item]));
}

/** The text of a cost field, converted to cents. An empty field means that the cost is not known. */
export const unitCostTextSchema = z
    .string()
    .transform(text => text.trim() || null)
    .pipe(dollarTextSchema.pipe(ingredientCentsSchema).nullable());

export const ingredientFormSchema = z.object({
    name: ingredientNameSchema,
    unit: purchaseUnitSchema,
    unitCost: unitCostTextSchema,
});
export type IngredientFormInput = z.input<typeof ingredientFormSchema>;
export type IngredientFormOutput = z.output<typeof ingredientFormSchema>;

/** A dish, of a library menu or of an event, that has a line for at least one of some ingredients. */
export const dishUseSchema = z.object({
    dishName: z.string(),
    menuTitle: z.string(),
    ingredientIds: z.array(idSchema),
});
export type DishUse = z.infer<typeof dishUseSchema>;

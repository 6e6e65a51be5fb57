import {z} from 'zod';
import {createOptionalTextSchema} from './fields';

export const ALLERGENS = [
    'milk',
    'eggs',
    'fish',
    'shellfish',
    'mollusks',
    'treeNuts',
    'peanuts',
    'wheat',
    'soy',
    'sesame',
] as const;
export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.infer<typeof allergenSchema>;

export const ALLERGEN_LABELS: Record<Allergen, string> = {
    milk: 'Milk',
    eggs: 'Eggs',
    fish: 'Fish',
    shellfish: 'Shellfish',
    mollusks: 'Mollusks',
    treeNuts: 'Tree nuts',
    peanuts: 'Peanuts',
    wheat: 'Wheat',
    soy: 'Soy',
    sesame: 'Sesame',
};

export const allergenListSchema = z.array(allergenSchema).max(ALLERGENS.length);

export const allergiesSchema = z.object({allergens: allergenListSchema, note: createOptionalTextSchema(300)});
export type Allergies = z.infer<typeof allergiesSchema>;

export const NO_ALLERGIES: Allergies = {allergens: [], note: ''};

/** Returns the labels and the free text as one line, or an empty string if there are no allergies. */
export function formatAllergies({allergens, note}: Allergies): string {
    return [...allergens.map(allergen => ALLERGEN_LABELS[allergen]), note].filter(Boolean).join(', ');
}

import {FieldPath, type CollectionReference, type Query} from 'firebase-admin/firestore';
import {z} from 'zod';
import {chefPlanSchema} from '../../../src/entities/chefPlan';
import {idSchema} from '../../../src/entities/fields';
import {ingredientSchema, MAX_PANTRY_SIZE, type Ingredient} from '../../../src/entities/ingredient';
import {pantryChangeSchema} from '../../../src/entities/pantryChange';
import {receiptScanSchema} from '../../../src/entities/receiptScan';
import {purchaseUnitSchema} from '../../../src/entities/unit';
import {splitQueryValues} from '../../../src/utils/splitQueryValues';
import {defineCollection, listDocuments, type Entity, type FirestoreSource} from '../core/collection';

function definePantryCollection<T extends Entity>(
    name: string,
    schema: z.ZodType<T>,
): (source: FirestoreSource, chefId: string) => CollectionReference<T> {
    return (source, chefId) => defineCollection(`pantries/${chefId}/${name}`, schema)(source);
}

/** `pantries/{chefId}/receiptMatches/{id}`: what the chef confirmed for one printed item name. */
const receiptMatchSchema = z.object({
    id: idSchema,
    ingredientId: idSchema,
    /** The amount in one package; null for an item that is sold by weight. */
    packageSize: z.object({qty: z.number(), unit: purchaseUnitSchema}).nullable(),
});
export type ReceiptMatch = z.infer<typeof receiptMatchSchema>;

export const getIngredients = definePantryCollection('ingredients', ingredientSchema);
export const getPantryChanges = definePantryCollection('changes', pantryChangeSchema);
export const getReceiptScans = definePantryCollection('scans', receiptScanSchema);
export const getReceiptMatches = definePantryCollection('receiptMatches', receiptMatchSchema);

export const getChefPlans = defineCollection('chefPlans', chefPlanSchema);

/** `chefPurchases/{purchaseKey}`: ties a store purchase to the one chef who first presented it. */
export const getChefPurchases = defineCollection(
    'chefPurchases',
    z.object({id: idSchema, chefId: idSchema, purchaseToken: z.string()}),
);

export function listPantry(source: FirestoreSource, chefId: string): Promise<Ingredient[]> {
    return listDocuments(getIngredients(source, chefId).limit(MAX_PANTRY_SIZE));
}

/** Returns the documents of `ids` that exist. Pass a transaction's `list` as `runQuery` to read them within it. */
export async function listById<T extends Entity>(
    collection: CollectionReference<T>,
    ids: string[],
    runQuery: (query: Query<T>) => Promise<T[]> = listDocuments,
): Promise<T[]> {
    const queries = splitQueryValues(ids).map(batch => collection.where(FieldPath.documentId(), 'in', batch));
    return (await Promise.all(queries.map(runQuery))).flat();
}

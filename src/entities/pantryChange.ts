import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from './fields';
import {purchaseUnitSchema} from './unit';

/** Keeps the entry of a very large deletion within the document size limit. */
export const MAX_LOGGED_DISH_COUNT = 100;

const deletionSchema = z.object({
    id: idSchema,
    kind: z.literal('deletion'),
    createdAt: instantSchema,
    ingredientNames: z.array(z.string()),
    dishCount: z.number().int(),
    dishes: z.array(z.object({dishName: z.string(), menuTitle: z.string(), ingredientNames: z.array(z.string())})),
});

const costChangeSchema = z.object({
    name: z.string(),
    unit: purchaseUnitSchema,
    previousCostCents: centsSchema.nullable(),
    unitCostCents: centsSchema,
    isNew: z.boolean(),
});
export type CostChange = z.infer<typeof costChangeSchema>;

const receiptChangeSchema = z.object({
    id: idSchema,
    kind: z.literal('receipt'),
    createdAt: instantSchema,
    costChanges: z.array(costChangeSchema),
});

/** `pantries/{chefId}/changes/{id}`: one entry of the change log. */
export const pantryChangeSchema = z.discriminatedUnion('kind', [deletionSchema, receiptChangeSchema]);
export type PantryChange = z.infer<typeof pantryChangeSchema>;

import {z} from 'zod';
import {aiShoppingListSchema} from '../aiShoppingList';
import {chefPlanSchema} from '../chefPlan';
import {clientIdSchema, idSchema} from '../fields';
import {imageUploadSchema} from '../image';
import {dishUseSchema, MAX_PANTRY_SIZE} from '../ingredient';
import {MAX_RECEIPT_LINE_COUNT, receiptScanSchema, reviewLineSchema} from '../receiptScan';
import {ingredientLineSchema, MAX_LINES_PER_DISH} from '../recipe';
import {MINUTE_MS} from '../time';
import {defineCallables} from './defineCallable';

const ingredientIdsSchema = z.array(idSchema).min(1).max(MAX_PANTRY_SIZE);

export const pantryCallables = defineCallables({
    listIngredientUses: {
        access: 'chef',
        input: z.object({ingredientIds: ingredientIdsSchema}),
        output: z.object({dishes: z.array(dishUseSchema)}),
    },
    deleteIngredients: {
        access: 'chef',
        input: z.object({changeId: clientIdSchema, ingredientIds: ingredientIdsSchema}),
        output: z.object({deletedCount: z.number().int()}),
        timeoutMs: MINUTE_MS,
    },
    scanReceipt: {
        access: 'chef',
        input: z.object({scanId: clientIdSchema, base64: imageUploadSchema}),
        output: receiptScanSchema,
        timeoutMs: 2 * MINUTE_MS,
    },
    confirmReceipt: {
        access: 'chef',
        input: z.object({scanId: clientIdSchema, lines: z.array(reviewLineSchema).max(MAX_RECEIPT_LINE_COUNT)}),
        output: z.object({updatedCount: z.number().int(), addedCount: z.number().int()}),
    },
    verifyChefPurchase: {
        access: 'chef',
        input: z.object({purchaseToken: z.string().min(1).max(20_000)}),
        output: chefPlanSchema,
    },
    createAiShoppingList: {access: 'chef', input: z.object({eventId: idSchema}), output: aiShoppingListSchema},
    addSuggestedLines: {
        access: 'chef',
        input: z.object({
            eventId: idSchema,
            dishId: idSchema,
            lines: z.array(ingredientLineSchema).min(1).max(MAX_LINES_PER_DISH),
        }),
        output: z.object({}),
    },
});

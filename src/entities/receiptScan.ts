import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from './fields';
import {ingredientCentsSchema, ingredientNameSchema} from './ingredient';
import {quantitySchema} from './quantity';
import {purchaseUnitSchema} from './unit';

export const MAX_RECEIPT_LINE_COUNT = 200;

/** One receipt line, as the scanner proposes it or as the chef corrected it. */
export const reviewLineSchema = z.object({
    /** The item as printed; empty for a line that the chef added. */
    printedText: z.string().max(120),
    /** The quantity as printed, which a remembered package size is multiplied by. Null for a weighed item. */
    packageCount: quantitySchema.nullable(),
    totalCents: ingredientCentsSchema,
    qty: quantitySchema,
    unit: purchaseUnitSchema,
    /** The matched ingredient; null offers the line as a new one called `name`. */
    ingredientId: idSchema.nullable(),
    name: ingredientNameSchema,
    isIncluded: z.boolean(),
    isDoubtful: z.boolean(),
});
export type ReviewLine = z.infer<typeof reviewLineSchema>;

/** `pantries/{chefId}/scans/{id}`: a scanned receipt, kept until the chef confirms or discards it. */
export const receiptScanSchema = z.object({
    id: idSchema,
    lines: z.array(reviewLineSchema),
    subtotalCents: centsSchema.nullable(),
    createdAt: instantSchema,
});
export type ReceiptScan = z.infer<typeof receiptScanSchema>;

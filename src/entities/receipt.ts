import {z} from 'zod';

export const receiptLineItemSchema = z.object({
    /** As printed, without product codes and tax flags. */
    name: z.string(),
    /** Net of the item's discounts. */
    totalCents: z.number().int(),
    quantity: z.number().positive(),
    unit: z.enum(['lb', 'oz', 'kg', 'each']),
    /** True if the text was hard to read or its arithmetic does not add up. */
    isDoubtful: z.boolean(),
});
export type ReceiptLineItem = z.infer<typeof receiptLineItemSchema>;

export const receiptSchema = z.object({
    lineItems: z.array(receiptLineItemSchema),
    subtotalCents: z.number().int().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

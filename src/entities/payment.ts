import {z} from 'zod';
import {centsSchema, idSchema, instantSchema} from './fields';

export const paymentPurposeSchema = z.enum(['ticket', 'share', 'deposit', 'balance', 'mealOrder']);
export type PaymentPurpose = z.infer<typeof paymentPurposeSchema>;

export const cardSchema = z.object({brand: z.string(), last4: z.string()});
export type Card = z.infer<typeof cardSchema>;

export const paymentFailureSchema = z.enum(['declined', 'cancelled', 'noSavedCard']);
export type PaymentFailure = z.infer<typeof paymentFailureSchema>;

/** `payments/{id}`: one charge or refund. Its id is the idempotency key sent to the gateway. */
export const paymentSchema = z.object({
    id: idSchema,
    kind: z.enum(['charge', 'refund']),
    purpose: paymentPurposeSchema,
    /** The ticket, proposal or order that is paid for. */
    subjectId: idSchema,
    /** The event or subscription that the payment belongs to. Earnings are grouped by it. */
    groupId: idSchema,
    payerId: idSchema,
    chefId: idSchema,
    /** The dinner's or plan's title, as shown on receipts. */
    description: z.string(),
    amountCents: centsSchema,
    /** On a charge, the sum of its refunds, including those still pending. */
    refundedCents: centsSchema,
    /** On a refund, the charge that it returns. */
    chargeId: idSchema.nullable(),
    method: z.enum(['sheet', 'sheetAndSaveCard', 'savedCard']),
    status: z.enum(['pending', 'processing', 'succeeded', 'failed']),
    failure: paymentFailureSchema.nullable(),
    card: cardSchema.nullable(),
    createdAt: instantSchema,
    completedAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** What the app needs to present the payment sheet for a pending charge. */
export const paymentSessionSchema = z.object({
    paymentId: idSchema,
    clientSecret: z.string(),
    amountCents: centsSchema,
    description: z.string(),
});
export type PaymentSession = z.infer<typeof paymentSessionSchema>;

export function isPaymentComplete(payment: Payment): boolean {
    return payment.status === 'succeeded' || payment.status === 'failed';
}

/** Returns the amount captured by `charge`, net of its refunds. */
export function getNetCents(charge: Payment): number {
    return charge.status === 'succeeded' ? charge.amountCents - charge.refundedCents : 0;
}

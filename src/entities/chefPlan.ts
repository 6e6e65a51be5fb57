import {z} from 'zod';

/** A chef subscription plan as the store describes it. */
export const billingPlanSchema = z.object({
    id: z.string(),
    priceCents: z.number().int(),
    period: z.enum(['month', 'year']),
    trialDayCount: z.number().int(),
});
export type BillingPlan = z.infer<typeof billingPlanSchema>;

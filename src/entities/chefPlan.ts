import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {DAY_MS, toClubTime} from './time';

export const FREE_SCANS_PER_MONTH = 3;

/** A chef subscription plan as the store describes it. A period is sold both with and without a trial. */
export const billingPlanSchema = z.object({
    id: z.string(),
    priceCents: z.number().int(),
    period: z.enum(['month', 'year']),
    trialDayCount: z.number().int(),
});
export type BillingPlan = z.infer<typeof billingPlanSchema>;

/** `chefPlans/{chefId}`: written only by the server. A chef without one is on the free plan. */
export const chefPlanSchema = z.object({
    id: idSchema,
    status: z.enum(['none', 'trial', 'active', 'expired']),
    planId: z.string().nullable(),
    /** The key of the current purchase in `chefPurchases`. */
    purchaseKey: z.string().nullable(),
    /** The end of the trial or of the paid period. */
    expiresAt: instantSchema.nullable(),
    willRenew: z.boolean(),
    /** Stays set after the trial, because a chef has only one. */
    trialEndsAt: instantSchema.nullable(),
    /** When to remind the chef that the trial is ending; null once that is done. */
    trialReminderAt: instantSchema.nullable(),
    /** The Eastern month, as `YYYY-MM`, that `scansThisMonth` counts. */
    scanMonth: z.string(),
    /** Scans made without a subscription. */
    scansThisMonth: z.number().int(),
});
export type ChefPlan = z.infer<typeof chefPlanSchema>;

export function createFreePlan(chefId: string): ChefPlan {
    return {
        id: chefId,
        status: 'none',
        planId: null,
        purchaseKey: null,
        expiresAt: null,
        willRenew: false,
        trialEndsAt: null,
        trialReminderAt: null,
        scanMonth: '',
        scansThisMonth: 0,
    };
}

/** The server asks the store for the new status before it relies on a plan whose period has ended. */
export function isSubscribed(plan: ChefPlan): boolean {
    return plan.status === 'trial' || plan.status === 'active';
}

function getScanMonth(now: number): string {
    return toClubTime(now).toFormat('yyyy-MM');
}

function getUsedScanCount(plan: ChefPlan, now: number): number {
    return plan.scanMonth === getScanMonth(now) ? plan.scansThisMonth : 0;
}

/** Returns `Infinity` for a subscriber. */
export function getRemainingScanCount(plan: ChefPlan, now: number): number {
    return isSubscribed(plan) ? Infinity : Math.max(0, FREE_SCANS_PER_MONTH - getUsedScanCount(plan, now));
}

export function addFreeScan(plan: ChefPlan, now: number): ChefPlan {
    return {...plan, scanMonth: getScanMonth(now), scansThisMonth: getUsedScanCount(plan, now) + 1};
}

/** Returns Eastern midnight on the first day of next month. */
export function getScanResetAt(now: number): number {
    return toClubTime(now).startOf('month').plus({months: 1}).toMillis();
}

/** Returns one plan per period: the one with a trial for a chef who has had none, and otherwise the one without. */
export function selectOffers(plans: BillingPlan[], chefPlan: ChefPlan): BillingPlan[] {
    return billingPlanSchema.shape.period.options.flatMap(period => {
        const periodPlans = plans.filter(plan => plan.period === period);
        const trialPlan = chefPlan.trialEndsAt === null ? periodPlans.find(plan => plan.trialDayCount > 0) : undefined;
        return trialPlan ?? periodPlans.find(plan => plan.trialDayCount === 0) ?? [];
    });
}

export function getFirstChargeAt(plan: BillingPlan, now: number): number {
    return now + plan.trialDayCount * DAY_MS;
}

/** Returns what a yearly `plan` saves over twelve months of the monthly offer, as a whole percentage. */
export function getSavingsPercent(plan: BillingPlan, offers: BillingPlan[]): number {
    const monthly = offers.find(offer => offer.period === 'month');
    return plan.period === 'year' && monthly ? Math.floor((1 - plan.priceCents / (monthly.priceCents * 12)) * 100) : 0;
}

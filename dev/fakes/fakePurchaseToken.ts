import {z} from 'zod';
import type {BillingPlan} from '../../src/entities/chefPlan';

export const FAKE_PLANS: BillingPlan[] = [
    {id: 'chef-pro-monthly-trial', priceCents: 999, period: 'month', trialDayCount: 14},
    {id: 'chef-pro-monthly', priceCents: 999, period: 'month', trialDayCount: 0},
    {id: 'chef-pro-yearly-trial', priceCents: 8900, period: 'year', trialDayCount: 14},
    {id: 'chef-pro-yearly', priceCents: 8900, period: 'year', trialDayCount: 0},
];

const tokenSchema = z.tuple([z.string().regex(/^[\w-]+$/), z.string(), z.enum(['renews', 'lapses'])]);

export interface FakePurchase {
    purchaseId: string;
    planId: string;
    /** False stands for a subscription that was cancelled during its first period. */
    willRenew: boolean;
}

/** The token carries the whole purchase, so the fake store and the fake verifier share no state. */
export function createFakePurchaseToken({purchaseId, planId, willRenew}: FakePurchase): string {
    return [purchaseId, planId, willRenew ? 'renews' : 'lapses'].join(':');
}

export function parseFakePurchaseToken(purchaseToken: string): FakePurchase | null {
    const {data} = tokenSchema.safeParse(purchaseToken.split(':'));
    return data ? {purchaseId: data[0], planId: data[1], willRenew: data[2] === 'renews'} : null;
}

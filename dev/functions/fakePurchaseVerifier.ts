import type {Clock} from '../../functions/src/core/context';
import type {PurchaseVerifier} from '../../functions/src/pantry/PurchaseVerifier';
import {getFirstChargeAt, type BillingPlan} from '../../src/entities/chefPlan';
import {toClubTime} from '../../src/entities/time';
import {FAKE_PLANS, parseFakePurchaseToken} from '../fakes/fakePurchaseToken';
import type {FakeState} from './fakeState';

function addPeriod(instant: number, {period}: BillingPlan): number {
    return toClubTime(instant)
        .plus({[period]: 1})
        .toMillis();
}

/** A subscription starts when its token is first verified, and from then on follows `clock`. */
export function createFakePurchaseVerifier(state: FakeState, clock: Clock): PurchaseVerifier {
    return {
        async verifyPurchase(purchaseToken) {
            const purchase = parseFakePurchaseToken(purchaseToken);
            const plan = FAKE_PLANS.find(({id}) => id === purchase?.planId);
            if (!purchase || !plan) {
                return null;
            }
            const now = clock.now();
            const startedAt = await state.update<number>(`devPurchases/${purchase.purchaseId}`, first => first ?? now);
            const firstChargeAt = getFirstChargeAt(plan, startedAt);
            let expiresAt = plan.trialDayCount > 0 ? firstChargeAt : addPeriod(startedAt, plan);
            while (purchase.willRenew && expiresAt <= now) {
                expiresAt = addPeriod(expiresAt, plan);
            }
            return {...purchase, expiresAt, isTrial: expiresAt === firstChargeAt};
        },
    };
}

import {chefPlanSchema, type BillingPlan, type ChefPlan} from '../entities/chefPlan';
import {AppError, hasErrorCode} from '../entities/errors';
import type {BillingService} from '../platform/BillingService';
import {callFunction} from './callFunction';
import type {Client} from './client';
import {defineDocumentQuery} from './query/documentQuery';
import type {QuerySource} from './query/querySource';

export function createChefPlanQuery(chefId: string): QuerySource<ChefPlan | null> {
    return defineDocumentQuery(`chefPlans/${chefId}`, chefPlanSchema);
}

async function askStore<Result>(
    client: Client,
    request: (billing: BillingService) => Promise<Result>,
): Promise<Result> {
    const {billing, crashReporter} = client.platform;
    if (!billing) {
        throw new AppError('billing-unavailable', 'No BillingService is configured');
    }
    return request(billing).catch(error => {
        crashReporter.captureError(error);
        throw new AppError('store-unreachable', 'The BillingService request failed');
    });
}

export function listBillingPlans(client: Client): Promise<BillingPlan[]> {
    return askStore(client, billing => billing.getPlans());
}

/** Resolves to null if the chef closed the store's sheet. */
export async function purchaseChefPlan(client: Client, planId: string): Promise<ChefPlan | null> {
    const result = await askStore(client, billing => billing.purchase(planId));
    if (result.status === 'purchased') {
        return callFunction(client, 'verifyChefPurchase', {purchaseToken: result.purchaseToken}).catch(error => {
            const isUnconfirmed = hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'offline');
            throw isUnconfirmed ? new AppError('purchase-unconfirmed', `planId=${planId} is not verified yet`) : error;
        });
    }
    if (result.status === 'failed') {
        throw new AppError('purchase-failed', `The store refused planId=${planId}`);
    }
    return null;
}

export async function restoreChefPlan(client: Client): Promise<ChefPlan> {
    const purchase = await askStore(client, billing => billing.restore());
    if (!purchase) {
        throw new AppError('purchase-not-found', 'The store account has no purchase');
    }
    return callFunction(client, 'verifyChefPurchase', {purchaseToken: purchase.purchaseToken});
}

/**
 * Sends the purchase that the device knows to the server, which picks up one that was interrupted before its
 * verification, and a cancellation made in the store. The chef did not ask for this, so a refusal is not shown.
 */
export async function syncChefPlan(client: Client): Promise<void> {
    try {
        const purchase = await askStore(client, billing => billing.entitlement());
        if (purchase) {
            await callFunction(client, 'verifyChefPurchase', {purchaseToken: purchase.purchaseToken});
        }
    } catch (error) {
        if (!(error instanceof AppError)) {
            client.platform.crashReporter.captureError(error);
        }
    }
}

import type {BillingPlan} from '../entities/chefPlan';

/** The store's proof of a purchase. Only the server decides what it grants. */
export interface StorePurchase {
    purchaseToken: string;
}

export type PurchaseResult = ({status: 'purchased'} & StorePurchase) | {status: 'cancelled' | 'failed'};

export interface BillingService {
    getPlans(): Promise<BillingPlan[]>;
    purchase(planId: string): Promise<PurchaseResult>;
    /** Asks the store account for an earlier purchase. */
    restore(): Promise<StorePurchase | null>;
    /** Returns the purchase that this device already knows, without a prompt. */
    entitlement(): Promise<StorePurchase | null>;
}

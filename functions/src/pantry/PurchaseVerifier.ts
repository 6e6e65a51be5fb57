export interface VerifiedPurchase {
    /** Stays the same when the subscription renews. */
    purchaseId: string;
    planId: string;
    isTrial: boolean;
    /** The end of the current period; in the past once the subscription has lapsed. */
    expiresAt: number;
    willRenew: boolean;
}

export interface PurchaseVerifier {
    /** Asks the store for the current state of `purchaseToken`. Returns null if the store does not know it. */
    verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}

export interface VerifiedPurchase {
    purchaseId: string;
    planId: string;
    isTrial: boolean;
    expiresAt: number;
}

export interface PurchaseVerifier {
    /** Asks the store for the current state of `purchaseToken`. Returns null if the store does not know it. */
    verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}

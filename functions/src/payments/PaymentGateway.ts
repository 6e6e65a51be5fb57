import type {Card, PaymentFailure} from '../../../src/entities/payment';

export interface ChargeRequest {
    /** The idempotency key. Repeating a request with the same key creates no second charge. */
    key: string;
    userId: string;
    amountCents: number;
    description: string;
}

/** `succeeded` and `failed` are final. `pending` waits for the member; `processing` waits for the bank. */
export type ChargeState =
    | {status: 'pending' | 'processing'}
    | {status: 'succeeded'; card: Card}
    | {status: 'failed'; failure: PaymentFailure};

/** What a vendor's adapter must do. `__tests__/functions/payments/gatewayContract.ts` tests these guarantees. */
export interface PaymentGateway {
    /** Creates a charge that the member completes in the payment sheet. */
    createCharge(request: ChargeRequest & {saveCard: boolean}): Promise<{clientSecret: string}>;
    /** Charges the member's saved card without them. Returns the charge's current state. */
    chargeSavedCard(request: ChargeRequest): Promise<ChargeState>;
    /** Returns the current state. A key that no charge has yet is `pending`. */
    getCharge(key: string): Promise<ChargeState>;
    /** Fails a `pending` charge for good, even one not created yet. Returns the charge's current state. */
    cancelCharge(key: string): Promise<ChargeState>;
    /** Resolves once the refund is accepted. Repeating `key` refunds nothing twice. */
    refundCharge(request: {key: string; chargeKey: string; amountCents: number}): Promise<void>;
    /** Creates a session in which the payment sheet saves a card without charging it. */
    createCardSetup(request: {key: string; userId: string}): Promise<{clientSecret: string}>;
    getSavedCard(userId: string): Promise<Card | null>;
    removeSavedCard(userId: string): Promise<void>;
}

import type {Payment, PaymentSession} from '../../../src/entities/payment';
import {getPayments} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {Transaction} from '../core/Transaction';
import {processPayment} from './processPayment';
import {requirePaymentGateway} from './requirePaymentGateway';

type ChargeTerms = Pick<
    Payment,
    'purpose' | 'subjectId' | 'groupId' | 'payerId' | 'chefId' | 'description' | 'amountCents' | 'method'
>;

/**
 * Stores a pending charge for `obligationId`, which names what is owed, such as `deposit-<proposalId>-<termsVersion>`.
 * If the obligation already has a charge that has neither failed nor been refunded in full, returns that one instead.
 *
 * A `savedCard` charge is sent to the gateway after the commit. For the others, pass the result to `openPaymentSession`.
 */
export async function addCharge(transaction: Transaction, obligationId: string, terms: ChargeTerms): Promise<Payment> {
    requirePaymentGateway(transaction.context);
    for (let attempt = 1; ; attempt += 1) {
        const reference = getPayments(transaction).doc(`${obligationId}-${attempt}`);
        const existing = await transaction.get(reference);
        if (existing && (existing.status === 'failed' || existing.refundedCents === existing.amountCents)) {
            continue;
        }
        const charge: Payment = existing ?? {
            ...terms,
            id: reference.id,
            kind: 'charge',
            refundedCents: 0,
            chargeId: null,
            status: 'pending',
            failure: null,
            card: null,
            createdAt: transaction.now,
            completedAt: null,
        };
        if (!existing) {
            transaction.set(reference, charge);
        }
        if (charge.method === 'savedCard') {
            transaction.afterCommit(() => processPayment(transaction.context, charge));
        }
        return charge;
    }
}

/** Creates the stored `charge` at the gateway and returns what the payment sheet needs. Call it after the commit. */
export async function openPaymentSession(context: ServerContext, charge: Payment): Promise<PaymentSession> {
    const {id, payerId, amountCents, description, method} = charge;
    const {clientSecret} = await requirePaymentGateway(context).createCharge({
        key: id,
        userId: payerId,
        amountCents,
        description,
        saveCard: method === 'sheetAndSaveCard',
    });
    return {paymentId: id, clientSecret, amountCents, description};
}

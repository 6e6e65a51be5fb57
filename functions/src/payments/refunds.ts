import {getNetCents, type Payment} from '../../../src/entities/payment';
import {getPayments} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {processPayment} from './processPayment';

/**
 * Stores a pending refund of the charge `chargeId` and returns the amount: `maxCents`, or all that is left of the
 * charge if that is less. The refund is sent after the commit and retried until it succeeds.
 */
export async function addRefund(transaction: Transaction, chargeId: string, maxCents = Infinity): Promise<number> {
    const chargeReference = getPayments(transaction).doc(chargeId);
    const charge = await transaction.require(chargeReference);
    const amountCents = Math.min(maxCents, getNetCents(charge));
    if (amountCents <= 0) {
        return 0;
    }
    const refundedCents = charge.refundedCents + amountCents;
    const refund: Payment = {
        ...charge,
        id: `${chargeId}-refund-${refundedCents}`,
        kind: 'refund',
        chargeId,
        amountCents,
        refundedCents: 0,
        status: 'pending',
        createdAt: transaction.now,
        completedAt: null,
    };
    transaction.set(chargeReference, {...charge, refundedCents});
    transaction.set(getPayments(transaction).doc(refund.id), refund);
    // The back office has no gateway; the reconciliation job sends its refunds.
    if (transaction.context.paymentGateway) {
        transaction.afterCommit(() => processPayment(transaction.context, refund));
    }
    return amountCents;
}

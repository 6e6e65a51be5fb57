import {isPaymentComplete, type Payment} from '../../../src/entities/payment';
import {getPayments} from '../core/collections';
import type {ServerContext} from '../core/context';
import {runTransaction} from '../core/runTransaction';
import type {ChargeState} from './PaymentGateway';
import {requirePaymentGateway} from './requirePaymentGateway';

/** Records `state` and runs the purpose's charge handler in one commit, once for each change of status. */
function recordChargeState(context: ServerContext, charge: Payment, state: ChargeState): Promise<Payment> {
    return runTransaction(context, charge.groupId, async transaction => {
        const reference = getPayments(transaction).doc(charge.id);
        const current = await transaction.require(reference);
        if (isPaymentComplete(current) || state.status === 'pending' || state.status === current.status) {
            return current;
        }
        const completedAt = state.status === 'processing' ? null : transaction.now;
        const updated = await transaction.update(reference, {...state, completedAt});
        const handleCharge = context.chargeHandlers[updated.purpose];
        if (!handleCharge) {
            throw new Error(`No charge handler is registered for purpose=${updated.purpose}`);
        }
        await handleCharge(transaction, updated);
        return transaction.require(reference);
    });
}

async function sendRefund(context: ServerContext, refund: Payment, chargeKey: string): Promise<Payment> {
    await requirePaymentGateway(context).refundCharge({key: refund.id, chargeKey, amountCents: refund.amountCents});
    const changes = {status: 'succeeded', completedAt: context.clock.now()} as const;
    await getPayments(context).doc(refund.id).update(changes);
    return {...refund, ...changes};
}

/** Advances `payment` as far as the gateway allows and returns it. Safe to repeat and to run concurrently. */
export async function processPayment(context: ServerContext, payment: Payment): Promise<Payment> {
    if (isPaymentComplete(payment)) {
        return payment;
    }
    if (payment.chargeId) {
        return sendRefund(context, payment, payment.chargeId);
    }
    const gateway = requirePaymentGateway(context);
    const {id: key, payerId: userId, amountCents, description} = payment;
    const state =
        payment.method === 'savedCard'
            ? await gateway.chargeSavedCard({key, userId, amountCents, description})
            : await gateway.getCharge(key);
    return recordChargeState(context, payment, state);
}

/** Cancels a charge that waits for the payment sheet. If the member has already paid, records that instead. */
export async function cancelCharge(context: ServerContext, charge: Payment): Promise<Payment> {
    if (isPaymentComplete(charge) || charge.kind === 'refund' || charge.method === 'savedCard') {
        return processPayment(context, charge);
    }
    return recordChargeState(context, charge, await requirePaymentGateway(context).cancelCharge(charge.id));
}

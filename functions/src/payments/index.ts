import type {Payment} from '../../../src/entities/payment';
import {assertParty} from '../core/access';
import {requireDocument} from '../core/collection';
import {getPayments} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {Feature} from '../core/feature';
import {cancelCharge, processPayment} from './processPayment';
import {reconcilePayments} from './reconcilePayments';
import {requirePaymentGateway} from './requirePaymentGateway';

async function requireOwnPayment(context: CallerContext, paymentId: string): Promise<Payment> {
    const payment = await requireDocument(getPayments(context).doc(paymentId));
    assertParty(context.user, payment.payerId);
    return payment;
}

export const paymentsFeature: Feature = {
    callables: {
        confirmPayment: async (context, {paymentId}) =>
            processPayment(context, await requireOwnPayment(context, paymentId)),
        cancelPayment: async (context, {paymentId}) =>
            cancelCharge(context, await requireOwnPayment(context, paymentId)),
        getSavedCard: async context => ({card: await requirePaymentGateway(context).getSavedCard(context.user.id)}),
        startCardSetup: (context, {setupId}) =>
            requirePaymentGateway(context).createCardSetup({
                key: `setup-${context.user.id}-${setupId}`,
                userId: context.user.id,
            }),
    },
    jobs: {reconcilePayments: {schedule: 'every 1 minutes', run: reconcilePayments}},
};

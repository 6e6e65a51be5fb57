import {AppError} from '../entities/errors';
import type {Card, Payment, PaymentSession} from '../entities/payment';
import type {PaymentSheet} from '../platform/PaymentSheet';
import {callFunction} from './callFunction';
import {createId, type Client} from './client';

function requirePaymentSheet(client: Client): PaymentSheet {
    if (!client.platform.paymentSheet) {
        throw new AppError('payments-unavailable', 'No paymentSheet is configured');
    }
    return client.platform.paymentSheet;
}

/**
 * Presents the payment sheet and has the server confirm the outcome. Returns the charge once it has `succeeded` or is
 * `processing` at the bank, or null if the member closed the sheet. Rejects with `payment-declined`, or with
 * `payment-unconfirmed` if the outcome is unknown; the server's reconciliation then completes it.
 */
export async function collectPayment(client: Client, {paymentId, ...request}: PaymentSession): Promise<Payment | null> {
    const sheetResult = await requirePaymentSheet(client).present(request);
    const charge = await callFunction(client, sheetResult === 'submitted' ? 'confirmPayment' : 'cancelPayment', {
        paymentId,
    }).catch(() => null);
    if (charge?.status === 'succeeded' || charge?.status === 'processing') {
        return charge;
    }
    if (sheetResult === 'cancelled') {
        return null;
    }
    const code = charge?.status === 'failed' ? 'payment-declined' : 'payment-unconfirmed';
    throw new AppError(code, `paymentId=${paymentId} has status=${charge?.status ?? 'unknown'}`);
}

/** Lets the member save a card without a charge. Returns the saved card, or null if they closed the sheet. */
export async function saveCard(client: Client, description: string): Promise<Card | null> {
    const paymentSheet = requirePaymentSheet(client);
    const {clientSecret} = await callFunction(client, 'startCardSetup', {setupId: createId(client)});
    if ((await paymentSheet.present({clientSecret, description, amountCents: null})) === 'cancelled') {
        return null;
    }
    const {card} = await callFunction(client, 'getSavedCard', {});
    if (!card) {
        throw new AppError('payment-declined', 'The gateway saved no card');
    }
    return card;
}

import {MINUTE_MS} from '../../../src/entities/time';
import {getPayments} from '../core/collections';
import type {ServerContext} from '../core/context';
import {processDocuments} from '../core/processDocuments';
import {cancelCharge, processPayment} from './processPayment';

export const PAYMENT_SHEET_TIMEOUT_MS = 30 * MINUTE_MS;

/** Completes the payments that a crash, an outage or a closed app left unfinished. */
export function reconcilePayments(context: ServerContext): Promise<void> {
    const now = context.clock.now();
    return processDocuments(getPayments(context).where('status', 'in', ['pending', 'processing']), payment =>
        now >= payment.createdAt + PAYMENT_SHEET_TIMEOUT_MS
            ? cancelCharge(context, payment)
            : processPayment(context, payment),
    );
}

import {AppError} from '../../../src/entities/errors';
import type {ServerContext} from '../core/context';
import type {PaymentGateway} from './PaymentGateway';

export function requirePaymentGateway(context: ServerContext): PaymentGateway {
    if (!context.paymentGateway) {
        throw new AppError('payments-unavailable', 'No paymentGateway is configured');
    }
    return context.paymentGateway;
}

import type {Response} from 'express';
import type {CallableOptions, Request} from 'firebase-functions/https';
import type {CallableInput, CallableName, CallableOutput, CALLABLES} from '../../../src/entities/callables';
import type {Payment, PaymentPurpose} from '../../../src/entities/payment';
import type {CallerContext, PublicContext, ServerContext} from './context';
import type {Transaction} from './Transaction';

type HandlerContext<Name extends CallableName> = (typeof CALLABLES)[Name]['access'] extends 'public'
    ? PublicContext
    : CallerContext;

export type CallableHandler<Name extends CallableName> = (
    context: HandlerContext<Name>,
    input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

/** Selects everything that is due and unprocessed, so a late or repeated run is harmless. */
export interface Job {
    schedule: string;
    run(context: ServerContext): Promise<void>;
}

/** Runs at least once, in no particular order, and is retried on failure; `handle` reads the current document. */
export interface Trigger {
    /** A document path whose last segment is `{id}`. */
    document: string;
    on: 'create' | 'write';
    handle(context: ServerContext, params: {id: string} & Record<string, string>): Promise<void>;
}

export type HttpHandler = (context: ServerContext, request: Request, response: Response) => Promise<void>;

/** Applies the outcome of a charge to what it pays for, in the commit that records that outcome. */
export type ChargeHandler = (transaction: Transaction, charge: Payment) => Promise<void>;

export interface Feature {
    callables?: {[Name in CallableName]?: CallableHandler<Name>};
    callableOptions?: Partial<Record<CallableName, CallableOptions>>;
    jobs?: Record<string, Job>;
    triggers?: Record<string, Trigger>;
    httpHandlers?: Record<string, HttpHandler>;
    chargeHandlers?: Partial<Record<PaymentPurpose, ChargeHandler>>;
}

import type {ServerContext} from '../../functions/src/core/context';
import {invokeCallable} from '../../functions/src/core/invokeCallable';
import {createServerContext} from '../../functions/src/features';
import type {CallableName, CallableOutput, CallableRequest} from '../../src/entities/callables';
import type {Payment, PaymentSession} from '../../src/entities/payment';
import type {SheetOutcome} from '../devCommands';
import {LOOPBACK_HOST} from '../environment';
import type {DevDependencies} from '../functions/devDependencies';

/** Runs the server's handlers in this process, for the seed, screenshots, tests and benchmarks. */
export interface SeedContext extends ServerContext {
    paymentGateway: DevDependencies['paymentGateway'];
    /** Calls `name` as `userId`, with the access check and the input parsing of a real request. */
    call<Name extends CallableName>(
        userId: string | null,
        name: Name,
        data: CallableRequest<Name>,
    ): Promise<CallableOutput<Name>>;
    /** Completes the payment sheet of `session` and confirms the payment, as the app does. */
    pay(userId: string, session: PaymentSession, outcome?: SheetOutcome): Promise<Payment>;
}

export function createSeedContext(dependencies: DevDependencies): SeedContext {
    const context: SeedContext = {
        ...createServerContext(dependencies),
        paymentGateway: dependencies.paymentGateway,
        call: (userId, name, data) => invokeCallable({...context, ipAddress: LOOPBACK_HOST}, {name, userId, data}),
        async pay(userId, {clientSecret, paymentId}, outcome = 'approve') {
            await context.paymentGateway.completeSheet(clientSecret, outcome);
            return context.call(userId, 'confirmPayment', {paymentId});
        },
    };
    return context;
}

/** Returns a context whose clock stands at `now`, for seeding what happened earlier. */
export function createContextAt(context: SeedContext, now: number): SeedContext {
    return createSeedContext({...context, clock: {now: () => now}});
}

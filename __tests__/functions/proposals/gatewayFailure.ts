import type {TestServer} from '../../support/testServer';

export type GatewayMethod = 'createCharge' | 'getCharge' | 'chargeSavedCard' | 'refundCharge';
export type FailureTiming = 'before' | 'after';

export class InjectedFailure extends Error {}

/** Makes the next call of `method` fail, before or after the gateway acts on it. */
export function injectGatewayFailure({paymentGateway}: TestServer, method: GatewayMethod, timing: FailureTiming) {
    const callGateway = paymentGateway[method] as (request: unknown) => Promise<unknown>;
    return jest.spyOn(paymentGateway, method).mockImplementationOnce((async (request: unknown) => {
        if (timing === 'after') {
            await callGateway(request);
        }
        throw new InjectedFailure(`method=${method} failed ${timing} the call`);
    }) as never);
}

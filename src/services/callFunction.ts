import {httpsCallable, type FunctionsError} from 'firebase/functions';
import {
    CALLABLES,
    type CallableName,
    type CallableOutput,
    type CallableRequest,
    type CallableResponse,
} from '../entities/callables';
import type {CallableContract} from '../entities/callables/defineCallable';
import {AppError, isErrorCode} from '../entities/errors';
import type {ErrorDetails} from '../entities/errors/defineErrors';
import {SECOND_MS} from '../entities/time';
import {assertOnline, type Client} from './client';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** A smaller difference is network latency, and applying it would only re-render. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

function toAppError(name: CallableName, error: FunctionsError): AppError {
    const refusal = error.details as {code?: unknown; details?: ErrorDetails} | undefined;
    if (isErrorCode(refusal?.code)) {
        return new AppError(refusal.code, error.message, refusal.details);
    }
    const code = error.code === 'functions/unauthenticated' ? 'signed-out' : 'unreachable';
    return new AppError(code, `Callable name=${name} failed with code=${error.code}`);
}

function recordServerTime(client: Client, serverTime: number): void {
    const clockOffsetMs = serverTime - Date.now();
    if (Math.abs(clockOffsetMs - client.connectivity.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        client.connectivity.setState({clockOffsetMs});
    }
}

/** Calls a Cloud Function. Every refusal, timeout and network failure rejects with an `AppError`. */
export async function callFunction<Name extends CallableName>(
    client: Client,
    name: Name,
    request: CallableRequest<Name>,
): Promise<CallableOutput<Name>> {
    assertOnline(client);
    const contract: CallableContract = CALLABLES[name];
    const call = httpsCallable<unknown, CallableResponse>(client.platform.backend.functions, name, {
        timeout: contract.timeoutMs ?? REQUEST_TIMEOUT_MS,
    });
    const {data} = await call(request).catch(error => Promise.reject(toAppError(name, error)));
    recordServerTime(client, data.serverTime);
    return contract.output.parse(data.output) as CallableOutput<Name>;
}

import type {z} from 'zod';
import {CALLABLES, type CallableName, type CallableOutput, type CallableRequest} from '../../entities/callables';
import {callFunction} from '../callFunction';
import type {Client} from '../client';
import type {QuerySource} from './querySource';

/** The result of a read-only callable. It is cached and refreshed like any query, but is not live. */
export function defineCallableQuery<Name extends CallableName>(
    client: Client,
    name: Name,
    request: CallableRequest<Name>,
): QuerySource<CallableOutput<Name>> {
    return {
        key: `${name}/${JSON.stringify(request)}`,
        schema: CALLABLES[name].output as z.ZodType as z.ZodType<CallableOutput<Name>>,
        isCached: true,
        subscribe(_, observer) {
            let isActive = true;
            // While offline the cached result shows, and reconnecting subscribes again.
            if (client.connectivity.getState().isOnline) {
                callFunction(client, name, request).then(
                    output => isActive && observer.onData(output, false),
                    error => isActive && observer.onError(error),
                );
            }
            return {unsubscribe: () => void (isActive = false), loadMore: () => undefined};
        },
    };
}

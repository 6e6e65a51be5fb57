import type {CallableName, CallableOutput, CallableRequest} from '../entities/callables';
import {defineCallableQuery} from '../services/query/callableQuery';
import {useClient} from './useClient';
import {useQuery, type QueryResult} from './useQuery';

/** `useQuery` for a read-only callable. */
export function useCallableQuery<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
): QueryResult<CallableOutput<Name>> {
    return useQuery(defineCallableQuery(useClient(), name, request));
}

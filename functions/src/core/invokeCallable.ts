import type {z} from 'zod';
import {CALLABLES, type CallableName, type CallableOutput} from '../../../src/entities/callables';
import type {CallableContract} from '../../../src/entities/callables/defineCallable';
import {AppError} from '../../../src/entities/errors';
import {FEATURES} from '../features';
import {assertAccess} from './access';
import {getDocument} from './collection';
import {getUsers} from './collections';
import type {PublicContext, CallerContext} from './context';

type UntypedHandler = (context: PublicContext | CallerContext, input: unknown) => Promise<unknown>;

/** The technical message of an issue whose schema declares no words for the member. */
const DEFAULT_ISSUE_MESSAGE = 'invalid';

function parseInput(schema: z.ZodType, data: unknown): unknown {
    const result = schema.safeParse(data, {error: () => DEFAULT_ISSUE_MESSAGE});
    if (result.success) {
        return result.data;
    }
    const {issues} = result.error;
    const reason = issues.find(issue => issue.message !== DEFAULT_ISSUE_MESSAGE)?.message ?? null;
    const summary = issues.slice(0, 5).map(issue => `${issue.path.join('.').slice(0, 80)}: ${issue.code}`);
    throw new AppError('invalid-input', `Invalid input: ${summary.join('; ')}`, {reason});
}

/** Checks the caller against the contract of `name`, parses `data` and runs the handler. */
export async function invokeCallable<Name extends CallableName>(
    context: PublicContext,
    {name, userId, data}: {name: Name; userId: string | null; data: unknown},
): Promise<CallableOutput<Name>> {
    const contract: CallableContract = CALLABLES[name];
    const handler = FEATURES.callables[name] as UntypedHandler;
    if (contract.access === 'public') {
        return handler(context, parseInput(contract.input, data)) as Promise<CallableOutput<Name>>;
    }
    const user = userId ? await getDocument(getUsers(context).doc(userId)) : null;
    if (!user) {
        throw new AppError('signed-out', `Callable name=${name} requires a signed-in user`);
    }
    assertAccess(user, contract.access);
    return handler({...context, user}, parseInput(contract.input, data)) as Promise<CallableOutput<Name>>;
}

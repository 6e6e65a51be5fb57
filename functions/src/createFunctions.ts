import {onDocumentCreated, onDocumentWritten} from 'firebase-functions/firestore';
import {HttpsError, onCall, onRequest, type CallableRequest, type Request} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import type {CallableName, CallableResponse} from '../../src/entities/callables';
import {AppError} from '../../src/entities/errors';
import {CLUB_TIME_ZONE} from '../../src/entities/time';
import type {Dependencies, ServerContext} from './core/context';
import {invokeCallable} from './core/invokeCallable';
import {createServerContext, FEATURES} from './features';

const JOB_TIMEOUT_SECONDS = 540;

/** Google's front end appends the address it saw to X-Forwarded-For; earlier entries are client-supplied. */
function getClientIpAddress(request: Request): string {
    return request.get('x-forwarded-for')?.split(',').pop()?.trim() ?? request.ip ?? 'unknown';
}

async function handleCall(
    context: ServerContext,
    name: CallableName,
    request: CallableRequest,
): Promise<CallableResponse> {
    const userId = request.auth?.uid ?? null;
    try {
        const ipAddress = getClientIpAddress(request.rawRequest);
        const output = await invokeCallable({...context, ipAddress}, {name, userId, data: request.data});
        return {output, serverTime: context.clock.now()};
    } catch (error) {
        if (error instanceof AppError) {
            logger.info(`${name} refused: ${error.message}`, {code: error.code, userId});
            throw new HttpsError('failed-precondition', error.message, {code: error.code, details: error.details});
        }
        logger.error(`${name} failed for userId=${userId}`, error);
        throw new HttpsError('internal', `${name} failed`, {code: 'internal', details: {}});
    }
}

/** Builds every Cloud Function. `createDependencies` runs on first use, because secrets are unset during deployment. */
export function createFunctions(createDependencies: () => Dependencies): Record<string, unknown> {
    let context: ServerContext | undefined;
    const getContext = (): ServerContext => (context ??= createServerContext(createDependencies()));
    const functions: Record<string, unknown> = {};

    for (const name of Object.keys(FEATURES.callables) as CallableName[]) {
        functions[name] = onCall(FEATURES.callableOptions[name] ?? {}, request =>
            handleCall(getContext(), name, request),
        );
    }
    for (const [name, {schedule, run}] of Object.entries(FEATURES.jobs)) {
        functions[name] = onSchedule({schedule, timeZone: CLUB_TIME_ZONE, timeoutSeconds: JOB_TIMEOUT_SECONDS}, () =>
            run(getContext()),
        );
    }
    for (const [name, {document, on, handle}] of Object.entries(FEATURES.triggers)) {
        const options = {document, retry: true};
        const handleEvent = ({params}: {params: Record<string, string>}): Promise<void> =>
            handle(getContext(), params as {id: string});
        functions[name] =
            on === 'create' ? onDocumentCreated(options, handleEvent) : onDocumentWritten(options, handleEvent);
    }
    for (const [name, handle] of Object.entries(FEATURES.httpHandlers)) {
        functions[name] = onRequest((request, response) => handle(getContext(), request, response));
    }
    return functions;
}

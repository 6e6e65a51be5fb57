import {authErrors} from './auth';
import {commonErrors} from './common';
import {communityErrors} from './community';
import {eventsErrors} from './events';
import {mealPrepErrors} from './mealPrep';
import {membershipErrors} from './membership';
import {notificationsErrors} from './notifications';
import {pantryErrors} from './pantry';
import {proposalsErrors} from './proposals';
import {threadsErrors} from './threads';
import {ticketsErrors} from './tickets';
import type {ErrorDetails, ErrorMessage} from './defineErrors';

const ERROR_MESSAGES = {
    ...authErrors,
    ...commonErrors,
    ...communityErrors,
    ...eventsErrors,
    ...mealPrepErrors,
    ...membershipErrors,
    ...notificationsErrors,
    ...pantryErrors,
    ...proposalsErrors,
    ...threadsErrors,
    ...ticketsErrors,
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** An expected failure. `message` is technical and is logged, so it never holds a code, address, phone or email. */
export class AppError extends Error {
    readonly code: ErrorCode;
    readonly details: ErrorDetails;

    constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
        super(message);
        this.name = 'AppError';
        this.code = code;
        this.details = details;
    }
}

export function isErrorCode(code: unknown): code is ErrorCode {
    return typeof code === 'string' && Object.keys(ERROR_MESSAGES).includes(code);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
    return error instanceof AppError && error.code === code;
}

/** Returns the words that the member sees for `error`. */
export function getErrorMessage(error: unknown): string {
    if (!(error instanceof AppError)) {
        return commonErrors.internal;
    }
    const message: ErrorMessage = ERROR_MESSAGES[error.code];
    return typeof message === 'string' ? message : message(error.details);
}

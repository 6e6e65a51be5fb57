import {captureException, init, setUser, type Breadcrumb, type ErrorEvent} from '@sentry/react-native';
import type {CrashReporter} from '../CrashReporter';

/** Email addresses and US phone numbers, which a library's error message may quote. */
const IDENTIFIER_PATTERN = /[\w.+-]+@[\w-]+\.[\w.-]+|(\+1[ .-]?)?\(?\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b|\+1\d{10}\b/g;

function redactEvent(event: ErrorEvent): ErrorEvent {
    event.exception?.values?.forEach(exception => {
        exception.value = exception.value?.replace(IDENTIFIER_PATTERN, '[redacted]');
    });
    return event;
}

/** Console output and the query of a URL can hold what a member typed. */
function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
    if (breadcrumb.category === 'console') {
        return null;
    }
    const url: unknown = breadcrumb.data?.url;
    return typeof url === 'string' ? {...breadcrumb, data: {...breadcrumb.data, url: url.split('?')[0]}} : breadcrumb;
}

/** Reports carry the user id and no other personal data. Without a `dsn`, errors go to the console. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
    if (!dsn) {
        return {start: () => undefined, setUserId: () => undefined, captureError: error => console.error(error)};
    }
    return {
        start: () => init({dsn, sendDefaultPii: false, beforeSend: redactEvent, beforeBreadcrumb: redactBreadcrumb}),
        setUserId: id => setUser(id ? {id} : null),
        captureError: error => void captureException(error),
    };
}

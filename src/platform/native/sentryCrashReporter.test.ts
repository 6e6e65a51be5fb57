import * as Sentry from '@sentry/react-native';
import {createSentryCrashReporter} from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({init: jest.fn(), setUser: jest.fn(), captureException: jest.fn()}));

const reporter = createSentryCrashReporter('https://key@sentry.example/1');

function getSentryOptions() {
    reporter.start();
    return jest.mocked(Sentry.init).mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

it.each([
    ['dana', {id: 'dana'}],
    [null, null],
])('identifies the user %s by id alone', (userId, expected) => {
    reporter.setUserId(userId);

    expect(Sentry.setUser).toHaveBeenCalledWith(expected);
});

it('sends a captured error', () => {
    reporter.captureError(new Error('Failed'));

    expect(Sentry.captureException).toHaveBeenCalledWith(new Error('Failed'));
});

it.each([
    ['No user dana.k+1@example.com', 'No user [redacted]'],
    ['No user +16175550123', 'No user [redacted]'],
    ['No user (617) 555-0123', 'No user [redacted]'],
    ['Expired at 1799686800000', 'Expired at 1799686800000'],
])('sends the message "%s" as "%s"', (value, expected) => {
    const event = getSentryOptions().beforeSend!({type: undefined, exception: {values: [{value}]}}, {});

    expect(event).toMatchObject({exception: {values: [{value: expected}]}});
});

it('drops console breadcrumbs', () => {
    expect(getSentryOptions().beforeBreadcrumb!({category: 'console', message: '48 Transit Street'})).toBeNull();
});

it('drops the query of a request breadcrumb', () => {
    const breadcrumb = getSentryOptions().beforeBreadcrumb!({data: {url: 'https://tableleaf.example/open?code=1'}});

    expect(breadcrumb).toEqual({data: {url: 'https://tableleaf.example/open'}});
});

it('does not start Sentry without a DSN', () => {
    createSentryCrashReporter('').start();

    expect(Sentry.init).not.toHaveBeenCalled();
});

import {parseReleaseConfig} from './releaseConfig';

const SETTINGS = {
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: 'app',
    FIREBASE_PROJECT_ID: 'club',
    HTTP_BASE_URL: 'https://tableleaf.example',
    SUPPORT_EMAIL: 'hello@tableleaf.example',
};

it('accepts settings without a Sentry DSN', () => {
    expect(parseReleaseConfig(SETTINGS).firebase).toEqual({apiKey: 'key', appId: 'app', projectId: 'club'});
});

it.each([
    ['FIREBASE_API_KEY', ''],
    ['FIREBASE_PROJECT_ID', undefined],
    ['HTTP_BASE_URL', 'http://tableleaf.example'],
    ['HTTP_BASE_URL', 'https://tableleaf.example/'],
    ['SUPPORT_EMAIL', 'hello'],
])('names %s when it is %j', (name, value) => {
    expect(() => parseReleaseConfig({...SETTINGS, [name]: value})).toThrow(`.env: ${name}.`);
});

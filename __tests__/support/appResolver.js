const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const UI_PACKAGE_PATTERN = /^(@?react|@?expo|@shopify|@notifee|@sentry|\.)/;

/** Firebase, gRPC and the server's packages get their Node builds, so that screens use the real emulators. */
module.exports = (request, options) => {
    const conditions = UI_PACKAGE_PATTERN.test(request) ? options.conditions : ['node', 'require', 'default'];
    return resolveWorklets(request, {
        ...options,
        conditions,
        defaultResolver: (path, workletOptions) =>
            resolveReactNative(path, {...workletOptions, defaultResolver: options.defaultResolver}),
    });
};

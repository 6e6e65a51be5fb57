const path = require('node:path');
const {getSentryExpoConfig} = require('@sentry/react-native/metro');

// Expo's config, with the debug ids that match a crash report to its source map, and without Sentry's browser widgets.
const config = getSentryExpoConfig(__dirname, {
    includeWebReplay: false,
    includeWebFeedback: false,
    injectReleaseForWeb: false,
    enableSourceContextInDevelopment: false,
    optionsFile: false,
});

// Inline requires evaluate a module when one of its exports is first used, which keeps libraries out of the launch.
config.transformer.getTransformOptions = async (_entryPoints, {platform}) => ({
    transform: {experimentalImportSupport: true, inlineRequires: platform !== 'web'},
});

const generatedDirectories = ['tmp', 'build', 'screenshots', 'functions/lib'];
config.resolver.blockList = [
    ...config.resolver.blockList,
    ...generatedDirectories.map(directory => new RegExp(`^${path.join(__dirname, directory)}/`)),
];

module.exports = config;

const ESM_PACKAGES = ['p-limit', 'p-timeout', 'yocto-queue'];
const NATIVE_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    'expo[^/]*',
    '@expo',
    '@shopify',
    '@notifee',
];

const APP_TESTS = [
    '<rootDir>/__tests__/{acceptance,app}/**/*.test.ts?(x)',
    '<rootDir>/src/{components,hooks,platform}/**/*.test.ts?(x)',
];

const shared = {modulePathIgnorePatterns: ['<rootDir>/tmp/', '<rootDir>/build/']};

const nodeProject = {
    ...shared,
    testEnvironment: 'node',
    transform: {'\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/esbuildTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            ...nodeProject,
            displayName: 'node',
            testMatch: ['<rootDir>/**/*.test.ts'],
            testPathIgnorePatterns: [
                '/node_modules/',
                '/__tests__/(acceptance|app|browser)/',
                '/src/(components|hooks|platform)/',
            ],
        },
        {
            ...shared,
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testEnvironment: '<rootDir>/__tests__/support/appEnvironment.js',
            testMatch: APP_TESTS,
            resolver: '<rootDir>/__tests__/support/appResolver.js',
            transform: {'\\.mjs$': 'babel-jest', '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
            transformIgnorePatterns: [
                `node_modules/(?!(${[...NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')})/)(?!.*\\.(mjs|ttf)$)`,
            ],
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/__tests__/support/appSetup.js'],
        },
        {...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/__tests__/browser/**/*.test.ts']},
    ],
};

const reactNativeConfig = require('@react-native/eslint-config/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**'];

function forbidDirectories(...directories) {
    return {
        regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
        message: 'Imports run one way; see docs/architecture.md.',
    };
}

function restrictImports(files, ...patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: {'no-restricted-imports': ['error', {patterns: [forbidDirectories('dev'), ...patterns]}]},
    };
}

const FIREBASE = {group: ['firebase', 'firebase/*'], message: 'Firebase is used in services and factories.'};
const REACT = {regex: '^react', message: 'Code shared with the server has no React dependency.'};
const UI_DIRECTORIES = ['screens', 'components', 'hooks'];

module.exports = [
    {ignores: ['tmp', 'android', 'build', 'functions/lib', 'ios', 'screenshots']},
    ...reactNativeConfig,
    ...typescriptEslint.configs.recommended.map(config => ({...config, files: ['**/*.{ts,tsx}']})),
    prettierConfig,
    {rules: {curly: 'error', 'no-void': 'off'}},
    {files: ['**/*.js'], rules: {'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off'}},
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
            '@typescript-eslint/no-require-imports': ['error', {allow: ['/screens/', '/assets/']}],
        },
    },
    {files: TEST_FILES, rules: {'@typescript-eslint/no-require-imports': 'off'}},
    restrictImports(['index.js', 'src/**', 'admin/**', 'scripts/**']),
    restrictImports(['src/screens/**', 'src/components/**'], FIREBASE, forbidDirectories('factories')),
    restrictImports(['src/hooks/**'], FIREBASE, forbidDirectories('screens', 'components')),
    restrictImports(['src/services/**', 'src/stores/**'], forbidDirectories(...UI_DIRECTORIES)),
    restrictImports(['src/factories/**'], forbidDirectories(...UI_DIRECTORIES, 'services', 'stores')),
    restrictImports(
        ['src/entities/**', 'src/utils/**'],
        FIREBASE,
        REACT,
        forbidDirectories(...UI_DIRECTORIES, 'services', 'stores', 'factories', 'navigation', 'platform'),
    ),
    restrictImports(['functions/src/**'], {
        regex: '^(\\.\\./)+src/(?!entities/|utils/)',
        message: 'Functions import only src/entities and src/utils from the app.',
    }),
];

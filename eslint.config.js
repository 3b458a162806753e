const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, outermost first. A layer imports only from its own row and the rows below it. */
const layers = [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['services'],
    ['stores', 'database', 'platform', 'widgets'],
    ['domain', 'schemas'],
    ['constants', 'lib', 'locales']
];

const layerZones = layers.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `./src/${directory}`),
    from: layers
        .slice(0, index + 1)
        .flat()
        .map((directory) => `./src/${directory}`),
    message: 'Imports point inwards; see docs/architecture.md.'
}));

const deviceModules = [
    '@react-native-async-storage/async-storage',
    'expo-auth-session',
    'expo-calendar',
    'expo-clipboard',
    'expo-constants',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-localization',
    'expo-network',
    'expo-notifications',
    'expo-print',
    'expo-secure-store',
    'expo-sensors',
    'expo-sharing',
    'expo-sqlite',
    'expo-web-browser',
    'expo-widgets',
    'idb-keyval',
    'react-native-android-widget'
];

function restrictImports(group, message) {
    return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios']),
    expoConfig,
    {
        settings: { 'import/internal-regex': '^@(protocol)?/', 'import/resolver': { typescript: true } },
        rules: {
            curly: 'error',
            'no-nested-ternary': 'error',
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc' },
                    groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
                    'newlines-between': 'always'
                }
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: ['./src', './server', './protocol', './index.ts'], from: ['./dev', './test'] },
                        { target: ['./dev', './benchmarks'], from: './test' },
                        { target: ['./server', './protocol'], from: './src' },
                        { target: ['./src', './protocol'], from: './server' }
                    ]
                }
            ],
            // These rules parse every imported package to repeat checks that TypeScript makes.
            'import/default': 'off',
            'import/export': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off'
        }
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } }
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        extends: [typescriptEslint.configs.recommendedTypeChecked],
        languageOptions: {
            parserOptions: {
                project: ['./tsconfig.json', './desktop/tsconfig.json'],
                // Single-run inference builds a new program for each file that --fix changes.
                disallowAutomaticSingleRunInference: true,
                tsconfigRootDir: __dirname
            }
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
            '@typescript-eslint/no-import-type-side-effects': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
            // An async function without await is the plain way to implement an interface that returns a promise.
            '@typescript-eslint/require-await': 'off'
        }
    },
    {
        files: ['src/**'],
        ignores: ['src/platform/**', 'src/widgets/**'],
        rules: restrictImports(deviceModules, 'Only src/platform/ reaches the device.')
    },
    {
        files: ['src/domain/**', 'src/schemas/**'],
        rules: restrictImports(
            ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*', 'axios', 'drizzle-orm', 'node:*'],
            'Domain rules and schemas use no React, Expo or I/O.'
        )
    }
]);

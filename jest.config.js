const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that ship untranspiled source or ES modules only. */
const transformedPackages = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    'expo',
    '@expo',
    '@gorhom',
    '@shopify',
    '@jsamr',
    'github-slugger',
    'marked',
    'node-pg-migrate',
    'temporal-',
    'uuid'
];

const commonOptions = {
    moduleNameMapper: {
        // Jest misreads the export patterns of this package, so Node resolves it.
        '^chrono-node/en$': require.resolve('chrono-node/en'),
        // The path aliases of tsconfig.json.
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@protocol/(.*)$': '<rootDir>/protocol/$1'
    },
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    transformIgnorePatterns: [
        `/node_modules/(?!${transformedPackages.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/'
    ]
};

function defineNodeProject(name) {
    return {
        ...commonOptions,
        displayName: name,
        testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
        transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] }
    };
}

function definePhoneProject(name, { watchPlugins, ...preset }) {
    return {
        ...preset,
        ...commonOptions,
        displayName: name,
        moduleNameMapper: { ...preset.moduleNameMapper, ...commonOptions.moduleNameMapper },
        transform: {
            ...preset.transform,
            // Screens are tested as they ship, compiled by the React Compiler.
            '\\.[jt]sx?$': [
                'babel-jest',
                { caller: { name: 'metro', bundler: 'jest', platform: name, supportsReactCompiler: true } }
            ]
        },
        resolver: 'react-native-worklets/jest/resolver.js',
        testEnvironment: '<rootDir>/test/support/PhoneEnvironment.js',
        testMatch: ['<rootDir>/test/{screens,acceptance}/**/*.test.tsx'],
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/setUpPhone.ts']
    };
}

module.exports = {
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        defineNodeProject('unit'),
        definePhoneProject('ios', iosPreset),
        definePhoneProject('android', androidPreset),
        defineNodeProject('server')
    ]
};

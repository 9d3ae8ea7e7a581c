const moduleNameMapper = {
  '\\.css$': '<rootDir>/jest/emptyModule.js',
  '^@/assets/(.*)$': '<rootDir>/assets/$1',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1'
}

/** Name prefixes of packages that ship only ES modules. */
const ES_MODULE_PACKAGES = ['three']
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@hugeicons',
  'firebase',
  '@firebase'
]

const sharedConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(functions/)?dist/', '<rootDir>/dev/.data/']
}

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the geometry code makes millions.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.(m?js|ts)$': '<rootDir>/jest/esbuildTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`]
}

const nativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/jest/setUpApp.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'domain',
      testMatch: ['<rootDir>/{domain,dev,e2e,plugins}/**/*.test.ts']
    },
    {
      ...nativeConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '!**/*.emulator.test.ts']
    },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/__tests__/routes.test.tsx']
    },
    {
      ...nodeConfig,
      displayName: 'emulator',
      testMatch: [
        '<rootDir>/functions/**/*.test.ts',
        '<rootDir>/src/**/*.emulator.test.ts',
        '!**/*.storage.test.ts'
      ]
    },
    {
      ...nodeConfig,
      displayName: 'storage',
      testMatch: ['<rootDir>/functions/**/*.storage.test.ts']
    }
  ]
}

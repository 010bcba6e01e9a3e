const { moduleNameMapper, transform } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  ...['react-native', '@react-native', 'expo', '@expo', '@react-navigation', '@shopify'],
  ...['standard-navigation', 'd3-', 'internmap', 'ml-', 'is-any-array', 'uuid'],
];

const sharedConfig = {
  // The d3 packages ship .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': transform[SOURCE_PATTERN] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dist'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/tests/setup.ts'],
    testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      moduleNameMapper,
      transform: { ...sharedConfig.transform, [SOURCE_PATTERN]: transform[SOURCE_PATTERN] },
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

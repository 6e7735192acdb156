const expoPreset = require('jest-expo/jest-preset');

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  // Skia ships ES modules. A test that calls its API also selects its `jestEnv` in a docblock.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/react-native-skia|'),
  ),
};

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
    },
    // Adapter tests run on both platforms, unless the file name has one.
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/adapters/*.test.ts'],
      testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.' : '\\.ios\\.'],
    })),
  ],
  // The first test of a run also compiles React Native.
  testTimeout: 60_000,
};

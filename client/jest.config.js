const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns,
  // The first test of a run also compiles React Native.
  testTimeout: 60_000,
};

const preset = require('jest-expo/android/jest-preset');

const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty.js',
    '^@/(.*)$': '<rootDir>/$1',
    '^vitest$': '<rootDir>/test/support/vitest.js',
  },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(phosphor-react-native|uqr|pure-rand|'),
    ...neverTransformed,
  ],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  // A router test compiles every route inside its first test.
  testTimeout: 120_000,
};

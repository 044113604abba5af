const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest must compile.
const MODULES =
  '@gorhom|immer|react-redux|@reduxjs|@sentry|robust-predicates|rbush|quickselect|polylabel|tinyqueue|culori|csv-parse';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${MODULES}|`),
  ),
};

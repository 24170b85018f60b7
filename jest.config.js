const expoPreset = require('jest-expo/jest-preset');

// A zone with daylight saving time and a UTC offset exposes date errors that UTC hides.
process.env.TZ = 'America/New_York';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@core/(.*)$': '<rootDir>/core/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'];
const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/core/__tests__/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'sync',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/sync/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/sync/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};

// Tests use Node's `fetch`, because expo/fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Plots in the tests are in Bangkok, so a time that wrongly uses the phone's zone fails a test.
process.env.TZ = 'UTC';

const PACKAGES_WITH_UNTRANSFORMED_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
];

function defineProject(displayName, platform, testPattern) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/acceptance'],
    testMatch: [`<rootDir>/${testPattern}`],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_WITH_UNTRANSFORMED_SOURCE.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  // With a cold transform cache, the first test of a file compiles the whole app.
  testTimeout: 240_000,
  maxWorkers: 2,
  // A worker grows with each file that loads the app, so it is restarted above this size.
  workerIdleMemoryLimit: '800MB',
  projects: [
    defineProject('android', 'android', 'mobile/test/**/*.test.{ts,tsx}'),
    // Only the tests that render can differ by platform.
    defineProject('ios', 'ios', 'mobile/test/**/*.test.tsx'),
    {
      ...defineProject('acceptance', 'android', 'acceptance/*.test.tsx'),
      globalSetup: '<rootDir>/acceptance/support/buildServer.cjs',
    },
  ],
};

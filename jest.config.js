const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'dev/app'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/app/testing/setUpJest.ts'],
  // The worklets library ships this to pick its own files that need no native code.
  resolver: 'react-native-worklets/jest/resolver.js',
});

export default {testTimeout: 120_000, projects: [phone('ios'), phone('android')]};

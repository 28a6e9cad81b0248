import expoPreset from 'jest-expo/jest-preset.js';
import process from 'node:process';

// The same device zone on every machine, and one with daylight saving time.
process.env.TZ = 'America/Chicago';

// The d3 packages and their dependency internmap ship ES modules, so they join the preset's list of packages to transform.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map(pattern => pattern.replace('(?!(', '(?!(d3-|internmap|'));

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'dev/app'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns,
  transform: {'\\.mjs$': 'babel-jest'},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/app/testing/setUpJest.ts'],
  // The worklets library ships this to pick its own files that need no native code.
  resolver: 'react-native-worklets/jest/resolver.js',
});

// The default leaves one core idle, which halves the speed on two cores.
export default {testTimeout: 120_000, maxWorkers: '100%', projects: [phone('ios'), phone('android')]};

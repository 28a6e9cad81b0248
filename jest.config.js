import expoPreset from 'jest-expo/jest-preset.js';
import process from 'node:process';

// The same device zone on every machine, and one with daylight saving time.
process.env.TZ = 'America/Chicago';

// The d3 packages and their dependency internmap ship ES modules, so they join the preset's list of packages to transform.
const presetIgnorePatterns = expoPreset.transformIgnorePatterns.map(pattern => pattern.replace('(?!(', '(?!(d3-|internmap|'));
// The preset would compile these files again, although they ship as plain CommonJS.
const PRECOMPILED_PATTERNS = ['/node_modules/.*/lib/commonjs/.*\\.js$', '/node_modules/react-native/Libraries/Renderer/implementations/'];

const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'dev/app'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [...presetIgnorePatterns, ...PRECOMPILED_PATTERNS],
  transform: {'\\.mjs$': 'babel-jest', '\\.mapdata$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  // Global lookups are slow in Jest's sandbox, and React's development build makes many of them.
  sandboxInjectedGlobals: ['Object'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/app/testing/setUpJest.ts'],
  // The worklets library ships this to pick its own files that need no native code.
  resolver: 'react-native-worklets/jest/resolver.js',
});

// The default leaves one core idle, which halves the speed on two cores.
export default {testTimeout: 120_000, maxWorkers: '100%', projects: [createProject('ios'), createProject('android')]};

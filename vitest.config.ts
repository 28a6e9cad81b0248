import {defineConfig} from 'vitest/config';

const SAMPLE_TESTS = '**/*.samples.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {extends: true, test: {name: 'node', include: ['{dev,domain,map,server}/**/*.test.ts'], exclude: [SAMPLE_TESTS, 'dev/app/**', '**/node_modules/**']}},
      {extends: true, test: {name: 'samples', include: [SAMPLE_TESTS]}},
    ],
  },
});

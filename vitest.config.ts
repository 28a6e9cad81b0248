import {defineConfig} from 'vitest/config';

const SAMPLE_TESTS = '**/*.samples.test.ts';

export default defineConfig({
  test: {
    // Enough to keep two cores busy, and few enough for PostgreSQL's default max_connections.
    maxWorkers: 3,
    // No test replaces a module, and loading the server again for each file would take a third of the run.
    isolate: false,
    unstubGlobals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {extends: true, test: {name: 'node', include: ['{dev,domain,map,server}/**/*.test.ts'], exclude: [SAMPLE_TESTS, 'dev/app/**', '**/node_modules/**']}},
      {extends: true, test: {name: 'samples', include: [SAMPLE_TESTS]}},
    ],
  },
});

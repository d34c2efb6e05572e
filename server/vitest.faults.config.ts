import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

// These tests start the production build in dist/ as child processes.
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['tests/faults/*.faults.ts'],
    testTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    maxWorkers: 2,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});

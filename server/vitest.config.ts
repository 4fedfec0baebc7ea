import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// The workers' connection pools must fit in PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

const sharedOptions = { isolate: false, setupFiles: 'test/support/resetWorker.ts', testTimeout: 60_000 };

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      { test: { ...sharedOptions, name: 'unit', include: ['src/**/*.test.ts'] } },
      {
        test: {
          ...sharedOptions,
          name: 'http',
          include: ['test/**/*.test.ts'],
          globalSetup: 'test/support/globalSetup.ts',
          hookTimeout: 120_000,
        },
      },
    ],
  },
});

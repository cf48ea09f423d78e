import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

export default defineConfig({
  test: {
    env: { ORT_DISABLE_TELEMETRY: '1' },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          testTimeout: MINUTE,
          hookTimeout: MINUTE,
        },
      },
      {
        extends: true,
        test: {
          name: 'real',
          include: ['test/{engines,browser}/**/*.test.ts'],
          // Models that compete for cores slow each other many times over.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 4 * MINUTE,
          hookTimeout: 10 * MINUTE,
        },
      },
    ],
  },
});

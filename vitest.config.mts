import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** Models that compete for cores slow each other many times over, so these run one by one. */
const onModels = (name: string, groupOrder: number) => ({
  name,
  include: [`test/${name}/**/*.test.ts`],
  fileParallelism: false,
  sequence: { groupOrder },
  // The tutor samples, and now and then a test model writes nothing usable.
  retry: 1,
  testTimeout: 4 * MINUTE,
  hookTimeout: 10 * MINUTE,
});

export default defineConfig({
  test: {
    env: { ORT_DISABLE_TELEMETRY: '1' },
    testTimeout: MINUTE,
    hookTimeout: MINUTE,
    projects: [
      { name: 'server', include: ['test/server/**/*.test.ts'] },
      onModels('engines', 1),
      { ...onModels('browser', 2), globalSetup: 'test/browser/setup.ts' },
    ].map(test => ({ extends: true, test })),
  },
});

import { defineConfig } from 'vitest/config';

const project = (name: string, testTimeout: number, include: string, exclude: string[] = []) => ({
  test: { name, testTimeout, include: [include], exclude, setupFiles: ['test/seed-properties.ts'] },
});

export default defineConfig({
  test: {
    projects: [
      project('unit', 60_000, 'test/**/*.test.ts', ['test/{browser,corpus,soak}/**']),
      project('corpus', 300_000, 'test/corpus/**/*.test.ts'),
      project('soak', 1_800_000, 'test/soak/**/*.test.ts'),
    ],
  },
});

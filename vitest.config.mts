import { defineConfig } from 'vitest/config';

const project = (name: string, testTimeout: number, include: string, more = {}) => ({
  test: { name, testTimeout, include: [include], setupFiles: ['test/seed-properties.ts'], ...more },
});

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
      project('unit', 60_000, 'test/**/*.test.ts', { exclude: ['test/{browser,corpus}/**'] }),
      project('corpus', 300_000, 'test/corpus/**/*.test.ts'),
      project('soak', 1_800_000, 'test/durability/**/*.test.ts', { env: { SOAK: 'true' } }),
    ],
  },
});

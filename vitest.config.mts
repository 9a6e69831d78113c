import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const databaseOptions = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    setupFiles: 'test/support/property-setup.ts',
    expect: { poll: { timeout: 10_000 } },
    projects: [
      { extends: true, test: { name: 'rules', include: ['test/rules/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'services', include: ['test/services/**/*.test.ts'], ...databaseOptions },
      },
      { extends: true, test: { name: 'server', include: ['test/server/**/*.test.ts'], ...databaseOptions } },
      {
        extends: true,
        test: { name: 'build', include: ['test/{build,hermes}/**/*.test.ts'], testTimeout: 300_000 },
      },
    ],
  },
});

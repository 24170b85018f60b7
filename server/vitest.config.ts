import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  // core/ is compiled with the server's settings and packages, so these tests run without the app's packages.
  oxc: { tsconfig: false },
  resolve: {
    alias: { '@core': fileURLToPath(new URL('../core/src', import.meta.url)) },
    dedupe: ['date-fns', 'minisearch', 'uuid', 'zod'],
  },
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

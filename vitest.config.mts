import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['src/**/*.test.ts', 'bench/**/*.test.ts', 'tests/firmware/**/*.test.ts'],
    testTimeout: 60_000,
    // The simulated Uno needs every core, and by default one is left idle.
    maxWorkers: '100%',
  },
});

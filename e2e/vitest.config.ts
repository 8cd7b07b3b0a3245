import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('../src/mobile/src', import.meta.url)),
    },
  },
  test: {
    include: ['e2e/**/*.e2e.ts'],
    globalSetup: 'e2e/support/globalSetup.ts',
    // The speech engine takes half of the cores, and audio has to play in real time.
    maxWorkers: 2,
    // Audio plays in real time and beam search samples its candidates, so a transcript can vary.
    retry: 1,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
})

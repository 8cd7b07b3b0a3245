import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        resolve: {
          alias: {
            '@': fileURLToPath(new URL('src/mobile/src', import.meta.url)),
          },
        },
        test: {
          name: 'unit',
          include: ['{src,dev}/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
    ],
  },
})

import { fileURLToPath } from 'node:url'
import { reactNative } from 'vitest-native'
import { defineConfig } from 'vitest/config'

const resolve = {
  alias: { '@': fileURLToPath(new URL('src/mobile/src', import.meta.url)) },
}
const testTimeout = 120_000

export default defineConfig({
  test: {
    projects: [
      {
        resolve,
        test: {
          name: 'unit',
          include: ['{src,dev}/**/*.test.ts'],
          testTimeout,
        },
      },
      {
        root: 'src/mobile',
        resolve,
        plugins: [reactNative({ engine: 'mock', presets: [] })],
        test: {
          name: 'react-native',
          include: ['src/**/*.test.tsx'],
          testTimeout,
          server: { deps: { inline: ['@sentry/react-native'] } },
        },
      },
    ],
  },
})

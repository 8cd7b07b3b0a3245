import { fileURLToPath } from 'node:url'
import { presets, reactNative } from 'vitest-native'
import { defineConfig } from 'vitest/config'
import type { TestProjectConfiguration } from 'vitest/config'

const resolve = {
  alias: { '@': fileURLToPath(new URL('src/mobile/src', import.meta.url)) },
}
const testTimeout = 120_000

/** Renders the app's roots with React Native's own JavaScript for `platform`. */
function createAppProject(
  platform: 'ios' | 'android',
  include: string[]
): TestProjectConfiguration {
  return {
    root: 'src/mobile',
    resolve,
    plugins: [
      reactNative({
        engine: 'native',
        platform,
        // The default list would also replace React Navigation.
        presets: [
          presets.reanimated(),
          presets.worklets(),
          presets.gestureHandler(),
          presets.safeAreaContext(),
          presets.svg(),
          presets.vectorIcons(),
        ],
      }),
    ],
    test: {
      name: platform,
      include,
      testTimeout,
      // The preset knows this component only by its older name.
      alias: {
        'react-native-gesture-handler/ReanimatedSwipeable':
          'react-native-gesture-handler/Swipeable',
      },
    },
  }
}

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
      createAppProject('ios', ['App.test.tsx']),
      createAppProject('android', ['*.test.tsx', 'test/app/*.test.tsx']),
    ],
  },
})

import { join } from 'node:path'
import { transformAsync } from '@babel/core'
import type { InlineConfig, Plugin } from 'vite'

// The libraries ship their browser implementations as .web files. The app has none.
const EXTENSIONS = ['.web.js', '.ts', '.tsx', '.mjs', '.js', '.json']

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
      code: /worklet|useAnimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      })
      return { code: result?.code ?? code, map: null }
    },
  },
}

export function createViteConfig(rootDirectory: string): InlineConfig {
  const define = { global: 'globalThis', __DEV__: 'false' }
  const moduleTypes = { '.js': 'jsx' } as const
  return {
    configFile: false,
    root: rootDirectory,
    appType: 'mpa',
    logLevel: 'error',
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [
        { find: '@', replacement: join(rootDirectory, '../src') },
        { find: /^react-native$/, replacement: 'react-native-web' },
      ],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'app.html', 'notes/index.html'].map((page) =>
          join(rootDirectory, page)
        ),
      },
    },
  }
}

const { existsSync } = require('node:fs')
const { join } = require('node:path')

const environmentPath = join(__dirname, '.env')
if (existsSync(environmentPath)) process.loadEnvFile(environmentPath)

if (!URL.canParse(process.env.ORBQUILL_BACKEND_URL)) {
  throw new Error(
    `ORBQUILL_BACKEND_URL must be a URL, received ${process.env.ORBQUILL_BACKEND_URL}; see src/mobile/.env.example`
  )
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    [
      'transform-inline-environment-variables',
      { include: ['ORBQUILL_BACKEND_URL', 'ORBQUILL_SENTRY_DSN'] },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
}

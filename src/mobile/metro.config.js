const { join } = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Loads .env, whose values Babel compiles into the app.
require('./babel.config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: `${process.env.ORBQUILL_BACKEND_URL} ${process.env.ORBQUILL_SENTRY_DSN}`,
  watchFolders: [join(__dirname, '..'), join(__dirname, '../../node_modules')],
})

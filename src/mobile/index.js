import 'intl-pluralrules'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { App } from './App'
import { name as appName } from './app.json'
import NativeSystem from './specs/NativeOrbquillSystem'
import { createAppLoader } from './src/runtime/createAppLoader'
import { createNativeServices } from './src/services/native/createNativeServices'
import { TextSelectionApp } from './TextSelectionApp'

const loader = createAppLoader(
  createNativeServices({
    backendUrl: process.env.ORBQUILL_BACKEND_URL,
    sentryDsn: process.env.ORBQUILL_SENTRY_DSN,
  })
)

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { loader })
)
AppRegistry.registerComponent(
  'OrbquillTextSelection',
  () =>
    ({ text, isEditable }) =>
      createElement(TextSelectionApp, {
        loader,
        text,
        isEditable,
        onFinish: (replacement) =>
          NativeSystem.finishTextSelection(replacement),
      })
)

import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native'
import { scrubEvent } from '@/features/crashReports/scrubEvent'
import type { ErrorReporter } from '../ErrorReporter'

interface ErrorReporterOptions {
  /** Without it, Sentry is not started and nothing is reported. */
  dsn: string | undefined
  appVersion: string
}

export function createNativeErrorReporter({
  dsn,
  appVersion,
}: ErrorReporterOptions): ErrorReporter {
  if (!dsn) return { reportError() {} }
  init({
    dsn,
    release: `app.orbquill@${appVersion}`,
    // The native SDKs bypass `beforeSend`, add an installation id and store events while offline.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
      dedupeIntegration(),
    ],
    beforeSend: scrubEvent,
  })
  return { reportError: (error) => void captureException(error) }
}

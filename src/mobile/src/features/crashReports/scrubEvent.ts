import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'

/** Any object can be thrown, and its `name` becomes the type, so only a class name is kept. */
const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/

/** The rewritten names of the app's bundle on iOS and Android. */
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle']

// `stack` starts with the message, and a line of it such as "at Dana's (room 4)" parses as a frame.
function isBundleFrame({ filename = '' }: StackFrame): boolean {
  return BUNDLE_FILENAMES.includes(filename)
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { filename, lineno, colno } = frame
  return { filename, lineno, colno, function: frame.function, in_app: true }
}

function scrubException({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      frames: stacktrace?.frames?.filter(isBundleFrame).map(scrubFrame),
    },
  }
}

/** Builds the event from an allowlist, so that a field added by an SDK update is not sent. */
export function scrubEvent(event: ErrorEvent): ErrorEvent | null {
  if (!event.exception?.values) return null
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    exception: { values: event.exception.values.map(scrubException) },
  }
}

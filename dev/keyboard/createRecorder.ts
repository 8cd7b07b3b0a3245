import { createKeyboardEngine } from '@orbquill/keyboard'
import type { KeyboardEvent } from '@orbquill/keyboard'
import { createFakeHost } from '../../src/keyboard/test/createFakeHost'
import type {
  FakeHost,
  FakeHostOptions,
} from '../../src/keyboard/test/createFakeHost'
import { createTouchDriver } from '../../src/keyboard/test/createTouchDriver'
import type { TouchDriver } from '../../src/keyboard/test/createTouchDriver'
import { readBundledResource } from '../../src/keyboard/test/readBundledResource'

/** The engine is deterministic, so a script engine can replay these events without a host. */
export interface Recording {
  events: KeyboardEvent[]
  /** The total size of the outputs in Node.js. */
  outputBytes: number
}

export interface Recorder {
  recording: Recording
  host: FakeHost
  driver: TouchDriver
}

export function createRecorder(options: FakeHostOptions): Recorder {
  const engine = createKeyboardEngine({ readResource: readBundledResource })
  const recording: Recording = { events: [], outputBytes: 0 }
  const host = createFakeHost(
    (event) => {
      const output = engine.handleEvent(event)
      recording.events.push(event)
      recording.outputBytes += Buffer.byteLength(JSON.stringify(output))
      return output
    },
    { reportsEdits: true, ...options }
  )
  return { recording, host, driver: createTouchDriver(host) }
}

import { createI18n } from '@/i18n/createI18n'
import type { Database } from '@/services/Database'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeFileStore } from '../createFakeFileStore'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeMicrophoneService } from '../createFakeMicrophoneService'
import { createTestDatabase } from '../createTestDatabase'
import { createTimedMicrophone } from './createTimedMicrophone'
import type { MicrophoneSignal } from './createTimedMicrophone'

/** The services that dictation and meetings both need: real SQLite, and fakes for the rest. */
export async function createRecordingServices(
  database?: Database,
  signal?: MicrophoneSignal
) {
  const reportedErrors: unknown[] = []
  return {
    database: database ?? (await createTestDatabase()),
    device: createFakeDevice(),
    errorReporter: {
      reportError: (error: unknown) => void reportedErrors.push(error),
    },
    fileStore: createFakeFileStore(),
    i18n: createI18n(['en']),
    lifecycle: createFakeLifecycle(),
    microphone: createTimedMicrophone(signal),
    microphoneService: createFakeMicrophoneService(),
    recordChanges: createEmitter(),
    reportedErrors,
  }
}

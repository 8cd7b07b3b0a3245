import { createAudioCapture } from '@/features/audio/createAudioCapture'
import { createDictationController } from '@/features/dictation/createDictationController'
import { createDictationSettingsStore } from '@/features/dictation/dictationSettings'
import type { DictationDependencies } from '@/features/dictation/session/types'
import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import type { DictationRequest } from '@/features/dictation/types'
import type { ModelSelector, SelectedModel } from '@/features/models/types'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import { createI18n } from '@/i18n/createI18n'
import type { Database } from '@/services/Database'
import { createEmitter } from '@/utils/createEmitter'
import { createTimedMicrophone } from '../audio/createTimedMicrophone'
import type { MicrophoneSignal } from '../audio/createTimedMicrophone'
import { createFakeAccessStore } from '../createFakeAccessStore'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeFileStore } from '../createFakeFileStore'
import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeMicrophoneService } from '../createFakeMicrophoneService'
import { createFakePermissions } from '../createFakePermissions'
import { createTestDatabase } from '../createTestDatabase'
import { createFakeTranscriber } from '../speech/createFakeTranscriber'

interface FixtureOptions extends Partial<DictationDependencies> {
  database?: Database
  isEntitled?: boolean
  signal?: MicrophoneSignal
}

export type DictationFixture = Awaited<
  ReturnType<typeof createDictationFixture>
>

export function createSelectedModel(modelId = 'micro'): SelectedModel {
  return {
    modelId,
    name: modelId,
    family: 'whisper',
    languages: ['en', 'fr'],
    modelPath: `models/${modelId}.bin`,
    voiceDetectorPath: 'models/vad.bin',
  }
}

/** The real capture, pipeline, formatter and SQLite, between a fake microphone and a fake engine. */
export async function createDictationFixture({
  database,
  isEntitled,
  signal,
  ...overrides
}: FixtureOptions = {}) {
  const reportedErrors: unknown[] = []
  const modelSelector: ModelSelector = {
    getActiveModel: createSelectedModel,
    getKeyboardModel: createSelectedModel,
    removeIfCorrupt: async () => false,
  }
  const fakes = {
    accessStore: createFakeAccessStore({ isEntitled }),
    database: database ?? (await createTestDatabase()),
    device: createFakeDevice(),
    errorReporter: {
      reportError: (error: unknown) => void reportedErrors.push(error),
    },
    fileStore: createFakeFileStore(),
    lifecycle: createFakeLifecycle(),
    microphone: createTimedMicrophone(signal),
    microphoneService: createFakeMicrophoneService(),
    modelSelector,
    permissions: createFakePermissions(),
    transcriber: createFakeTranscriber(),
  }
  const services = { ...fakes, ...overrides }
  const dependencies: DictationDependencies = {
    audioCapture: createAudioCapture({ ...services, i18n: createI18n(['en']) }),
    speechPipeline: createSpeechPipeline(services),
    repository: createDictationRepository({
      ...services,
      recordChanges: createEmitter(),
    }),
    settingsStore: await createDictationSettingsStore(
      createFakeKeyValueStorage(),
      ['en-US']
    ),
    getTerms: async () => [],
    findCurrentPlace: async () => null,
    ...services,
  }
  const controller = await createDictationController(dependencies)

  return {
    ...dependencies,
    ...fakes,
    controller,
    reportedErrors,
    startDictation: (request: Partial<DictationRequest> = {}) =>
      controller.startDictation({
        origin: 'app',
        startedAtMs: Date.now(),
        ...request,
      }),
    startKeyboardMode: () =>
      dependencies.audioCapture.acquireLease({
        purpose: 'keyboardMode',
        onStopRequested() {},
      }),
  }
}

import { createAudioCapture } from '@/features/audio/createAudioCapture'
import { createDictationController } from '@/features/dictation/createDictationController'
import { createDictationSettingsStore } from '@/features/dictation/dictationSettings'
import type { DictationDependencies } from '@/features/dictation/session/types'
import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import type { DictationRequest } from '@/features/dictation/types'
import type { ModelSelector } from '@/features/models/types'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import type { Database } from '@/services/Database'
import { createRecordingServices } from '../audio/createRecordingServices'
import type { MicrophoneSignal } from '../audio/createTimedMicrophone'
import { createFakeAccessStore } from '../createFakeAccessStore'
import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage'
import { createFakePermissions } from '../createFakePermissions'
import { createSelectedModel } from '../models/createSelectedModel'
import { createFakeTranscriber } from '../speech/createFakeTranscriber'

interface FixtureOptions extends Partial<DictationDependencies> {
  database?: Database
  isEntitled?: boolean
  signal?: MicrophoneSignal
}

export type DictationFixture = Awaited<
  ReturnType<typeof createDictationFixture>
>

/** The real capture, pipeline, formatter and SQLite, between a fake microphone and a fake engine. */
export async function createDictationFixture({
  database,
  isEntitled,
  signal,
  ...overrides
}: FixtureOptions = {}) {
  const modelSelector: ModelSelector = {
    getActiveModel: createSelectedModel,
    getKeyboardModel: createSelectedModel,
    removeIfCorrupt: async () => false,
  }
  const fakes = {
    ...(await createRecordingServices(database, signal)),
    accessStore: createFakeAccessStore({ isEntitled }),
    modelSelector,
    permissions: createFakePermissions(),
    transcriber: createFakeTranscriber(),
  }
  const services = { ...fakes, ...overrides }
  const dependencies: DictationDependencies = {
    audioCapture: createAudioCapture(services),
    speechPipeline: createSpeechPipeline(services),
    repository: createDictationRepository(services),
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
    startDictation: (request: Partial<DictationRequest> = {}) =>
      controller.startDictation({
        origin: 'app',
        startedAtMs: Date.now(),
        ...request,
      }),
    continueDictation: (dictationId: string) =>
      controller.continueDictation(dictationId, {
        origin: 'app',
        startedAtMs: Date.now(),
      }),
    startKeyboardMode: () =>
      dependencies.audioCapture.acquireLease({
        purpose: 'keyboardMode',
        onStopRequested() {},
      }),
  }
}

import type { StoreApi } from 'zustand/vanilla'
import { createAudioCapture } from '@/features/audio/createAudioCapture'
import type { AudioCapture } from '@/features/audio/types'
import { createDictationController } from '@/features/dictation/createDictationController'
import type { DictationController } from '@/features/dictation/createDictationController'
import { createDictationSettingsStore } from '@/features/dictation/dictationSettings'
import type { DictationSettings } from '@/features/dictation/dictationSettings'
import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import type { DictationRepository } from '@/features/dictation/storage/createDictationRepository'
import { createMeetings } from '@/features/meetings/createMeetings'
import type { Meetings } from '@/features/meetings/createMeetings'
import type { ModelLibrary } from '@/features/models/createModelLibrary'
import { createPlaces } from '@/features/places/createPlaces'
import type { Places } from '@/features/places/createPlaces'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import { createVocabulary } from '@/features/vocabulary/createVocabulary'
import type { Vocabulary } from '@/features/vocabulary/createVocabulary'
import type { CoreRuntime } from './createCoreRuntime'

export interface RecordingRuntime {
  modelLibrary: ModelLibrary
  audioCapture: AudioCapture
  vocabulary: Vocabulary
  places: Places
  dictationRepository: DictationRepository
  dictationSettingsStore: StoreApi<DictationSettings>
  dictationController: DictationController
  meetings: Meetings
}

/** Dictation and meetings, which share one microphone and one speech pipeline. */
export async function createRecordingRuntime(
  { services, i18n, recordChanges, accessStore }: CoreRuntime,
  modelLibrary: ModelLibrary
): Promise<RecordingRuntime> {
  const baseDependencies = { ...services, i18n, recordChanges, accessStore }
  const audioCapture = createAudioCapture(baseDependencies)
  const vocabulary = createVocabulary(baseDependencies)
  const places = createPlaces(baseDependencies)
  const dictationRepository = createDictationRepository(baseDependencies)
  const dictationSettingsStore = await createDictationSettingsStore(
    services.keyValueStorage,
    services.device.languageTags
  )

  const recordingDependencies = {
    ...baseDependencies,
    audioCapture,
    speechPipeline: createSpeechPipeline(services),
    getTerms: vocabulary.getTerms,
    findCurrentPlace: places.findCurrentPlace,
  }
  const dictationController = await createDictationController({
    ...recordingDependencies,
    modelSelector: modelLibrary,
    repository: dictationRepository,
    settingsStore: dictationSettingsStore,
  })
  const meetings = await createMeetings({
    ...recordingDependencies,
    modelLibrary,
  })

  return {
    modelLibrary,
    audioCapture,
    vocabulary,
    places,
    dictationRepository,
    dictationSettingsStore,
    dictationController,
    meetings,
  }
}

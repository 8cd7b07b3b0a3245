import type { FileStore } from '@/services/FileStore'
import type { Lifecycle } from '@/services/Lifecycle'
import type {
  Recognition,
  RecognitionOptions,
  SampleRange,
  Transcriber,
} from '@/services/Transcriber'
import type { ModelFiles } from '../types'
import { createModelSlot } from './createModelSlot'

/** Covers the gaps in a conversation. After it, the reload overlaps the user's first words. */
export const IDLE_TIMEOUT_MS = 5 * 60_000

export interface SpeechEngineServices {
  transcriber: Transcriber
  fileStore: Pick<FileStore, 'getAbsolutePath'>
  lifecycle: Lifecycle
}

export interface SpeechEngine {
  /** Keeps whatever is loaded in memory until `task` settles. */
  retainModels<Result>(task: () => Promise<Result>): Promise<Result>
  /** Never rejects: `recognize` tries the load again and reports the failure. */
  preloadRecognizer(model: ModelFiles): Promise<void>
  recognize(
    model: ModelFiles,
    samples: Int16Array,
    options: RecognitionOptions
  ): Promise<Recognition>
  detectSpeech(model: ModelFiles, samples: Int16Array): Promise<SampleRange[]>
  hasClearSpeech(model: ModelFiles, samples: Int16Array): Promise<boolean>
}

/** Loads models on demand, and releases them when they are idle or memory is short. */
export function createSpeechEngine({
  transcriber,
  fileStore,
  lifecycle,
}: SpeechEngineServices): SpeechEngine {
  const recognizerSlot = createModelSlot({
    getPath: (model) => model.modelPath,
    load: (path, { family }) =>
      transcriber.loadRecognizer(fileStore.getAbsolutePath(path), family),
  })
  const detectorSlot = createModelSlot({
    getPath: (model) => model.voiceDetectorPath,
    load: (path) =>
      transcriber.loadVoiceDetector(fileStore.getAbsolutePath(path)),
  })
  let retainCount = 0
  let isMemoryShort = false
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  function releaseModels(): void {
    isMemoryShort = false
    void recognizerSlot.release()
    void detectorSlot.release()
  }

  function scheduleRelease(): void {
    clearTimeout(idleTimer)
    if (retainCount > 0) return
    if (isMemoryShort) releaseModels()
    else idleTimer = setTimeout(releaseModels, IDLE_TIMEOUT_MS)
  }

  lifecycle.subscribeToMemoryWarnings(() => {
    isMemoryShort = true
    scheduleRelease()
  })

  return {
    async retainModels(task) {
      retainCount++
      clearTimeout(idleTimer)
      try {
        return await task()
      } finally {
        retainCount--
        scheduleRelease()
      }
    },
    preloadRecognizer: (model) =>
      recognizerSlot.runTask(model, async () => {}).catch(() => undefined),
    recognize: (model, samples, options) =>
      recognizerSlot.runTask(model, (recognizer) =>
        recognizer.transcribe(samples, options)
      ),
    detectSpeech: (model, samples) =>
      detectorSlot.runTask(model, (detector) => detector.detectSpeech(samples)),
    hasClearSpeech: (model, samples) =>
      detectorSlot.runTask(model, (detector) =>
        detector.hasClearSpeech(samples)
      ),
  }
}

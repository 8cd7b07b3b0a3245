import { createRecordingState } from './createRecordingState'
import type { RecordingState } from './createRecordingState'
import { createDecodeScheduler } from './engine/createDecodeScheduler'
import type { DecodeSchedulerServices } from './engine/createDecodeScheduler'
import { createSpeechEngine } from './engine/createSpeechEngine'
import type { SpeechEngineServices } from './engine/createSpeechEngine'
import { transcribeRecording } from './transcribeRecording'
import type {
  AudioSource,
  SpeechPipeline,
  Transcript,
  Transcription,
  TranscriptionOptions,
} from './types'

/** The caller deletes a canceled recording, so nothing may read it afterwards. */
function guardSource(
  source: AudioSource,
  recording: RecordingState
): AudioSource {
  return {
    async readSamples(startSample, endSample) {
      recording.throwIfCanceled()
      return source.readSamples(startSample, endSample)
    },
  }
}

export function createSpeechPipeline(
  services: SpeechEngineServices & DecodeSchedulerServices
): SpeechPipeline {
  const engine = createSpeechEngine(services)
  const scheduler = createDecodeScheduler(services)

  function runTranscription(
    recording: RecordingState,
    options: TranscriptionOptions
  ): Promise<Transcript> {
    const { startSample = 0, priority = 'interactive' } = options
    const source = guardSource(options.source, recording)
    const transcribe = (): Promise<Transcript> =>
      transcribeRecording({
        ...options,
        startSample,
        priority,
        source,
        engine,
        scheduler,
        recording,
      })
    if (priority === 'batch') return transcribe()

    void engine.preloadRecognizer(options.model)
    return scheduler.runInteractive(transcribe)
  }

  function startTranscription(options: TranscriptionOptions): Transcription {
    const recording = createRecordingState(options.startSample ?? 0)
    const result = engine.retainModels(() =>
      runTranscription(recording, options)
    )
    // A failure during recording is reported by `finish`, which a canceling caller never calls.
    result.catch(() => undefined)

    const isRecording = (): boolean =>
      recording.getStatus().phase === 'recording'
    return {
      advance(sampleCount) {
        if (isRecording()) recording.updateStatus({ sampleCount })
      },
      finish(sampleCount) {
        if (isRecording())
          recording.updateStatus({ sampleCount, phase: 'finished' })
        return services.lifecycle.runBackgroundTask(() => result)
      },
      cancel: () => recording.updateStatus({ phase: 'canceled' }),
    }
  }

  return {
    startTranscription,
    preloadModel: (model) =>
      engine.retainModels(() => engine.preloadRecognizer(model)),
  }
}

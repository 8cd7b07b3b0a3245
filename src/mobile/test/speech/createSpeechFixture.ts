import { vi } from 'vitest'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import type {
  ModelFiles,
  TranscriptionOptions,
  TranscriptionProgress,
} from '@/features/speech/types'
import type { Device } from '@/services/Device'
import { SAMPLE_RATE } from '@/services/Microphone'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeTranscriber } from './createFakeTranscriber'
import { decodeSpeech } from './encodedSpeech'

const BUFFER_MS = 100
const BUFFER_LENGTH = (SAMPLE_RATE * BUFFER_MS) / 1000

export function createModelFiles(modelId = 'micro'): ModelFiles {
  return {
    modelId,
    family: 'whisper',
    modelPath: `${modelId}.bin`,
    voiceDetectorPath: 'vad.bin',
  }
}

/** Distinct sentences of five words, or 2 s, each. */
export function createSentences(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `This is sentence number n${index}.`
  )
}

/** The real pipeline over a fake engine that understands `encodeSpeech`. Needs fake timers. */
export function createSpeechFixture(device: Partial<Device> = {}) {
  const transcriber = createFakeTranscriber({ transcript: decodeSpeech })
  const lifecycle = createFakeLifecycle()
  const pipeline = createSpeechPipeline({
    transcriber,
    lifecycle,
    device: createFakeDevice(device),
    fileStore: { getAbsolutePath: (path) => path },
  })

  function startRecording(
    samples: Int16Array,
    overrides: Partial<TranscriptionOptions> = {}
  ) {
    const reports: TranscriptionProgress[] = []
    const transcription = pipeline.startTranscription({
      model: createModelFiles(),
      language: 'en',
      source: { readSamples: async (start, end) => samples.slice(start, end) },
      onProgress: (progress) => reports.push(progress),
      ...overrides,
    })
    return {
      reports,
      cancel: transcription.cancel,
      finish: (sampleCount = samples.length) =>
        transcription.finish(sampleCount),
      async playAudio() {
        for (let count = 0; count < samples.length; count += BUFFER_LENGTH) {
          transcription.advance(Math.min(count + BUFFER_LENGTH, samples.length))
          await vi.advanceTimersByTimeAsync(BUFFER_MS)
        }
      },
    }
  }

  async function dictateSamples(
    samples: Int16Array,
    overrides: Partial<TranscriptionOptions> = {}
  ) {
    const recording = startRecording(samples, overrides)
    await recording.playAudio()
    const [transcript] = await Promise.all([
      recording.finish(),
      vi.advanceTimersByTimeAsync(120_000),
    ])
    return transcript
  }

  return { transcriber, lifecycle, pipeline, startRecording, dictateSamples }
}

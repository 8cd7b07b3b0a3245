import { SAMPLE_RATE } from '@/services/Microphone'
import type { SampleRange, VoiceDetector } from '@/services/Transcriber'
import { copyToPcmBuffer } from './WhisperBinding'
import type { WhisperBinding } from './WhisperBinding'

const SAMPLES_PER_CENTISECOND = SAMPLE_RATE / 100

/** Silero's default. */
const SPEECH_PROBABILITY = 0.5

/** A single short word reaches this; most noises that reach the default do not. */
const CLEAR_SPEECH_PROBABILITY = 0.85

export async function loadVoiceDetector(
  binding: WhisperBinding,
  filePath: string
): Promise<VoiceDetector> {
  const context = await binding.initWhisperVad({
    filePath,
    useGpu: false,
    nThreads: 1,
  })

  async function detectRanges(
    samples: Int16Array,
    threshold: number
  ): Promise<SampleRange[]> {
    // No duration filters: the caller joins windows, so only it knows the true durations.
    const segments = await context.detectSpeechData(copyToPcmBuffer(samples), {
      threshold,
      minSpeechDurationMs: 0,
      minSilenceDurationMs: 0,
      speechPadMs: 0,
    })
    return segments.map(({ t0, t1 }) => ({
      startSample: Math.min(t0 * SAMPLES_PER_CENTISECOND, samples.length),
      endSample: Math.min(t1 * SAMPLES_PER_CENTISECOND, samples.length),
    }))
  }

  return {
    detectSpeech: (samples) => detectRanges(samples, SPEECH_PROBABILITY),
    hasClearSpeech: async (samples) =>
      (await detectRanges(samples, CLEAR_SPEECH_PROBABILITY)).length > 0,
    release: () => context.release(),
  }
}

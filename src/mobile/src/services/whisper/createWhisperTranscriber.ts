import { SAMPLE_RATE } from '@/services/Microphone'
import type {
  SpeechRecognizer,
  Transcriber,
  VoiceDetector,
} from '@/services/Transcriber'
import { loadWhisperRecognizer } from './loadWhisperRecognizer'
import { copyToPcmBuffer } from './WhisperBinding'
import type { VadOptions, WhisperBinding } from './WhisperBinding'

const SAMPLES_PER_CENTISECOND = SAMPLE_RATE / 100

/** Phones have at most four fast cores, and every thread waits for the slowest. */
const MAX_THREAD_COUNT = 4

/** Unfiltered ranges: the caller joins windows, so only it knows the true durations. */
const VAD_OPTIONS: VadOptions = {
  threshold: 0.5,
  minSpeechDurationMs: 0,
  minSilenceDurationMs: 0,
  speechPadMs: 0,
}

/** Half of the cores: the engine's threads spin, and capture and drawing need the rest. */
export function getThreadCount(processorCount: number): number {
  return Math.min(MAX_THREAD_COUNT, Math.ceil(processorCount / 2))
}

async function loadParakeetRecognizer(
  binding: WhisperBinding,
  filePath: string,
  threadCount: number
): Promise<SpeechRecognizer> {
  const context = await binding.initParakeet({ filePath, useGpu: false })
  return {
    async transcribe(samples) {
      const { result } = await context.transcribeData(
        copyToPcmBuffer(samples),
        { maxThreads: threadCount }
      ).promise
      return { text: result.trim(), language: null }
    },
    release: () => context.release(),
  }
}

async function loadVoiceDetector(
  binding: WhisperBinding,
  filePath: string
): Promise<VoiceDetector> {
  const context = await binding.initWhisperVad({
    filePath,
    useGpu: false,
    nThreads: 1,
  })
  return {
    async detectSpeech(samples) {
      const segments = await context.detectSpeechData(
        copyToPcmBuffer(samples),
        VAD_OPTIONS
      )
      return segments.map(({ t0, t1 }) => ({
        startSample: t0 * SAMPLES_PER_CENTISECOND,
        endSample: Math.min(t1 * SAMPLES_PER_CENTISECOND, samples.length),
      }))
    },
    release: () => context.release(),
  }
}

export function createWhisperTranscriber(
  binding: WhisperBinding,
  threadCount: number
): Transcriber {
  return {
    loadRecognizer: (path, family) =>
      family === 'whisper'
        ? loadWhisperRecognizer(binding, path, threadCount)
        : loadParakeetRecognizer(binding, path, threadCount),
    loadVoiceDetector: (path) => loadVoiceDetector(binding, path),
  }
}

import { SAMPLE_RATE } from '@/services/Microphone'
import type { Recognition, SpeechRecognizer } from '@/services/Transcriber'
import { copyToPcmBuffer } from './WhisperBinding'
import type {
  EngineContext,
  EngineOptions,
  WhisperBinding,
} from './WhisperBinding'

const CONTEXT_POSITIONS_PER_SECOND = 50
const CONTEXT_STEP = 256
const MIN_CONTEXT = 512
const MAX_CONTEXT = 1280
const TRAILING_SILENCE_SEC = 3

function getAudioContext(durationSec: number): number {
  const positionCount =
    (durationSec + TRAILING_SILENCE_SEC) * CONTEXT_POSITIONS_PER_SECOND
  return Math.max(
    MIN_CONTEXT,
    Math.ceil(positionCount / CONTEXT_STEP) * CONTEXT_STEP
  )
}

function endsWithRepeat(text: string): boolean {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
  const tail = letters.slice(-Math.min(10, Math.ceil(letters.length / 2)))
  return letters.indexOf(tail) < letters.length - tail.length
}

export function loadWhisperContext(
  binding: WhisperBinding,
  filePath: string
): Promise<EngineContext> {
  return binding.initWhisper({
    filePath,
    useGpu: false,
    useCoreMLIos: false,
    useFlashAttn: true,
  })
}

export async function loadWhisperRecognizer(
  binding: WhisperBinding,
  filePath: string,
  threadCount: number
): Promise<SpeechRecognizer> {
  const context = await loadWhisperContext(binding, filePath)

  async function decodeSamples(
    samples: Int16Array,
    options: Omit<EngineOptions, 'maxThreads'>
  ): Promise<Recognition> {
    const { result, language } = await context.transcribeData(
      copyToPcmBuffer(samples),
      { ...options, maxThreads: threadCount }
    ).promise
    return { text: result.trim(), language: language ?? null }
  }

  return {
    async transcribe(samples, { language }) {
      const durationSec = samples.length / SAMPLE_RATE
      const recognition = await decodeSamples(samples, {
        language,
        audioCtx: getAudioContext(durationSec),
        noTimestamps: true,
        temperatureInc: 0,
        maxTokens: Math.ceil(durationSec * 8) + 12,
      })
      if (!endsWithRepeat(recognition.text)) return recognition
      return decodeSamples(samples, { language, audioCtx: MAX_CONTEXT })
    },
    release: () => context.release(),
  }
}

import { SAMPLE_RATE } from '@/services/Microphone'
import { MAX_RECOGNITION_SEC } from '@/services/Transcriber'
import type { Recognition, SpeechRecognizer } from '@/services/Transcriber'
import { isSuspectTranscript } from './isSuspectTranscript'
import { copyToPcmBuffer } from './WhisperBinding'
import type { EngineContext, WhisperBinding } from './WhisperBinding'
import { getFallbackOptions, getFastOptions } from './whisperOptions'
import type { DecodeOptions } from './whisperOptions'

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
    options: DecodeOptions
  ): Promise<Recognition> {
    const { result, language } = await context.transcribeData(
      copyToPcmBuffer(samples),
      { ...options, maxThreads: threadCount }
    ).promise
    return { text: result.trim(), language: language || null }
  }

  return {
    async transcribe(samples, { language }) {
      const durationSec = samples.length / SAMPLE_RATE
      if (durationSec > MAX_RECOGNITION_SEC) {
        throw new RangeError(
          `durationSec is ${durationSec}; expected at most ${MAX_RECOGNITION_SEC}`
        )
      }
      const recognition = await decodeSamples(
        samples,
        getFastOptions(language, durationSec)
      )
      return isSuspectTranscript(recognition.text, durationSec)
        ? decodeSamples(
            samples,
            getFallbackOptions(recognition.language ?? language)
          )
        : recognition
    },
    release: () => context.release(),
  }
}

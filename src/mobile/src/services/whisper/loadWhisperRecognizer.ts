import type { SpeechRecognizer } from '@/services/Transcriber'
import { copyToPcmBuffer } from './WhisperBinding'
import type { EngineContext, WhisperBinding } from './WhisperBinding'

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
  return {
    async transcribe(samples, options) {
      const { result, language } = await context.transcribeData(
        copyToPcmBuffer(samples),
        {
          maxThreads: threadCount,
          language: options.language,
          prompt: options.precedingText,
        }
      ).promise
      return { text: result.trim(), language: language ?? null }
    },
    release: () => context.release(),
  }
}

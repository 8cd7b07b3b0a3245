import type { SpeechRecognizer, Transcriber } from '@/services/Transcriber'
import { loadVoiceDetector } from './loadVoiceDetector'
import { loadWhisperRecognizer } from './loadWhisperRecognizer'
import { copyToPcmBuffer } from './WhisperBinding'
import type { WhisperBinding } from './WhisperBinding'

/** Phones have at most four fast cores, and every thread waits for the slowest. */
const MAX_THREAD_COUNT = 4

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

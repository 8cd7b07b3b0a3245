import { initParakeet, initWhisper, initWhisperVad } from 'whisper.rn/index'
import type { Transcriber } from '@/services/Transcriber'
import {
  createWhisperTranscriber,
  getThreadCount,
} from '@/services/whisper/createWhisperTranscriber'

export function createNativeTranscriber(processorCount: number): Transcriber {
  return createWhisperTranscriber(
    { initWhisper, initParakeet, initWhisperVad },
    getThreadCount(processorCount)
  )
}

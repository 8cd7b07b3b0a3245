import { availableParallelism } from 'node:os'
import type { Transcriber } from '@/services/Transcriber'
import {
  createWhisperTranscriber,
  getThreadCount,
} from '@/services/whisper/createWhisperTranscriber'
import { loadNodeBinding } from './loadNodeBinding'

export const THREAD_COUNT = getThreadCount(availableParallelism())

/** The phone's adapter over the Node binding of the same engine. */
export async function createNodeTranscriber(): Promise<Transcriber> {
  return createWhisperTranscriber(await loadNodeBinding(), THREAD_COUNT)
}

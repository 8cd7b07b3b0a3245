import * as z from 'zod'
import { concatenateSamples } from '@/features/speech/concatenateSamples'
import { WHISPER_LANGUAGES } from '../../src/backend/src/catalog/languages'
import { compareWithBatch } from './compareWithBatch'
import { playDictation } from './playDictation'
import { PREPARABLE_MODEL_IDS } from './prepareSpeechModel'
import { readWavSamples } from './readWavSamples'

const inputSchema = z.object({
  audioPaths: z.array(z.string()).min(1),
  modelId: z.enum(PREPARABLE_MODEL_IDS).default('micro'),
  language: z.enum(['auto', ...WHISPER_LANGUAGES]).default('en'),
  measureLatency: z.boolean().default(false),
})

export interface SpeechReplay {
  text: string
  stopToTextMs?: number
  batchMs?: number
  batchText?: string
}

/** With `measureLatency` the audio plays in real time. Without, it arrives at once, as on Retry. */
export async function replaySpeech(input: unknown): Promise<SpeechReplay> {
  const { audioPaths, modelId, language, measureLatency } =
    inputSchema.parse(input)
  const samples = concatenateSamples(
    await Promise.all(audioPaths.map(readWavSamples))
  )

  if (measureLatency) {
    const { text, stopToTextMs, batchMs, batchText } = await compareWithBatch(
      modelId,
      { samples, language }
    )
    return { text, stopToTextMs, batchMs, batchText }
  }
  const { text } = await playDictation({
    modelId,
    language,
    buffers: [samples],
  })
  return { text }
}

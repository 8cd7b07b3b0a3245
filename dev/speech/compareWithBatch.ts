import { concatenateSamples } from '@/features/speech/concatenateSamples'
import { SAMPLE_RATE } from '@/services/Microphone'
import { loadWhisperContext } from '@/services/whisper/loadWhisperRecognizer'
import { copyToPcmBuffer } from '@/services/whisper/WhisperBinding'
import { getCpuMs } from '../benchmark/cpuTime'
import { THREAD_COUNT } from './createNodeTranscriber'
import { loadNodeBinding } from './loadNodeBinding'
import { paceBuffers } from './paceBuffers'
import { playDictation } from './playDictation'
import type { PlayedDictation } from './playDictation'
import { prepareSpeechModel } from './prepareSpeechModel'

/** The time that a person takes to tap Stop. */
const STOP_DELAY_SEC = 0.5

export interface Recording {
  samples: Int16Array
  language: string
}

interface BatchResult {
  batchText: string
  batchMs: number
  batchCpuMs: number
}

export interface Comparison extends PlayedDictation, BatchResult {
  cpuMs: number
}

/**
 * One call with the engine's defaults and its full audio context. It gets a context of its
 * own, because a reduced context leaves data in the padding that a full one attends to.
 */
async function decodeBatch(
  modelId: string,
  { samples, language }: Recording
): Promise<BatchResult> {
  const { modelPath } = await prepareSpeechModel(modelId)
  const context = await loadWhisperContext(await loadNodeBinding(), modelPath)
  try {
    const startedAtMs = performance.now()
    const startCpuMs = getCpuMs()
    const { result } = await context.transcribeData(copyToPcmBuffer(samples), {
      language,
      maxThreads: THREAD_COUNT,
    }).promise
    return {
      batchText: result.trim(),
      batchMs: performance.now() - startedAtMs,
      batchCpuMs: getCpuMs() - startCpuMs,
    }
  } finally {
    await context.release()
  }
}

/** Decodes a recording in one batch, then dictates the same audio in real time. */
export async function compareWithBatch(
  modelId: string,
  recording: Recording
): Promise<Comparison> {
  const { language } = recording
  const samples = concatenateSamples([
    recording.samples,
    new Int16Array(STOP_DELAY_SEC * SAMPLE_RATE),
  ])
  const batch = await decodeBatch(modelId, { samples, language })

  const startCpuMs = getCpuMs()
  const dictation = await playDictation({
    modelId,
    language,
    buffers: paceBuffers([samples]),
  })
  return { ...dictation, ...batch, cpuMs: getCpuMs() - startCpuMs }
}

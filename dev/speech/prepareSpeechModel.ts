import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ModelFamily } from '@/services/Transcriber'
import { CACHE_DIRECTORY } from '../cacheDirectory'
import { convertSilero } from './conversion/convertSilero'
import { convertWhisper } from './conversion/convertWhisper'
import { downloadBytes } from './downloadBytes'

const MODEL_DIRECTORY = join(CACHE_DIRECTORY, 'speech', 'models')

interface ModelSource {
  repository: string
  fileName: string
  /** Builds the file from the original weights, where `repository` cannot be reached. */
  convert(): Promise<Buffer>
}

/** Paths are absolute. */
export interface PreparedSpeechModel {
  modelPath: string
  voiceDetectorPath: string
  family: ModelFamily
}

const WHISPER_SIZES = new Map([
  ['micro', 'tiny'],
  ['mini', 'base'],
  ['plus', 'small'],
])

export const PREPARABLE_MODEL_IDS = [...WHISPER_SIZES.keys()]

async function downloadOrConvert(source: ModelSource): Promise<Buffer> {
  try {
    return await downloadBytes(
      `https://huggingface.co/${source.repository}/resolve/main/${source.fileName}`
    )
  } catch (error) {
    console.error(`${String(error)}; converting the original weights instead.`)
    return source.convert()
  }
}

async function prepareFile(source: ModelSource): Promise<string> {
  const path = join(MODEL_DIRECTORY, source.fileName)
  if (existsSync(path)) return path

  // The rename keeps another process from loading a half-written file.
  const partialPath = `${path}.${randomUUID()}.partial`
  await mkdir(MODEL_DIRECTORY, { recursive: true })
  await writeFile(partialPath, await downloadOrConvert(source))
  await rename(partialPath, path)
  return path
}

function prepareVoiceDetector(): Promise<string> {
  return prepareFile({
    repository: 'ggml-org/whisper-vad',
    fileName: 'ggml-silero-v6.2.0.bin',
    convert: convertSilero,
  })
}

/** Caches the files of a catalog model on first use. */
export async function prepareSpeechModel(
  modelId: string
): Promise<PreparedSpeechModel> {
  const size = WHISPER_SIZES.get(modelId)
  if (size === undefined) {
    throw new Error(
      `modelId is ${modelId}; expected one of ${PREPARABLE_MODEL_IDS.join(', ')}`
    )
  }
  return {
    modelPath: await prepareFile({
      repository: 'ggerganov/whisper.cpp',
      fileName: `ggml-${size}-q8_0.bin`,
      convert: () => convertWhisper(`openai/whisper-${size}`),
    }),
    voiceDetectorPath: await prepareVoiceDetector(),
    family: 'whisper',
  }
}

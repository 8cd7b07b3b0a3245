import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { listPackFiles, mapFiles } from '@orbquill/contracts/languagePacks'
import type {
  LanguagePack,
  TranslationModel,
} from '@orbquill/contracts/languagePacks'
import type { LocalTranslationModel } from '@/services/Translator'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { LANGUAGE_PACKS } from '../../src/backend/src/catalog/languagePacks'
import { CACHE_DIRECTORY } from '../cacheDirectory'
import { downloadBytes } from '../speech/downloadBytes'
import { T5_PACKS, T5_URL } from './t5Packs'

const MODEL_DIRECTORY = join(CACHE_DIRECTORY, 'translation')
/** Half of the time for which the app waits for the list. */
const PROBE_TIMEOUT_MS = 5_000

// A client that retries must not start a second download.
const enqueuePreparation = createSerialQueue()

export function getCachePath({ sha256 }: { sha256: string }): string {
  return join(MODEL_DIRECTORY, sha256)
}

/** Opus-MT, or t5-small where Opus-MT cannot be downloaded. Makes no request when either has a cached file. */
export async function listAvailablePacks(): Promise<LanguagePack[]> {
  const cachedPacks = [LANGUAGE_PACKS, T5_PACKS].find((packs) =>
    packs.flatMap(listPackFiles).map(getCachePath).some(existsSync)
  )
  if (cachedPacks) return cachedPacks

  const [{ url }] = listPackFiles(LANGUAGE_PACKS[0])
  const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS)
  const { ok, status } = await fetch(url, { method: 'HEAD', signal })
  if (ok) return LANGUAGE_PACKS
  console.error(
    `HEAD ${url} failed with status ${status}; using t5-small instead.`
  )
  return T5_PACKS
}

async function writeCacheFile(bytes: Uint8Array): Promise<void> {
  const path = getCachePath({
    sha256: createHash('sha256').update(bytes).digest('hex'),
  })
  // The rename keeps another process from loading a half-written file.
  const partialPath = `${path}.${randomUUID()}.partial`
  await mkdir(MODEL_DIRECTORY, { recursive: true })
  await writeFile(partialPath, bytes)
  await rename(partialPath, path)
}

async function downloadOrConvert({
  files,
}: TranslationModel): Promise<Uint8Array[]> {
  if (files.encoder.url !== T5_URL) {
    return Promise.all(
      Object.values(files).map(({ url }) => downloadBytes(url))
    )
  }
  const { convertT5 } = await import('./conversion/convertT5')
  return Object.values(await convertT5(T5_URL))
}

/** Caches the files of `model` on first use, each under its checksum. */
export function prepareModel(
  model: TranslationModel
): Promise<LocalTranslationModel> {
  const paths = mapFiles(model, getCachePath)
  const findMissingPath = (): string | undefined =>
    Object.values(paths).find((path) => !existsSync(path))
  return enqueuePreparation(async () => {
    if (findMissingPath()) {
      await Promise.all((await downloadOrConvert(model)).map(writeCacheFile))
    }
    const missingPath = findMissingPath()
    if (missingPath) {
      throw new Error(
        `sha256 mismatch: no downloaded or converted file matches ${missingPath}`
      )
    }
    return { ...model, paths }
  })
}

import { listPackFiles } from '@orbquill/contracts/languagePacks'
import { createHttpClient } from '@/api/createHttpClient'
import { fetchCatalog } from '@/features/models/api/fetchCatalog'
import { fetchLanguagePacks } from '@/features/translation/api/fetchLanguagePacks'
import { prepareSpeechModel } from '../../dev/speech/prepareSpeechModel'
import {
  getCachePath,
  listAvailablePacks,
  prepareModel,
} from '../../dev/translation/prepareModel'

export type Installations = Awaited<ReturnType<typeof prepareInstallations>>

async function prepareMicro(backendUrl: string) {
  const models = await fetchCatalog(createHttpClient(backendUrl))
  const entry = models.find(({ id }) => id === 'micro')!
  const { modelPath, voiceDetectorPath } = await prepareSpeechModel(entry.id)
  return {
    rootDirectory: 'models',
    entry,
    files: [
      { ...entry, cachePath: modelPath },
      { ...entry.voiceDetector, cachePath: voiceDetectorPath },
    ],
  }
}

async function prepareFrench(backendUrl: string) {
  const packs = await fetchLanguagePacks(createHttpClient(backendUrl))
  const entry = packs.find(({ code }) => code === 'fr')!
  // The backend's entry points back at the backend, not at the publisher.
  const publisherPacks = await listAvailablePacks()
  const { models } = publisherPacks.find(({ code }) => code === entry.code)!
  await Promise.all(models.map(prepareModel))
  return {
    rootDirectory: 'languagePacks',
    entry,
    files: listPackFiles(entry).map((file) => ({
      ...file,
      cachePath: getCachePath(file),
    })),
  }
}

/** Caches the weights before the first test, so that no test's timeout has to cover it. */
export async function prepareInstallations(backendUrl: string) {
  return {
    Micro: await prepareMicro(backendUrl),
    French: await prepareFrench(backendUrl),
  }
}

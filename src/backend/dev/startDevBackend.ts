import cors from '@fastify/cors'
import type { SpeechModel } from '@orbquill/contracts/catalog'
import { mapPackFiles } from '@orbquill/contracts/languagePacks'
import type { LanguagePack } from '@orbquill/contracts/languagePacks'
import { prepareSpeechModel } from '../../../dev/speech/prepareSpeechModel'
import {
  getCachePath,
  listAvailablePacks,
  prepareModel,
} from '../../../dev/translation/prepareModel'
import { createCatalogEntry, SPEECH_MODELS } from '../src/catalog/speechModels'
import { createServer } from '../src/createServer'
import { registerFileRoute } from './fileRoute'
import type { FilePublisher } from './fileRoute'
import { verifyCannedToken } from './verifyCannedToken'

export interface DevBackend {
  url: string
  close(): Promise<void>
}

/** The real routes, with canned receipts and with Micro, Mini and the language packs served from the cache. */
export async function startDevBackend(options: {
  allowedOrigin: string
}): Promise<DevBackend> {
  // Filled after `listen`, because the file URLs hold the port.
  const models: SpeechModel[] = []
  const server = createServer({
    models,
    listLanguagePacks: async () =>
      (await listAvailablePacks()).map((pack) => publishPack(pack, publisher)),
    verifiers: { ios: verifyCannedToken, android: verifyCannedToken },
    logLevel: 'warn',
  })
  server.register(cors, {
    origin: [options.allowedOrigin],
    exposedHeaders: ['Content-Range'],
  })
  const publisher: FilePublisher = registerFileRoute(server)
  const url = await server.listen({ host: '127.0.0.1', port: 0 })

  try {
    for (const model of SPEECH_MODELS) {
      models.push(await publishCachedModel(model, publisher))
    }
  } catch (error) {
    await server.close()
    throw error
  }
  return { url, close: () => server.close() }
}

/** Converted weights differ from the publisher's file, so their checksum is recomputed. */
async function publishCachedModel(
  model: SpeechModel,
  { publishFile }: FilePublisher
): Promise<SpeechModel> {
  if (model.id !== 'micro' && model.id !== 'mini') return model
  const { modelPath, voiceDetectorPath } = await prepareSpeechModel(model.id)
  return createCatalogEntry(
    { ...model, ...(await publishFile(modelPath)) },
    await publishFile(voiceDetectorPath)
  )
}

/** Weights are downloaded when the app first asks for one of their files. */
function publishPack(
  pack: LanguagePack,
  { publishOnDemand }: FilePublisher
): LanguagePack {
  return mapPackFiles(pack, (file, model) =>
    publishOnDemand(file, async () => {
      await prepareModel(model)
      return getCachePath(file)
    })
  )
}

import cors from '@fastify/cors'
import type { SpeechModel } from '@orbquill/contracts/catalog'
import { prepareSpeechModel } from '../../../dev/speech/prepareSpeechModel'
import { createCatalogEntry, SPEECH_MODELS } from '../src/catalog/speechModels'
import { createServer } from '../src/createServer'
import { registerFileRoute } from './fileRoute'
import type { FilePublisher } from './fileRoute'
import { verifyCannedToken } from './verifyCannedToken'

export interface DevBackend {
  url: string
  close(): Promise<void>
}

/** The real routes, with canned receipts and with Micro and Mini served from the cache. */
export async function startDevBackend(options: {
  allowedOrigin: string
}): Promise<DevBackend> {
  // Filled after `listen`, because the file URLs hold the port.
  const models: SpeechModel[] = []
  const server = createServer({
    models,
    verifiers: { ios: verifyCannedToken, android: verifyCannedToken },
    logLevel: 'warn',
  })
  server.register(cors, {
    origin: [options.allowedOrigin],
    exposedHeaders: ['Content-Range'],
  })
  const publishFile = registerFileRoute(server)
  const url = await server.listen({ host: '127.0.0.1', port: 0 })

  try {
    for (const model of SPEECH_MODELS) {
      models.push(await publishCachedModel(model, publishFile))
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
  publishFile: FilePublisher
): Promise<SpeechModel> {
  if (model.id !== 'micro' && model.id !== 'mini') return model
  const { modelPath, voiceDetectorPath } = await prepareSpeechModel(model.id)
  return createCatalogEntry(
    { ...model, ...(await publishFile(modelPath)) },
    await publishFile(voiceDetectorPath)
  )
}

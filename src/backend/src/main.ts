import { LANGUAGE_PACKS } from './catalog/languagePacks'
import { SPEECH_MODELS } from './catalog/speechModels'
import { relocateModel, relocatePack } from './catalog/storageUrls'
import { ConfigError, loadConfig } from './config'
import type { Config } from './config'
import { createServer } from './createServer'
import { createAppStoreVerifier } from './entitlement/appStoreVerifier'
import {
  createPlayClient,
  createPlayVerifier,
} from './entitlement/playVerifier'

async function startServer(config: Config): Promise<void> {
  const { appStore, play, storageUrl } = config
  const verifiers = {
    ios: appStore && createAppStoreVerifier(appStore),
    android: play && createPlayVerifier(createPlayClient(play)),
  }
  const server = createServer({
    models: SPEECH_MODELS.map((model) => relocateModel(model, storageUrl)),
    listLanguagePacks: async () =>
      LANGUAGE_PACKS.map((pack) => relocatePack(pack, storageUrl)),
    verifiers,
    logLevel: config.logLevel,
    trustedProxies: config.trustedProxies,
  })
  for (const [platform, verifier] of Object.entries(verifiers)) {
    if (!verifier) {
      server.log.warn({ platform }, 'no store credentials: receipts get 503')
    }
  }
  // `close` refuses new requests and waits for the running ones.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close())
  }
  await server.listen({ host: config.host, port: config.port })
}

try {
  await startServer(loadConfig(process.env))
} catch (error) {
  if (!(error instanceof ConfigError)) throw error
  console.error(error.message)
  process.exitCode = 1
}

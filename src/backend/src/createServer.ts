import type { Catalog, SpeechModel } from '@orbquill/contracts/catalog'
import type {
  LanguagePack,
  LanguagePackList,
} from '@orbquill/contracts/languagePacks'
import Fastify from 'fastify'
import type { FastifyInstance, LogLevel } from 'fastify'
import { registerEntitlementRoute } from './entitlement/entitlementRoute'
import type { EntitlementOptions } from './entitlement/entitlementRoute'
import { handleError, HttpError } from './errors'
import { serializeError, serializeRequest } from './logSerializers'

/** How long a client may take to send its request. */
const REQUEST_TIMEOUT_MS = 10_000

export interface ServerOptions extends EntitlementOptions {
  models: SpeechModel[]
  listLanguagePacks(): Promise<LanguagePack[]>
  logLevel: LogLevel
  /** Default: standard output. */
  logStream?: { write(line: string): void }
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[]
}

export function createServer(options: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: {
      level: options.logLevel,
      stream: options.logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
  })
  server.setErrorHandler(handleError)
  // Fastify's own handler logs the URL.
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'route not found')
  })

  server.get('/health', { logLevel: 'silent' }, () => ({ status: 'ok' }))
  server.get('/catalog', (): Catalog => ({ models: options.models }))
  server.get('/language-packs', async (): Promise<LanguagePackList> => ({
    packs: await options.listLanguagePacks(),
  }))
  server.register(registerEntitlementRoute, options)
  return server
}

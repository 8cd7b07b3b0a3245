import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build, createServer, mergeConfig, preview } from 'vite'
import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite'
import { startDevBackend } from '../../src/backend/dev/startDevBackend'
import { createViteConfig } from '../../src/mobile/dev/createViteConfig'
import { attachHost } from '../../src/mobile/dev/host/attachHost'
import { createNodeTranscriber } from '../speech/createNodeTranscriber'
import { nodeTranslator } from '../translation/nodeTranslator'

const HOST = '127.0.0.1'
const VITE_CONFIG = createViteConfig(
  fileURLToPath(new URL('../../src/mobile/dev', import.meta.url))
)
/** Vite follows NODE_ENV, which under Vitest selects React's slow development build. */
const PRODUCTION_CONFIG: InlineConfig = {
  define: { 'process.env.NODE_ENV': '"production"' },
  oxc: { jsx: { development: false } },
}

interface PreviewOptions {
  port: number
  /** Receives the simulated phones' data, and the bundle. */
  outputDirectory: string
  /** Serves a bundle, which loads faster and ignores later edits. */
  isBundled: boolean
}

export interface Preview {
  url: string
  backendUrl: string
  close(): Promise<void>
}

async function startWebServer({
  port,
  outputDirectory,
  isBundled,
}: PreviewOptions): Promise<ViteDevServer | PreviewServer> {
  const config = mergeConfig(VITE_CONFIG, {
    server: { host: HOST, port },
    preview: { host: HOST, port },
    build: { outDir: join(outputDirectory, 'bundle') },
  })
  if (!isBundled) return (await createServer(config)).listen()
  await build(mergeConfig(config, PRODUCTION_CONFIG))
  return preview(config)
}

export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const webServer = await startWebServer(options)
  const httpServer = webServer.httpServer!
  const url = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`
  // On the first run, the engine compiles while the weights download.
  const [backend, transcriber] = await Promise.all([
    startDevBackend({ allowedOrigin: url }),
    createNodeTranscriber(),
  ])
  attachHost(httpServer, {
    allowedOrigin: url,
    backendUrl: backend.url,
    phonesDirectory: join(options.outputDirectory, 'phones'),
    translator: nodeTranslator,
    transcriber,
  })
  return {
    url,
    backendUrl: backend.url,
    async close() {
      await Promise.all([webServer.close(), backend.close()])
    },
  }
}

import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build, createServer, mergeConfig, preview } from 'vite'
import type { PreviewServer, ViteDevServer } from 'vite'
import { startDevBackend } from '../../src/backend/dev/startDevBackend'
import { createViteConfig } from '../../src/mobile/dev/createViteConfig'
import { attachHost } from '../../src/mobile/dev/host/attachHost'
import { createNodeTranscriber } from '../speech/createNodeTranscriber'
import { nodeTranslator } from '../translation/nodeTranslator'

const HOST = '127.0.0.1'
const VITE_CONFIG = createViteConfig(
  fileURLToPath(new URL('../../src/mobile/dev', import.meta.url))
)

interface PreviewOptions {
  port: number
  /** Receives the simulated phones' data, and the bundle. */
  outputDirectory: string
  /** Serves a bundle, which loads faster and ignores later edits. */
  isBundled: boolean
}

export interface Preview {
  url: string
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
  await build(config)
  return preview(config)
}

export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const webServer = await startWebServer(options)
  const httpServer = webServer.httpServer!
  const url = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`
  const backend = await startDevBackend({ allowedOrigin: url })
  attachHost(httpServer, {
    allowedOrigin: url,
    backendUrl: backend.url,
    phonesDirectory: join(options.outputDirectory, 'phones'),
    translator: nodeTranslator,
    getTranscriber: () => createNodeTranscriber(),
  })
  return {
    url,
    async close() {
      await Promise.all([webServer.close(), backend.close()])
    },
  }
}

import { remoteFileSchema } from '@orbquill/contracts/catalog'
import { vi } from 'vitest'
import * as z from 'zod/mini'
import { createInstaller } from '@/features/downloads/createInstaller'
import { MAX_RANGE_BYTES } from '@/features/downloads/requestRange'
import { createFakeNetwork } from '../createFakeNetwork'
import { createInstallerServices } from './createInstallerServices'
import { sendRange, startFileServer } from './startFileServer'

const SMALL_FILE_BYTES = 100
export const LARGE_FILE_BYTES = MAX_RANGE_BYTES + 1000
export const TOTAL_BYTES = SMALL_FILE_BYTES + LARGE_FILE_BYTES

export function waitUntil(predicate: () => boolean) {
  return vi.waitUntil(predicate, { interval: 5, timeout: 60_000 })
}

/** An installer over fakes, and an entry of one small and one two-range file on a loopback server. */
export async function createInstallerFixture() {
  const server = await startFileServer()
  const services = createInstallerServices(server.url)
  const entry = {
    id: 'pack',
    files: [server.addFile(SMALL_FILE_BYTES), server.addFile(LARGE_FILE_BYTES)],
  }
  const launchInstaller = (network = createFakeNetwork()) =>
    createInstaller({
      services: { ...services, network },
      rootDirectory: 'packs',
      entrySchema: z.object({
        id: z.string(),
        files: z.array(remoteFileSchema),
      }),
      getFiles: ({ files }) => files,
      retryDelaysMs: [0],
    })
  const installer = await launchInstaller(services.network)

  /** Leaves a download waiting offline with only its last range missing. */
  async function interruptDownload() {
    server.respond = (request) => {
      if (request.start === 0) return sendRange(request)
      services.network.setOnline(false)
      request.response.destroy()
    }
    const installation = installer.installEntry(entry)
    await waitUntil(() => !services.network.isOnline())
    server.respond = sendRange
    server.requests = []
    return { installation }
  }

  return {
    ...services,
    server,
    entry,
    installer,
    launchInstaller,
    interruptDownload,
    getErrorCode: () => installer.store.getState().downloads[0]?.errorCode,
    getInstalledEntries: () => installer.store.getState().installedEntries,
    getRequestedOffsets: () => server.requests.map(({ start }) => start),
  }
}

import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RemoteFile } from '@orbquill/contracts/catalog'
import { onTestFinished } from 'vitest'

export interface FileRequest {
  content: Buffer
  start: number
  /** Inclusive. */
  end: number
  response: ServerResponse
}

export function sendRange({ content, start, end, response }: FileRequest) {
  response.statusCode = 206
  response.setHeader('Content-Range', `bytes ${start}-${end}/${content.length}`)
  response.end(content.subarray(start, end + 1))
}

export function sendTruncatedRange({
  content,
  start,
  end,
  response,
}: FileRequest) {
  response.writeHead(206, { 'Content-Length': end - start + 1 })
  response.write(content.subarray(start, end), () => response.destroy())
}

/** Serves files by range on loopback until the test ends. Replace `respond` to misbehave. */
export async function startFileServer() {
  const contentsByPath = new Map<string, Buffer>()
  const httpServer = createServer((request, response) => {
    const content = contentsByPath.get(request.url!)
    const range = request.headers.range?.match(/\d+/g)?.map(Number)
    fileServer.requests.push({ path: request.url!, start: range?.[0] })
    if (!content) return response.writeHead(404).end()
    if (!range) return response.end(content)
    fileServer.respond({ content, start: range[0], end: range[1], response })
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => httpServer.close().closeAllConnections())
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`

  const fileServer = {
    url,
    requests: [] as { path: string; start: number | undefined }[],
    respond: sendRange as (request: FileRequest) => unknown,
    setBody(path: string, body: string) {
      contentsByPath.set(path, Buffer.from(body))
    },
    addFile(sizeBytes = 100): RemoteFile {
      const content = randomBytes(sizeBytes)
      const sha256 = createHash('sha256').update(content).digest('hex')
      contentsByPath.set(`/${sha256}`, content)
      return { url: `${url}/${sha256}`, sha256, sizeBytes }
    },
  }
  return fileServer
}

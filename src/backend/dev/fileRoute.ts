import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { basename, dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import fastifyStatic from '@fastify/static'
import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { FastifyInstance } from 'fastify'

/** Publishes a local file. The server must be listening, since the URL holds its port. */
export type FilePublisher = (path: string) => Promise<RemoteFile>

/** Serves published files, and no others, at `/files/SHA256` with range support. */
export function registerFileRoute(server: FastifyInstance): FilePublisher {
  const pathsByHash = new Map<string, string>()
  server.register(fastifyStatic, { root: '/', serve: false })
  server.get<{ Params: { sha256: string } }>(
    '/files/:sha256',
    (request, reply) => {
      const path = pathsByHash.get(request.params.sha256)
      if (!path) return reply.callNotFound()
      return reply.sendFile(basename(path), dirname(path))
    }
  )

  return async (path) => {
    const hash = createHash('sha256')
    await pipeline(createReadStream(path), hash)
    const sha256 = hash.digest('hex')
    pathsByHash.set(sha256, path)
    return {
      url: `${server.listeningOrigin}/files/${sha256}`,
      sha256,
      sizeBytes: (await stat(path)).size,
    }
  }
}

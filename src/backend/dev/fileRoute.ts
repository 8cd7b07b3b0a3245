import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { basename, dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import fastifyStatic from '@fastify/static'
import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { FastifyInstance } from 'fastify'
import { HttpError } from '../src/errors'

/** The server must be listening, since the URLs hold its port. */
export interface FilePublisher {
  publishFile(path: string): Promise<RemoteFile>
  /** Calls `preparePath` only when the file is requested. */
  publishOnDemand(
    file: RemoteFile,
    preparePath: () => Promise<string>
  ): RemoteFile
}

/** Serves published files, and no others, at `/files/SHA256` with range support. */
export function registerFileRoute(server: FastifyInstance): FilePublisher {
  const pathGettersByHash = new Map<string, () => Promise<string>>()
  server.register(fastifyStatic, { root: '/', serve: false })
  server.get<{ Params: { sha256: string } }>(
    '/files/:sha256',
    async (request, reply) => {
      const path = await pathGettersByHash.get(request.params.sha256)?.()
      if (!path) throw new HttpError(404, 'file not found')
      return reply.sendFile(basename(path), dirname(path))
    }
  )

  function publishOnDemand(
    { sha256, sizeBytes }: Omit<RemoteFile, 'url'>,
    preparePath: () => Promise<string>
  ): RemoteFile {
    pathGettersByHash.set(sha256, preparePath)
    return {
      url: `${server.listeningOrigin}/files/${sha256}`,
      sha256,
      sizeBytes,
    }
  }

  return {
    publishOnDemand,
    async publishFile(path) {
      const hash = createHash('sha256')
      await pipeline(createReadStream(path), hash)
      const { size } = await stat(path)
      return publishOnDemand(
        { sha256: hash.digest('hex'), sizeBytes: size },
        async () => path
      )
    },
  }
}

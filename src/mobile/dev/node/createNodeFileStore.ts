import { createHash } from 'node:crypto'
import { createReadStream, existsSync, statSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { FileStore } from '@/services/FileStore'
import { StorageFullError } from '@/services/FileStore'

export function createNodeFileStore(dataDirectory: string): FileStore {
  function getAbsolutePath(path: string): string {
    if (path.split('/').includes('..')) {
      throw new Error(`path must be inside the data directory: ${path}`)
    }
    return join(dataDirectory, path)
  }

  return {
    getAbsolutePath,
    getFileSize: async (path) =>
      statSync(getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null,
    async listFiles(directory) {
      const absolutePath = getAbsolutePath(directory)
      return existsSync(absolutePath) ? fs.readdir(absolutePath) : []
    },
    async readBytes(path, offset, length) {
      const file = await fs.open(getAbsolutePath(path))
      try {
        const bytes = new Uint8Array(length)
        const { bytesRead } = await file.read(bytes, 0, length, offset)
        return bytes.subarray(0, bytesRead)
      } finally {
        await file.close()
      }
    },
    async appendBytes(path, bytes) {
      const absolutePath = getAbsolutePath(path)
      try {
        await fs.mkdir(dirname(absolutePath), { recursive: true })
        await fs.appendFile(absolutePath, bytes)
      } catch (error) {
        const isStorageFull = (error as NodeJS.ErrnoException).code === 'ENOSPC'
        throw isStorageFull ? new StorageFullError(path) : error
      }
    },
    truncateFile: (path, length) => fs.truncate(getAbsolutePath(path), length),
    moveFile: (sourcePath, destinationPath) =>
      fs.rename(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
    deleteFile: (path) =>
      fs.rm(getAbsolutePath(path), { recursive: true, force: true }),
    async computeSha256(path) {
      const hash = createHash('sha256')
      await pipeline(createReadStream(getAbsolutePath(path)), hash)
      return hash.digest('hex')
    },
  }
}

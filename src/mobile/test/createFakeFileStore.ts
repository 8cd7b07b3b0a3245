import { createHash } from 'node:crypto'
import type { FileStore } from '@/services/FileStore'
import { StorageFullError } from '@/services/FileStore'

export interface FakeFileStore extends FileStore {
  /** While true, every append fails. */
  isFull: boolean
  listPaths(): string[]
  getBytes(path: string): Uint8Array
}

export function createFakeFileStore(): FakeFileStore {
  const chunksByPath = new Map<string, Uint8Array[]>()
  const listPaths = () => [...chunksByPath.keys()]

  function getBytes(path: string) {
    const chunks = chunksByPath.get(path)
    if (!chunks) throw new Error(`no such file: ${path}`)
    const bytes =
      chunks.length === 1 ? chunks[0] : new Uint8Array(Buffer.concat(chunks))
    chunksByPath.set(path, [bytes])
    return bytes
  }

  const fileStore: FakeFileStore = {
    isFull: false,
    listPaths,
    getBytes,
    getAbsolutePath: (path) => `/data/${path}`,
    getFileSize: async (path) =>
      chunksByPath.has(path) ? getBytes(path).length : null,
    async listFiles(directory) {
      const names = listPaths()
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1).split('/')[0])
      return [...new Set(names)]
    },
    readBytes: async (path, offset, length) =>
      getBytes(path).slice(offset, offset + length),
    async appendBytes(path, bytes) {
      if (fileStore.isFull) throw new StorageFullError(path)
      const chunks = chunksByPath.get(path) ?? []
      chunks.push(new Uint8Array(bytes))
      chunksByPath.set(path, chunks)
    },
    async truncateFile(path, length) {
      chunksByPath.set(path, [getBytes(path).slice(0, length)])
    },
    async moveFile(sourcePath, destinationPath) {
      chunksByPath.set(destinationPath, [getBytes(sourcePath)])
      chunksByPath.delete(sourcePath)
    },
    async deleteFile(deletedPath) {
      for (const path of listPaths()) {
        if (`${path}/`.startsWith(`${deletedPath}/`)) chunksByPath.delete(path)
      }
    },
    computeSha256: async (path) =>
      createHash('sha256').update(getBytes(path)).digest('hex'),
  }
  return fileStore
}

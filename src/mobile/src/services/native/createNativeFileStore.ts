import RNFS from 'react-native-fs'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import { createHash } from 'react-native-quick-crypto'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { FileStore } from '../FileStore'
import { StorageFullError } from '../FileStore'

const HASH_CHUNK_BYTES = 1024 * 1024

// Both systems refuse writes while they still report a small reserve as free.
const STORAGE_RESERVE_BYTES = 50 * 1024 * 1024

export function createNativeFileStore(dataDirectory: string): FileStore {
  function getAbsolutePath(path: string): string {
    return `${dataDirectory}/${path}`
  }

  function hasFile(path: string): Promise<boolean> {
    return RNFS.exists(getAbsolutePath(path))
  }

  async function readBytes(
    path: string,
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    const { size } = await RNFS.stat(getAbsolutePath(path))
    const readLength = Math.min(length, size - offset)
    // An empty range reads the whole file on iOS and rejects on Android.
    if (readLength <= 0) return new Uint8Array()
    return toByteArray(
      await RNFS.read(getAbsolutePath(path), readLength, offset, 'base64')
    )
  }

  async function deleteFile(path: string): Promise<void> {
    if (await hasFile(path)) await RNFS.unlink(getAbsolutePath(path))
  }

  return {
    getAbsolutePath,
    readBytes,
    deleteFile,
    async getFileSize(path) {
      if (!(await hasFile(path))) return null
      return (await RNFS.stat(getAbsolutePath(path))).size
    },
    async listFiles(directory) {
      return (await hasFile(directory))
        ? RNFS.readdir(getAbsolutePath(directory))
        : []
    },
    async appendBytes(path, bytes) {
      const absolutePath = getAbsolutePath(path)
      const content = fromByteArray(bytes)
      try {
        await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
        await RNFS.appendFile(absolutePath, content, 'base64')
      } catch (error) {
        // react-native-fs has no error code for a full disk.
        const { freeSpace } = await RNFS.getFSInfo()
        throw freeSpace < bytes.length + STORAGE_RESERVE_BYTES
          ? new StorageFullError(path)
          : error
      }
    },
    truncateFile: (path, length) =>
      NativeSystem.truncateFile(getAbsolutePath(path), length),
    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to move onto an existing file.
      await deleteFile(destinationPath)
      await RNFS.moveFile(
        getAbsolutePath(sourcePath),
        getAbsolutePath(destinationPath)
      )
    },
    // RNFS.hash would load the whole file into memory on iOS.
    async computeSha256(path) {
      const { size } = await RNFS.stat(getAbsolutePath(path))
      const hash = createHash('sha256')
      for (let offset = 0; offset < size; offset += HASH_CHUNK_BYTES) {
        hash.update(await readBytes(path, offset, HASH_CHUNK_BYTES))
      }
      return hash.digest('hex')
    },
  }
}

import { AUTH_TAG_BYTES } from '@/services/Cipher'
import type { PickedDocument } from '@/services/DocumentPicker'
import type { FileStore } from '@/services/FileStore'
import { BackupError } from '../BackupError'
import type { ProgressReporter } from '../createProgressReporter'
import { MAX_FILE_BYTES, MAX_PREAMBLE_BYTES, parsePreamble } from './header'
import type { Header } from './header'

/** Reading or decrypting this much holds the JavaScript thread for a few milliseconds. */
const CHUNK_BYTES = 1024 * 1024

export interface BackupFile extends PickedDocument {
  header: Header
  ciphertextChunks: Uint8Array[]
  authTag: Uint8Array
}

/** Makes every check that needs no password, before it reads the body. */
export async function readBackupFile(
  fileStore: FileStore,
  { path, name, byteCount }: PickedDocument & { path: string },
  reportProgress: ProgressReporter
): Promise<BackupFile> {
  if (byteCount === 0) throw new BackupError('emptyFile')
  if (byteCount > MAX_FILE_BYTES) throw new BackupError('oversizedFile')
  const { header, bodyOffset, bodyByteCount } = parsePreamble(
    await fileStore.readBytes(path, 0, MAX_PREAMBLE_BYTES)
  )
  if (bodyOffset + bodyByteCount > byteCount)
    throw new BackupError('truncatedFile')
  if (bodyByteCount <= AUTH_TAG_BYTES) throw new BackupError('damagedFile')

  const tagOffset = bodyOffset + bodyByteCount - AUTH_TAG_BYTES
  const ciphertextChunks: Uint8Array[] = []
  for (let offset = bodyOffset; offset < tagOffset; offset += CHUNK_BYTES) {
    await reportProgress('reading', offset / byteCount)
    const length = Math.min(CHUNK_BYTES, tagOffset - offset)
    ciphertextChunks.push(await fileStore.readBytes(path, offset, length))
  }
  const authTag = await fileStore.readBytes(path, tagOffset, AUTH_TAG_BYTES)
  return { name, byteCount, header, ciphertextChunks, authTag }
}

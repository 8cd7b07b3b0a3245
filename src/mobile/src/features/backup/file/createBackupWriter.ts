import type { Cipher } from '@/services/Cipher'
import { BackupError } from '../BackupError'
import type { BackupMetadata, RecordBatch } from '../backupSchema'
import { BODY_SUFFIX, formatBatchLine, formatMetadataLine } from './body'
import {
  createHeader,
  encodePreamble,
  getCipherOptions,
  MAX_FILE_BYTES,
  MAX_PREAMBLE_BYTES,
} from './header'

interface BackupWriter {
  addBatch(batch: RecordBatch): Promise<void>
  /** Resolves with the chunks of the whole file, in order. */
  finishFile(): Promise<Uint8Array[]>
}

export async function createBackupWriter(
  cipher: Cipher,
  password: string,
  metadata: BackupMetadata
): Promise<BackupWriter> {
  const header = await createHeader(cipher)
  const encryptor = await cipher.createEncryptor(
    getCipherOptions(header, password)
  )
  const bodyChunks: Uint8Array[] = []
  let bodyByteCount = 0

  function addChunk(chunk: Uint8Array): void {
    bodyChunks.push(chunk)
    bodyByteCount += chunk.length
    if (MAX_PREAMBLE_BYTES + bodyByteCount > MAX_FILE_BYTES)
      throw new BackupError('exportTooLarge')
  }

  addChunk(await encryptor.encryptChunk(formatMetadataLine(metadata)))
  return {
    async addBatch(batch) {
      addChunk(await encryptor.encryptChunk(formatBatchLine(batch)))
    },
    async finishFile() {
      addChunk(await encryptor.encryptChunk(BODY_SUFFIX))
      addChunk(await encryptor.computeAuthTag())
      return [encodePreamble(header, bodyByteCount), ...bodyChunks]
    },
  }
}

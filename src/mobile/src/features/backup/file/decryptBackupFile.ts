import type { Cipher } from '@/services/Cipher'
import { BackupError } from '../BackupError'
import type { BackupContents } from '../backupSchema'
import type { ProgressReporter } from '../createProgressReporter'
import { BODY_PREFIX, parseBody } from './body'
import { getCipherOptions } from './header'
import type { BackupFile } from './readBackupFile'

function hasBodyPrefix(plaintext: Uint8Array): boolean {
  return (
    String.fromCharCode(...plaintext.subarray(0, BODY_PREFIX.length)) ===
    BODY_PREFIX
  )
}

/** Resolves once the whole file is authenticated and every record is valid. */
export async function decryptBackupFile(
  cipher: Cipher,
  { header, ciphertextChunks, authTag }: BackupFile,
  password: string,
  reportProgress: ProgressReporter
): Promise<BackupContents> {
  await reportProgress('decrypting', 0)
  const decryptor = await cipher.createDecryptor(
    getCipherOptions(header, password)
  )
  const plaintext = new Uint8Array(
    ciphertextChunks.reduce((sum, { length }) => sum + length, 0)
  )
  let offset = 0
  for (const chunk of ciphertextChunks) {
    await reportProgress('decrypting', offset / plaintext.length)
    plaintext.set(await decryptor.decryptChunk(chunk), offset)
    offset += chunk.length
  }

  if (!(await decryptor.verifyAuthTag(authTag))) {
    // The tag fails alike for a wrong key and for damage, but only the right key yields the prefix.
    throw new BackupError(
      hasBodyPrefix(plaintext) ? 'damagedFile' : 'wrongPassword'
    )
  }
  return parseBody(plaintext, cipher, reportProgress)
}

import { createSerialQueue } from '@/utils/createSerialQueue'
import { formatLocalDate } from '@/utils/formatLocalDate'
import { BackupError } from './BackupError'
import type { BackupContents } from './backupSchema'
import type { ProgressReporter } from './createProgressReporter'
import { createBackupWriter } from './file/createBackupWriter'
import { decryptBackupFile } from './file/decryptBackupFile'
import { MAX_FILE_BYTES } from './file/header'
import { readBackupFile } from './file/readBackupFile'
import type { BackupFile } from './file/readBackupFile'
import { restoreBackup } from './restoreBackup'
import { readRecordBatches } from './storage/readRecords'
import type { BackupDependencies, RestoreMode } from './types'

const TEMPORARY_DIRECTORY = 'backup'

/** A refusal or a cancellation rejects with a `BackupError`. */
export interface Backups {
  /** Authenticates the owner, then offers the encrypted file in the share sheet. */
  exportBackup(
    password: string,
    reportProgress: ProgressReporter
  ): Promise<void>
  pickBackup(reportProgress: ProgressReporter): Promise<BackupFile>
  /** Decrypts and validates `file`, then authenticates the owner. It changes nothing. */
  unlockBackup(
    file: BackupFile,
    password: string,
    reportProgress: ProgressReporter
  ): Promise<BackupContents>
  restoreBackup(
    contents: BackupContents,
    mode: RestoreMode,
    reportProgress: ProgressReporter
  ): Promise<void>
}

/** A phone with no screen lock passes: whoever holds it can already read and delete everything. */
async function requireOwner(
  { biometrics, i18n }: BackupDependencies,
  operation: 'export' | 'restore'
): Promise<void> {
  const result = await biometrics.authenticateOwner(
    i18n.t(`${operation}.prompt`, { ns: 'backup' })
  )
  if (result === 'canceled') throw new BackupError('canceled')
  if (result === 'failed') throw new BackupError('authenticationFailed')
}

async function exportBackup(
  dependencies: BackupDependencies,
  password: string,
  reportProgress: ProgressReporter
): Promise<void> {
  const { cipher, database, fileStore, shareSheet } = dependencies
  await requireOwner(dependencies, 'export')

  await reportProgress('encrypting', 0)
  const date = new Date()
  const writer = await createBackupWriter(cipher, password, {
    createdAt: date.toISOString(),
    appearance: dependencies.appearanceStore.getState(),
  })
  await readRecordBatches(database, async (batch, fraction) => {
    await writer.addBatch(batch)
    await reportProgress('encrypting', fraction)
  })

  const chunks = await writer.finishFile()
  const path = `${TEMPORARY_DIRECTORY}/Orbquill-${formatLocalDate(date)}.orbquill`
  for (const [index, chunk] of chunks.entries()) {
    await fileStore.appendBytes(path, chunk)
    await reportProgress('writing', (index + 1) / chunks.length)
  }
  const isShared = await shareSheet.shareFile({
    path,
    mimeType: 'application/octet-stream',
  })
  if (!isShared) throw new BackupError('canceled')
}

async function pickBackup(
  { documentPicker, fileStore }: BackupDependencies,
  reportProgress: ProgressReporter
): Promise<BackupFile> {
  const path = `${TEMPORARY_DIRECTORY}/picked`
  const document = await documentPicker
    .pickDocument({ destinationPath: path, maxByteCount: MAX_FILE_BYTES })
    .catch(() => {
      throw new BackupError('unreadableFile')
    })
  if (!document) throw new BackupError('canceled')
  return readBackupFile(fileStore, { ...document, path }, reportProgress)
}

export function createBackups(dependencies: BackupDependencies): Backups {
  const { cipher, errorReporter, fileStore } = dependencies
  const enqueue = createSerialQueue()

  function deleteTemporaryFiles(): Promise<void> {
    return fileStore
      .deleteFile(TEMPORARY_DIRECTORY)
      .catch(errorReporter.reportError)
  }

  function runWithTemporaryFiles<Result>(
    task: () => Promise<Result>
  ): Promise<Result> {
    return enqueue(() => task().finally(deleteTemporaryFiles))
  }

  // A killed process can leave a file behind.
  void enqueue(deleteTemporaryFiles)

  return {
    exportBackup: (password, reportProgress) =>
      runWithTemporaryFiles(() =>
        exportBackup(dependencies, password, reportProgress)
      ),
    pickBackup: (reportProgress) =>
      runWithTemporaryFiles(() => pickBackup(dependencies, reportProgress)),
    async unlockBackup(file, password, reportProgress) {
      const contents = await decryptBackupFile(
        cipher,
        file,
        password,
        reportProgress
      )
      await requireOwner(dependencies, 'restore')
      return contents
    },
    restoreBackup: (contents, mode, reportProgress) =>
      restoreBackup(dependencies, contents, mode, reportProgress),
  }
}

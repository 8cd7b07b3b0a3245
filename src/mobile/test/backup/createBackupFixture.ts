import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { createStore } from 'zustand/vanilla'
import { createBackups } from '@/features/backup/createBackups'
import type { ProgressReporter } from '@/features/backup/createProgressReporter'
import type { BackupDependencies, RestoreMode } from '@/features/backup/types'
import type { DictationState } from '@/features/dictation/createDictationController'
import type { AuthenticationResult } from '@/services/Biometrics'
import { nodeCipher } from '../../dev/node/nodeCipher'
import { createMeetingsFixture } from '../meetings/createMeetingsFixture'
import { createFakeDocumentPicker } from './createFakeDocumentPicker'
import { createFakeShareSheet } from './createFakeShareSheet'
import { insertStoredRecords, readStoredRecords } from './storedRecords'
import type { StoredRecords } from './storedRecords'

export const PASSWORD = 'correct horse'
export const ignoreProgress: ProgressReporter = async () => {}

/** One phone: real SQLite, cipher and meetings, between fake system sheets. */
export async function createBackupFixture(
  records: Partial<StoredRecords> = {},
  overrides: Partial<
    Pick<BackupDependencies, 'cipher' | 'database' | 'fileStore'>
  > = {}
) {
  const meetings = await createMeetingsFixture(overrides)
  const { database, errorReporter, i18n, lifecycle, recordChanges } = meetings
  const fileStore = overrides.fileStore ?? meetings.fileStore
  await insertStoredRecords(database, records)
  const biometrics = {
    result: 'confirmed' as AuthenticationResult,
    authenticateOwner: async () => biometrics.result,
  }
  const dependencies = {
    appearanceStore: createStore(() => DEFAULT_APPEARANCE),
    biometrics,
    cipher: overrides.cipher ?? nodeCipher,
    database,
    dictationController: {
      store: createStore<DictationState>(() => ({ progressById: new Map() })),
    },
    documentPicker: createFakeDocumentPicker(fileStore),
    errorReporter,
    fileStore,
    i18n,
    lifecycle,
    meetings,
    recordChanges,
    shareSheet: createFakeShareSheet(fileStore),
  }
  const backups = createBackups(dependencies)

  function pickBytes(bytes: Uint8Array, reportProgress = ignoreProgress) {
    dependencies.documentPicker.bytes = bytes
    return backups.pickBackup(reportProgress)
  }

  return {
    ...dependencies,
    backups,
    pickBytes,
    listPaths: meetings.fileStore.listPaths,
    readRecords: () => readStoredRecords(database),
    async exportBytes({
      password = PASSWORD,
      reportProgress = ignoreProgress,
    } = {}) {
      await backups.exportBackup(password, reportProgress)
      return dependencies.shareSheet.sharedBytes!
    },
    async restoreBytes(
      bytes: Uint8Array,
      {
        mode = 'merge' as RestoreMode,
        password = PASSWORD,
        reportProgress = ignoreProgress,
      } = {}
    ) {
      const file = await pickBytes(bytes, reportProgress)
      const contents = await backups.unlockBackup(
        file,
        password,
        reportProgress
      )
      await backups.restoreBackup(contents, mode, reportProgress)
    },
  }
}

/** The backup of another phone that holds `records`. */
export async function exportRecords(records: Partial<StoredRecords> = {}) {
  return (await createBackupFixture(records)).exportBytes()
}
